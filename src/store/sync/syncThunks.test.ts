import type {InMemoryServer} from '../../../dev/server/InMemoryServer';
import {createEntry} from '../../../test/factories';
import {openStore, type TestDevice} from '../../../test/openStore';
import {
  createServer,
  openSignedInStore,
  openSyncedStore,
} from '../../../test/signIn';
import {
  failConnection,
  holdResponses,
  interceptRequests,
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
import {signOut} from '../auth/authThunks';
import {eraseLocalData} from '../storageThunks';
import {syncRecords} from './syncThunks';

let server: InMemoryServer;
let phone: TestDevice;

beforeEach(async () => {
  server = createServer();
  phone = await openSyncedStore(server);
});

describe('failures', () => {
  it.each([
    ['a network error', failConnection, 'offline'],
    ['a 503', respondWith(503), 'serverError'],
    ['a 426', respondWith(426), 'updateRequired'],
    ['a 429', respondWith(429), 'rateLimited'],
    ['a 403', respondWith(403), 'premiumRequired'],
    [
      'a response outside the schema',
      respondWith(200, {revision: 1}),
      'serverError',
    ],
  ])('keeps the queue after %s', async (_name, interceptor, expectedStatus) => {
    interceptRequests(phone.services.network, '/sync/push', interceptor);
    saveEntry(phone);
    await syncInOrder(phone);
    expect([getSyncStatus(phone), getPendingCount(phone)]).toEqual([
      expectedStatus,
      1,
    ]);
  });

  it('stores nothing of a page with an invalid record', async () => {
    interceptRequests(
      phone.services.network,
      '/sync/pull',
      async (_config, forward) => {
        const response = await forward();
        const page = JSON.parse(response.data);
        page.cursor += 1;
        page.records.entries = [createEntry({amount: 'NaN'})];
        return {...response, data: page};
      },
    );
    await syncInOrder(phone);
    expect(listEntries(phone)).toHaveLength(1);
  });

  it('gives a request 15 seconds', async () => {
    const interceptor = jest.fn(failConnection);
    interceptRequests(phone.services.network, '/sync/pull', interceptor);
    await syncInOrder(phone);
    expect(interceptor.mock.calls[0][0].timeout).toBe(15_000);
  });

  it('sends no request before Retry-After has passed', async () => {
    interceptRequests(
      phone.services.network,
      '/sync/pull',
      respondWith(429, {}, {'retry-after': '30'}),
    );
    await syncInOrder(phone);
    phone.services.clock.advance(29_999);
    await syncInOrder(phone);
    expect(takeRequestPaths(phone)).toHaveLength(1);
    phone.services.clock.advance(1);
    await syncInOrder(phone);
    expect(takeRequestPaths(phone)).toHaveLength(1);
  });
});

describe('runs', () => {
  it('share one follow-up run when requested during a run', async () => {
    const {handled, release} = holdResponses(
      phone.services.network,
      '/sync/pull',
    );
    const runs = [phone.store.dispatch(syncRecords())];
    await handled;
    runs.push(
      phone.store.dispatch(syncRecords()),
      phone.store.dispatch(syncRecords()),
    );
    release();
    await Promise.all(runs);
    expect(takeRequestPaths(phone)).toEqual(['/sync/pull', '/sync/pull']);
  });

  it('send nothing while signed out', async () => {
    const device = await openStore({
      isPremium: true,
      records: {entries: [createEntry()]},
    });
    await syncInOrder(device);
    expect(takeRequestPaths(device)).toEqual([]);
  });

  it.each([
    ['signing out', signOut, 1],
    ['erasing the phone', eraseLocalData, 0],
  ])(
    'discard a response that arrives after %s',
    async (_name, endSession, expectedCount) => {
      const tablet = await openSignedInStore(server);
      saveEntry(tablet);
      await syncInOrder(tablet);
      const {handled, release} = holdResponses(
        phone.services.network,
        '/sync/pull',
      );
      const run = syncInOrder(phone);
      await handled;
      await phone.store.dispatch(endSession());
      release();
      await run;
      expect(listEntries(phone)).toHaveLength(expectedCount);
      expect(getSyncStatus(phone)).toBe('signedOut');
    },
  );
});
