import {addDays, type LocalDate} from '../../src/domain/dates';
import {type Amount, fromCents} from '../../src/domain/money';
import type {Plan, PlanSlot, RecordBatch} from '../../src/types/records';
import {createPlan, createPlanSlot} from '../../test/factories';

function createSlots(
  plan: Plan,
  amounts: Amount[],
  intervalDays: number,
  doneCount: number,
): PlanSlot[] {
  return amounts.map((amount, index) => {
    const dueDate = addDays(plan.startDate, index * intervalDays);
    const done = index < doneCount;
    return createPlanSlot({
      id: `${plan.id}:${index}`,
      planId: plan.id,
      index,
      dueDate,
      amount,
      done,
      doneAt: done ? `${dueDate}T08:00:00` : null,
    });
  });
}

function listMultiples(baseCents: number, count: number): Amount[] {
  return Array.from({length: count}, (_, index) =>
    fromCents(baseCents * (index + 1)),
  );
}

export function createSamplePlans(today: LocalDate): RecordBatch {
  const house = createPlan({
    id: 'house',
    name: 'House deposit',
    mode: 'day365',
    baseAmount: '1.00',
    periodCount: 365,
    startDate: addDays(today, -118),
    icon: 'home-outline',
    createdAt: 1,
  });
  const trip = createPlan({
    id: 'trip',
    name: 'Japan trip',
    mode: 'week52',
    baseAmount: '10.00',
    periodCount: 52,
    startDate: addDays(today, -72),
    icon: 'airplane',
    color: 'teal',
    createdAt: 2,
  });
  const rainyDay = createPlan({
    id: 'rainyDay',
    mode: 'anywhere',
    target: '3000.00',
    startDate: addDays(today, -195),
    icon: 'umbrella-outline',
    color: 'purple',
    createdAt: 3,
  });
  const bike = createPlan({
    id: 'bike',
    name: 'New bike',
    mode: 'fixed',
    baseAmount: '12.00',
    periodCount: 60,
    startDate: addDays(today, -260),
    icon: 'bike',
    color: 'green',
    archivedAt: `${addDays(today, -200)}T20:00:00`,
  });
  return {
    plans: [house, trip, rainyDay, bike],
    planSlots: [
      ...createSlots(house, listMultiples(100, 365), 1, 118),
      ...createSlots(trip, listMultiples(1000, 52), 7, 9),
      ...createSlots(rainyDay, Array<Amount>(32).fill('76.00'), 6, 32),
      ...createSlots(bike, Array<Amount>(60).fill('12.00'), 1, 60),
    ],
  };
}
