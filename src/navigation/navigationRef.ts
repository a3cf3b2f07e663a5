import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootStackParamList} from './types';

/** For navigation that starts outside a screen, as from a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
