import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import type {PremiumRequest} from '../domain/premium';
import {useAppStore} from '../store/hooks';
import {selectIsRequestAllowed} from '../store/premiumSelectors';

/**
 * Returns a function that runs `action` if the request is allowed. Otherwise it
 * opens the paywall, and runs `action` when the user returns with premium.
 */
export function usePremiumGate(): (
  request: PremiumRequest,
  action: () => void,
) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const deferredRef = useRef<{request: PremiumRequest; action: () => void}>(
    null,
  );

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const deferred = deferredRef.current;
        deferredRef.current = null;
        if (
          deferred &&
          selectIsRequestAllowed(store.getState(), deferred.request)
        ) {
          deferred.action();
        }
      }),
    [navigation, store],
  );

  return useCallback(
    (request, action) => {
      if (selectIsRequestAllowed(store.getState(), request)) {
        action();
      } else {
        deferredRef.current = {request, action};
        navigation.navigate('Paywall', {feature: request.feature});
      }
    },
    [navigation, store],
  );
}
