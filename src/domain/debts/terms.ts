import {findLast} from 'lodash-es';
import {
  type Amount,
  compareAmounts,
  isAmountInRange,
  isPositive,
} from '../money';
import {
  type AmountBasis,
  calculateLoanTerms,
  type LoanTerms,
} from './instalments';
import type {DebtProgress} from './progress';

export type TermsError =
  'belowPaid' | 'instalmentCount' | 'tooSmall' | 'tooLarge';

export type LoanTermsResult =
  | {terms: LoanTerms; error?: undefined}
  | {terms?: undefined; error: TermsError};

/** An unchanged principal passes, so that an overpaid debt stays editable. */
export function isPrincipalBelowPaid(
  principal: Amount,
  existing: DebtProgress | undefined,
): boolean {
  return (
    existing !== undefined &&
    principal !== existing.debt.principal &&
    compareAmounts(principal, existing.paidAmount) < 0
  );
}

/** The stored amount that a form shows for `basis`. */
export function getBasisAmount(
  {debt}: DebtProgress,
  basis: AmountBasis,
): Amount | undefined {
  return basis === 'total'
    ? debt.principal
    : (debt.instalmentAmount ?? undefined);
}

/** The terms for typed values. Unchanged values keep the `existing` loan's terms. */
export function resolveLoanTerms(
  basis: AmountBasis,
  amount: Amount,
  instalmentCount: number,
  existing?: DebtProgress,
): LoanTermsResult {
  if (
    existing?.debt.instalmentAmount &&
    existing.debt.instalments === instalmentCount &&
    getBasisAmount(existing, basis) === amount
  ) {
    const {principal, instalmentAmount} = existing.debt;
    return {terms: {principal, instalmentAmount, instalments: instalmentCount}};
  }
  const lastPaidIndex = findLast(existing?.schedule, 'payment')?.index ?? -1;
  if (
    instalmentCount <= lastPaidIndex ||
    instalmentCount === existing?.paidCount
  ) {
    return {error: 'instalmentCount'};
  }
  const terms = calculateLoanTerms(basis, amount, instalmentCount, existing);
  if (isPrincipalBelowPaid(terms.principal, existing)) {
    return {error: 'belowPaid'};
  }
  if (!isPositive(terms.instalmentAmount)) {
    return {error: 'tooSmall'};
  }
  return isAmountInRange(terms.principal) ? {terms} : {error: 'tooLarge'};
}
