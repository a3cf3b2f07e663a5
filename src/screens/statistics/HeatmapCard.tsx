import {max} from 'lodash-es';
import {memo, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChartBoundary} from '../../components/charts/ChartBoundary';
import {LegendItem} from '../../components/charts/LegendItem';
import {YearHeatmap} from '../../components/charts/YearHeatmap';
import {Text} from '../../components/Text';
import {useFormat} from '../../context/FormatContext';
import {getYearRange, type LocalDate} from '../../domain/dates';
import {
  type SavingsHistory,
  sumByDate,
} from '../../domain/statistics/savingsStatistics';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../theme/layout';
import {SPACING} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import type {PaletteColor} from '../../types/records';
import {TitledCard} from './TitledCard';
import {useSelection} from './useSelection';

interface HeatmapCardProps {
  history: SavingsHistory;
  /** YYYY */
  year: string;
  color: PaletteColor;
}

/** Shows nothing for a year without deposits. */
export const HeatmapCard = memo(function HeatmapCardContent({
  history,
  year,
  color,
}: HeatmapCardProps): ReactElement | null {
  const {t} = useTranslation();
  const {palette} = useTheme();
  const {formatMoney, formatDayHeading} = useFormat();
  const today = useAppSelector(selectToday);
  const [chosenDate, selectDate] = useSelection<LocalDate>(year);
  const {subtotals, values, lastDate} = useMemo(() => {
    const daySubtotals = sumByDate(
      history.deposits,
      getYearRange(`${year}-01-01`),
    );
    return {
      subtotals: daySubtotals,
      values: new Map(
        [...daySubtotals].map(([date, {amount}]) => [date, Number(amount)]),
      ),
      lastDate: max([...daySubtotals.keys()]),
    };
  }, [history, year]);
  if (!lastDate) {
    return null;
  }

  const selectedDate = chosenDate ?? lastDate;
  const amount = subtotals.get(selectedDate)?.amount;
  const missingAmountKey =
    selectedDate > today
      ? 'statistics.upcoming'
      : 'statistics.heatmap.noDeposit';
  const days = t('common.dayCount', {count: subtotals.size});
  return (
    <TitledCard title={t('statistics.heatmap.title', {year})}>
      <View style={[layout.spacedRow, styles.subtitle]}>
        <View style={layout.fill}>
          <LegendItem
            label={formatDayHeading(selectedDate)}
            value={amount ? formatMoney(amount) : t(missingAmountKey)}
          />
        </View>
        <Text variant="captionStrong">{days}</Text>
      </View>
      <ChartBoundary data={values}>
        <YearHeatmap
          year={year}
          values={values}
          today={today}
          selectedDate={selectedDate}
          color={palette[color]}
          summary={t('statistics.heatmap.summary', {year, days})}
          onSelect={selectDate}
        />
      </ChartBoundary>
    </TitledCard>
  );
});

const styles = StyleSheet.create({subtitle: {marginTop: -SPACING.sm}});
