import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_LEDGER_ID} from '../domain/builtInRecords';
import type {LocalTime} from '../domain/dates';
import {type Entitlement, NO_ENTITLEMENT} from '../domain/premium';
import type {Language} from '../types/language';
import type {CategoryType} from '../types/records';
import {dataErased} from './storageSlice';

/** Settings that belong to this phone. redux-persist stores them; none syncs. */
export interface Preferences {
  isOnboarded: boolean;
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  hideBalances: boolean;
  depositReminderTime: LocalTime | null;
  entryReminderTime: LocalTime | null;
  isBiometricUnlockEnabled: boolean;
  /** Null until the user sets the switch. */
  isAutoRecordingEnabled: boolean | null;
  /** Automatic entries that the user has not been told about. */
  unseenAutoEntryCount: number;
  /** From this phone's app store. */
  storeEntitlement: Entitlement;
  /** From the signed-in account. */
  accountEntitlement: Entitlement;
  lastSyncAt: number | null;
  /** The app version that last queued the rejected records again. */
  syncedAppVersion: string | null;
  ledgerId: string;
  entryGrouping: 'day' | 'week';
  bookkeepingView: 'list' | 'calendar';
  /** Hides the notice of paused rules until they have run again. */
  isRulePauseDismissed: boolean;
  lastAccountId: string | null;
  /** The last entry was saved without an account, although one existed. */
  isAccountDeclined: boolean;
  lastCategoryIds: Partial<Record<CategoryType, string>>;
  chartKind: 'line' | 'bar';
  /** Serialised column mappings by header signature, oldest first. */
  importMappings: [signature: string, mapping: string][];
}

const INITIAL_PREFERENCES: Preferences = {
  isOnboarded: false,
  theme: 'system',
  language: 'system',
  hideBalances: false,
  depositReminderTime: null,
  entryReminderTime: null,
  isBiometricUnlockEnabled: false,
  isAutoRecordingEnabled: null,
  unseenAutoEntryCount: 0,
  storeEntitlement: NO_ENTITLEMENT,
  accountEntitlement: NO_ENTITLEMENT,
  lastSyncAt: null,
  syncedAppVersion: null,
  ledgerId: DEFAULT_LEDGER_ID,
  entryGrouping: 'day',
  bookkeepingView: 'list',
  isRulePauseDismissed: false,
  lastAccountId: null,
  isAccountDeclined: false,
  lastCategoryIds: {},
  chartKind: 'bar',
  importMappings: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: INITIAL_PREFERENCES,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(dataErased, () => INITIAL_PREFERENCES);
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
