import {isMatch} from 'lodash-es';
import {
  buildEntry,
  copyEntry,
  type EntryDraft,
} from '../../domain/bookkeeping/entryDraft';
import {toLocalDateTime} from '../../domain/dates';
import type {Entry} from '../../types/records';
import {preferencesChanged} from '../preferencesSlice';
import {
  selectAccounts,
  selectCategoriesById,
} from '../records/catalogSelectors';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk} from '../types';

/** Skips the ids of entries that are absent or deleted. */
export function getEntries(entryIds: readonly string[]): AppThunk<Entry[]> {
  return (_dispatch, _getState, {database}) =>
    entryIds
      .map(id => database.getRecord('entries', id))
      .filter((entry): entry is Entry => entry?.deleted === false);
}

function rememberChoices({type, accountId, categoryId}: Entry): AppThunk {
  return (dispatch, getState) => {
    if (type === 'transfer' || categoryId === null) {
      return;
    }
    const {preferences} = getState();
    const choices = {
      lastAccountId: accountId,
      isAccountDeclined:
        accountId === null && selectAccounts(getState()).length > 0,
      lastCategoryIds: {...preferences.lastCategoryIds, [type]: categoryId},
    };
    if (!isMatch(preferences, choices)) {
      dispatch(preferencesChanged(choices));
    }
  };
}

/** Also makes the entry's account and category the defaults of the next one. */
export function addEntry(draft: EntryDraft): AppThunk<Entry> {
  return dispatch => {
    const entry = buildEntry(draft);
    dispatch(saveRecords({entries: [entry]}));
    dispatch(rememberChoices(entry));
    return entry;
  };
}

export function updateEntry(
  entryId: string,
  changes: Partial<EntryDraft>,
): AppThunk<Entry> {
  return (dispatch, _getState, {database}) => {
    const stored = database.getRecord('entries', entryId);
    if (!stored) {
      throw new Error(`No entry has entryId=${entryId}`);
    }
    const entry = buildEntry({...stored, ...changes}, stored);
    dispatch(saveRecords({entries: [entry]}));
    return entry;
  };
}

/** The copy is dated now. */
export function duplicateEntry(
  entry: Entry,
): AppThunk<{copy: Entry; undoBatch: UndoBatch}> {
  return (dispatch, _getState, {services}) => {
    const copy = copyEntry(entry, toLocalDateTime(services.clock.now()));
    return {copy, undoBatch: dispatch(saveRecords({entries: [copy]}))};
  };
}

export interface BulkChange {
  changedCount: number;
  undoBatch: UndoBatch;
}

function changeEntries(
  entries: readonly Entry[],
  fields: Partial<Entry>,
): AppThunk<BulkChange> {
  return dispatch => ({
    changedCount: entries.length,
    undoBatch: dispatch(
      saveRecords({entries: entries.map(entry => ({...entry, ...fields}))}),
    ),
  });
}

export function deleteEntries(
  entryIds: readonly string[],
): AppThunk<BulkChange> {
  return dispatch =>
    dispatch(changeEntries(dispatch(getEntries(entryIds)), {deleted: true}));
}

export function moveEntries(
  entryIds: readonly string[],
  ledgerId: string,
): AppThunk<BulkChange> {
  return dispatch =>
    dispatch(changeEntries(dispatch(getEntries(entryIds)), {ledgerId}));
}

/** Skips the entries whose type differs from the category's, such as transfers. */
export function recategorizeEntries(
  entryIds: readonly string[],
  categoryId: string,
): AppThunk<BulkChange> {
  return (dispatch, getState) => {
    const category = selectCategoriesById(getState()).get(categoryId);
    const entries = dispatch(getEntries(entryIds)).filter(
      entry => entry.type === category?.type,
    );
    return dispatch(changeEntries(entries, {categoryId}));
  };
}
