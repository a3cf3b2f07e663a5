import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {layout} from '../../theme/layout';
import {Text} from '../Text';

interface LegendItemProps {
  label: string;
  value: string;
  /** The line that stands for the value in the chart, if there is one. */
  line?: {color: string; isDashed: boolean};
}

export function LegendItem({
  label,
  value,
  line,
}: LegendItemProps): ReactElement {
  return (
    <View style={[layout.row, styles.item]}>
      {line && (
        <Svg width={16} height={4}>
          <Line
            x2={16}
            y1={2}
            y2={2}
            stroke={line.color}
            strokeWidth={line.isDashed ? 1.5 : 3}
            strokeDasharray={line.isDashed ? '4 2' : undefined}
          />
        </Svg>
      )}
      <Text variant="caption" color="textSecondary" style={layout.shrink}>
        {label} <Text variant="captionStrong">{value}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({item: {maxWidth: '100%', gap: 6}});
