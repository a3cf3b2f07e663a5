import {Canvas, Path} from '@shopify/react-native-skia';
import {pie, type PieArcDatum} from 'd3-shape';
import {type PropsWithChildren, type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {layout} from '../../theme/layout';
import {CHART_TIMING} from './animation';

export interface DonutSlice {
  /** The slice's part of the whole, from 0 to 1. */
  ratio: number;
  /** A #rrggbb value from the theme. */
  color: string;
}

interface DonutChartProps {
  slices: readonly DonutSlice[];
  selectedIndex: number;
  /** Describes the chart to a screen reader. */
  summary: string;
  /** A tap in the hole counts for the selected slice. */
  onPressSlice(index: number): void;
}

const SIZE = 136;
const CENTER = SIZE / 2;
const THICKNESS = 15;
const SELECTED_THICKNESS = 21;
const RADIUS = CENTER - SELECTED_THICKNESS / 2;
const HOLE_RADIUS = CENTER - SELECTED_THICKNESS;
/** Runs clockwise from the top. */
const RING_PATH = `M${CENTER},${CENTER - RADIUS}a${RADIUS},${RADIUS},0,0,1,0,${2 * RADIUS}a${RADIUS},${RADIUS},0,0,1,0,${-2 * RADIUS}`;

/* Angles are in turns, which is the unit of a Skia path's `start` and `end`. */
const GAP_TURNS = 0.008;
const MIN_VISIBLE_RATIO = 0.008;

function layOutSlices(
  slices: readonly DonutSlice[],
  gap: number,
): PieArcDatum<DonutSlice>[] {
  return pie<DonutSlice>()
    .sort(null)
    .sortValues(null)
    .value(({ratio}) => Math.max(ratio, MIN_VISIBLE_RATIO))
    .padAngle(gap)
    .endAngle(1)([...slices]);
}

interface ArcProps {
  start: number;
  end: number;
  thickness: number;
  color: string;
}

function Arc({start, end, thickness, color}: ArcProps): ReactElement {
  const animatedStart = useSharedValue(start);
  const animatedEnd = useSharedValue(start);
  const animatedThickness = useSharedValue(thickness);
  useEffect(() => {
    animatedStart.set(withTiming(start, CHART_TIMING));
    animatedEnd.set(withTiming(end, CHART_TIMING));
    animatedThickness.set(withTiming(thickness, CHART_TIMING));
  }, [start, end, thickness, animatedStart, animatedEnd, animatedThickness]);
  return (
    <Path
      path={RING_PATH}
      style="stroke"
      color={color}
      start={animatedStart}
      end={animatedEnd}
      strokeWidth={animatedThickness}
    />
  );
}

/** `children` are shown in the hole. */
export function DonutChart({
  slices,
  selectedIndex,
  summary,
  onPressSlice,
  children,
}: PropsWithChildren<DonutChartProps>): ReactElement {
  const gap = slices.length > 1 ? GAP_TURNS : 0;
  const arcs = layOutSlices(slices, gap);
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: THICKNESS,
    onActivate: ({x, y}) => {
      const turns =
        (Math.atan2(x - CENTER, CENTER - y) / (2 * Math.PI) + 1) % 1;
      onPressSlice(
        Math.hypot(x - CENTER, y - CENTER) < HOLE_RADIUS
          ? selectedIndex
          : arcs.filter(({startAngle}) => startAngle <= turns).length - 1,
      );
    },
  });
  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false}>
        <Canvas style={styles.canvas}>
          {arcs.map(({startAngle, endAngle, data}, index) => (
            <Arc
              key={index}
              start={startAngle + gap / 2}
              end={endAngle - gap / 2}
              thickness={
                index === selectedIndex ? SELECTED_THICKNESS : THICKNESS
              }
              color={data.color}
            />
          ))}
        </Canvas>
        <View style={[layout.centered, styles.hole]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {width: SIZE, height: SIZE},
  hole: {position: 'absolute', inset: SELECTED_THICKNESS + 6},
});
