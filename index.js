// nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {registerApp} from './src/registerApp';
import {parseReleaseApiUrl} from './src/services/phone/buildSettings';
import {createPhoneServices} from './src/services/phone/createPhoneServices';

// Babel inlines both variables when it builds the bundle.
registerApp(
  createPhoneServices({
    apiBaseUrl: parseReleaseApiUrl(process.env.TALLYJAR_API_URL),
    sentryDsn: process.env.TALLYJAR_SENTRY_DSN,
  }),
);
