import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {SignInScreen} from './SignInScreen';
import {SyncScreen} from './SyncScreen';

export type AuthParamList = {SignIn: undefined; Sync: undefined};

export const AUTH_SCREENS: ScreenLoaders<AuthParamList> = {
  SignIn: () => SignInScreen,
  Sync: () => SyncScreen,
};
