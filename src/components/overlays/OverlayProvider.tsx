import {uniqueId} from 'lodash-es';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  type DialogOptions,
  OverlayContext,
  type Overlays,
  type SheetOptions,
} from '../../context/OverlayContext';
import {useAppSelector} from '../../store/hooks';
import {selectIsLocked} from '../../store/lock/lockSlice';
import {layout} from '../../theme/layout';
import {Dialog} from './Dialog';
import {Sheet} from './Sheet';
import {Toast} from './Toast';
import {useToasts} from './useToasts';

type Layer = {id: string} & (
  | {kind: 'sheet'; options: SheetOptions; dirtyIds: Set<string>}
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
      <Sheet
        title={title}
        isScrollable={isScrollable}
        dirtyIds={layer.dirtyIds}
        onClose={onClose}>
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
  const isLocked = useAppSelector(selectIsLocked);
  const [layers, setLayers] = useState<Layer[]>([]);
  const isLayerOpen = layers.length > 0;
  const {visibleToast, removeToast, actions} = useToasts(isLayerOpen);
  // A ref, because a new context value would render every consumer again.
  const layersRef = useRef(layers);

  const updateLayers = useCallback((update: (current: Layer[]) => Layer[]) => {
    layersRef.current = update(layersRef.current);
    setLayers(layersRef.current);
  }, []);
  const removeLayer = useCallback(
    (id: string) =>
      updateLayers(current => current.filter(layer => layer.id !== id)),
    [updateLayers],
  );

  const overlays = useMemo((): Overlays => {
    const addLayer = (layer: Layer): void => {
      Keyboard.dismiss();
      actions.dismissToast();
      updateLayers(current => [...current, layer]);
    };
    const cancelDialog = (title: string): void => {
      for (const layer of layersRef.current) {
        if (layer.kind === 'dialog' && layer.options.title === title) {
          removeLayer(layer.id);
          layer.resolve(false);
        }
      }
    };
    return {
      ...actions,
      showSheet: options =>
        addLayer({id: uniqueId(), kind: 'sheet', options, dirtyIds: new Set()}),
      showDialog: options => {
        cancelDialog(options.title);
        return new Promise(resolve =>
          addLayer({id: uniqueId(), kind: 'dialog', options, resolve}),
        );
      },
      hasDirtySheet: () =>
        layersRef.current.some(
          layer => layer.kind === 'sheet' && layer.dirtyIds.size > 0,
        ),
      closeSheets: () =>
        updateLayers(current =>
          current.filter(layer => layer.kind !== 'sheet'),
        ),
    };
  }, [actions, removeLayer, updateLayers]);

  return (
    <OverlayContext.Provider value={overlays}>
      <View aria-hidden={isLayerOpen} collapsable={false} style={layout.fill}>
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
      {visibleToast && !isLocked && (
        <Toast
          key={visibleToast.id}
          {...visibleToast.options}
          isAtTop={isLayerOpen}
          onDismiss={() => removeToast(visibleToast.id)}
        />
      )}
    </OverlayContext.Provider>
  );
}
