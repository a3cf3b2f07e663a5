import {
  addDays,
  addMonths,
  getMonth,
  type LocalDate,
} from '../../src/domain/dates';
import type {RecordBatch} from '../../src/types/records';
import {
  createAccount,
  createDebt,
  createDebtPayment,
} from '../../test/factories';

export function createSampleAssets(today: LocalDate): RecordBatch {
  const openedOn = addMonths(today, -13);
  const firstInstalmentDate = addMonths(`${getMonth(today)}-01`, -2);
  return {
    accounts: [
      createAccount({id: 'checking', openingBalance: '3200.00', openedOn}),
      createAccount({
        id: 'cash',
        name: 'Cash',
        kind: 'cash',
        openingBalance: '180.00',
        openedOn,
        sortIndex: 1,
      }),
      createAccount({
        id: 'visa',
        name: 'Visa',
        kind: 'card',
        openingBalance: '-240.00',
        openedOn,
        sortIndex: 2,
      }),
    ],
    debts: [
      createDebt({
        id: 'laptop',
        direction: 'borrowed',
        counterparty: 'Laptop',
        principal: '1200.00',
        instalments: 12,
        instalmentAmount: '100.00',
        dueDate: firstInstalmentDate,
        accountId: 'checking',
        openedOn: addMonths(firstInstalmentDate, -1),
      }),
      createDebt({
        id: 'sam',
        accountId: 'checking',
        openedOn: addDays(today, -40),
        dueDate: addDays(today, 18),
      }),
    ],
    debtPayments: [
      ...[0, 1, 2].map(index =>
        createDebtPayment({
          id: `laptop:${index}`,
          debtId: 'laptop',
          accountId: 'checking',
          occurredAt: `${addMonths(firstInstalmentDate, index)}T09:00:00`,
        }),
      ),
      createDebtPayment({
        id: 'sam.payment',
        debtId: 'sam',
        amount: '150.00',
        accountId: 'checking',
        occurredAt: `${addDays(today, -9)}T18:30:00`,
      }),
    ],
  };
}
