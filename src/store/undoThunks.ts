import {isEqual} from 'lodash-es';
import {COLLECTION_NAMES} from '../types/records';
import {selectPlanProgress} from './plans/planSelectors';
import {saveRecords, type UndoBatch} from './records/recordThunks';
import type {AppThunk} from './types';

/**
 * Reverses a write, and returns true. Writes nothing if one of its records has
 * changed since, as by a sync, or if its deposits are in an archived plan now.
 */
export function undoWrite({previous, saved}: UndoBatch): AppThunk<boolean> {
  return (dispatch, getState, {database}) => {
    const isUnchanged = COLLECTION_NAMES.every(name =>
      saved[name].every(record =>
        isEqual(record, {
          ...database.getRecord(name, record.id),
          updatedAt: record.updatedAt,
        }),
      ),
    );
    const isArchived = saved.planSlots.some(
      ({planId}) =>
        selectPlanProgress(getState(), planId)?.status === 'archived',
    );
    if (!isUnchanged || isArchived) {
      return false;
    }
    dispatch(saveRecords(previous));
    return true;
  };
}
