import type {ReactElement} from 'react';
import {StackHeader} from '../../components/Header';
import {MissingRecordScreen} from '../../components/MissingRecordScreen';
import {Screen} from '../../components/Screen';
import {isScheduledMode} from '../../domain/plans/modes';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectPlanProgress} from '../../store/plans/planSelectors';
import {DepositHistory} from './detail/DepositHistory';
import {MainActionButton} from './detail/MainActionButton';
import {OverdueNotice} from './detail/OverdueNotice';
import {PlanMenuButton} from './detail/PlanMenuButton';
import {PlanSummary} from './detail/PlanSummary';
import {ScheduleCard} from './detail/ScheduleCard';

export function PlanDetailScreen({
  route,
}: ScreenProps<'PlanDetail'>): ReactElement {
  const progress = useAppSelector(state =>
    selectPlanProgress(state, route.params.planId),
  );
  if (!progress) {
    return <MissingRecordScreen />;
  }
  const isScheduled = isScheduledMode(progress.plan.mode);
  return (
    <Screen
      isScrollable={isScheduled}
      header={
        <StackHeader title={progress.plan.name}>
          <PlanMenuButton progress={progress} />
        </StackHeader>
      }
      footer={
        <>
          <OverdueNotice progress={progress} />
          <MainActionButton progress={progress} />
        </>
      }>
      {isScheduled ? (
        <>
          <PlanSummary progress={progress} />
          <ScheduleCard key={progress.plan.id} progress={progress} />
        </>
      ) : (
        <DepositHistory progress={progress} />
      )}
    </Screen>
  );
}
