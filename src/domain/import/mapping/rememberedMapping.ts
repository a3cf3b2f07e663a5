import {isEqual, omit, pick} from 'lodash-es';

import type {Encoding} from '../encodings';
import type {ImportDestination} from '../preview/types';
import type {Mapping, MappingProposal, Table} from '../types';
import {normalizeTerm} from '../vocabulary/terms';
import {proposeFormats} from './proposeMapping';

/** What was proposed for the last file with a header, and what the user made of it. */
export interface RememberedMapping {
  proposed: MappingProposal;
  chosen: Mapping;
  /** Set only when the user overrode the detected encoding. */
  encoding?: Encoding;
  /** Absent in mappings that the first release stored. */
  account?: Pick<ImportDestination, 'accountId' | 'usesFileAccounts'>;
}

const NOTE_ROLES = ['merchant', 'note', 'memo'] as const;

/** Null without a header, because nothing else identifies a layout. */
export function getHeaderSignature({header}: Table): string | null {
  return header ? header.map(normalizeTerm).join('|') : null;
}

/**
 * Unrelated banks share headers such as "Date,Description,Amount", so a
 * remembered format yields to a file that shows a different one.
 */
export function applyRememberedMapping(
  table: Table,
  proposal: MappingProposal,
  {proposed, chosen}: RememberedMapping,
): MappingProposal {
  const hasChosenColumns = !isEqual(chosen.columns, proposed.mapping.columns);
  const {mapping, ambiguousFields} = hasChosenColumns
    ? proposeFormats(table, chosen.columns)
    : proposal;

  function selectFormat<Field extends keyof Mapping>(
    field: Field,
  ): Mapping[Field] {
    const isUndecided = (fields: string[]): boolean => fields.includes(field);
    const hasSameEvidence =
      !isUndecided(proposed.ambiguousFields) &&
      proposal.mapping[field] === proposed.mapping[field];
    return isUndecided(ambiguousFields) || hasSameEvidence
      ? chosen[field]
      : mapping[field];
  }

  const isAnswered = {
    // A year-first file says nothing about the order of day and month.
    dateOrder: chosen.dateOrder !== 'YMD' || mapping.dateOrder === 'YMD',
    // A bank's sign says nothing about a card's file that suggests the opposite one.
    sign:
      chosen.sign === mapping.sign ||
      proposed.mapping.sign === proposal.mapping.sign,
  };

  return {
    mapping: {
      // The note is part of a row's hash, so overlapping files must compose it alike.
      columns: {
        ...omit(mapping.columns, NOTE_ROLES),
        ...pick(chosen.columns, NOTE_ROLES),
      },
      dateOrder: selectFormat('dateOrder'),
      decimalSeparator: selectFormat('decimalSeparator'),
      sign: selectFormat('sign'),
    },
    ambiguousFields: ambiguousFields.filter(field => !isAnswered[field]),
  };
}
