import {DashPathEffect, Path} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {applyOpacity} from '../../theme/tokens';
import {
  buildAreaPath,
  buildDotsPath,
  buildLinePath,
  type Plot,
  type SeriesValues,
} from './seriesGeometry';
import {useMorphingPath} from './useMorphingPath';

interface LineSeriesProps {
  plot: Plot;
  values: SeriesValues;
  color: string;
}

export function LineSeries({
  plot,
  values,
  color,
}: LineSeriesProps): ReactElement {
  const areaPath = useMorphingPath(plot, values, buildAreaPath);
  const linePath = useMorphingPath(plot, values, buildLinePath);
  const dotsPath = useMorphingPath(plot, values, buildDotsPath);
  const stroke = {color, style: 'stroke', strokeCap: 'round'} as const;
  return (
    <>
      <Path path={areaPath} color={applyOpacity(color)} />
      <Path {...stroke} path={linePath} strokeWidth={2.5} strokeJoin="round" />
      <Path {...stroke} path={dotsPath} strokeWidth={7} />
    </>
  );
}

/** A dashed line to compare the series with. */
export function ReferenceLine({
  plot,
  values,
  color,
}: LineSeriesProps): ReactElement {
  const path = useMorphingPath(plot, values, buildLinePath);
  return (
    <Path path={path} color={color} style="stroke" strokeWidth={1.25}>
      <DashPathEffect intervals={[4, 4]} />
    </Path>
  );
}
