import {sumBy} from 'lodash-es';

import {countMatches, getCell, getValue} from '../cells';
import type {
  ColumnIndexes,
  DecimalSeparator,
  SignConvention,
  Table,
  TableRow,
} from '../types';
import {parseAmountText, type AmountValue} from '../values/amounts';
import {createDirectionParser, type Direction} from '../values/directions';
import {CARD_STATEMENT_HEADER} from '../vocabulary/headers';
import {INCOME_TEXT, PAYMENT_WORD} from '../vocabulary/phrases';
import {normalizeTerm} from '../vocabulary/terms';

interface SignEvidence extends AmountValue {
  row: TableRow;
  direction: Direction | null;
}

export interface SignContext {
  header: Table['header'];
  rows: TableRow[];
  columns: ColumnIndexes;
  decimalSeparator: DecimalSeparator;
  hasBalance: boolean;
}

export interface SignInference {
  /** Provisional when `isAmbiguous`. */
  sign: SignConvention;
  isAmbiguous: boolean;
}

const MAX_REVERSAL_SHARE = 1 / 3;
const MIN_AGREEMENT_SHARE = 0.8;
// Fewer amounts of one sign could all be a card's repayments and refunds.
const MIN_PURCHASE_COUNT = 5;

function inferFromDirections(evidence: SignEvidence[]): SignConvention | null {
  const directed = evidence.filter(
    ({direction}) => direction === 'expense' || direction === 'income',
  );
  const negatives = evidence.filter(({cents}) => cents < 0);
  const directedNegativeCount = countMatches(directed, ({cents}) => cents < 0);
  if (negatives.length === 0 || negatives.length === evidence.length) {
    const hasBothSides =
      new Set(directed.map(({direction}) => direction)).size === 2;
    const isUnsigned = negatives.length === 0 || hasBothSides;
    return isUnsigned && evidence.some(({direction}) => direction)
      ? 'byDirection'
      : null;
  }
  if (
    directedNegativeCount === 0 ||
    evidence.some(({marker}) => marker === 'plus')
  ) {
    return negatives.every(({direction}) => direction) &&
      directedNegativeCount === 0
      ? 'byDirection'
      : null;
  }
  const agreementShare =
    countMatches(
      directed,
      ({cents, direction}) => cents < 0 === (direction === 'expense'),
    ) / directed.length;
  if (agreementShare >= MIN_AGREEMENT_SHARE) {
    return 'positiveIsIncome';
  }
  if (1 - agreementShare >= MIN_AGREEMENT_SHARE) {
    return 'positiveIsExpense';
  }
  // A few negative amounts among unsigned ones are reversals.
  return negatives.length / evidence.length <= MAX_REVERSAL_SHARE
    ? 'byDirection'
    : null;
}

function inferFromMarkers(evidence: SignEvidence[]): SignConvention | null {
  const markers = new Set(evidence.map(({marker}) => marker));
  const isUnsigned = evidence.every(({cents}) => cents > 0);
  if (markers.has('debit')) {
    return 'positiveIsIncome';
  }
  if (markers.has('plus')) {
    return isUnsigned && markers.has(null)
      ? 'positiveIsExpense'
      : 'positiveIsIncome';
  }
  return isUnsigned && markers.has('credit') ? 'positiveIsExpense' : null;
}

/** A lone "Payment" is also what a card calls its repayment. */
function isLabelledExpense(
  {row, direction}: SignEvidence,
  columns: ColumnIndexes,
): boolean {
  return (
    direction === 'expense' &&
    !PAYMENT_WORD.test(normalizeTerm(getCell(row, columns.direction)))
  );
}

function isLabelledIncome(
  {row, direction}: SignEvidence,
  columns: ColumnIndexes,
): boolean {
  return (
    direction === 'income' ||
    [columns.note, columns.merchant, columns.category].some(columnIndex =>
      INCOME_TEXT.test(normalizeTerm(getValue(row, columnIndex))),
    )
  );
}

/** Banks write expenses as negative amounts, and many cards as positive ones, with or without a balance. */
function inferFromAmounts(
  evidence: SignEvidence[],
  {header, columns, hasBalance}: SignContext,
): SignInference {
  const negatives = evidence.filter(({cents}) => cents < 0);
  const positiveCount = evidence.length - negatives.length;
  const signSum = positiveCount - negatives.length;
  const incomeSignSum = sumBy(
    evidence.filter(item => isLabelledIncome(item, columns)),
    ({cents}) => Math.sign(cents),
  );
  const isCardStatement = (header ?? []).some(name =>
    CARD_STATEMENT_HEADER.test(normalizeTerm(name)),
  );

  // Without a negative amount, some incomes prove nothing: the column may be unsigned.
  const hasPositiveIncomes =
    negatives.length > 0
      ? incomeSignSum > 0
      : hasBalance && incomeSignSum === evidence.length;
  if (hasPositiveIncomes) {
    return {
      sign: 'positiveIsIncome',
      isAmbiguous: isCardStatement && signSum > 0,
    };
  }
  // In a quiet month, a card's repayments and refunds outnumber its purchases.
  if (
    incomeSignSum < 0 &&
    (signSum >= 0 || -incomeSignSum >= negatives.length / 2)
  ) {
    // An employer's account pays salaries and refunds, and looks the same as a card.
    const resemblesCard = isCardStatement || (!hasBalance && signSum > 0);
    return {sign: 'positiveIsExpense', isAmbiguous: !resemblesCard};
  }
  // Mostly positive amounts are a card's purchases or a savings account's deposits.
  if (signSum > 0) {
    return {
      sign: 'positiveIsExpense',
      isAmbiguous: !isCardStatement || positiveCount < MIN_PURCHASE_COUNT,
    };
  }
  const hasExpenses =
    negatives.length >= MIN_PURCHASE_COUNT ||
    negatives.some(item => isLabelledExpense(item, columns));
  return {sign: 'positiveIsIncome', isAmbiguous: signSum === 0 || !hasExpenses};
}

export function inferSign(context: SignContext): SignInference {
  const {header, rows, columns, decimalSeparator} = context;
  const parseDirection = createDirectionParser(
    header?.[columns.direction ?? -1] ?? '',
    rows.map(row => getCell(row, columns.direction)),
  );
  const evidence = rows.flatMap(row => {
    const value = parseAmountText(
      getValue(row, columns.amount),
      decimalSeparator,
    );
    const direction = parseDirection(getCell(row, columns.direction));
    return value?.cents ? [{...value, row, direction}] : [];
  });
  const sign =
    evidence.length === 0
      ? 'positiveIsIncome'
      : (inferFromDirections(evidence) ?? inferFromMarkers(evidence));
  return sign
    ? {sign, isAmbiguous: false}
    : inferFromAmounts(evidence, context);
}
