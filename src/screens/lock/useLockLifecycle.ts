import {useEffect, useState} from 'react';
import {AppState, type AppStateStatus} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {lockChanged} from '../../store/lock/lockSlice';
import {
  loadLock,
  resumeLock,
  startBackgroundTimeout,
} from '../../store/lock/lockThunks';

function isActive(appState: AppStateStatus): boolean {
  return appState !== 'inactive' && appState !== 'background';
}

/** Reads the keychain and runs the background timeout. Returns whether the app is active. */
export function useLockLifecycle(): boolean {
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(state => state.lock.pinStatus === 'loading');
  const [isAppActive, setIsAppActive] = useState(
    isActive(AppState.currentState),
  );

  useEffect(() => {
    if (isLoading) {
      dispatch(loadLock());
    }
  }, [dispatch, isLoading]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        dispatch(startBackgroundTimeout());
      } else if (appState === 'active') {
        dispatch(resumeLock());
      }
      setIsAppActive(isActive(appState));
    });
    // The state may have changed between the first render and this subscription.
    setIsAppActive(isActive(AppState.currentState));
    return () => {
      subscription.remove();
      // The store outlives a crash screen and Android's activity, and nothing times that absence.
      dispatch(lockChanged({isUnlocked: false, backgroundedAt: null}));
    };
  }, [dispatch]);

  return isAppActive;
}
