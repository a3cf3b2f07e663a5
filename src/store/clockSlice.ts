import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type LocalDate, toLocalDate} from '../domain/dates';
import type {AppThunk, RootState} from './types';

/** The time at the last launch, resume or midnight, for use in selectors. */
interface ClockState {
  nowMs: number;
  today: LocalDate;
}

function createClockState(nowMs: number): ClockState {
  return {nowMs, today: toLocalDate(nowMs)};
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: createClockState(0),
  reducers: {
    clockChanged: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
});

export function refreshClock(): AppThunk {
  return (dispatch, _getState, {services}) => {
    dispatch(
      clockSlice.actions.clockChanged(createClockState(services.clock.now())),
    );
  };
}

export function selectToday(state: RootState): LocalDate {
  return state.clock.today;
}
