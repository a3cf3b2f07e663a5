import {NO_ENTITLEMENT} from '../../domain/premium';
import {ApiSession} from '../../services/api/ApiSession';
import type {SessionStatus} from '../persistence/storageFormat';
import {preferencesChanged} from '../preferencesSlice';
import {createSummaryAction} from '../sync/syncMiddleware';
import {selectSignedInUser} from '../sync/syncSelectors';
import {runStateReset} from '../sync/syncSlice';
import type {AppThunk} from '../types';

/** Cancels the previous session's requests, and stores the new status. */
export function changeSessionStatus(sessionStatus: SessionStatus): AppThunk {
  return (dispatch, _getState, {database, session}) => {
    session?.close();
    database.updateCheckpoint({sessionStatus});
    if (sessionStatus !== 'signedIn') {
      dispatch(preferencesChanged({accountEntitlement: NO_ENTITLEMENT}));
    }
    dispatch(createSummaryAction(database));
    dispatch(runStateReset());
  };
}

/** Returns null while signed out, and while the database is closed. */
export function getSession(): AppThunk<ApiSession | null> {
  return (dispatch, getState, context) => {
    const user = selectSignedInUser(getState());
    if (!user || getState().storage.status !== 'ready') {
      return null;
    }
    if (!context.session || context.session.isClosed) {
      context.session = new ApiSession(context.services, user.id, () =>
        dispatch(changeSessionStatus('expired')),
      );
    }
    return context.session;
  };
}
