import {times} from 'lodash-es';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createAutoRule, createPlan} from '../../../test/factories';
import {openStore, type TestDevice} from '../../../test/openStore';
import {createServer, openSignedInStore} from '../../../test/signIn';
import {
  getPendingCount,
  getSyncStatus,
  saveEntry,
  syncInOrder,
} from '../../../test/syncHelpers';
import {DAY_MS} from '../../domain/dates';
import {
  isRequestAllowed,
  type PremiumRequest,
  PremiumRequiredError,
} from '../../domain/premium';
import {createI18n} from '../../i18n/createI18n';
import {PRODUCT_IDS} from '../../services/types';
import {selectAutoRecordingStatus} from '../autoRules/autoRuleSelectors';
import {refreshClock} from '../clockSlice';
import {shareBackup, shareEntriesCsv} from '../export/exportThunks';
import {selectPlanProgress} from '../plans/planSelectors';
import {addPlan, restorePlan} from '../plans/planThunks';
import {addDeposit} from '../plans/slotThunks';
import {selectIsPremium} from '../premiumSelectors';
import {selectSignedInUser} from '../sync/syncSelectors';
import {
  purchasePremium,
  refreshStoreEntitlement,
  restorePurchases,
} from './premiumThunks';

let phone: TestDevice;

const isPremium = () => selectIsPremium(phone.store.getState());
const buyYearly = () =>
  phone.store.dispatch(purchasePremium(PRODUCT_IDS.yearly));
const refreshEntitlement = () =>
  phone.store.dispatch(refreshStoreEntitlement());

function expireSubscription() {
  phone.services.clock.advance(365 * DAY_MS);
  phone.store.dispatch(refreshClock());
}

it.each<[PremiumRequest, boolean]>([
  [{feature: 'sync'}, false],
  [{feature: 'autoRules'}, false],
  [{feature: 'import'}, false],
  [{feature: 'plans', activePlanCount: 2}, true],
  [{feature: 'plans', activePlanCount: 3}, false],
  [{feature: 'ledgers', customLedgerCount: 2}, true],
  [{feature: 'ledgers', customLedgerCount: 3}, false],
])('allows %j with premium, and without it: %s', (request, expected) => {
  expect(isRequestAllowed(request, true)).toBe(true);
  expect(isRequestAllowed(request, false)).toBe(expected);
});

describe('the store entitlement', () => {
  beforeEach(async () => {
    phone = await openStore();
  });

  it('is bought without signing in', async () => {
    expect(await buyYearly()).toBe('purchased');
    expect(isPremium()).toBe(true);
  });

  it.each(['cancel', 'fail', 'pending', 'unavailable'] as const)(
    'is unchanged by the outcome %s',
    async outcome => {
      phone.services.billing.outcome = outcome;
      await buyYearly();
      expect(isPremium()).toBe(false);
    },
  );

  it('is restored from another phone’s purchase', async () => {
    phone.services.billing.addRestorablePurchase(PRODUCT_IDS.lifetime);
    expect(await phone.store.dispatch(restorePurchases())).toBe('restored');
    expect(isPremium()).toBe(true);
  });

  it('ends with a refund', async () => {
    await buyYearly();
    phone.services.billing.refundPurchases();
    await refreshEntitlement();
    expect(isPremium()).toBe(false);
  });

  it('is kept while the store is unavailable', async () => {
    await buyYearly();
    phone.services.billing.outcome = 'unavailable';
    await refreshEntitlement();
    expect(isPremium()).toBe(true);
  });

  it('is not overwritten by a query that started before the purchase', async () => {
    jest
      .spyOn(phone.services.billing, 'getEntitlement')
      .mockImplementationOnce(async () => {
        await buyYearly();
        return {premiumUntil: null, lifetime: false, proofs: []};
      });
    await refreshEntitlement();
    expect(isPremium()).toBe(true);
  });
});

describe('after the subscription expired', () => {
  beforeEach(async () => {
    const activePlans = times(4, index => createPlan({id: `plan${index}`}));
    phone = await openStore({
      records: {
        plans: [...activePlans, createPlan({id: 'archived', archivedAt: 1})],
        autoRules: [createAutoRule()],
      },
    });
    await buyYearly();
    expireSubscription();
  });

  it('refuses a new plan above the limit', () => {
    const draft = {...createPlan(), amounts: []};
    expect(() => phone.store.dispatch(addPlan('free', draft))).toThrow(
      PremiumRequiredError,
    );
  });

  it('refuses to restore an archived plan above the limit', () => {
    expect(() => phone.store.dispatch(restorePlan('archived'))).toThrow(
      PremiumRequiredError,
    );
  });

  it('accepts a deposit into the fourth plan', () => {
    phone.store.dispatch(addDeposit('plan3', {amount: '5.00'}));
    expect(
      selectPlanProgress(phone.store.getState(), 'plan3')?.savedAmount,
    ).toBe('5.00');
  });

  it('pauses the automatic rules', () => {
    expect(selectAutoRecordingStatus(phone.store.getState())).toBe(
      'premiumRequired',
    );
  });

  it('shares the backup file', async () => {
    await phone.store.dispatch(shareBackup());
    expect(phone.services.files.sharedFiles).toMatchObject([
      {name: 'tallyjar-backup-2028-03-11.json'},
    ]);
  });

  it('shares the CSV export', async () => {
    const t = createI18n('en').t;
    await phone.store.dispatch(
      shareEntriesCsv([], {
        columnNames: t('importing.columns', {returnObjects: true}),
        typeNames: t('common.entryTypes', {returnObjects: true}),
        getName: record => record.id,
      }),
    );
    expect(phone.services.files.sharedFiles).toMatchObject([
      {name: 'tallyjar-entries-2028-03-11.csv'},
    ]);
  });
});

describe('an account without premium', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    phone = await openSignedInStore(createServer(services.clock), {
      services,
      isPremium: false,
    });
  });

  it('can sign in', () => {
    expect(selectSignedInUser(phone.store.getState())?.email).toBe(
      'sam@example.com',
    );
  });

  it('syncs after a purchase', async () => {
    saveEntry(phone);
    await buyYearly();
    await syncInOrder(phone);
    expect(getPendingCount(phone)).toBe(0);
  });

  it('keeps changes queued after its subscription expired', async () => {
    await buyYearly();
    await syncInOrder(phone);
    expireSubscription();
    saveEntry(phone);
    await syncInOrder(phone);
    expect(getSyncStatus(phone)).toBe('premiumRequired');
    expect(getPendingCount(phone)).toBe(1);
  });
});
