import type {User} from '../../types/api/types.gen';
import type {RootState} from '../types';
import type {SyncFailure} from './syncSlice';

export type SyncStatus =
  | 'signedOut'
  | 'sessionExpired'
  | 'restoring'
  | 'syncing'
  | 'pending'
  | 'synced'
  | 'partlySynced'
  | SyncFailure;

/** The account that this phone's data belongs to, also after signing out. */
export function selectDataOwner({sync}: RootState): User | null {
  return sync.owner;
}

export function selectSignedInUser({sync}: RootState): User | null {
  return sync.sessionStatus === 'signedIn' ? sync.owner : null;
}

export function selectSyncStatus({sync}: RootState): SyncStatus {
  if (sync.sessionStatus !== 'signedIn') {
    return sync.sessionStatus === 'expired' ? 'sessionExpired' : 'signedOut';
  }
  if (sync.isRunning) {
    return sync.restoreProgress === null ? 'syncing' : 'restoring';
  }
  if (sync.failure || sync.pendingCount > 0) {
    return sync.failure ?? 'pending';
  }
  return sync.rejectedCount > 0 ? 'partlySynced' : 'synced';
}
