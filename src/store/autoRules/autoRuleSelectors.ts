import {createSelector} from '@reduxjs/toolkit';
import {mapLatestDueDates} from '../../domain/autoRules';
import {omitDeleted} from '../../domain/records';
import type {Entry} from '../../types/records';
import {selectIsRequestAllowed} from '../premiumSelectors';
import {selectEntryPartitions} from '../records/entrySelectors';
import {
  createCollectionSelector,
  memoizeByPartition,
} from '../records/partitionSelectors';
import type {RootState} from '../types';

export const selectAutoRules = createSelector(
  [createCollectionSelector('autoRules')],
  omitDeleted,
);

const listAutoEntryIds = memoizeByPartition<Entry, string[]>(entries =>
  entries.filter(entry => entry.source === 'auto').map(entry => entry.id),
);

export const selectLatestDueDates = createSelector(
  [selectEntryPartitions],
  partitions =>
    mapLatestDueDates(Object.values(partitions).flatMap(listAutoEntryIds)),
);

/**
 * The Settings switch. Until the user sets it, it is on when there are rules,
 * so that rules restored to a new phone keep running.
 */
function selectIsAutoRecordingEnabled(state: RootState): boolean {
  return (
    state.preferences.isAutoRecordingEnabled ??
    selectAutoRules(state).length > 0
  );
}

export function selectAutoRecordingStatus(
  state: RootState,
): 'running' | 'disabled' | 'premiumRequired' {
  if (!selectIsRequestAllowed(state, {feature: 'autoRules'})) {
    return 'premiumRequired';
  }
  return selectIsAutoRecordingEnabled(state) ? 'running' : 'disabled';
}

/** Whether rules would be running if premium were active. */
export function selectAreRulesPaused(state: RootState): boolean {
  return (
    selectAutoRecordingStatus(state) === 'premiumRequired' &&
    selectIsAutoRecordingEnabled(state) &&
    selectAutoRules(state).some(rule => rule.active)
  );
}
