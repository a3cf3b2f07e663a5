import {getBackoffDelayMs} from '../../services/api/backoff';
import {LiveConnection} from '../../services/api/LiveConnection';
import type {ServerMessage} from '../../types/api/types.gen';
import {reloadAccountEntitlement} from '../auth/entitlementThunks';
import {getSession} from '../auth/session';
import type {AppDispatch, AppThunk, RootState, ThunkContext} from '../types';
import {
  selectSignedInUser,
  selectSyncStatus,
  type SyncStatus,
} from './syncSelectors';
import {syncRecords} from './syncThunks';

const RETRIED_STATUSES: readonly SyncStatus[] = [
  'offline',
  'serverError',
  'rateLimited',
  'storageError',
];

/** Syncs after a change, a failure and a server message, until `stop`. */
class AutomaticSync {
  private status: SyncStatus | null = null;
  private connection: LiveConnection | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private announcedRevision: number | null = null;

  constructor(
    private readonly dispatch: AppDispatch,
    private readonly getState: () => RootState,
    private readonly context: ThunkContext,
  ) {}

  handleStateChange(): void {
    const status = selectSyncStatus(this.getState());
    if (status === this.status) {
      return;
    }
    this.status = status;
    clearTimeout(this.retryTimer);
    if (status === 'pending') {
      this.dispatch(syncRecords());
    } else if (RETRIED_STATUSES.includes(status)) {
      this.scheduleRetry();
    }
    if (selectSignedInUser(this.getState())) {
      this.connect();
    } else {
      this.stop();
    }
  }

  stop(): void {
    clearTimeout(this.retryTimer);
    this.connection?.close();
    this.connection = null;
  }

  private scheduleRetry(): void {
    const {consecutiveFailureCount, retryAtMs} = this.getState().sync;
    // Added, so that the timer cannot fire just before the clock reaches `retryAtMs`.
    const delayMs =
      Math.max(retryAtMs - this.context.services.clock.now(), 0) +
      getBackoffDelayMs(consecutiveFailureCount);
    this.retryTimer = setTimeout(() => this.dispatch(syncRecords()), delayMs);
  }

  private connect(): void {
    if (!this.connection) {
      this.connection = new LiveConnection(this.context.services, {
        getAccessToken: () => this.getAccessToken(),
        onMessage: message => this.handleMessage(message),
      });
      this.connection.connect();
    }
  }

  /** The request refreshes an expired token, and covers a missed `entitlementChanged`. */
  private async getAccessToken(): Promise<string | null> {
    const session = this.dispatch(getSession());
    const isLoaded = await this.dispatch(reloadAccountEntitlement());
    return session && isLoaded ? session.getAccessToken() : null;
  }

  private async handleMessage(message: ServerMessage): Promise<void> {
    switch (message.type) {
      case 'ready':
        return this.dispatch(syncRecords());
      case 'recordsChanged':
        return this.pullRevision(message.revision);
      case 'entitlementChanged':
        await this.dispatch(reloadAccountEntitlement());
        return this.dispatch(syncRecords());
    }
  }

  private async pullRevision(revision: number | null): Promise<void> {
    this.announcedRevision = revision;
    // The announcement of this phone's own push can precede the push's response.
    await this.context.lastSync;
    const {cursor} = this.context.database.getCheckpoint();
    if (revision === null || this.announcedRevision !== cursor) {
      await this.dispatch(syncRecords());
    }
  }
}

/** For the time that the app is in the foreground. Returns the stop function. */
export function startAutomaticSync(): AppThunk<() => void> {
  return (dispatch, getState, context) => {
    const automaticSync = new AutomaticSync(dispatch, getState, context);
    const unsubscribe = context.subscribe(() =>
      automaticSync.handleStateChange(),
    );
    automaticSync.handleStateChange();
    return () => {
      unsubscribe();
      automaticSync.stop();
    };
  };
}
