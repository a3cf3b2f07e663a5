import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {ASSETS_SCREENS} from '../screens/assets/routes';
import {AUTH_SCREENS} from '../screens/auth/routes';
import {BOOKKEEPING_SCREENS} from '../screens/bookkeeping/routes';
import {DEBTS_SCREENS} from '../screens/debts/routes';
import {IMPORT_SCREENS} from '../screens/import/routes';
import {LOCK_SCREENS} from '../screens/lock/routes';
import {MANAGE_SCREENS} from '../screens/manage/routes';
import {PREMIUM_SCREENS} from '../screens/premium/routes';
import {SAVINGS_SCREENS} from '../screens/savings/routes';
import {SEARCH_SCREENS} from '../screens/search/routes';
import {SETTINGS_SCREENS} from '../screens/settings/routes';
import {STATISTICS_SCREENS} from '../screens/statistics/routes';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {useAppSelector} from '../store/hooks';
import {TabNavigator} from './TabNavigator';
import {useCanFreezeScreens} from './useCanFreezeScreens';

const Stack = createNativeStackNavigator();

const SCREENS = {
  ...ASSETS_SCREENS,
  ...AUTH_SCREENS,
  ...BOOKKEEPING_SCREENS,
  ...DEBTS_SCREENS,
  ...IMPORT_SCREENS,
  ...LOCK_SCREENS,
  ...MANAGE_SCREENS,
  ...PREMIUM_SCREENS,
  ...SAVINGS_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
  ...STATISTICS_SCREENS,
};

export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(state => state.preferences.isOnboarded);
  const freezeOnBlur = useCanFreezeScreens();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur,
        // From iOS 26 a swipe anywhere goes back, which competes with closing a swiped row.
        fullScreenGestureEnabled: false,
      }}>
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes these screens when onboarding ends or the data is erased. */}
      <Stack.Group navigationKey={isOnboarded ? 'main' : 'onboarding'}>
        {Object.entries(SCREENS).map(([name, loadScreen]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={loadScreen as () => ComponentType}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
