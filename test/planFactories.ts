import type {Amount} from '../src/domain/money';
import {
  buildSlotAmounts,
  buildSlots,
  type ScheduleParameters,
} from '../src/domain/plans/schedule';
import type {LocalDate} from '../src/domain/dates';
import type {Plan, PlanSlot} from '../src/types/records';
import {createPlan, createPlanSlot} from './factories';

export interface PlanRecords {
  plans: [Plan];
  planSlots: PlanSlot[];
}

/** A plan with the id "plan" whose first `doneCount` slots were done on their due dates. */
export function createScheduledPlan(
  parameters: ScheduleParameters,
  {doneCount = 0, ...fields}: Partial<Plan> & {doneCount?: number} = {},
): PlanRecords {
  const amounts = buildSlotAmounts(parameters);
  const plan = createPlan({
    id: 'plan',
    mode: parameters.mode,
    baseAmount: 'baseAmount' in parameters ? parameters.baseAmount : null,
    target: 'target' in parameters ? parameters.target : null,
    periodCount: amounts.length,
    ...fields,
  });
  const planSlots = buildSlots(plan, amounts).map(slot =>
    slot.index < doneCount
      ? {...slot, done: true, doneAt: `${slot.dueDate}T08:00:00`}
      : slot,
  );
  return {plans: [plan], planSlots};
}

/** Three daily slots of 5.00, of which the last is due today. */
export function createFixedPlan(
  fields: Partial<Plan> & {doneCount?: number} = {},
): PlanRecords {
  return createScheduledPlan(
    {mode: 'fixed', baseAmount: '5.00', periodCount: 3},
    {startDate: '2027-03-10', ...fields},
  );
}

/** A plan with the id "plan" and no schedule. */
export function createAdHocPlan(
  fields: Partial<Plan> = {},
  deposits: [date: LocalDate, amount: Amount, note?: string][] = [],
): PlanRecords {
  const plan = createPlan({id: 'plan', ...fields});
  const planSlots = deposits.map(([dueDate, amount, note = null], index) =>
    createPlanSlot({
      id: `${plan.id}:${index}`,
      planId: plan.id,
      index,
      dueDate,
      amount,
      done: true,
      doneAt: `${dueDate}T08:00:00`,
      note,
    }),
  );
  return {plans: [plan], planSlots};
}

export function mergePlanRecords(...records: PlanRecords[]): {
  plans: Plan[];
  planSlots: PlanSlot[];
} {
  return {
    plans: records.flatMap(({plans}) => plans),
    planSlots: records.flatMap(({planSlots}) => planSlots),
  };
}
