import {groupBy, sortBy} from 'lodash-es';

import type {CategoryType} from '../../../types/records';
import {getPayeeKey} from './resolveCategories';
import type {ImportPreview, PreviewRow} from './types';

export interface CategoryGroup {
  categoryId: string;
  type: CategoryType;
  rows: PreviewRow[];
}

/** Rows are identified by line number. Duplicates and deleted rows start unselected. */
export function getInitialSelection({rows}: ImportPreview): Set<number> {
  return new Set(
    rows.filter(({status}) => status === 'new').map(({row}) => row.lineNumber),
  );
}

export function setRowsSelected(
  selection: ReadonlySet<number>,
  rows: PreviewRow[],
  isSelected: boolean,
): Set<number> {
  const nextSelection = new Set(selection);
  for (const {row} of rows) {
    if (isSelected) {
      nextSelection.add(row.lineNumber);
    } else {
      nextSelection.delete(row.lineNumber);
    }
  }
  return nextSelection;
}

export function setRowsCategory(
  preview: ImportPreview,
  rows: PreviewRow[],
  categoryId: string,
): ImportPreview {
  const changedRows = new Set(rows);
  return {
    ...preview,
    rows: preview.rows.map(row =>
      changedRows.has(row)
        ? {...row, references: {...row.references, categoryId}}
        : row,
    ),
  };
}

/** Includes `target` itself. */
export function listRowsOfSamePayee(
  rows: PreviewRow[],
  target: PreviewRow,
): PreviewRow[] {
  const getKey = ({row}: PreviewRow): string =>
    getPayeeKey(row.type, row.merchantName || row.note);
  const key = getKey(target);
  return key ? rows.filter(row => getKey(row) === key) : [target];
}

/** The largest group first. Transfers have no category and are left out. */
export function groupRowsByCategory(rows: PreviewRow[]): CategoryGroup[] {
  const groups = groupBy(
    rows.filter(({references}) => references.categoryId),
    ({references}) => references.categoryId,
  );
  return sortBy(
    Object.entries(groups).map(([categoryId, groupRows]): CategoryGroup => ({
      categoryId,
      type: groupRows[0]?.row.type === 'income' ? 'income' : 'expense',
      rows: groupRows,
    })),
    group => -group.rows.length,
  );
}

/** Whether the encoding failed to decode some of the text. */
export function hasUndecodedText({rows}: ImportPreview): boolean {
  return rows.some(({row}) => row.note.includes('\ufffd'));
}
