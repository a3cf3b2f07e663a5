// nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {TurboModuleRegistry, type TurboModule} from 'react-native';

import {registerApp} from '../../src/registerApp';
import {createPhoneServices} from '../../src/services/phone/createPhoneServices';
import type {Services} from '../../src/services/types';
import {getAppStore} from '../../src/store/appStore';
import {createRunningClock} from '../fakes/clock';
import {getDevApiUrl} from './devApiUrl';
import {createDevBilling} from './devBilling';
import {addDevMenuItems} from './devMenu';
import {createDevNotifier} from './devNotifier';

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

const {scriptURL} =
  TurboModuleRegistry.getEnforcing<SourceCodeModule>(
    'SourceCode',
  ).getConstants();

const phoneServices = createPhoneServices({
  apiBaseUrl: getDevApiUrl(scriptURL),
});
const clock = createRunningClock();
const billing = createDevBilling(phoneServices.billing, clock);
const notifier = createDevNotifier(phoneServices.notifier);
const services: Services = {
  ...phoneServices,
  billing: billing.service,
  clock,
  notifier,
};

registerApp(services);
addDevMenuItems({store: getAppStore(services), clock, billing, notifier});
