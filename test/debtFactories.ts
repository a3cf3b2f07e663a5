import {addMonths} from '../src/domain/dates';
import type {Debt, DebtPayment} from '../src/types/records';
import {createDebt, createDebtPayment} from './factories';

/** Twelve instalments of 90 from 1 January 2027, with the first `paidCount` paid on time. */
export function createLoan(
  fields: Partial<Debt> = {},
  paidCount = 0,
): {debts: Debt[]; debtPayments: DebtPayment[]} {
  const debt = createDebt({
    id: 'loan',
    direction: 'borrowed',
    counterparty: 'Laptop',
    principal: '1080.00',
    instalments: 12,
    instalmentAmount: '90.00',
    openedOn: '2026-12-01',
    dueDate: '2027-01-01',
    ...fields,
  });
  return {
    debts: [debt],
    debtPayments: Array.from({length: paidCount}, (_, index) =>
      createDebtPayment({
        id: `${debt.id}:${index}`,
        debtId: debt.id,
        amount: debt.instalmentAmount ?? debt.principal,
        occurredAt: `${addMonths(debt.dueDate ?? debt.openedOn, index)}T09:00:00`,
      }),
    ),
  };
}
