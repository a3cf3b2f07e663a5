import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TYPOGRAPHY} from '../../theme/tokens';
import {Text} from '../Text';
import type {Plot} from './seriesGeometry';

export interface ValueLabel {
  value: number;
  text: string;
}

export const POINT_LABEL_HEIGHT = 16;
const LABEL_GAP = 6;
const LABEL_HEIGHT = 24;
const NARROW_CHARACTER_EM = 0.58;
const FIRST_WIDE_CHARACTER = '\u2e80';
/** Every nth label is shown, for the first n that leaves enough room. */
const LABEL_STRIDES = [1, 2, 3, 5];
const MAX_LABEL_COUNT = 12;
const MAX_LABEL_STRIDE = 7;

/** Estimates the room for the widest of `texts`, which saves a layout pass. */
export function estimateLabelWidth(
  texts: readonly string[],
  fontScale: number,
): number {
  const widthsInEm = texts.map(text =>
    [...text].reduce(
      (sum, character) =>
        sum + (character < FIRST_WIDE_CHARACTER ? NARROW_CHARACTER_EM : 1),
      0,
    ),
  );
  return (
    Math.ceil(Math.max(...widthsInEm) * TYPOGRAPHY.small.fontSize * fontScale) +
    LABEL_GAP
  );
}

export const ValueLabels = memo(function ValueLabelsContent({
  plot,
  labels,
  width,
}: {
  plot: Plot;
  labels: readonly ValueLabel[];
  width: number;
}): ReactElement {
  return (
    <View style={{width}}>
      {labels.map(({value, text}) => (
        <View
          key={value}
          style={[
            styles.valueLabel,
            {top: plot.getY(value) - LABEL_HEIGHT / 2},
          ]}>
          <Text
            shrinksToFit
            variant="small"
            color="textSecondary"
            align="right">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
});

export const PointLabels = memo(function PointLabelsContent({
  plot,
  labels,
  fontScale,
}: {
  plot: Plot;
  labels: readonly string[];
  fontScale: number;
}): ReactElement {
  const labelWidth = estimateLabelWidth(labels, fontScale);
  const stride =
    LABEL_STRIDES.find(
      count =>
        count * plot.bandWidth >= labelWidth &&
        count * MAX_LABEL_COUNT >= labels.length,
    ) ?? MAX_LABEL_STRIDE;
  const width = labelWidth + LABEL_GAP;
  return (
    <View style={{height: POINT_LABEL_HEIGHT * fontScale}}>
      {labels.map(
        (label, index) =>
          index % stride === 0 && (
            <Text
              key={label}
              shrinksToFit
              variant="small"
              color="textSecondary"
              align="center"
              style={[
                styles.pointLabel,
                {width, left: plot.getX(index) - width / 2},
              ]}>
              {label}
            </Text>
          ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  valueLabel: {
    position: 'absolute',
    left: -LABEL_GAP,
    right: LABEL_GAP,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  pointLabel: {position: 'absolute'},
});
