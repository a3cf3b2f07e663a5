import {useCallback} from 'react';
import {usePremiumGate} from '../../../hooks/usePremiumGate';
import {useAppStore} from '../../../store/hooks';
import {selectPlanRequest} from '../../../store/plans/planSelectors';

/** Returns a function that runs `action` if another plan is allowed, or else offers premium. */
export function usePlanLimitGate(): (action: () => void) => void {
  const store = useAppStore();
  const runIfAllowed = usePremiumGate();
  return useCallback(
    action => runIfAllowed(selectPlanRequest(store.getState()), action),
    [runIfAllowed, store],
  );
}
