export type PlanErrorCode =
  | 'notFound'
  | 'archived'
  | 'notComplete'
  | 'scheduleLocked'
  | 'invalidAmount'
  | 'wrongMode';

/** A write that the plan's state refuses, as when a sync changed it under an open form. */
export class PlanError extends Error {
  constructor(
    readonly code: PlanErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'PlanError';
  }
}
