import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SyncCheckpoint} from '../persistence/storageFormat';

export type SyncFailure =
  | 'offline'
  | 'serverError'
  | 'rateLimited'
  | 'storageError'
  | 'premiumRequired'
  | 'purchaseOwnedByAnotherUser'
  | 'updateRequired';

/** The part of the database's sync state that screens show. */
export interface SyncSummary extends Pick<
  SyncCheckpoint,
  'owner' | 'sessionStatus'
> {
  pendingCount: number;
  rejectedCount: number;
}

interface RunState {
  isRunning: boolean;
  /** From 0 to 1 during a first download or one of several pages. */
  restoreProgress: number | null;
  failure: SyncFailure | null;
  consecutiveFailureCount: number;
  /** No request is sent before this time, which a 429 response sets. */
  retryAtMs: number;
}

const INITIAL_RUN_STATE: RunState = {
  isRunning: false,
  restoreProgress: null,
  failure: null,
  consecutiveFailureCount: 0,
  retryAtMs: 0,
};

const INITIAL_STATE: SyncSummary & RunState = {
  owner: null,
  sessionStatus: 'signedOut',
  pendingCount: 0,
  rejectedCount: 0,
  ...INITIAL_RUN_STATE,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_STATE,
  reducers: {
    summaryChanged(state, action: PayloadAction<SyncSummary>) {
      Object.assign(state, action.payload);
    },
    syncStarted(state) {
      state.isRunning = true;
    },
    restoreProgressed(state, action: PayloadAction<number | null>) {
      state.restoreProgress = action.payload;
    },
    syncFailed(
      state,
      action: PayloadAction<Pick<RunState, 'failure' | 'retryAtMs'>>,
    ) {
      Object.assign(state, action.payload);
      state.isRunning = false;
      state.consecutiveFailureCount += 1;
    },
    /** A run succeeded, or the session ended. */
    runStateReset(state) {
      Object.assign(state, INITIAL_RUN_STATE);
    },
  },
});

export const {
  summaryChanged,
  syncStarted,
  restoreProgressed,
  syncFailed,
  runStateReset,
} = syncSlice.actions;
