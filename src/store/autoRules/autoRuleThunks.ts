import {isEmpty} from 'lodash-es';
import {createAutoEntry, listDueDates} from '../../domain/autoRules';
import {addDays} from '../../domain/dates';
import {createRecordBase} from '../../domain/records';
import type {AutoRule, RecordFields} from '../../types/records';
import {selectToday} from '../clockSlice';
import {preferencesChanged} from '../preferencesSlice';
import {assertRequestAllowed} from '../premiumSelectors';
import {
  mergeLocalRecords,
  saveRecords,
  type UndoBatch,
} from '../records/recordThunks';
import type {AppThunk} from '../types';
import {
  selectAutoRecordingStatus,
  selectAutoRules,
  selectLatestDueDates,
} from './autoRuleSelectors';

export type AutoRuleFields = Omit<
  RecordFields<AutoRule>,
  'active' | 'effectiveFrom'
>;

/** Creates the entries that are due up to today, and returns their count. */
export function runAutoRules(): AppThunk<number> {
  return (dispatch, getState) => {
    const state = getState();
    if (selectAutoRecordingStatus(state) !== 'running') {
      return 0;
    }
    const entries = selectAutoRules(state)
      .filter(rule => rule.active)
      .flatMap(rule =>
        listDueDates(
          rule,
          selectLatestDueDates(state).get(rule.id),
          selectToday(state),
        ).map(dueDate => createAutoEntry(rule, dueDate)),
      );
    const entryCount = dispatch(mergeLocalRecords({entries}));
    dispatch(
      preferencesChanged({
        isRulePauseDismissed: false,
        unseenAutoEntryCount:
          state.preferences.unseenAutoEntryCount + entryCount,
      }),
    );
    return entryCount;
  };
}

export function addAutoRule(fields: AutoRuleFields): AppThunk {
  return (dispatch, getState) => {
    assertRequestAllowed(getState(), {feature: 'autoRules'});
    dispatch(
      saveRecords({
        autoRules: [
          {
            ...createRecordBase(),
            ...fields,
            active: true,
            effectiveFrom: fields.anchorDate,
          },
        ],
      }),
    );
    dispatch(runAutoRules());
  };
}

/**
 * The old rule runs through today, and the edit applies from tomorrow. A rule
 * that a sync has just deleted is restored, so the edit is not lost.
 */
export function updateAutoRule(
  rule: AutoRule,
  fields: Partial<AutoRuleFields>,
): AppThunk {
  return (dispatch, getState, {database}) => {
    // Saving would skip the dates that a paused rule has yet to record.
    if (isEmpty(fields)) {
      return;
    }
    dispatch(runAutoRules());
    const stored = database.getRecord('autoRules', rule.id) ?? rule;
    const effectiveFrom = addDays(selectToday(getState()), 1);
    dispatch(
      saveRecords({
        autoRules: [{...stored, ...fields, effectiveFrom, deleted: false}],
      }),
    );
  };
}

export function deactivateAutoRule(rule: AutoRule): AppThunk {
  return dispatch => {
    dispatch(runAutoRules());
    dispatch(saveRecords({autoRules: [{...rule, active: false}]}));
  };
}

/** Skips the dates on which the rule was inactive. */
export function activateAutoRule(rule: AutoRule): AppThunk {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const effectiveFrom =
      rule.effectiveFrom > today ? rule.effectiveFrom : today;
    dispatch(
      saveRecords({autoRules: [{...rule, active: true, effectiveFrom}]}),
    );
    dispatch(runAutoRules());
  };
}

/** The rule's entries stay. */
export function deleteAutoRule(rule: AutoRule): AppThunk<UndoBatch> {
  return saveRecords({autoRules: [{...rule, deleted: true}]});
}

/** The Settings switch. Turning it on creates the due entries at once. */
export function setAutoRecordingEnabled(isEnabled: boolean): AppThunk {
  return dispatch => {
    dispatch(preferencesChanged({isAutoRecordingEnabled: isEnabled}));
    dispatch(runAutoRules());
  };
}
