import type {LocalTime} from '../../domain/dates';
import type {ReminderId, ReminderText} from '../../services/types';
import {preferencesChanged} from '../preferencesSlice';
import type {AppThunk, RootState} from '../types';

const PREFERENCE_KEYS = {
  deposit: 'depositReminderTime',
  entry: 'entryReminderTime',
} as const satisfies Record<ReminderId, string>;

/** Null while the reminder is off. */
export function selectReminderTime(
  {preferences}: RootState,
  id: ReminderId,
): LocalTime | null {
  return preferences[PREFERENCE_KEYS[id]];
}

export function setReminderTime(
  id: ReminderId,
  time: LocalTime | null,
): AppThunk {
  return dispatch => {
    dispatch(preferencesChanged({[PREFERENCE_KEYS[id]]: time}));
  };
}

/** Schedules or cancels the notification. Resolves false when the system refuses. */
export function scheduleReminder(
  id: ReminderId,
  time: LocalTime | null,
  text: ReminderText,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {services}) => {
    const {notifier, crashReporter} = services;
    try {
      if (time === null) {
        await notifier.cancel(id);
      } else if ((await notifier.getPermission()) === 'granted') {
        await notifier.schedule(id, time, text);
      }
      return true;
    } catch (error) {
      crashReporter.captureError(error);
      return false;
    }
  };
}
