import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {SlotState} from '../../../domain/plans/slots';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';
import {SLOT_APPEARANCES} from './SlotCell';

const SLOT_STATES: SlotState[] = ['done', 'current', 'overdue', 'future'];

export const SlotLegend = memo(function SlotLegendContent(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[layout.wrappingRow, styles.legend]}>
      {SLOT_STATES.map(state => {
        const {fill, border, caption, icon} = SLOT_APPEARANCES[state];
        const borderColor = colors[state === 'future' ? 'divider' : border];
        return (
          <View key={state} style={[layout.row, styles.item]}>
            <View
              style={[
                layout.centered,
                styles.swatch,
                {backgroundColor: colors[fill], borderColor},
              ]}>
              {icon && <Icon name={icon} size={10} color={caption} />}
            </View>
            <Text variant="small" color="textSecondary">
              {t(`savings.slotStates.${state}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    justifyContent: 'center',
    columnGap: SPACING.lg,
    padding: SPACING.sm,
  },
  item: {gap: SPACING.xs},
  swatch: {width: 16, height: 16, borderRadius: 5, borderWidth: 1},
});
