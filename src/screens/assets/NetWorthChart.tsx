import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX, line} from 'd3-shape';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {SelectionSurface} from '../../components/charts/SelectionSurface';
import {useLayoutWidth} from '../../components/charts/useLayoutWidth';
import {useTheme} from '../../theme/useTheme';

const CHART_HEIGHT = 64;
const MARKER_RADIUS = 4.5;
const INSET = MARKER_RADIUS + 1;
/** Keeps some of the gradient visible under the lowest point. */
const BASELINE_GAP = 12;
const GRADIENT_ID = 'netWorthGradient';

interface NetWorthChartProps {
  /** At least two, oldest first. */
  values: readonly number[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function NetWorthChart({
  values,
  selectedIndex,
  onSelect,
}: NetWorthChartProps): ReactElement {
  const color = useTheme().colors.onPrimary;
  const [width, onLayout] = useLayoutWidth();
  const lastIndex = values.length - 1;
  const scaleX = scaleLinear([0, lastIndex], [INSET, width - INSET]).clamp(
    true,
  );
  const scaleY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [CHART_HEIGHT - BASELINE_GAP, INSET],
  );
  const points = values.map((value, index): [number, number] => [
    scaleX(index),
    scaleY(value),
  ]);
  const [markerX, markerY] = points[selectedIndex] ?? [];

  return (
    <SelectionSurface onPoint={({x}) => onSelect(Math.round(scaleX.invert(x)))}>
      <View onLayout={onLayout} style={{height: CHART_HEIGHT}}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Defs>
              <LinearGradient id={GRADIENT_ID} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.32} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path
              d={
                area()
                  .y0(CHART_HEIGHT)
                  .y1(([, y]) => y)
                  .curve(curveMonotoneX)(points) ?? ''
              }
              fill={`url(#${GRADIENT_ID})`}
            />
            <Path
              d={line().curve(curveMonotoneX)(points) ?? ''}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
            />
            {selectedIndex < lastIndex && (
              <Line
                x1={markerX}
                x2={markerX}
                y1={0}
                y2={CHART_HEIGHT}
                stroke={color}
                strokeDasharray="2 3"
              />
            )}
            <Circle cx={markerX} cy={markerY} r={MARKER_RADIUS} fill={color} />
          </Svg>
        )}
      </View>
    </SelectionSurface>
  );
}
