import {useCallback} from 'react';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';
import {useAppDispatch} from '../../store/hooks';
import {refreshStoreEntitlement} from '../../store/premium/premiumThunks';

export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  useForegroundEffect(
    useCallback(() => dispatch(refreshStoreEntitlement()), [dispatch]),
  );
}
