import {createFakeClock, type FakeClock} from '../../../dev/fakes/clock';
import type {InMemoryServer} from '../../../dev/server/InMemoryServer';
import {ACCESS_TOKEN_LIFETIME_MS} from '../../../dev/server/UserDirectory';
import {createEntry} from '../../../test/factories';
import {openStore, reopenStore, type TestDevice} from '../../../test/openStore';
import {
  createServer,
  EMAIL,
  obtainCredentials,
  openSignedInStore,
  signInDevice,
} from '../../../test/signIn';
import {
  interceptRequests,
  loseResponse,
  respondWith,
} from '../../../test/support/interceptRequests';
import {
  getPendingCount,
  getSyncStatus,
  listEntries,
  saveEntry,
  syncInOrder,
  takeRequestPaths,
} from '../../../test/syncHelpers';
import {PRODUCT_IDS} from '../../services/types';
import {selectIsPremium} from '../premiumSelectors';
import {selectCategoriesById} from '../records/catalogSelectors';
import {saveRecords} from '../records/recordThunks';
import {selectDataOwner} from '../sync/syncSelectors';
import {submitStorePurchases} from '../sync/syncThunks';
import {completeOnboarding, selectSettings} from '../syncedSettings';
import {deleteAccount, eraseAndSignIn, signIn, signOut} from './authThunks';
import {reloadAccountEntitlement} from './entitlementThunks';

const OTHER_EMAIL = 'alex@example.com';
const FOOD_ID = 'category.expense.food';

let serverClock: FakeClock;
let server: InMemoryServer;
let phone: TestDevice;

beforeEach(async () => {
  serverClock = createFakeClock();
  server = createServer(serverClock);
  phone = await openSignedInStore(server, {
    records: {entries: [createEntry({id: 'phone'})]},
  });
  takeRequestPaths(phone);
});

function getFood({store}: TestDevice) {
  return selectCategoriesById(store.getState()).get(FOOD_ID);
}

describe('signing in', () => {
  it("merges the phone's records with the account's", async () => {
    const tablet = await openSignedInStore(server, {
      records: {entries: [createEntry({id: 'tablet'})]},
    });
    await syncInOrder(phone);
    expect([listEntries(phone).length, listEntries(tablet).length]).toEqual([
      2, 2,
    ]);
  });

  it('keeps Food renamed to Meals on both phones', async () => {
    phone.store.dispatch(
      saveRecords({categories: [{...getFood(phone), name: 'Meals'}]}),
    );
    await syncInOrder(phone);
    const tablet = await openSignedInStore(server);
    await syncInOrder(phone);
    expect([getFood(phone).name, getFood(tablet).name]).toEqual([
      'Meals',
      'Meals',
    ]);
  });

  it("prefers the account's currency to a new phone's onboarding choice", async () => {
    phone.store.dispatch(
      completeOnboarding({currency: 'EUR', tabOrder: 'booksFirst'}),
    );
    await syncInOrder(phone);
    const tablet = await openStore();
    tablet.store.dispatch(
      completeOnboarding({currency: 'JPY', tabOrder: 'booksFirst'}),
    );
    tablet.services.network.backend = server;
    await signInDevice(tablet, server);
    expect(selectSettings(tablet.store.getState()).currency).toBe('EUR');
  });

  it('keeps the tokens in the keychain only', async () => {
    const {services} = await reopenStore(phone);
    const {refreshToken} = JSON.parse(
      services.secureStorage.values.get('authTokens'),
    );
    expect([...services.storage.values.values()].join()).not.toContain(
      refreshToken,
    );
  });

  it('stays signed out when the keychain refuses the tokens', async () => {
    await phone.store.dispatch(signOut());
    phone.services.secureStorage.writeError = new Error('Keychain failure');
    await expect(signInDevice(phone, server)).rejects.toThrow(
      'Keychain failure',
    );
    expect(getSyncStatus(phone)).toBe('signedOut');
  });
});

describe("another account on the owner's phone", () => {
  beforeEach(() => phone.store.dispatch(signOut()));

  async function replaceOwner() {
    const credentials = await obtainCredentials(phone, server, OTHER_EMAIL);
    await phone.store.dispatch(eraseAndSignIn(credentials));
    await phone.store.dispatch(submitStorePurchases());
  }

  it('is refused', async () => {
    const credentials = await obtainCredentials(phone, server, OTHER_EMAIL);
    await expect(phone.store.dispatch(signIn(credentials))).rejects.toThrow(
      'does not own',
    );
  });

  it("receives none of the owner's records after an erase", async () => {
    phone.services.billing.grantPurchase(PRODUCT_IDS.yearly);
    saveEntry(phone);
    await replaceOwner();
    expect(getSyncStatus(phone)).toBe('synced');
    expect(server.listRecords(OTHER_EMAIL).entries).toEqual([]);
  });

  it('learns that the purchase belongs to the owner', async () => {
    await replaceOwner();
    expect(getSyncStatus(phone)).toBe('purchaseOwnedByAnotherUser');
  });
});

describe('tokens', () => {
  beforeEach(() => serverClock.advance(ACCESS_TOKEN_LIFETIME_MS));

  it('are refreshed once for concurrent requests', async () => {
    await Promise.all([
      syncInOrder(phone),
      phone.store.dispatch(reloadAccountEntitlement()),
    ]);
    expect(
      takeRequestPaths(phone).filter(path => path === '/auth/refresh'),
    ).toHaveLength(1);
    expect(getSyncStatus(phone)).toBe('synced');
  });

  it('survive a lost refresh response', async () => {
    const stop = interceptRequests(
      phone.services.network,
      '/auth/refresh',
      loseResponse,
    );
    await syncInOrder(phone);
    stop();
    await syncInOrder(phone);
    expect(getSyncStatus(phone)).toBe('synced');
  });

  it.each(['/auth/refresh', '/sync'])(
    'expire the session when %s answers 401, keeping the queue',
    async path => {
      interceptRequests(phone.services.network, path, respondWith(401));
      saveEntry(phone);
      await syncInOrder(phone);
      const restarted = await reopenStore(phone);
      expect([getSyncStatus(restarted), getPendingCount(restarted)]).toEqual([
        'sessionExpired',
        1,
      ]);
    },
  );

  it('expire the session when the keychain has lost them', async () => {
    phone.services.secureStorage.values.clear();
    const restarted = await reopenStore(phone);
    await syncInOrder(restarted);
    expect(getSyncStatus(restarted)).toBe('sessionExpired');
  });

  it('are read again after a keychain error', async () => {
    const restarted = await reopenStore(phone);
    phone.services.secureStorage.readError = new Error('Keychain failure');
    await syncInOrder(restarted);
    phone.services.secureStorage.readError = null;
    await syncInOrder(restarted);
    expect(getSyncStatus(restarted)).toBe('synced');
  });
});

describe('premium', () => {
  it("reaches a phone that signs in to the buyer's account", async () => {
    const {store} = await openSignedInStore(server, {isPremium: false});
    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('leaves a phone that signs out', async () => {
    const {store} = await openSignedInStore(server, {isPremium: false});
    await store.dispatch(signOut());
    expect(selectIsPremium(store.getState())).toBe(false);
  });

  it('is sent to the server when a 403 meets a local purchase', async () => {
    const device = await openSignedInStore(createServer(), {isPremium: false});
    device.services.billing.grantPurchase(PRODUCT_IDS.yearly);
    await syncInOrder(device);
    expect(getSyncStatus(device)).toBe('synced');
  });
});

describe('signing out', () => {
  it('keeps the records and their owner, also offline', async () => {
    phone.services.network.backend = null;
    await phone.store.dispatch(signOut());
    const restarted = await reopenStore(phone);
    expect(listEntries(restarted)).toHaveLength(1);
    expect(selectDataOwner(restarted.store.getState()).email).toBe(EMAIL);
  });

  it('revokes and removes the tokens', async () => {
    await phone.store.dispatch(signOut());
    const restarted = await reopenStore(phone);
    expect(takeRequestPaths(restarted)).toEqual(['/auth/sign-out']);
    expect(restarted.services.secureStorage.values.has('authTokens')).toBe(
      false,
    );
  });
});

describe('deleting the account', () => {
  it('uploads everything to the next account', async () => {
    await phone.store.dispatch(deleteAccount());
    await signInDevice(phone, server, OTHER_EMAIL);
    expect(server.listRecords(OTHER_EMAIL).entries).toMatchObject([
      {id: 'phone'},
    ]);
  });

  it('lets another phone of the account sign up again and upload everything', async () => {
    const tablet = await openSignedInStore(server);
    await phone.store.dispatch(deleteAccount());
    await signInDevice(tablet, server);
    expect(server.listRecords(EMAIL).entries).toMatchObject([{id: 'phone'}]);
  });

  it('changes nothing when the request fails', async () => {
    phone.services.network.backend = null;
    await expect(phone.store.dispatch(deleteAccount())).rejects.toThrow(
      'Network Error',
    );
    expect(getSyncStatus(phone)).toBe('synced');
  });
});
