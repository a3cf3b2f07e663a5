import type {Debt, DebtPayment} from '../../types/records';
import {indexById} from '../catalog';
import {addMonths, type LocalDate} from '../dates';
import {
  addAmounts,
  type Amount,
  compareAmounts,
  divideAmount,
  isPositive,
  multiplyAmount,
  subtractAmounts,
  ZERO_AMOUNT,
} from '../money';

export const MAX_INSTALMENT_COUNT = 600;

export interface Instalment {
  index: number;
  amount: Amount;
  payment: DebtPayment | undefined;
}

/** Deterministic, so that two phones paying one instalment record one payment. */
export function getInstalmentPaymentId(debtId: string, index: number): string {
  return `${debtId}:${index}`;
}

/** A loan's `dueDate` is that of its first instalment. */
export function getInstalmentDueDate(debt: Debt, index: number): LocalDate {
  return addMonths(debt.dueDate ?? debt.openedOn, index);
}

/**
 * Spreads `unpaidAmount` over the instalments that have no payment; the last
 * of them takes the remainder. Empty for a debt without instalments.
 */
export function buildSchedule(
  debt: Debt,
  payments: readonly DebtPayment[],
  unpaidAmount: Amount,
): Instalment[] {
  const paymentsById = indexById(payments);
  const paymentsByIndex = Array.from(
    {length: debt.instalments ?? 0},
    (_, index) => paymentsById.get(getInstalmentPaymentId(debt.id, index)),
  );
  const lastUnpaidIndex = paymentsByIndex.lastIndexOf(undefined);
  let unassignedAmount = unpaidAmount;
  return paymentsByIndex.flatMap((payment, index): Instalment[] => {
    if (payment) {
      return [{index, amount: payment.amount, payment}];
    }
    const regularAmount = debt.instalmentAmount ?? unassignedAmount;
    const amount =
      index === lastUnpaidIndex ||
      compareAmounts(regularAmount, unassignedAmount) > 0
        ? unassignedAmount
        : regularAmount;
    unassignedAmount = subtractAmounts(unassignedAmount, amount);
    return isPositive(amount) ? [{index, amount, payment}] : [];
  });
}

/** Whether a typed amount is the total to repay or one instalment. */
export type AmountBasis = 'total' | 'instalment';

export interface LoanTerms {
  principal: Amount;
  instalments: number;
  instalmentAmount: Amount;
}

export interface PaidInstalments {
  paidAmount: Amount;
  paidCount: number;
}

/**
 * Derives the amount that was not typed. Paid instalments keep their amounts,
 * so `instalmentCount` must exceed `paidCount`.
 */
export function calculateLoanTerms(
  basis: AmountBasis,
  amount: Amount,
  instalmentCount: number,
  {paidAmount, paidCount}: PaidInstalments = {
    paidAmount: ZERO_AMOUNT,
    paidCount: 0,
  },
): LoanTerms {
  const unpaidCount = instalmentCount - paidCount;
  return basis === 'total'
    ? {
        principal: amount,
        instalments: instalmentCount,
        instalmentAmount: divideAmount(
          subtractAmounts(amount, paidAmount),
          unpaidCount,
          'down',
        ),
      }
    : {
        principal: addAmounts(paidAmount, multiplyAmount(amount, unpaidCount)),
        instalments: instalmentCount,
        instalmentAmount: amount,
      };
}
