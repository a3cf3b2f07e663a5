import {isUndefined, omitBy, uniqBy} from 'lodash-es';

import {sampleRows} from '../cells';
import {createRowReader} from '../rows/readRow';
import type {
  AmbiguousField,
  ColumnIndexes,
  ColumnRole,
  Mapping,
  MappingProposal,
  ParsedRow,
  Table,
  TableRow,
} from '../types';
import {proposeFormats} from './proposeMapping';

export type FormatField = Exclude<keyof Mapping, 'columns'>;

/** One row of the file, read under each of several values of a format field. */
export interface ReadingComparison {
  source: TableRow;
  /** Undefined where that value makes the row invalid. */
  rows: (ParsedRow | undefined)[];
}

const EXCLUDED_COLUMNS: Partial<Record<ColumnRole, ColumnIndexes>> = {
  amount: {debit: undefined, credit: undefined},
  debit: {amount: undefined},
  credit: {amount: undefined},
};
const DEPENDENT_FIELDS: Partial<Record<ColumnRole, AmbiguousField>> = {
  date: 'dateOrder',
  amount: 'sign',
  debit: 'sign',
  credit: 'sign',
  direction: 'sign',
};
const COMPARED_ROW_COUNT = 50;

/** Gives `role` another column or none, and decides again the formats that depend on it. */
export function assignColumn(
  table: Table,
  {mapping, ambiguousFields}: MappingProposal,
  role: ColumnRole,
  columnIndex: number | undefined,
): MappingProposal {
  const excludedColumns =
    columnIndex === undefined ? {} : EXCLUDED_COLUMNS[role];
  const columns = omitBy(
    {...mapping.columns, ...excludedColumns, [role]: columnIndex},
    isUndefined,
  );
  const field = DEPENDENT_FIELDS[role];
  if (!field) {
    return {mapping: {...mapping, columns}, ambiguousFields};
  }
  const proposal = proposeFormats(table, columns);
  const {dateOrder, sign, decimalSeparator} = proposal.mapping;
  return {
    mapping: {
      ...mapping,
      columns,
      ...(field === 'sign' ? {sign, decimalSeparator} : {dateOrder}),
    },
    ambiguousFields: [
      ...ambiguousFields.filter(other => other !== field),
      ...proposal.ambiguousFields.filter(other => other === field),
    ],
  };
}

/** Prefers a row that the values read differently. Null when none of them reads any row. */
export function compareReadings<Field extends FormatField>(
  table: Table,
  mapping: Mapping,
  field: Field,
  values: readonly Mapping[Field][],
): ReadingComparison | null {
  const readers = values.map(value =>
    createRowReader(table, {...mapping, [field]: value}),
  );
  const comparisons = sampleRows(table.rows, COMPARED_ROW_COUNT).map(
    source => ({
      source,
      rows: readers.map(readRow => readRow(source).row),
    }),
  );
  const countReadings = ({rows}: ReadingComparison): number =>
    uniqBy(
      rows.filter(Boolean),
      row => `${row?.occurredAt} ${row?.type} ${row?.amount}`,
    ).length;
  return (
    comparisons.find(comparison => countReadings(comparison) > 1) ??
    comparisons.find(comparison => countReadings(comparison) > 0) ??
    null
  );
}
