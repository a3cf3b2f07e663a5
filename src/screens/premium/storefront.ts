import {Platform} from 'react-native';

const APP_STORE = {
  name: 'App Store',
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
};

const PLAY_STORE = {
  name: 'Google Play',
  termsUrl: 'https://play.google.com/about/play-terms/',
  subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
};

/** The store that bills this phone's user. */
export const STOREFRONT = Platform.OS === 'android' ? PLAY_STORE : APP_STORE;
