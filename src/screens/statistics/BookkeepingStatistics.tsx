import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CategoryTypeControl} from '../../components/CategoryTypeControl';
import {EmptyState} from '../../components/EmptyState';
import {StatRow} from '../../components/Stat';
import {useFormat} from '../../context/FormatContext';
import type {Measure} from '../../domain/statistics/entryStatistics';
import {useAppSelector} from '../../store/hooks';
import {
  type PeriodScope,
  selectEntryTrend,
} from '../../store/statistics/entryStatisticsSelectors';
import type {CategoryType} from '../../types/records';
import {EntryBreakdown} from './EntryBreakdown';
import {MEASURE_LABEL_KEYS} from './measureLabels';
import {TrendCard} from './TrendCard';
import {useEntryList} from './useEntryList';

function BalanceParts({scope}: {scope: PeriodScope}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const income = useAppSelector(state =>
    selectEntryTrend(state, scope, 'income'),
  );
  const expense = useAppSelector(state =>
    selectEntryTrend(state, scope, 'expense'),
  );
  return (
    <StatRow
      stats={[
        {
          label: t('common.entryTypes.income'),
          value: formatMoney(income.total.amount),
        },
        {
          label: t('common.entryTypes.expense'),
          value: formatMoney(expense.total.amount),
        },
      ]}
    />
  );
}

export function BookkeepingStatistics({
  scope,
  measure,
}: {
  scope: PeriodScope;
  measure: Measure;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openEntries = useEntryList(scope);
  const trend = useAppSelector(state =>
    selectEntryTrend(state, scope, measure),
  );
  // A balance has no shares, so its breakdown shows one side at a time.
  const [balanceSide, setBalanceSide] = useState<CategoryType>('expense');
  const type = measure === 'balance' ? undefined : measure;
  // The chart responds first; the cards below it follow in a later render.
  const breakdownScope = useDeferredValue<PeriodScope | null>(scope, null);
  const breakdownType = useDeferredValue(type ?? balanceSide);

  return (
    <>
      <TrendCard
        trend={trend}
        subject={t(MEASURE_LABEL_KEYS[measure])}
        color={measure === 'income' ? 'green' : 'blue'}
        isIncreaseGood={measure !== 'expense'}
        onOpenEntries={(title, range) => openEntries(title, {...range, type})}
        emptyState={
          <EmptyState
            isCompact
            icon="chart-bar"
            title={t(`statistics.empty.${measure}`)}
            message={t('statistics.empty.entriesMessage')}
            action={{
              label: t('statistics.empty.addEntry'),
              onPress: () => navigation.navigate('EntryEditor'),
            }}
          />
        }>
        {measure === 'balance' && <BalanceParts scope={scope} />}
      </TrendCard>
      {trend.total.count > 0 && (
        <>
          {measure === 'balance' && (
            <CategoryTypeControl
              value={balanceSide}
              onChange={setBalanceSide}
            />
          )}
          {breakdownScope && (
            <EntryBreakdown scope={breakdownScope} type={breakdownType} />
          )}
        </>
      )}
    </>
  );
}
