import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {AssetsScreen} from '../screens/assets/AssetsScreen';
import {BookkeepingScreen} from '../screens/bookkeeping/BookkeepingScreen';
import {SavingsScreen} from '../screens/savings/SavingsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StatisticsScreen} from '../screens/statistics/StatisticsScreen';
import {useAppSelector} from '../store/hooks';
import {selectSettings} from '../store/syncedSettings';
import type {TabOrder} from '../types/records';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';
import {useCanFreezeScreens} from './useCanFreezeScreens';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS = {
  Savings: () => SavingsScreen,
  Bookkeeping: () => BookkeepingScreen,
  Statistics: () => StatisticsScreen,
  Assets: () => AssetsScreen,
  Settings: () => SettingsScreen,
};

const TAB_NAMES: Record<TabOrder, (keyof TabParamList)[]> = {
  savingsFirst: ['Savings', 'Bookkeeping', 'Statistics', 'Assets', 'Settings'],
  booksFirst: ['Bookkeeping', 'Savings', 'Statistics', 'Assets', 'Settings'],
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const tabOrder = useAppSelector(state => selectSettings(state).tabOrder);
  const freezeOnBlur = useCanFreezeScreens();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false, freezeOnBlur}}>
      {TAB_NAMES[tabOrder].map(name => (
        <Tab.Screen key={name} name={name} getComponent={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
