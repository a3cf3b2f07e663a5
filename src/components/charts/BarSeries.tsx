import {Group, Path} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {buildBarsPath, type Plot, type SeriesValues} from './seriesGeometry';
import {useMorphingPath} from './useMorphingPath';

interface BarSeriesProps {
  plot: Plot;
  values: SeriesValues;
  selectedIndex: number;
  color: string;
  negativeColor: string;
}

const UNSELECTED_OPACITY = 0.45;

export function BarSeries({
  plot,
  values,
  selectedIndex,
  color,
  negativeColor,
}: BarSeriesProps): ReactElement {
  const path = useMorphingPath(plot, values, buildBarsPath);
  const {width, height, baselineY, bandWidth} = plot;
  const bars = (
    <>
      <Group clip={{x: 0, y: 0, width, height: baselineY}}>
        <Path path={path} color={color} />
      </Group>
      <Group clip={{x: 0, y: baselineY, width, height: height - baselineY}}>
        <Path path={path} color={negativeColor} />
      </Group>
    </>
  );
  return (
    <>
      <Group opacity={UNSELECTED_OPACITY}>{bars}</Group>
      <Group
        clip={{
          x: plot.getX(selectedIndex - 0.5),
          y: 0,
          width: bandWidth,
          height,
        }}>
        {bars}
      </Group>
    </>
  );
}
