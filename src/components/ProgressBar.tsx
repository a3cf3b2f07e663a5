import {clamp} from 'lodash-es';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {applyOpacity} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1; more is drawn as full. */
  ratio: number;
  label: string;
  /** A #rrggbb value from the theme. */
  color?: string;
  /** Where the bar would be if it were on schedule. */
  markerRatio?: number;
}

const BAR_HEIGHT = 8;
const MARKER_HEIGHT = 14;
// Narrower than this, the rounded ends would hide a small non-zero value.
const MIN_VISIBLE_RATIO = 0.03;

export function ProgressBar({
  ratio,
  label,
  color,
  markerRatio,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const fill = color ?? colors.primary;
  const bar = {
    y: (MARKER_HEIGHT - BAR_HEIGHT) / 2,
    height: BAR_HEIGHT,
    rx: BAR_HEIGHT / 2,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(clamp(ratio, 0, 1) * 100)}>
      <Svg width="100%" height={MARKER_HEIGHT}>
        <Rect {...bar} width="100%" fill={applyOpacity(fill, 0.2)} />
        {ratio > 0 && (
          <Rect
            {...bar}
            width={`${clamp(ratio, MIN_VISIBLE_RATIO, 1) * 100}%`}
            fill={fill}
          />
        )}
        {markerRatio !== undefined && (
          <Rect
            x={`${clamp(markerRatio, 0, 0.99) * 100}%`}
            width={2}
            height={MARKER_HEIGHT}
            rx={1}
            fill={colors.text}
          />
        )}
      </Svg>
    </View>
  );
}
