import {useLayoutEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {refreshLockout} from '../../store/lock/lockThunks';

const REFRESH_INTERVAL_MS = 250;

/** The seconds until the next PIN is accepted; zero outside a lockout. */
export function useLockoutCountdown(): number {
  const dispatch = useAppDispatch();
  const lockoutEndsAt = useAppSelector(
    state => state.lock.attempts.lockoutEndsAt,
  );
  const [secondCount, setSecondCount] = useState(0);
  useLayoutEffect(() => {
    const refreshCountdown = (): void =>
      setSecondCount(dispatch(refreshLockout()));
    refreshCountdown();
    if (lockoutEndsAt === 0) {
      return undefined;
    }
    const timer = setInterval(refreshCountdown, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, lockoutEndsAt]);
  return secondCount;
}
