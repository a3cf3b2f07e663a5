import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getRecordTile} from '../../components/recordTiles';
import type {Period} from '../../domain/statistics/periods';
import {
  rankPlans,
  type SavingsHistory,
} from '../../domain/statistics/savingsStatistics';
import {useAppSelector} from '../../store/hooks';
import {selectPlans} from '../../store/plans/planSelectors';
import {ShareBreakdown} from './ShareBreakdown';
import {TitledCard} from './TitledCard';

/** Shows nothing for a period without deposits. */
export const PlanShareCard = memo(function PlanShareCardContent({
  history,
  period,
}: {
  history: SavingsHistory;
  period: Period;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const plans = useAppSelector(selectPlans);
  const shares = useMemo(() => rankPlans(history, period), [history, period]);
  const title = t('statistics.planShares');
  return shares.length === 0 ? null : (
    <TitledCard title={title}>
      <ShareBreakdown
        title={title}
        shares={shares}
        countKey="statistics.depositCount"
        getAppearance={planId => {
          const plan = plans.find(({id}) => id === planId);
          return {...getRecordTile(plan), name: plan?.name ?? ''};
        }}
        onOpen={planId => navigation.navigate('PlanDetail', {planId})}
      />
    </TitledCard>
  );
});
