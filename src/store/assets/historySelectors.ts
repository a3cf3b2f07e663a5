import {createSelector} from '@reduxjs/toolkit';
import {groupBy, memoize, union} from 'lodash-es';
import type {Movement} from '../../domain/assets/balances';
import {
  addRunningBalances,
  compareMovementsNewestFirst,
  type HistoryItem,
  listEntryMovements,
} from '../../domain/assets/history';
import {getMonth} from '../../domain/dates';
import type {Entry} from '../../types/records';
import {getLiveEntries, selectEntryPartitions} from '../records/entrySelectors';
import {getPartition, memoizeByPartition} from '../records/partitionSelectors';
import type {RootState} from '../types';
import {selectBalance, selectNonEntryMovements} from './balanceSelectors';

export interface AccountHistory {
  /** Newest first. */
  items: HistoryItem[];
  /** False when `limit` cut off older items. */
  isComplete: boolean;
}

const getMonthLookup = memoizeByPartition<
  Entry,
  (accountId: string) => Movement[]
>(partition =>
  memoize(accountId =>
    listEntryMovements(getLiveEntries(partition), accountId),
  ),
);

/** The newest `limit` items. Months older than those are not read. */
export const selectAccountHistory = createSelector(
  [
    selectEntryPartitions,
    selectNonEntryMovements,
    selectBalance,
    (_state: RootState, accountId: string) => accountId,
    (_state: RootState, _accountId: string, limit: number) => limit,
  ],
  (
    partitions,
    nonEntryMovements,
    balance,
    accountId,
    limit,
  ): AccountHistory => {
    const nonEntryMovementsByMonth = groupBy(
      nonEntryMovements.filter(movement => movement.accountId === accountId),
      movement => getMonth(movement.occurredAt),
    );
    const months = union(
      Object.keys(partitions),
      Object.keys(nonEntryMovementsByMonth),
    );
    let movements: Movement[] = [];
    for (const month of months.sort().reverse()) {
      if (movements.length > limit) {
        break;
      }
      movements = movements.concat(
        getMonthLookup(getPartition(partitions, month))(accountId)
          .concat(nonEntryMovementsByMonth[month] ?? [])
          .sort(compareMovementsNewestFirst),
      );
    }
    return {
      items: addRunningBalances(movements.slice(0, limit), balance),
      isComplete: movements.length <= limit,
    };
  },
);
