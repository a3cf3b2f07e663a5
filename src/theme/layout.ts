import {StyleSheet} from 'react-native';
import {SPACING} from './tokens';

/** Layout styles that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  spacedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  stack: {gap: SPACING.md},
  tightStack: {gap: SPACING.xs},
  centered: {alignItems: 'center', justifyContent: 'center'},
  inset: {paddingHorizontal: SPACING.lg},
});
