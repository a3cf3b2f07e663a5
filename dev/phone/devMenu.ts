import {DevSettings} from 'react-native';

import {DAY_MS} from '../../src/domain/dates';
import type {AppStore} from '../../src/store/appStore';
import {refreshClock} from '../../src/store/clockSlice';
import {BILLING_OUTCOMES} from '../fakes/billing';
import type {FakeClock} from '../fakes/clock';
import {loadSampleData} from '../sampleData/loadSampleData';
import type {DevBilling} from './devBilling';
import type {DevNotifier} from './devNotifier';

interface DevMenuTargets {
  store: AppStore;
  clock: FakeClock;
  billing: DevBilling;
  notifier: DevNotifier;
}

export function addDevMenuItems({
  store,
  clock,
  billing,
  notifier,
}: DevMenuTargets): void {
  function setTime(timestampMs: number): void {
    clock.setTime(timestampMs);
    store.dispatch(refreshClock());
  }

  DevSettings.addMenuItem('Load sample data', () => loadSampleData(store));

  DevSettings.addMenuItem('Clock: advance 1 day', () =>
    setTime(clock.now() + DAY_MS),
  );
  DevSettings.addMenuItem('Clock: advance 30 days', () =>
    setTime(clock.now() + 30 * DAY_MS),
  );
  DevSettings.addMenuItem('Clock: reset', () => setTime(Date.now()));

  DevSettings.addMenuItem('Notifications: simulate denial', () => {
    notifier.isDenialSimulated = true;
  });
  DevSettings.addMenuItem('Notifications: use the system permission', () => {
    notifier.isDenialSimulated = false;
  });

  DevSettings.addMenuItem('Billing: use the store', () =>
    billing.selectStore(true),
  );
  DevSettings.addMenuItem('Billing: use the fake', () =>
    billing.selectStore(false),
  );
  for (const outcome of BILLING_OUTCOMES) {
    DevSettings.addMenuItem(`Fake billing: ${outcome}`, async () => {
      (await billing.getFake()).outcome = outcome;
    });
  }
  DevSettings.addMenuItem('Fake billing: approve pending purchases', async () =>
    (await billing.getFake()).approvePendingPurchases(),
  );
  DevSettings.addMenuItem('Fake billing: refund purchases', async () =>
    (await billing.getFake()).refundPurchases(),
  );
}
