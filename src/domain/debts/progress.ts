import {orderBy} from 'lodash-es';
import type {Debt, DebtDirection, DebtPayment} from '../../types/records';
import type {LocalDate, LocalDateTime} from '../dates';
import {
  addAmounts,
  type Amount,
  clampToZero,
  isZero,
  negateAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '../money';
import {omitDeleted} from '../records';
import {
  buildSchedule,
  getInstalmentDueDate,
  type Instalment,
} from './instalments';

export const DEBT_KINDS = ['borrowed', 'lent', 'instalment'] as const;
export type DebtKind = (typeof DEBT_KINDS)[number];
export type DebtStatus = 'open' | 'ended';

export interface DebtProgress {
  debt: Debt;
  kind: DebtKind;
  status: DebtStatus;
  /** Newest first, without the deleted ones. */
  payments: DebtPayment[];
  paidAmount: Amount;
  /** Zero once the debt has ended. */
  remaining: Amount;
  /** Positive when two offline phones together repaid more than the principal. */
  overpaidAmount: Amount;
  schedule: Instalment[];
  /** The number of paid instalments. */
  paidCount: number;
  nextInstalment: Instalment | undefined;
  /** Of the debt or its next instalment. Null once the debt has ended. */
  nextDueDate: LocalDate | null;
  endedAt: LocalDateTime | null;
}

export function getDebtKind(debt: Debt): DebtKind {
  return debt.instalments === null ? debt.direction : 'instalment';
}

/** Comparing the id's length first puts instalment 10 after instalment 9. */
function sortNewestFirst(payments: readonly DebtPayment[]): DebtPayment[] {
  return orderBy(
    payments,
    ['occurredAt', 'updatedAt', 'id.length', 'id'],
    ['desc', 'desc', 'desc', 'desc'],
  );
}

export function calculateDebtProgress(
  debt: Debt,
  storedPayments: readonly DebtPayment[],
): DebtProgress {
  const payments = sortNewestFirst(omitDeleted(storedPayments));
  const paidAmount = sumAmounts(payments.map(({amount}) => amount));
  const difference = subtractAmounts(debt.principal, paidAmount);
  const unpaidAmount = clampToZero(difference);
  const schedule = buildSchedule(debt, payments, unpaidAmount);
  const paidCount = schedule.filter(({payment}) => payment).length;
  const isRepaid = isZero(unpaidAmount) || paidCount === debt.instalments;
  const endedAt =
    debt.settledAt ?? (isRepaid ? (payments[0]?.occurredAt ?? null) : null);
  const isOpen = endedAt === null;
  const nextInstalment = isOpen
    ? schedule.find(({payment}) => !payment)
    : undefined;
  const dueDate = nextInstalment
    ? getInstalmentDueDate(debt, nextInstalment.index)
    : debt.dueDate;
  return {
    debt,
    kind: getDebtKind(debt),
    status: isOpen ? 'open' : 'ended',
    payments,
    paidAmount,
    remaining: isOpen ? unpaidAmount : ZERO_AMOUNT,
    overpaidAmount: clampToZero(negateAmount(difference)),
    schedule,
    paidCount,
    nextInstalment,
    nextDueDate: isOpen ? dueDate : null,
    endedAt,
  };
}

export function isDebtOverdue(
  {nextDueDate}: DebtProgress,
  today: LocalDate,
): boolean {
  return nextDueDate !== null && nextDueDate < today;
}

/** `amount` as it counts in net worth: negative when the user owes it. */
export function applyDirection(debt: Debt, amount: Amount): Amount {
  return debt.direction === 'lent' ? amount : negateAmount(amount);
}

export function sumRemaining(
  progresses: readonly DebtProgress[],
  direction: DebtDirection,
): Amount {
  return sumAmounts(
    progresses
      .filter(({debt}) => debt.direction === direction)
      .map(({remaining}) => remaining),
  );
}

/** The limit for a new payment, or for the existing one with `paymentId`. */
export function getMaxPaymentAmount(
  {debt, payments, paidAmount}: DebtProgress,
  paymentId: string,
): Amount {
  return addAmounts(
    clampToZero(subtractAmounts(debt.principal, paidAmount)),
    payments.find(({id}) => id === paymentId)?.amount ?? ZERO_AMOUNT,
  );
}

/**
 * The newest payments that restoring must remove to reopen the debt: none if
 * it was only settled, and more than one only after an overpayment.
 */
export function listClosingPayments({
  debt,
  payments,
}: DebtProgress): DebtPayment[] {
  const unsettledDebt = {...debt, settledAt: null};
  let closingCount = 0;
  while (
    calculateDebtProgress(unsettledDebt, payments.slice(closingCount))
      .status === 'ended'
  ) {
    closingCount += 1;
  }
  return payments.slice(0, closingCount);
}

export class OverpaymentError extends Error {
  constructor(debtId: string) {
    super(`Payment amount exceeds the unpaid principal of debtId=${debtId}`);
    this.name = 'OverpaymentError';
  }
}
