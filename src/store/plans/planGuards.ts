import {PlanError} from '../../domain/plans/errors';
import type {PlanProgress} from '../../domain/plans/progress';
import type {RootState} from '../types';
import {selectPlanProgress} from './planSelectors';

export function requirePlan(state: RootState, planId: string): PlanProgress {
  const progress = selectPlanProgress(state, planId);
  if (!progress) {
    throw new PlanError('notFound', `planId=${planId} is unknown or deleted`);
  }
  return progress;
}

export function requireWritablePlan(
  state: RootState,
  planId: string,
): PlanProgress {
  const progress = requirePlan(state, planId);
  if (progress.status === 'archived') {
    throw new PlanError(
      'archived',
      `planId=${planId} is archived and read-only`,
    );
  }
  return progress;
}
