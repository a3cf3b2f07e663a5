import {useWindowDimensions} from 'react-native';

/** In points at a font scale of 1. */
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** True when large text leaves too little width for two texts side by side. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
