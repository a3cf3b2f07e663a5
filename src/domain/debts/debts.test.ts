import fc from 'fast-check';
import {createLoan} from '../../../test/debtFactories';
import {createDebt, createDebtPayment} from '../../../test/factories';
import type {Debt} from '../../types/records';
import {fromCents, sumAmounts} from '../money';
import {calculateLoanTerms, getInstalmentDueDate} from './instalments';
import {
  calculateDebtProgress,
  isDebtOverdue,
  listClosingPayments,
} from './progress';
import {resolveLoanTerms} from './terms';

function getLoanProgress(fields: Partial<Debt> = {}, paidCount = 0) {
  const {debts, debtPayments} = createLoan(fields, paidCount);
  return calculateDebtProgress(debts[0]!, debtPayments);
}

function listAmounts(items: {amount: string}[]) {
  return items.map(({amount}) => amount);
}

describe('instalments', () => {
  it('splits 100 into 33.33, 33.33 and 33.34', () => {
    const {schedule} = getLoanProgress(
      calculateLoanTerms('total', '100.00', 3),
    );

    expect(listAmounts(schedule)).toEqual(['33.33', '33.33', '33.34']);
  });

  it('leaves 810 of twelve instalments of 90 after three', () => {
    const terms = calculateLoanTerms('instalment', '90.00', 12);

    expect(getLoanProgress(terms, 3)).toMatchObject({
      remaining: '810.00',
      paidCount: 3,
      nextDueDate: '2027-04-01',
    });
  });

  it('adds up to the principal for any terms', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 600, max: 99_999_999_999}),
        fc.integer({min: 1, max: 600}),
        (cents, instalmentCount) => {
          const principal = fromCents(cents);
          const {schedule} = getLoanProgress(
            calculateLoanTerms('total', principal, instalmentCount),
          );
          expect(schedule).toHaveLength(instalmentCount);
          expect(sumAmounts(listAmounts(schedule))).toBe(principal);
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });

  it('clamps dates from the 31st to each month', () => {
    const debt = createDebt({dueDate: '2027-01-31'});

    expect([1, 2, 3].map(index => getInstalmentDueDate(debt, index))).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('ends the loan with the last payment', () => {
    expect(getLoanProgress({}, 11).status).toBe('open');
    expect(getLoanProgress({}, 12).status).toBe('ended');
  });

  it('shortens the schedule after a larger payment', () => {
    const {debts} = createLoan({principal: '270.00', instalments: 3});
    const payment = createDebtPayment({id: 'loan:0', amount: '200.00'});

    const {schedule} = calculateDebtProgress(debts[0]!, [payment]);

    expect(listAmounts(schedule)).toEqual(['200.00', '70.00']);
  });

  it('treats the highest of simultaneous instalments as the last payment', () => {
    const {debts, debtPayments} = createLoan({}, 12);
    const payments = debtPayments.map(payment => ({
      ...payment,
      occurredAt: '2027-03-12T00:00:00',
    }));

    const progress = calculateDebtProgress(debts[0]!, payments);

    expect(listClosingPayments(progress).map(({id}) => id)).toEqual([
      'loan:11',
    ]);
  });
});

describe('loan terms', () => {
  it('applies a new instalment amount to the unpaid instalments only', () => {
    const existing = getLoanProgress({}, 3);

    expect(
      resolveLoanTerms('instalment', '100.00', 12, existing).terms,
    ).toEqual({
      principal: '1170.00',
      instalments: 12,
      instalmentAmount: '100.00',
    });
  });

  it('keeps the terms when the typed values are unchanged', () => {
    const terms = calculateLoanTerms('total', '100.00', 7);
    const existing = getLoanProgress(terms, 5);

    expect(resolveLoanTerms('total', '100.00', 7, existing).terms).toEqual(
      terms,
    );
  });

  it.each([
    ['tooSmall', 'total', '0.05', 12, 0],
    ['tooLarge', 'instalment', '999999999.99', 2, 0],
    ['belowPaid', 'total', '200.00', 12, 3],
    ['instalmentCount', 'total', '1080.00', 3, 3],
    ['instalmentCount', 'total', '1080.00', 2, 3],
  ] as const)(
    'reports %s for basis %s, %s, %d instalments and %d paid',
    (error, basis, amount, instalmentCount, paidCount) => {
      const existing = getLoanProgress({}, paidCount);

      expect(
        resolveLoanTerms(basis, amount, instalmentCount, existing),
      ).toEqual({error});
    },
  );
});

describe('progress', () => {
  it('is overdue from the day after the due date', () => {
    const progress = calculateDebtProgress(
      createDebt({dueDate: '2027-03-12'}),
      [],
    );

    expect(isDebtOverdue(progress, '2027-03-12')).toBe(false);
    expect(isDebtOverdue(progress, '2027-03-13')).toBe(true);
  });

  it('is not overdue once settled', () => {
    const debt = createDebt({
      dueDate: '2027-03-01',
      settledAt: '2027-03-05T10:00:00',
    });

    expect(isDebtOverdue(calculateDebtProgress(debt, []), '2027-03-12')).toBe(
      false,
    );
  });

  it('keeps an overpayment from a sync, with zero remaining', () => {
    const payments = [
      createDebtPayment({amount: '300.00'}),
      createDebtPayment({amount: '300.00'}),
    ];

    expect(calculateDebtProgress(createDebt(), payments)).toMatchObject({
      status: 'ended',
      remaining: '0.00',
      overpaidAmount: '200.00',
    });
  });
});
