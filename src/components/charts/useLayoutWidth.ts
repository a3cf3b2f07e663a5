import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The width is 0 until the first layout. A hidden view keeps its last width. */
export function useLayoutWidth(): [
  width: number,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
}
