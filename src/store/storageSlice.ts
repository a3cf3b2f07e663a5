import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ReadFailure = 'unreadable' | 'corrupt' | 'newerFormat';

interface StorageState {
  status: 'loading' | 'ready' | ReadFailure;
  /** True while changes exist only in memory and are being retried. */
  hasWriteFailed: boolean;
  hasEraseFailed: boolean;
}

const INITIAL_STATE: StorageState = {
  status: 'loading',
  hasWriteFailed: false,
  hasEraseFailed: false,
};

/** Every slice with user data returns to its initial state on this action. */
export const dataErased = createAction('storage/dataErased');

export const storageSlice = createSlice({
  name: 'storage',
  initialState: INITIAL_STATE,
  reducers: {
    storageStatusChanged(state, action: PayloadAction<StorageState['status']>) {
      state.status = action.payload;
    },
    eraseFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasEraseFailed = action.payload;
    },
    writeFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasWriteFailed = action.payload;
    },
  },
});

export const {storageStatusChanged, eraseFailureChanged, writeFailureChanged} =
  storageSlice.actions;
