import {uniqBy, uniqueId} from 'lodash-es';
import {useMemo, useState} from 'react';
import type {ToastActions, ToastOptions} from '../../context/OverlayContext';
import {useAppDispatch} from '../../store/hooks';
import {waitUntilSaved} from '../../store/storageThunks';

interface ToastState {
  id: string;
  options: ToastOptions;
  /** False until the changes that the toast reports are stored. */
  isReady: boolean;
}

interface Toasts {
  visibleToast: ToastState | undefined;
  removeToast(id: string): void;
  actions: ToastActions;
}

function isBackground({options}: ToastState): boolean {
  return options.isBackground === true;
}

/** Holds at most one toast that answers the user, ahead of a queue of background toasts. */
export function useToasts(isLayerOpen: boolean): Toasts {
  const dispatch = useAppDispatch();
  const [toasts, setToasts] = useState<ToastState[]>([]);
  const [holdCount, setHoldCount] = useState(0);

  const actions = useMemo(
    (): ToastActions => ({
      showToast: async options => {
        const toast = {id: uniqueId(), options, isReady: !!options.isError};
        setToasts(current =>
          isBackground(toast)
            ? uniqBy([...current, toast], 'options.message')
            : [toast, ...current.filter(isBackground)],
        );
        if (!toast.isReady) {
          await dispatch(waitUntilSaved());
          setToasts(current =>
            current.map(item =>
              item === toast ? {...toast, isReady: true} : item,
            ),
          );
        }
      },
      dismissToast: () => setToasts(current => current.filter(isBackground)),
      holdBackgroundToasts: () => {
        setHoldCount(count => count + 1);
        return () => setHoldCount(count => count - 1);
      },
    }),
    [dispatch],
  );
  const removeToast = (id: string): void =>
    setToasts(current => current.filter(item => item.id !== id));

  const [toast] = toasts;
  const isHeld = toast && isBackground(toast) && (isLayerOpen || holdCount > 0);
  return {
    visibleToast: toast?.isReady && !isHeld ? toast : undefined,
    removeToast,
    actions,
  };
}
