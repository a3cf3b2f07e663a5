import {times} from 'lodash-es';
import {addDays, type LocalDate} from '../../src/domain/dates';
import type {RecordBatch} from '../../src/types/records';
import {
  createAdHocPlan,
  createScheduledPlan,
  mergePlanRecords,
} from '../../test/planFactories';

const RAINY_DAY_DEPOSITS: [amount: string, note?: string][] = [
  ['120.00', 'Sold old books'],
  ['35.00', 'Cooked at home'],
  ['64.00'],
  ['85.00', 'Cashback'],
];

export function createSamplePlans(today: LocalDate): RecordBatch {
  return mergePlanRecords(
    createScheduledPlan(
      {mode: 'day365', baseAmount: '1.00'},
      {
        id: 'house',
        name: 'House deposit',
        startDate: addDays(today, -118),
        icon: 'home-outline',
        createdAt: 1,
        doneCount: 118,
      },
    ),
    createScheduledPlan(
      {mode: 'week52', baseAmount: '10.00'},
      {
        id: 'trip',
        name: 'Japan trip',
        startDate: addDays(today, -72),
        icon: 'airplane',
        color: 'teal',
        createdAt: 2,
        doneCount: 9,
      },
    ),
    createAdHocPlan(
      {
        id: 'rainyDay',
        mode: 'anywhere',
        target: '3000.00',
        startDate: addDays(today, -195),
        icon: 'umbrella-outline',
        color: 'purple',
        createdAt: 3,
      },
      times(8)
        .flatMap(() => RAINY_DAY_DEPOSITS)
        .map((deposit, index) => [addDays(today, index * 6 - 195), ...deposit]),
    ),
    createScheduledPlan(
      {mode: 'fixed', baseAmount: '12.00', periodCount: 60},
      {
        id: 'bike',
        name: 'New bike',
        startDate: addDays(today, -260),
        icon: 'bike',
        color: 'green',
        archivedAt: `${addDays(today, -200)}T20:00:00`,
        doneCount: 60,
      },
    ),
  );
}
