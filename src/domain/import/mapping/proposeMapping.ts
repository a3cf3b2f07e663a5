import {isUndefined, omitBy} from 'lodash-es';

import {getValue, listValues, sampleRows} from '../cells';
import type {
  AmbiguousField,
  ColumnIndexes,
  MappingProposal,
  MoneyColumns,
  Table,
  TableRow,
} from '../types';
import {inferDecimalSeparator} from '../values/amounts';
import {parseStatusText} from '../values/statuses';
import {inferDateOrder} from './inferDateOrder';
import {inferSign, type SignInference} from './inferSign';
import {profileColumns, type ColumnProfile} from './profileColumns';
import {rankColumns, selectColumns} from './selectColumns';
import {selectMoneyColumns} from './selectMoneyColumns';

const CONSECUTIVE_ROW_COUNT = 200;

/** Leaves out titles and footers, which would dilute a short file's columns. */
function filterDataRows(rows: TableRow[]): TableRow[] {
  return rows.filter(({cells}) => cells.filter(cell => cell.trim()).length > 1);
}

/** Decides the formats of `columns`, which the user may have chosen. */
export function proposeFormats(
  table: Table,
  columns: ColumnIndexes,
  {hasBalance, isPairAmbiguous}: Omit<MoneyColumns, 'columns'> = {
    hasBalance: false,
    isPairAmbiguous: false,
  },
): MappingProposal {
  const rows = filterDataRows(sampleRows(table.rows));
  const {dateOrder, isAmbiguous: isDateOrderAmbiguous} = inferDateOrder(
    listValues(rows, columns.date),
  );
  const decimalSeparator =
    inferDecimalSeparator(
      [columns.amount, columns.debit, columns.credit, columns.fee].flatMap(
        columnIndex => listValues(rows, columnIndex),
      ),
    ) ?? '.';
  const {sign, isAmbiguous: isSignAmbiguous}: SignInference =
    columns.amount === undefined
      ? {sign: 'positiveIsExpense', isAmbiguous: isPairAmbiguous}
      : inferSign({
          header: table.header,
          rows,
          columns,
          decimalSeparator,
          hasBalance,
        });

  const ambiguousFields: AmbiguousField[] = [];
  if (isDateOrderAmbiguous) {
    ambiguousFields.push('dateOrder');
  }
  if (isSignAmbiguous) {
    ambiguousFields.push('sign');
  }
  return {
    mapping: {columns, dateOrder, decimalSeparator, sign},
    ambiguousFields,
  };
}

/** A pending row often lacks its date or amount, which would rank the right column too low. */
function profileSettledRows(table: Table): ColumnProfile[] {
  const rows = filterDataRows(sampleRows(table.rows));
  const profiles = profileColumns(table, rows);
  const [status] = rankColumns(profiles, 'status');
  if (!status) {
    return profiles;
  }
  const settledRows = rows.filter(
    row => parseStatusText(getValue(row, status.index)) !== 'pending',
  );
  const settledProfiles =
    settledRows.length > 0 && settledRows.length < rows.length
      ? profileColumns(table, settledRows)
      : profiles;
  return settledProfiles.map(profile =>
    profile.index === status.index ? status : profile,
  );
}

export function proposeMapping(table: Table): MappingProposal {
  const profiles = profileSettledRows(table);
  const money = selectMoneyColumns(
    profiles,
    filterDataRows(table.rows.slice(0, CONSECUTIVE_ROW_COUNT)),
  );
  const {amount, debit, credit, fee} = money.columns;
  const columns = omitBy(
    {...selectColumns(profiles), amount, debit, credit, fee},
    isUndefined,
  );
  return proposeFormats(table, columns, money);
}

/** The column that a mapping needs before any row can be read. */
export function findMissingColumn(
  columns: ColumnIndexes,
): 'noDateColumn' | 'noAmountColumn' | null {
  if (columns.date === undefined) {
    return 'noDateColumn';
  }
  return (columns.amount ?? columns.debit ?? columns.credit) === undefined
    ? 'noAmountColumn'
    : null;
}
