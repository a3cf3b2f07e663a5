import {
  createTheme,
  ThemeProvider as ElementsThemeProvider,
} from '@rneui/themed';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME, type Theme} from './tokens';
import {ThemeContext} from './useTheme';

function createElementsTheme({
  isDark,
  colors,
}: Theme): ReturnType<typeof createTheme> {
  const elementColors = {
    primary: colors.primary,
    background: colors.background,
    divider: colors.divider,
    disabled: colors.surfaceVariant,
    error: colors.error,
  };
  return createTheme({
    mode: isDark ? 'dark' : 'light',
    lightColors: elementColors,
    darkColors: elementColors,
  });
}

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{preference: 'system' | 'light' | 'dark'}>): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const elementsTheme = useMemo(() => createElementsTheme(theme), [theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <ElementsThemeProvider theme={elementsTheme}>
        {children}
      </ElementsThemeProvider>
    </ThemeContext.Provider>
  );
}
