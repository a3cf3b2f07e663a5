import {useEffect, useRef} from 'react';
import {AppState, type AppStateStatus} from 'react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {runBackgroundWork} from '../../store/backgroundWork';
import {selectToday} from '../../store/clockSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsPremium} from '../../store/premiumSelectors';
import {waitUntilIndexed} from '../../store/storageThunks';
import {startAutomaticSync} from '../../store/sync/AutomaticSync';
import {selectSignedInUser} from '../../store/sync/syncSelectors';
import {useSyncPrompts} from './useSyncPrompts';

/** A new day, new premium and a sign-in can each make automatic rules due. */
function useBackgroundWork(isSignedIn: boolean): void {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isPremium = useAppSelector(selectIsPremium);
  useEffect(() => {
    // Rules read every entry, which at launch would decode them all in one frame.
    dispatch(waitUntilIndexed()).then(isIndexed => {
      if (isIndexed) {
        dispatch(runBackgroundWork());
      }
    });
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(runBackgroundWork());
      }
    });
    return () => subscription.remove();
  }, [dispatch, today, isPremium, isSignedIn]);
}

function useAutomaticSync(isSignedIn: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isSignedIn) {
      return undefined;
    }
    let stop: (() => void) | null = null;
    const followAppState = (appState: AppStateStatus): void => {
      if (appState === 'background') {
        stop?.();
        stop = null;
      } else {
        stop ??= dispatch(startAutomaticSync());
      }
    };
    followAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', followAppState);
    return () => {
      subscription.remove();
      stop?.();
    };
  }, [dispatch, isSignedIn]);
}

/** The end of onboarding replaces the whole stack, so the Sign-in screen cannot do this. */
function useSyncScreenAfterOnboarding(isSignedIn: boolean): void {
  const isOnboarded = useAppSelector(state => state.preferences.isOnboarded);
  const wasOnboardedRef = useRef(isOnboarded);
  useEffect(() => {
    if (isOnboarded && !wasOnboardedRef.current && isSignedIn) {
      navigationRef.navigate('Sync');
    }
    wasOnboardedRef.current = isOnboarded;
  }, [isOnboarded, isSignedIn]);
}

/** Runs sync and the automatic rules for as long as the app is open. */
export function useSyncLifecycle(): void {
  const isSignedIn = useAppSelector(selectSignedInUser) !== null;
  useBackgroundWork(isSignedIn);
  useAutomaticSync(isSignedIn);
  useSyncScreenAfterOnboarding(isSignedIn);
  useSyncPrompts();
}
