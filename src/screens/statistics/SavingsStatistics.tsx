import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import type {Period} from '../../domain/statistics/periods';
import {buildDepositTrend} from '../../domain/statistics/savingsStatistics';
import {selectToday} from '../../store/clockSlice';
import {useAppSelector} from '../../store/hooks';
import {selectPlans} from '../../store/plans/planSelectors';
import {selectSavingsHistory} from '../../store/statistics/savingsStatisticsSelectors';
import type {Plan} from '../../types/records';
import {CumulativeCard} from './CumulativeCard';
import {HeatmapCard} from './HeatmapCard';
import {PlanShareCard} from './PlanShareCard';
import {TrendCard} from './TrendCard';

interface SavingsStatisticsProps {
  period: Period;
  /** The heatmap's year, as YYYY. A week can touch two. */
  year: string;
  /** Undefined for all plans. */
  plan: Plan | undefined;
}

export function SavingsStatistics({
  period,
  year,
  plan,
}: SavingsStatisticsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hasPlans = useAppSelector(state => selectPlans(state).length > 0);
  const history = useAppSelector(state =>
    selectSavingsHistory(state, plan?.id ?? null),
  );
  const trend = useMemo(
    () => buildDepositTrend(history, period, today),
    [history, period, today],
  );
  // The chart responds first; the cards below it follow in a later render.
  const deferredPeriod = useDeferredValue(period);
  const deferredYear = useDeferredValue(year);
  const color = plan?.color ?? 'blue';
  const savingsAction = {
    label: t('statistics.empty.openSavings'),
    onPress: () => navigation.navigate('Tabs', {screen: 'Savings'}),
  };

  if (!hasPlans) {
    return (
      <EmptyState
        title={t('statistics.empty.plans')}
        message={t('statistics.empty.plansMessage')}
        action={savingsAction}
      />
    );
  }
  return (
    <>
      <TrendCard
        isIncreaseGood
        trend={trend}
        subject={t('statistics.deposits')}
        color={color}
        emptyState={
          <EmptyState
            isCompact
            title={t('statistics.empty.deposits')}
            message={t('statistics.empty.depositsMessage')}
            action={savingsAction}
          />
        }
      />
      <CumulativeCard history={history} period={deferredPeriod} color={color} />
      {!plan && <PlanShareCard history={history} period={deferredPeriod} />}
      <HeatmapCard history={history} year={deferredYear} color={color} />
    </>
  );
}
