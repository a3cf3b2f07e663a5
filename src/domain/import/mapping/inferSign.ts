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

/** Positive when most amounts are positive, negative when most are negative. */
function getPositiveLead(evidence: SignEvidence[]): number {
  return evidence.length - 2 * countMatches(evidence, ({cents}) => cents < 0);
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

function inferFromAmounts(
  evidence: SignEvidence[],
  {header, columns, hasBalance}: SignContext,
): SignConvention | null {
  const negativeCount = countMatches(evidence, ({cents}) => cents < 0);
  const positiveCount = evidence.length - negativeCount;
  const hasMarker = (kind: AmountValue['marker']): boolean =>
    evidence.some(({marker}) => marker === kind);
  const isCardStatement = header?.some(name =>
    CARD_STATEMENT_HEADER.test(normalizeTerm(name)),
  );

  if (hasMarker('debit')) {
    return 'positiveIsIncome';
  }
  if (negativeCount === 0) {
    if (hasMarker('plus')) {
      return hasMarker(null) ? 'positiveIsExpense' : 'positiveIsIncome';
    }
    return hasMarker('credit') || isCardStatement ? 'positiveIsExpense' : null;
  }
  if (negativeCount > positiveCount || hasMarker('plus')) {
    return 'positiveIsIncome';
  }
  const incomeLead = getPositiveLead(
    evidence.filter(({row}) =>
      [columns.note, columns.merchant, columns.category].some(columnIndex =>
        INCOME_TEXT.test(normalizeTerm(getValue(row, columnIndex))),
      ),
    ),
  );
  if (incomeLead > 0) {
    return 'positiveIsIncome';
  }
  if (isCardStatement) {
    return 'positiveIsExpense';
  }
  if (incomeLead < 0) {
    // An employer's account pays salaries and refunds, and looks the same as a card.
    return hasBalance || positiveCount === negativeCount
      ? null
      : 'positiveIsExpense';
  }
  // Most rows of any account are expenses, so mostly positive ones may be a card's.
  return hasBalance || positiveCount === negativeCount
    ? 'positiveIsIncome'
    : null;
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
  return inferFromDirections(evidence) ?? inferFromAmounts(evidence, context);
}
