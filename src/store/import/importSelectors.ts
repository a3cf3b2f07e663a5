import {createSelector} from '@reduxjs/toolkit';

import {summarizeBatches} from '../../domain/import/batches';
import type {ImportDestination} from '../../domain/import/preview/types';
import {selectCurrentLedgerId} from '../records/catalogSelectors';
import {selectEntryPartitions} from '../records/entrySelectors';

export const selectImportBatches = createSelector(
  [selectEntryPartitions],
  partitions => summarizeBatches(Object.values(partitions).flat()),
);

/** A statement describes the past, which an account's balance normally includes already. */
export const selectDefaultDestination = createSelector(
  [selectCurrentLedgerId],
  (ledgerId): ImportDestination => ({
    ledgerId,
    usesFileLedgers: true,
    accountId: null,
    usesFileAccounts: true,
    createsCategories: true,
    affectsBalance: false,
  }),
);
