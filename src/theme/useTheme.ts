import {memoize} from 'lodash-es';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {LIGHT_THEME, type Theme} from './tokens';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) =>
    StyleSheet.create(buildStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useTheme());
  };
}
