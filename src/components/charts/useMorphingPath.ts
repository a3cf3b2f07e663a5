import {Skia, type SkPath} from '@shopify/react-native-skia';
import {useEffect, useRef} from 'react';
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {CHART_TIMING} from './animation';
import type {Plot, SeriesValues} from './seriesGeometry';

function parsePath(svgPath: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(svgPath);
  if (!path) {
    throw new Error('svgPath is not valid SVG path data');
  }
  return path;
}

/** Animates from the previous path, or from the baseline if their commands differ. */
export function useMorphingPath(
  plot: Plot,
  values: SeriesValues,
  buildPath: (plot: Plot, values: SeriesValues) => string,
): DerivedValue<SkPath> {
  const progress = useSharedValue(0);
  const transition = useSharedValue(() => ({
    start: parsePath(''),
    end: parsePath(''),
  }));
  const previousPathRef = useRef<SkPath>(null);

  useEffect(() => {
    const end = parsePath(buildPath(plot, values));
    const previousPath = previousPathRef.current;
    previousPathRef.current = end;
    transition.set({
      start: previousPath?.isInterpolatable(end)
        ? previousPath
        : parsePath(buildPath({...plot, getY: () => plot.baselineY}, values)),
      end,
    });
    progress.set(0);
    progress.set(withTiming(1, CHART_TIMING));
  }, [plot, values, buildPath, progress, transition]);

  return useDerivedValue(() => {
    const {start, end} = transition.get();
    return end.interpolate(start, progress.get()) ?? end;
  });
}
