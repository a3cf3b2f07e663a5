import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../../components/Text';
import {layout} from '../../../theme/layout';
import {applyOpacity} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';
import type {ProgressIndicator} from '../useProgressIndicator';

const SIZE = 110;
const STROKE_WIDTH = 11;
const MARKER_WIDTH = 2;
const MARKER_LENGTH = 17;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - MARKER_LENGTH) / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function ProgressRing({
  ratio,
  percent,
  color,
  label,
  markerRatio,
}: ProgressIndicator): ReactElement {
  const {colors} = useTheme();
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
        {markerRatio !== undefined && (
          <Circle
            {...CIRCLE}
            stroke={colors.text}
            strokeWidth={MARKER_LENGTH}
            strokeDasharray={[
              0,
              (CIRCUMFERENCE - MARKER_WIDTH) * markerRatio,
              MARKER_WIDTH,
              CIRCUMFERENCE,
            ]}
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
