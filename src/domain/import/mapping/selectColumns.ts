import {maxBy, sortBy, sumBy} from 'lodash-es';

import {countMatches} from '../cells';
import {COLUMN_ROLES, type ColumnIndexes} from '../types';
import {
  PREFERRED_HEADERS,
  SECONDARY_HEADERS,
  type HeaderKind,
} from '../vocabulary/headers';
import type {ColumnProfile} from './profileColumns';

/** The columns of one kind, the best first. Ties keep the file's order. */
export function rankColumns(
  profiles: ColumnProfile[],
  kind: HeaderKind,
): ColumnProfile[] {
  const candidates = profiles.filter(profile => profile.kind === kind);
  // A column of foreign amounts holds 0 for domestic purchases.
  const countValues = ({values}: ColumnProfile): number =>
    kind === 'amount'
      ? countMatches(values, value => /[1-9]/.test(value))
      : values.length;
  const maxValueCount = Math.max(...candidates.map(countValues));
  const minValueCount =
    maxValueCount * (kind === 'date' || kind === 'amount' ? 0.8 : 0.3);
  return sortBy(candidates, [
    profile => countValues(profile) < minValueCount,
    ({term}) => !PREFERRED_HEADERS[kind]?.test(term),
    ({term}) => Boolean(SECONDARY_HEADERS[kind]?.test(term)),
    ({isNamed}) => !isNamed,
  ]);
}

/** The unnamed text column with the most varied content. */
function findDescriptionColumn(
  profiles: ColumnProfile[],
): ColumnProfile | undefined {
  return maxBy(
    profiles.filter(
      ({kind, isNumeric, values}) => !kind && !isNumeric && values.length > 0,
    ),
    ({values}) =>
      sumBy([...new Set(values)], value => value.replace(/[\d\s]/g, '').length),
  );
}

/** Assigns each role its best column. The money columns are refined by `selectMoneyColumns`. */
export function selectColumns(profiles: ColumnProfile[]): ColumnIndexes {
  const columns: ColumnIndexes = {};
  for (const role of COLUMN_ROLES) {
    columns[role] = rankColumns(profiles, role)[0]?.index;
  }

  // A balance can have a Dr/Cr column of its own, which rarely varies and lies farther from the amount.
  columns.direction = sortBy(rankColumns(profiles, 'direction'), [
    ({values}) => new Set(values).size < 2,
    ({index}) => Math.abs(index - (columns.amount ?? 0)),
    ({index}) => -index,
  ])[0]?.index;

  if (columns.note === undefined) {
    const hasText = (columns.merchant ?? columns.ledger) !== undefined;
    const [memo] = rankColumns(profiles, 'memo');
    columns.note =
      hasText || memo?.values.length
        ? memo?.index
        : findDescriptionColumn(profiles)?.index;
    columns.memo = undefined;
  }
  return columns;
}
