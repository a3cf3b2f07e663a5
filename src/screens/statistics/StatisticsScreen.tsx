import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {LocalDate} from '../../domain/dates';
import {getYear} from '../../domain/dates';
import type {Measure} from '../../domain/statistics/entryStatistics';
import {
  getPeriod,
  PERIOD_UNITS,
  type PeriodUnit,
} from '../../domain/statistics/periods';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {selectPlans} from '../../store/plans/planSelectors';
import {
  selectCurrentLedgerId,
  selectLedgers,
} from '../../store/records/catalogSelectors';
import {SPACING} from '../../theme/tokens';
import {BookkeepingStatistics} from './BookkeepingStatistics';
import {LedgerChip, MeasureChip, PlanChip} from './FilterChips';
import {PeriodBar} from './PeriodBar';
import {SavingsStatistics} from './SavingsStatistics';

/** Holds the title and the subject switch at a font scale of 1. */
const MIN_HEADER_WIDTH = 320;
const SUBJECTS = ['Savings', 'Bookkeeping'] as const;
type Subject = (typeof SUBJECTS)[number];

/** Null means all ledgers. Follows the Bookkeeping tab while no visible ledger is chosen here. */
function useLedgerId(): [string | null, (ledgerId: string | null) => void] {
  const [chosenId, setChosenId] = useState<string | null>();
  const ledgerId = useAppSelector(state =>
    chosenId === null
      ? null
      : (selectLedgers(state).find(({id}) => id === chosenId)?.id ??
        selectCurrentLedgerId(state)),
  );
  return [ledgerId, setChosenId];
}

export function StatisticsScreen(): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const hasRoomInHeader = width / fontScale >= MIN_HEADER_WIDTH;
  const today = useAppSelector(selectToday);
  const [subject, setSubject] = useState<Subject>('Bookkeeping');
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null stands for today, so that the screen moves on at midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [measure, setMeasure] = useState<Measure>('expense');
  const [ledgerId, setLedgerId] = useLedgerId();
  const [planId, setPlanId] = useState<string | null>(null);
  const plan = useAppSelector(selectPlans).find(({id}) => id === planId);

  const date = chosenDate ?? today;
  const period = useMemo(() => getPeriod(unit, date), [unit, date]);
  const scope = useMemo(() => ({range: period, ledgerId}), [period, ledgerId]);

  const subjectSwitch = (
    <SegmentedControl<Subject>
      isInline={hasRoomInHeader}
      segments={SUBJECTS.map(value => ({
        value,
        label: t(`common.tabs.${value}`),
      }))}
      value={subject}
      onChange={setSubject}
    />
  );

  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('common.tabs.Statistics')}>
          {hasRoomInHeader && (
            <View style={styles.subjects}>{subjectSwitch}</View>
          )}
        </TabHeader>
      }>
      {!hasRoomInHeader && subjectSwitch}
      <SegmentedControl<PeriodUnit>
        segments={PERIOD_UNITS.map(value => ({
          value,
          label: t(`statistics.units.${value}`),
        }))}
        value={unit}
        onChange={setUnit}
        style={styles.units}
      />
      <PeriodBar
        period={period}
        date={date}
        onChangeDate={nextDate =>
          setChosenDate(
            getPeriod(unit, nextDate).startDate ===
              getPeriod(unit, today).startDate
              ? null
              : nextDate,
          )
        }>
        {subject === 'Bookkeeping' ? (
          <>
            <LedgerChip value={ledgerId} onSelect={setLedgerId} />
            {/* The view keeps a long ledger name from shrinking this chip. */}
            <View>
              <MeasureChip value={measure} onSelect={setMeasure} />
            </View>
          </>
        ) : (
          <PlanChip value={plan?.id ?? null} onSelect={setPlanId} />
        )}
      </PeriodBar>
      {subject === 'Bookkeeping' ? (
        <BookkeepingStatistics scope={scope} measure={measure} />
      ) : (
        <SavingsStatistics period={period} year={getYear(date)} plan={plan} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: {marginTop: SPACING.xs},
  subjects: {marginHorizontal: 10},
});
