import {clamp} from 'lodash-es';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useServices} from '../../context/ServicesContext';
import {layout} from '../../theme/layout';
import {MAX_FONT_SCALE} from '../../theme/tokens';
import {
  estimateLabelWidth,
  POINT_LABEL_HEIGHT,
  PointLabels,
  ValueLabels,
} from './AxisLabels';
import {SelectionSurface} from './SelectionSurface';
import {SeriesCanvas, type SeriesStyle} from './SeriesCanvas';
import {createPlot} from './seriesGeometry';
import {Tooltip, type TooltipContent} from './Tooltip';
import {useLayoutWidth} from './useLayoutWidth';
import {type AxisMode, buildValueAxis} from './valueAxis';

interface SeriesChartProps extends SeriesStyle {
  axisMode: AxisMode;
  /** One for each value. Some are left out where there is no room. */
  pointLabels: readonly string[];
  /** Describes the selected point. */
  tooltip: TooltipContent;
  /** Describes the chart to a screen reader. */
  summary: string;
  onSelect(index: number): void;
}

const PLOT_HEIGHT = 156;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A line or bar chart. Its arrays must be memoised, because a new one starts an animation. */
export function SeriesChart({
  axisMode,
  pointLabels,
  tooltip,
  summary,
  onSelect,
  ...series
}: SeriesChartProps): ReactElement {
  const {values, referenceValues, selectedIndex} = series;
  const {formatCompact} = useFormat();
  const {haptics} = useServices();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, onLayout] = useLayoutWidth();

  const {ticks, valueLabels, labelWidth, plot} = useMemo(() => {
    // An average lies within the values, and must not count as one of them.
    const axisValues =
      axisMode === 'amounts' ? values : [...values, ...(referenceValues ?? [])];
    const axis = buildValueAxis(
      axisValues.filter(value => value !== null),
      axisMode,
    );
    const labels = [axis.lowOutlier, ...axis.ticks, axis.highOutlier]
      .filter(value => value !== null)
      .map(value => ({value, text: formatCompact(value)}));
    const axisWidth = estimateLabelWidth(
      labels.map(({text}) => text),
      fontScale,
    );
    return {
      ticks: axis.ticks,
      valueLabels: labels,
      labelWidth: axisWidth,
      plot: createPlot(axis, values.length, width - axisWidth, PLOT_HEIGHT),
    };
  }, [axisMode, values, referenceValues, formatCompact, fontScale, width]);

  const selectPoint = (index: number): void => {
    const clampedIndex = clamp(index, 0, values.length - 1);
    if (clampedIndex !== selectedIndex) {
      haptics.trigger('selection');
      onSelect(clampedIndex);
    }
  };

  return (
    <View
      accessible
      // iOS gives `role="slider"` no trait, so VoiceOver could not step through the points.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={values.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={`${tooltip.title} ${tooltip.value}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        selectPoint(selectedIndex + (actionName === 'increment' ? 1 : -1))
      }
      onLayout={onLayout}>
      <Tooltip
        {...tooltip}
        ratio={width && (labelWidth + plot.getX(selectedIndex)) / width}
      />
      <View
        style={[
          styles.body,
          {minHeight: PLOT_HEIGHT + POINT_LABEL_HEIGHT * fontScale},
        ]}>
        {plot.width > 0 && (
          <>
            <ValueLabels plot={plot} labels={valueLabels} width={labelWidth} />
            <View style={layout.fill}>
              <SelectionSurface
                onPoint={({x}) => selectPoint(plot.getIndex(x))}>
                <SeriesCanvas {...series} plot={plot} ticks={ticks} />
                <PointLabels
                  plot={plot}
                  labels={pointLabels}
                  fontScale={fontScale}
                />
              </SelectionSurface>
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({body: {flexDirection: 'row'}});
