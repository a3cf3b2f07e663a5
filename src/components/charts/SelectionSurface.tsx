import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

export interface Position {
  x: number;
  y: number;
}

/** In points. A touch that first moves this far vertically scrolls the page instead. */
const DRAG_THRESHOLD = 8;

/** Reports the position of a tap, and each position of a horizontal drag. */
export function SelectionSurface({
  onPoint,
  children,
}: PropsWithChildren<{onPoint(position: Position): void}>): ReactElement {
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: onPoint,
  });
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: onPoint,
    onUpdate: onPoint,
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
