import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {Text} from '../Text';

export interface TooltipContent {
  title: string;
  value: string;
}

interface TooltipProps extends TooltipContent {
  /** The point's position across the chart, from 0 to 1. */
  ratio: number;
}

/** Takes a row of its own above the plot, so that it covers no point and no finger covers it. */
export function Tooltip({title, value, ratio}: TooltipProps): ReactElement {
  const styles = useStyles();
  // Dividing the free space by `ratio` keeps the bubble over the point and inside the chart.
  return (
    <View style={styles.row}>
      <View style={{flexGrow: ratio}} />
      <View style={styles.bubble}>
        <Text variant="caption" color="onInverseSurface">
          {title}
        </Text>
        <Text variant="caption" color="onInverseSurface" style={styles.value}>
          {value}
        </Text>
      </View>
      <View style={{flexGrow: 1 - ratio}} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row'},
  bubble: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.tile - 4,
    backgroundColor: colors.inverseSurface,
  },
  value: {fontWeight: '700', fontVariant: ['tabular-nums']},
}));
