import {Circle, Line, Path} from '@shopify/react-native-skia';
import {type ReactElement, useMemo} from 'react';
import {useTheme} from '../../theme/useTheme';
import {BarSeries} from './BarSeries';
import {ChartCanvas} from './ChartCanvas';
import {LineSeries, ReferenceLine} from './LineSeries';
import {
  buildBreaksPath,
  buildHorizontalLinesPath,
  type Plot,
  type SeriesValues,
} from './seriesGeometry';

export interface SeriesStyle {
  kind: 'line' | 'bar';
  values: SeriesValues;
  /** Drawn as a dashed line, such as an average or a schedule. */
  referenceValues: SeriesValues | null;
  /** A #rrggbb value from the theme. */
  color: string;
  selectedIndex: number;
}

interface SeriesCanvasProps extends SeriesStyle {
  plot: Plot;
  ticks: readonly number[];
}

export function SeriesCanvas({
  kind,
  values,
  referenceValues,
  color,
  selectedIndex,
  plot,
  ticks,
}: SeriesCanvasProps): ReactElement {
  const {colors} = useTheme();
  const gridPath = useMemo(
    () => buildHorizontalLinesPath(plot, ticks),
    [plot, ticks],
  );
  const breaksPath = useMemo(() => buildBreaksPath(plot), [plot]);
  const selectedValue = values[selectedIndex] ?? null;
  const selectedPoint = {
    x: plot.getX(selectedIndex),
    y: plot.getY(selectedValue ?? 0),
  };

  return (
    <ChartCanvas style={{width: plot.width, height: plot.height}}>
      <Path
        path={gridPath}
        color={colors.divider}
        style="stroke"
        strokeWidth={1}
      />
      <Line
        p1={{x: selectedPoint.x, y: 0}}
        p2={{
          x: selectedPoint.x,
          y: Math.min(selectedPoint.y, plot.baselineY),
        }}
        color={colors.outline}
        strokeWidth={1}
      />
      {kind === 'bar' ? (
        <BarSeries
          plot={plot}
          values={values}
          selectedIndex={selectedIndex}
          color={color}
          negativeColor={colors.expense}
        />
      ) : (
        <LineSeries plot={plot} values={values} color={color} />
      )}
      {plot.breakYs.length > 0 && (
        <>
          <Path
            path={breaksPath}
            color={colors.divider}
            style="stroke"
            strokeWidth={6}
          />
          <Path
            path={breaksPath}
            color={colors.surface}
            style="stroke"
            strokeWidth={4}
          />
        </>
      )}
      {referenceValues && (
        <ReferenceLine
          plot={plot}
          values={referenceValues}
          color={colors.textSecondary}
        />
      )}
      {kind === 'line' && selectedValue !== null && (
        <>
          <Circle c={selectedPoint} r={7} color={color} />
          <Circle c={selectedPoint} r={3.5} color={colors.surface} />
        </>
      )}
    </ChartCanvas>
  );
}
