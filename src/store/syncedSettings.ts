import {DEFAULT_SETTINGS} from '../domain/builtInRecords';
import type {RecordFields, Settings} from '../types/records';
import {preferencesChanged} from './preferencesSlice';
import {createCollectionSelector} from './records/partitionSelectors';
import {mergeLocalRecords, saveRecords} from './records/recordThunks';
import type {AppThunk, RootState} from './types';

const selectStoredSettings = createCollectionSelector('settings');

/** The settings that sync between phones. */
export function selectSettings(state: RootState): Settings {
  return selectStoredSettings(state)[0] ?? DEFAULT_SETTINGS;
}

export function updateSettings(
  fields: Partial<RecordFields<Settings>>,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      saveRecords({settings: [{...selectSettings(getState()), ...fields}]}),
    );
  };
}

/** The choices keep the epoch, so an account's settings win at sign-in. */
export function completeOnboarding(fields: RecordFields<Settings>): AppThunk {
  return dispatch => {
    dispatch(mergeLocalRecords({settings: [{...DEFAULT_SETTINGS, ...fields}]}));
    dispatch(preferencesChanged({isOnboarded: true}));
  };
}
