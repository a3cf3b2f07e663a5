import {getDate, type LocalDate} from '../dates';
import {MAX_NOTE_LENGTH, sanitizeText} from '../text';
import {ImportError} from './errors';
import {readStatement} from './file/readStatement';
import {findMissingColumn, proposeMapping} from './mapping/proposeMapping';
import {parseRows} from './rows/parseRows';
import type {
  AmbiguousField,
  Mapping,
  ParsedRow,
  SkippedRow,
  Statement,
} from './types';

export interface Inspection {
  statement: Statement;
  mapping: Mapping;
  ambiguousFields: AmbiguousField[];
  entries: ({date: LocalDate} & Pick<ParsedRow, 'type' | 'amount' | 'note'>)[];
  skippedRows: SkippedRow[];
}

/** What importing a file into an empty ledger gives, with the proposed mapping and `overrides`. */
export async function inspectFile(
  bytes: Uint8Array,
  overrides: Partial<Pick<Mapping, AmbiguousField>> = {},
): Promise<Inspection> {
  const statement = await readStatement(bytes);
  const {mapping: proposedMapping, ambiguousFields} = proposeMapping(statement);
  const missingColumn = findMissingColumn(proposedMapping.columns);
  if (missingColumn) {
    throw new ImportError(missingColumn);
  }
  // Columns named debit and credit have no sign to choose.
  const hasSign =
    proposedMapping.columns.amount !== undefined ||
    ambiguousFields.includes('sign');
  const mapping = {
    ...proposedMapping,
    dateOrder: overrides.dateOrder ?? proposedMapping.dateOrder,
    sign: (hasSign && overrides.sign) || proposedMapping.sign,
  };
  const {rows, skippedRows} = await parseRows(statement, mapping);
  const entries = rows.map(({occurredAt, type, amount, note}) => ({
    date: getDate(occurredAt),
    type,
    amount,
    note: sanitizeText(note, MAX_NOTE_LENGTH),
  }));
  return {statement, mapping, ambiguousFields, entries, skippedRows};
}
