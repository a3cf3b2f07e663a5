import {useDeferredValue, useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFormat} from '../context/FormatContext';
import {useTheme} from '../theme/useTheme';

/**
 * False for the render in which a shared context changes. A frozen screen is
 * suspended, and React 19.2 then loses the change below memoised components, or,
 * for a theme change, renders without end.
 */
export function useCanFreezeScreens(): boolean {
  const formatter = useFormat();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const contexts = useMemo(
    () => [formatter, theme, insets],
    [formatter, theme, insets],
  );
  return useDeferredValue(contexts) === contexts;
}
