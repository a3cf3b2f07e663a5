import {throttle} from 'lodash-es';
import {useState} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that runs `action` unless it has just run one. A deposit
 * button changes its meaning once pressed, so a second tap must be ignored.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const [guardPress] = useState(() =>
    throttle((action: () => void) => action(), DOUBLE_TAP_INTERVAL_MS, {
      trailing: false,
    }),
  );
  return guardPress;
}
