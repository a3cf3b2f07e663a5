import {PlanError} from '../../domain/plans/errors';
import type {PlanProgress} from '../../domain/plans/progress';
import type {RootState} from '../types';
import {selectStoredPlanProgress} from './planSelectors';

export interface GuardOptions {
  /** For saving a form, which restores a record that a sync deleted while it was open. */
  acceptsDeleted?: boolean;
}

export function requirePlan(
  state: RootState,
  planId: string,
  {acceptsDeleted = false}: GuardOptions = {},
): PlanProgress {
  const progress = selectStoredPlanProgress(state, planId);
  if (!progress || (progress.plan.deleted && !acceptsDeleted)) {
    throw new PlanError('notFound', `planId=${planId} is unknown or deleted`);
  }
  return progress;
}

export function requireWritablePlan(
  state: RootState,
  planId: string,
  options?: GuardOptions,
): PlanProgress {
  const progress = requirePlan(state, planId, options);
  if (progress.status === 'archived') {
    throw new PlanError(
      'archived',
      `planId=${planId} is archived and read-only`,
    );
  }
  return progress;
}
