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
import {INCOME_TEXT} from '../vocabulary/phrases';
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

const MAX_REVERSAL_SHARE = 1 / 3;
const MIN_AGREEMENT_SHARE = 0.8;
// Fewer negative amounts on a card could all be refunds.
const MIN_CARD_PURCHASE_COUNT = 5;

/** The number of positive amounts minus the number of negative ones. */
function sumSigns(evidence: SignEvidence[]): number {
  return sumBy(evidence, ({cents}) => Math.sign(cents));
}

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

function inferFromAmounts(
  evidence: SignEvidence[],
  {header, columns, hasBalance}: SignContext,
): SignConvention | null {
  const negativeCount = countMatches(evidence, ({cents}) => cents < 0);
  const signSum = sumSigns(evidence);
  const incomeSignSum = sumSigns(
    evidence.filter(({row}) =>
      [columns.note, columns.merchant, columns.category].some(columnIndex =>
        INCOME_TEXT.test(normalizeTerm(getValue(row, columnIndex))),
      ),
    ),
  );
  const isCardStatement = header?.some(name =>
    CARD_STATEMENT_HEADER.test(normalizeTerm(name)),
  );

  if (negativeCount === 0) {
    if (hasBalance && incomeSignSum === evidence.length) {
      return 'positiveIsIncome';
    }
    return isCardStatement ? 'positiveIsExpense' : null;
  }
  if (incomeSignSum > 0) {
    return 'positiveIsIncome';
  }
  if (signSum < 0) {
    // In a quiet month, a card's repayments and refunds outnumber its purchases.
    if (-incomeSignSum >= negativeCount / 2) {
      return isCardStatement ? 'positiveIsExpense' : null;
    }
    return isCardStatement && negativeCount < MIN_CARD_PURCHASE_COUNT
      ? null
      : 'positiveIsIncome';
  }
  if (isCardStatement) {
    return 'positiveIsExpense';
  }
  // Most rows of any account are expenses, so mostly positive ones may be a card's.
  const resemblesCard = !hasBalance && signSum > 0;
  if (incomeSignSum < 0) {
    // An employer's account pays salaries and refunds, and looks the same as a card.
    return resemblesCard ? 'positiveIsExpense' : null;
  }
  return resemblesCard ? null : 'positiveIsIncome';
}

/** The convention of the amount column, or null when the file does not show it. */
export function inferSign(context: SignContext): SignConvention | null {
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
  if (evidence.length === 0) {
    return 'positiveIsIncome';
  }
  return (
    inferFromDirections(evidence) ??
    inferFromMarkers(evidence) ??
    inferFromAmounts(evidence, context)
  );
}
