import {uniqueId} from 'lodash-es';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  type DialogOptions,
  OverlayContext,
  type Overlays,
  type SheetOptions,
  type ToastOptions,
} from '../../context/OverlayContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock/lockSlice';
import {waitUntilSaved} from '../../store/storageThunks';
import {layout} from '../../theme/layout';
import {Dialog} from './Dialog';
import {Sheet} from './Sheet';
import {Toast} from './Toast';

type Layer = {id: string} & (
  | {kind: 'sheet'; options: SheetOptions}
  | {
      kind: 'dialog';
      options: DialogOptions;
      resolve(isConfirmed: boolean): void;
    }
);

function LayerContent({
  layer,
  onClose,
}: {
  layer: Layer;
  onClose(): void;
}): ReactElement {
  if (layer.kind === 'sheet') {
    const {title, isScrollable, renderContent} = layer.options;
    return (
      <Sheet title={title} isScrollable={isScrollable} onClose={onClose}>
        {renderContent(onClose)}
      </Sheet>
    );
  }
  const answerDialog = (isConfirmed: boolean): void => {
    onClose();
    layer.resolve(isConfirmed);
  };
  return <Dialog {...layer.options} onAnswer={answerDialog} />;
}

/** Draws sheets, dialogs and toasts as views, because a native modal would show above the lock screen. */
export function OverlayProvider({children}: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const [layers, setLayers] = useState<Layer[]>([]);
  const [toast, setToast] = useState<{
    id: string;
    options: ToastOptions;
  } | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);

  const overlays = useMemo((): Overlays => {
    const addLayer = (layer: Layer): void => {
      Keyboard.dismiss();
      setToast(null);
      setLayers(current => [...current, layer]);
    };
    return {
      showSheet: options => addLayer({id: uniqueId(), kind: 'sheet', options}),
      showDialog: options =>
        new Promise(resolve =>
          addLayer({id: uniqueId(), kind: 'dialog', options, resolve}),
        ),
      showToast: async options => {
        setToast(null);
        if (!options.isError) {
          await dispatch(waitUntilSaved());
        }
        // The keyboard would cover the toast and its Undo.
        Keyboard.dismiss();
        setToast({id: uniqueId(), options});
      },
      dismissToast,
      closeSheets: () =>
        setLayers(current => current.filter(layer => layer.kind !== 'sheet')),
    };
  }, [dismissToast, dispatch]);

  const removeLayer = (id: string): void =>
    setLayers(current => current.filter(layer => layer.id !== id));

  return (
    <OverlayContext.Provider value={overlays}>
      <View
        aria-hidden={layers.length > 0}
        collapsable={false}
        style={layout.fill}>
        {children}
      </View>
      {layers.map((layer, index) => (
        <View
          key={layer.id}
          aria-hidden={index < layers.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <LayerContent layer={layer} onClose={() => removeLayer(layer.id)} />
        </View>
      ))}
      {/* Behind the lock, a toast would be read out, and would expire unseen. */}
      {toast && !isLocked && (
        <Toast key={toast.id} {...toast.options} onDismiss={dismissToast} />
      )}
    </OverlayContext.Provider>
  );
}
