import {findLastIndex} from 'lodash-es';
import {memo, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChartBoundary} from '../../components/charts/ChartBoundary';
import {LegendItem} from '../../components/charts/LegendItem';
import {SeriesChart} from '../../components/charts/SeriesChart';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {
  type Amount,
  getAbsoluteAmount,
  isPositive,
  isZero,
  subtractAmounts,
} from '../../domain/money';
import type {Period} from '../../domain/statistics/periods';
import {
  buildCumulativePoints,
  type SavingsHistory,
} from '../../domain/statistics/savingsStatistics';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import type {PaletteColor} from '../../types/records';
import {TitledCard} from './TitledCard';
import {usePeriodFormat} from './usePeriodFormat';
import {useSelection} from './useSelection';

interface CumulativeCardProps {
  history: SavingsHistory;
  period: Period;
  color: PaletteColor;
}

/** Shows nothing for a period by whose end nothing was saved or due. */
export const CumulativeCard = memo(function CumulativeCardContent({
  history,
  period,
  color,
}: CumulativeCardProps): ReactElement | null {
  const {hasSchedule} = history;
  const {t} = useTranslation();
  const {colors, palette} = useTheme();
  const {formatMoney} = useFormat();
  const {periodTitle, pointLabels, formatBucket} = usePeriodFormat(period);
  const today = useAppSelector(selectToday);
  const [chosenIndex, selectIndex] = useSelection<number>(period);
  const {points, savedValues, dueValues} = useMemo(() => {
    const cumulativePoints = buildCumulativePoints(history, period, today);
    return {
      points: cumulativePoints,
      savedValues: cumulativePoints.map(({savedAmount}) =>
        savedAmount === null ? null : Number(savedAmount),
      ),
      dueValues: history.hasSchedule
        ? cumulativePoints.map(({dueAmount}) => Number(dueAmount))
        : null,
    };
  }, [history, period, today]);

  const latestIndex = findLastIndex(savedValues, value => value !== null);
  const selectedIndex = chosenIndex ?? Math.max(0, latestIndex);
  const point = points[selectedIndex];
  if (!point || ![...savedValues, ...(dueValues ?? [])].some(Boolean)) {
    return null;
  }

  const describeGap = (gap: Amount): string =>
    isZero(gap)
      ? t('statistics.cumulative.level')
      : t(`statistics.cumulative.${isPositive(gap) ? 'above' : 'below'}`, {
          amount: formatMoney(getAbsoluteAmount(gap)),
        });
  const {savedAmount, dueAmount} = point;
  const savedText =
    savedAmount === null ? t('statistics.upcoming') : formatMoney(savedAmount);
  const gapText =
    savedAmount === null
      ? t('statistics.cumulative.dueByThen', {amount: formatMoney(dueAmount)})
      : describeGap(subtractAmounts(savedAmount, dueAmount));

  return (
    <TitledCard
      title={t(
        `statistics.cumulative.${hasSchedule ? 'titleWithSchedule' : 'title'}`,
      )}>
      {hasSchedule && (
        <Text variant="caption" color="textSecondary" style={styles.subtitle}>
          {gapText}
        </Text>
      )}
      <ChartBoundary data={points}>
        <SeriesChart
          kind="line"
          axisMode="runningTotals"
          values={savedValues}
          referenceValues={dueValues}
          pointLabels={pointLabels}
          color={palette[color]}
          selectedIndex={selectedIndex}
          onSelect={selectIndex}
          tooltip={{title: formatBucket(point), value: savedText}}
          summary={t('statistics.cumulative.summary', {
            period: periodTitle,
            figures: hasSchedule ? gapText : savedText,
          })}
        />
      </ChartBoundary>
      {hasSchedule && (
        <View style={[layout.wrappingRow, styles.legend]}>
          <LegendItem
            label={t('statistics.cumulative.saved')}
            value={savedAmount === null ? '–' : savedText}
            line={{color: palette[color], isDashed: false}}
          />
          <LegendItem
            label={t('statistics.cumulative.scheduled')}
            value={formatMoney(dueAmount)}
            line={{color: colors.textSecondary, isDashed: true}}
          />
        </View>
      )}
    </TitledCard>
  );
});

const styles = StyleSheet.create({
  subtitle: {marginTop: -SPACING.sm},
  legend: {columnGap: SPACING.lg},
});
