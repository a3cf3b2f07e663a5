import type {PremiumFeature} from '../../domain/premium';
import type {ScreenLoaders} from '../../navigation/screenLoaders';
import {PaywallScreen} from './PaywallScreen';

export type PremiumParamList = {
  Paywall: {feature?: PremiumFeature} | undefined;
};

export const PREMIUM_SCREENS: ScreenLoaders<PremiumParamList> = {
  Paywall: () => PaywallScreen,
};
