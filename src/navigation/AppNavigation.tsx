import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {OverlayProvider} from '../components/overlays/OverlayProvider';
import {useSyncLifecycle} from '../screens/auth/useSyncLifecycle';
import {useAutoRuleNotice} from '../screens/manage/useAutoRuleNotice';
import {useEntitlementRefresh} from '../screens/premium/useEntitlementRefresh';
import {useReminders} from '../screens/settings/useReminders';
import {useTheme} from '../theme/useTheme';
import {navigationRef} from './navigationRef';
import {RootNavigator} from './RootNavigator';

/** The work that runs whichever screen is open. */
function AppEffects(): null {
  useEntitlementRefresh();
  useAutoRuleNotice();
  useSyncLifecycle();
  useReminders();
  return null;
}

export function AppNavigation(): ReactElement {
  const {colors, isDark} = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colors, isDark]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <OverlayProvider>
        <RootNavigator />
        <AppEffects />
      </OverlayProvider>
    </NavigationContainer>
  );
}
