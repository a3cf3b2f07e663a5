import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {layout} from '../../../theme/layout';
import {applyOpacity} from '../../../theme/tokens';

const SIZE = 104;
const STROKE_WIDTH = 11;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface ProgressRingProps {
  ratio: number;
  /** From 0 to 100. */
  percent: number;
  /** A #rrggbb value from the theme. */
  color: string;
  label: string;
}

export function ProgressRing({
  ratio,
  percent,
  color,
  label,
}: ProgressRingProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE} stroke={applyOpacity(color, 0.18)} />
        {ratio > 0 && (
          <Circle
            {...CIRCLE}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * ratio, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <Text variant="title" maxFontSizeMultiplier={1}>
          {percent}%
        </Text>
      </View>
    </View>
  );
}

// An SVG circle starts at three o'clock.
const styles = StyleSheet.create({ring: {transform: [{rotate: '-90deg'}]}});
