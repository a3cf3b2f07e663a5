import type Decimal from 'decimal.js';
import {
  type AmountParseResult,
  isAmountInRange,
  toAmount,
  toDecimal,
} from './money';

type Operator = '+' | '−' | '×' | '÷';
type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`;
export type KeypadKey = Digit | Operator | '.' | 'backspace' | 'clear';

const OPERATOR_PATTERN = /[+−×÷]/;
const TRAILING_OPERATOR_PATTERN = /[+−×÷]$/;
const OPERAND_PATTERN = /^\d{1,9}(\.\d{0,2})?$/;
const MAX_EXPRESSION_LENGTH = 60;

export function isOperator(key: KeypadKey): key is Operator {
  return OPERATOR_PATTERN.test(key);
}

export function hasOperator(expression: string): boolean {
  return OPERATOR_PATTERN.test(expression);
}

/** "12.5+6" as "12.5 + 6". */
export function formatExpression(expression: string): string {
  return expression.replace(/[+−×÷]/g, ' $& ').trim();
}

/** Ignores a key that would give an operand a third decimal or a tenth digit. */
export function applyKey(expression: string, key: KeypadKey): string {
  if (key === 'clear') {
    return '';
  }
  if (key === 'backspace') {
    return expression.slice(0, -1);
  }
  if (expression.length >= MAX_EXPRESSION_LENGTH) {
    return expression;
  }
  if (isOperator(key)) {
    return (
      expression && expression.replace(TRAILING_OPERATOR_PATTERN, '') + key
    );
  }
  const operand = expression.split(OPERATOR_PATTERN).pop() ?? '';
  const nextOperand = `0${operand}${key}`.replace(/^0+(?=\d)/, '');
  return OPERAND_PATTERN.test(nextOperand)
    ? expression.slice(0, expression.length - operand.length) + nextOperand
    : expression;
}

function evaluateTerm(term: string): Decimal {
  const [first = '', ...factors] = term.split(/(?=[×÷])/);
  return factors.reduce(
    (product, factor) =>
      factor.startsWith('×')
        ? product.times(factor.slice(1))
        : product.dividedBy(factor.slice(1)),
    toDecimal(first.replace('−', '-')),
  );
}

/** × and ÷ bind first, and the result is rounded once. Null when empty or divided by zero. */
export function evaluateExpression(expression: string): string | null {
  const completeExpression = expression.replace(TRAILING_OPERATOR_PATTERN, '');
  if (completeExpression === '') {
    return null;
  }
  const result = completeExpression
    .split(/(?=[+−])/)
    .reduce((sum, term) => sum.plus(evaluateTerm(term)), toDecimal(0));
  return result.isFinite() ? toAmount(result) : null;
}

export function parseExpression(expression: string): AmountParseResult {
  const amount = evaluateExpression(expression);
  if (amount !== null && isAmountInRange(amount)) {
    return {amount};
  }
  return {error: expression === '' ? 'required' : 'outOfRange'};
}
