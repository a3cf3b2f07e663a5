import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {loadLock} from '../../store/lock/lockThunks';

export function LockGate({children}: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const pinStatus = useAppSelector(state => state.lock.pinStatus);
  useEffect(() => {
    if (pinStatus === 'loading') {
      dispatch(loadLock());
    }
  }, [dispatch, pinStatus]);
  return pinStatus === 'loading' ? null : children;
}
