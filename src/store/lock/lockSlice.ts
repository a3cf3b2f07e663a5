import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {NO_ATTEMPTS} from '../../domain/lock';
import type {PinAttempts} from '../../domain/lockSchemas';
import {dataErased} from '../storageSlice';
import type {RootState} from '../types';

/** What the keychain said about the PIN. `unreadable` locks, like `enabled`. */
export type PinStatus = 'loading' | 'unreadable' | 'disabled' | 'enabled';

interface LockState {
  pinStatus: PinStatus;
  /** Zero unless `pinStatus` is `enabled`. */
  pinLength: number;
  attempts: PinAttempts;
  isUnlocked: boolean;
  /** Milliseconds since the Unix epoch; null while the app is in the foreground. */
  backgroundedAt: number | null;
}

const INITIAL_STATE: LockState = {
  pinStatus: 'loading',
  pinLength: 0,
  attempts: NO_ATTEMPTS,
  isUnlocked: false,
  backgroundedAt: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState: INITIAL_STATE,
  reducers: {
    lockChanged(state, action: PayloadAction<Partial<LockState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(dataErased, () => INITIAL_STATE);
  },
});

export const {lockChanged} = lockSlice.actions;

/** Also true until the keychain has answered. */
export function selectIsLocked({lock}: RootState): boolean {
  return lock.pinStatus !== 'disabled' && !lock.isUnlocked;
}

export function selectIsLockEnabled({lock}: RootState): boolean {
  return lock.pinStatus !== 'disabled';
}
