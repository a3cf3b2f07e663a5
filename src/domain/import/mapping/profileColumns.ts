import {range} from 'lodash-es';

import {countMatches, getCell, listValues} from '../cells';
import type {Table, TableRow} from '../types';
import {isAmountText} from '../values/amounts';
import {isDateText, isEvidentDateText, parseTimeText} from '../values/dates';
import {createDirectionParser} from '../values/directions';
import {parseStatusText} from '../values/statuses';
import {listHeaderKinds, type HeaderKind} from '../vocabulary/headers';
import {normalizeTerm} from '../vocabulary/terms';

export interface ColumnProfile {
  index: number;
  /** The normalised header; empty without one. */
  term: string;
  /** The non-empty values of the sampled rows. */
  values: string[];
  /** What the header and values together show the column to be. */
  kind: HeaderKind | null;
  /** False when only the values show the kind. */
  isNamed: boolean;
  isNumeric: boolean;
}

const MAX_TESTED_VALUE_COUNT = 40;

const ACCOUNT_NUMBER = /^[\d -]{8,}$/;

function getShare(
  values: string[],
  predicate: (value: string) => unknown,
): number {
  const testedValues = values.slice(0, MAX_TESTED_VALUE_COUNT);
  return testedValues.length === 0
    ? 0
    : countMatches(testedValues, predicate) / testedValues.length;
}

function profileColumn(
  header: string,
  index: number,
  rows: TableRow[],
): ColumnProfile {
  const values = listValues(rows, index);
  const texts = rows.map(row => getCell(row, index)).filter(Boolean);
  const isNumeric = getShare(values, isAmountText) >= 0.5;
  const parseDirection = createDirectionParser(header, texts.slice(0, 100));
  const directionShare = getShare(texts, parseDirection);
  // A column of "/" or "-" alone is a column of placeholders.
  const hasDirections =
    values.length > 0 && directionShare >= (isNumeric ? 1 : 0.5);
  const hasOnlyDirections =
    directionShare === 1 && new Set(texts.map(parseDirection)).size > 1;

  function fitsValues(kind: HeaderKind): boolean {
    switch (kind) {
      case 'date':
        return getShare(values, isDateText) >= 0.4 && !isTimeColumn();
      case 'time':
        return getShare(values, parseTimeText) >= 0.5;
      case 'direction':
        return hasDirections;
      case 'amount':
        return isNumeric;
      case 'debit':
      case 'credit':
      case 'fee':
      case 'balance':
        return isNumeric || values.length === 0;
      case 'merchant':
        return getShare(values, value => ACCOUNT_NUMBER.test(value)) < 0.5;
      case 'category':
      case 'subcategory':
      case 'note':
      case 'memo':
        return !hasOnlyDirections;
      default:
        return true;
    }
  }

  // 101112 is a valid date as well as a valid time.
  function isTimeColumn(): boolean {
    return (
      listHeaderKinds(header).includes('time') &&
      getShare(values, parseTimeText) === 1
    );
  }

  function inferKindFromValues(): HeaderKind | null {
    if (getShare(values, isEvidentDateText) >= 0.6) {
      return 'date';
    }
    if (!isNumeric && fitsValues('time')) {
      return 'time';
    }
    if (hasDirections && directionShare >= 0.9) {
      return 'direction';
    }
    const isShort = values.every(value => value.length <= 20);
    return isShort && getShare(values, parseStatusText) >= 0.9
      ? 'status'
      : null;
  }

  const namedKind = listHeaderKinds(header).find(fitsValues);
  return {
    index,
    term: normalizeTerm(header),
    values,
    kind: namedKind ?? inferKindFromValues(),
    isNamed: namedKind !== undefined,
    isNumeric,
  };
}

export function profileColumns(
  table: Table,
  rows: TableRow[],
): ColumnProfile[] {
  return range(table.columnCount).map(index =>
    profileColumn(table.header?.[index] ?? '', index, rows),
  );
}
