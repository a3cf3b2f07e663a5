import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalDate} from '../../domain/dates';
import {layout} from '../../theme/layout';
import {applyOpacity, SPACING} from '../../theme/tokens';
import {Text} from '../Text';
import {createLevelScale, LEVEL_OPACITIES} from './heatmapGeometry';
import {HeatmapStrip} from './HeatmapStrip';
import {useLayoutWidth} from './useLayoutWidth';

interface YearHeatmapProps {
  /** YYYY */
  year: string;
  /** Only the days that have a value. */
  values: ReadonlyMap<LocalDate, number>;
  today: LocalDate;
  selectedDate: LocalDate;
  /** A #rrggbb value from the theme. */
  color: string;
  /** Describes the chart to a screen reader. */
  summary: string;
  onSelect(date: LocalDate): void;
}

/** Two half-year strips, because 53 columns would be too narrow for a phone. */
export function YearHeatmap({
  year,
  values,
  summary,
  ...stripProps
}: YearHeatmapProps): ReactElement {
  const {t} = useTranslation();
  const [width, onLayout] = useLayoutWidth();
  const getLevel = useMemo(() => createLevelScale(values), [values]);
  const ranges = useMemo(
    () => [
      {startDate: `${year}-01-01`, endDate: `${year}-06-30`},
      {startDate: `${year}-07-01`, endDate: `${year}-12-31`},
    ],
    [year],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={layout.stack}>
      {width > 0 &&
        ranges.map((range, index) => (
          <HeatmapStrip
            key={index}
            {...stripProps}
            range={range}
            width={width}
            getLevel={getLevel}
          />
        ))}
      <View style={styles.legend}>
        <Text variant="small" color="textSecondary">
          {t('statistics.heatmap.less')}
        </Text>
        {LEVEL_OPACITIES.map(opacity => (
          <View
            key={opacity}
            style={[
              styles.swatch,
              {backgroundColor: applyOpacity(stripProps.color, opacity)},
            ]}
          />
        ))}
        <Text variant="small" color="textSecondary">
          {t('statistics.heatmap.more')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING.xs,
  },
  swatch: {width: 10, height: 10, borderRadius: 2},
});
