import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AssetsParamList} from '../screens/assets/routes';
import type {AuthParamList} from '../screens/auth/routes';
import type {BookkeepingParamList} from '../screens/bookkeeping/routes';
import type {DebtsParamList} from '../screens/debts/routes';
import type {ImportParamList} from '../screens/import/routes';
import type {LockParamList} from '../screens/lock/routes';
import type {ManageParamList} from '../screens/manage/routes';
import type {PremiumParamList} from '../screens/premium/routes';
import type {SavingsParamList} from '../screens/savings/routes';
import type {SearchParamList} from '../screens/search/routes';
import type {SettingsParamList} from '../screens/settings/routes';
import type {StatisticsParamList} from '../screens/statistics/routes';

export type TabParamList = {
  Savings: undefined;
  Bookkeeping: undefined;
  Statistics: undefined;
  Assets: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AssetsParamList &
  AuthParamList &
  BookkeepingParamList &
  DebtsParamList &
  ImportParamList &
  LockParamList &
  ManageParamList &
  PremiumParamList &
  SavingsParamList &
  SearchParamList &
  SettingsParamList &
  StatisticsParamList;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
