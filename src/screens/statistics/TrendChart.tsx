import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LegendItem} from '../../components/charts/LegendItem';
import {SeriesChart} from '../../components/charts/SeriesChart';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../context/FormatContext';
import type {DateRange} from '../../domain/dates';
import {ZERO_AMOUNT} from '../../domain/money';
import {findPeakPoint, type Trend} from '../../domain/statistics/trend';
import {layout} from '../../theme/layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import type {PaletteColor} from '../../types/records';
import {usePeriodFormat} from './usePeriodFormat';
import {useSelection} from './useSelection';

export interface TrendChartProps {
  trend: Trend;
  kind: 'line' | 'bar';
  /** What is summed, such as "Expense". */
  subject: string;
  color: PaletteColor;
  /** Adds a link to the entries of the selected point. */
  onOpenEntries?(title: string, range: DateRange): void;
}

/** Shows nothing for a period without records. */
export function TrendChart({
  trend,
  kind,
  subject,
  color,
  onOpenEntries,
}: TrendChartProps): ReactElement | null {
  const {points, period, elapsed, total} = trend;
  const {t} = useTranslation();
  const {colors, palette} = useTheme();
  const {formatMoney} = useFormat();
  const {periodTitle, pointLabels, formatBucket} = usePeriodFormat(period);
  const [chosenIndex, selectIndex] = useSelection<number>(period);
  const {values, averages, peakPoint} = useMemo(
    () => ({
      values: points.map(({amount}) =>
        amount === null ? null : Number(amount),
      ),
      averages: elapsed && points.map(() => Number(elapsed.bucketAverage)),
      peakPoint: findPeakPoint(points),
    }),
    [points, elapsed],
  );
  if (!peakPoint) {
    return null;
  }

  const point =
    chosenIndex === null ? peakPoint : (points[chosenIndex] ?? peakPoint);
  const pointTitle = formatBucket(point);
  const entryCount = t('common.entryCount', {count: point.count});
  const averageLine = {color: colors.textSecondary, isDashed: true};
  const isYear = period.unit === 'year';
  return (
    <View>
      <SeriesChart
        kind={kind}
        axisMode="amounts"
        values={values}
        referenceValues={averages}
        pointLabels={pointLabels}
        color={palette[color]}
        selectedIndex={points.indexOf(point)}
        onSelect={selectIndex}
        tooltip={{
          title: pointTitle,
          value:
            point.amount === null
              ? t('statistics.upcoming')
              : formatMoney(point.amount),
        }}
        summary={t('statistics.trendSummary', {
          kind: t(`statistics.chartKinds.${kind}`),
          subject,
          period: periodTitle,
          total: formatMoney(total.amount),
          peak: formatBucket(peakPoint),
          peakAmount: formatMoney(peakPoint.amount ?? ZERO_AMOUNT),
        })}
      />
      {elapsed && isYear && (
        <View style={styles.monthlyAverage}>
          <LegendItem
            label={t('statistics.monthlyAverage')}
            value={formatMoney(elapsed.bucketAverage)}
            line={averageLine}
          />
        </View>
      )}
      <View style={[layout.spacedRow, styles.footer]}>
        <View style={layout.fill}>
          {elapsed && (
            <LegendItem
              label={t('statistics.dailyAverage')}
              value={formatMoney(elapsed.dailyAverage)}
              line={isYear ? undefined : averageLine}
            />
          )}
        </View>
        {onOpenEntries && point.count > 0 && (
          <Touchable
            aria-label={`${pointTitle}, ${entryCount}`}
            onPress={() =>
              onOpenEntries(pointTitle, {
                startDate: point.startDate,
                endDate: point.endDate,
              })
            }
            style={styles.link}>
            <Text
              variant="captionStrong"
              color="accentText"
              align="right"
              style={layout.shrink}>
              {t(`statistics.pointEntries.${isYear ? 'month' : 'day'}`, {
                entries: entryCount,
              })}
            </Text>
            <Icon name="chevron-right" size={18} color="accentText" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  monthlyAverage: {marginTop: SPACING.lg, marginBottom: -SPACING.sm},
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  link: {
    maxWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
});
