import {sortBy} from 'lodash-es';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile, type IconTileProps} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {PremiumFeature} from '../../domain/premium';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';

export const FEATURE_TILES: Record<PremiumFeature, IconTileProps> = {
  sync: {icon: 'cloud-sync-outline', color: 'blue'},
  autoRules: {icon: 'calendar-sync-outline', color: 'purple'},
  import: {icon: 'tray-arrow-down', color: 'teal'},
  plans: {icon: 'piggy-bank-outline', color: 'orange'},
  ledgers: {icon: 'notebook-outline', color: 'pink'},
};

const FEATURES = Object.keys(FEATURE_TILES) as PremiumFeature[];

export function BenefitList({
  firstFeature,
}: {
  firstFeature?: PremiumFeature;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.list}>
      {sortBy(FEATURES, feature => feature !== firstFeature).map(feature => (
        <View key={feature} style={[layout.row, styles.benefit]}>
          <IconTile {...FEATURE_TILES[feature]} size={32} />
          <Text variant="bodyStrong" style={layout.fill}>
            {t(`premium.benefits.${feature}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm, paddingVertical: SPACING.md},
  benefit: {gap: SPACING.md},
});
