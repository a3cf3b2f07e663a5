import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/Icon';
import {ACCOUNT_TILES} from '../../components/recordTiles';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {SPACING} from '../../theme/tokens';
import type {AccountKind} from '../../types/records';

const ACCOUNT_KINDS = Object.keys(ACCOUNT_TILES) as AccountKind[];

interface AccountKindPickerProps {
  value: AccountKind;
  onChange(kind: AccountKind): void;
}

export function AccountKindPicker({
  value,
  onChange,
}: AccountKindPickerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card
      role="radiogroup"
      aria-label={t('assets.editor.kind')}
      style={styles.card}>
      {ACCOUNT_KINDS.map(kind => {
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={styles.option}>
            <IconTile
              {...ACCOUNT_TILES[kind]}
              size={44}
              isFilled={isSelected}
            />
            <Text
              shrinksToFit
              maxFontSizeMultiplier={1.1}
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textSecondary'}
              style={styles.label}>
              {t(`common.accountKinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingHorizontal: SPACING.sm},
  option: {flex: 1, alignItems: 'center', gap: 6},
  label: {maxWidth: '96%'},
});
