import {useCallback, useEffect} from 'react';
import {getMsUntilMidnight} from '../domain/dates';
import {refreshClock} from '../store/clockSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {useForegroundEffect} from './useForegroundEffect';

/** Moves "today" on at midnight and on resume. */
export function useClockRefresh(): void {
  const dispatch = useAppDispatch();
  const clock = useAppSelector(state => state.clock);
  const refreshToday = useCallback(() => dispatch(refreshClock()), [dispatch]);
  useForegroundEffect(refreshToday);
  useEffect(() => {
    const timer = setTimeout(refreshToday, getMsUntilMidnight(clock.nowMs));
    return () => clearTimeout(timer);
  }, [clock, refreshToday]);
}
