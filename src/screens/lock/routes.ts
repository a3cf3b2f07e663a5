import type {ScreenLoaders} from '../../navigation/screenLoaders';

export type LockParamList = {};

export const LOCK_SCREENS: ScreenLoaders<LockParamList> = {};
