import type {InMemoryServer} from '../../../dev/server/InMemoryServer';
import {createAccount, createEntry} from '../../../test/factories';
import {reopenStore, type TestDevice} from '../../../test/openStore';
import {
  createServer,
  EMAIL,
  openSignedInStore,
  openSyncedStore,
} from '../../../test/signIn';
import {
  afterRequests,
  failConnection,
  holdResponses,
  interceptRequests,
  loseResponse,
} from '../../../test/support/interceptRequests';
import {
  createEntries,
  getPendingCount,
  getSyncStatus,
  listEntries,
  saveEntry,
  syncInOrder,
  takeRequestPaths,
} from '../../../test/syncHelpers';
import {selectBalances} from '../assets/balanceSelectors';
import {saveRecords} from '../records/recordThunks';
import {retryWrite} from '../storageThunks';
import {listRejectedRecords} from './syncThunks';

let server: InMemoryServer;
let phone: TestDevice;

beforeEach(async () => {
  server = createServer();
  phone = await openSyncedStore(server);
});

function listServerIds() {
  return server.listRecords(EMAIL).entries.map(({id}) => id);
}

describe('push', () => {
  it('sends one edit in one request', async () => {
    saveEntry(phone);
    await syncInOrder(phone);
    expect(takeRequestPaths(phone)).toEqual(['/sync/push']);
  });

  it('pulls when the response shows a change from another phone', async () => {
    const tablet = await openSignedInStore(server);
    saveEntry(tablet, {id: 'tablet'});
    saveEntry(phone, {id: 'phone'});
    await syncInOrder(tablet, phone);
    expect(listEntries(phone).map(({id}) => id)).toEqual([
      'first',
      'phone',
      'tablet',
    ]);
  });

  it('keeps the later of two edits, whichever syncs last', async () => {
    const tablet = await openSignedInStore(server);
    tablet.services.clock.advance(2000);
    phone.services.clock.advance(1000);
    saveEntry(tablet, {id: 'first', note: 'later'});
    saveEntry(phone, {id: 'first', note: 'earlier'});
    await syncInOrder(tablet, phone);
    expect(listEntries(phone)).toMatchObject([{note: 'later'}]);
  });

  it('leaves 350 of 500 after 120 and 30 are spent on two offline phones', async () => {
    const account = createAccount({id: 'bank', openingBalance: '500.00'});
    phone.store.dispatch(saveRecords({accounts: [account]}));
    await syncInOrder(phone);
    const tablet = await openSignedInStore(server);
    saveEntry(phone, {accountId: 'bank', amount: '120.00'});
    saveEntry(tablet, {accountId: 'bank', amount: '30.00'});
    await syncInOrder(phone, tablet, phone);
    const balances = [phone, tablet].map(({store}) =>
      selectBalances(store.getState()).get('bank'),
    );
    expect(balances).toEqual(['350.00', '350.00']);
  });

  it('sends an edit made while the previous version was in flight', async () => {
    const {handled, release} = holdResponses(
      phone.services.network,
      '/sync/push',
    );
    saveEntry(phone, {id: 'first', note: 'sent'});
    const run = syncInOrder(phone);
    await handled;
    saveEntry(phone, {id: 'first', note: 'edited'});
    release();
    await run;
    expect(server.listRecords(EMAIL).entries).toMatchObject([{note: 'edited'}]);
  });

  it('duplicates nothing after a lost response', async () => {
    const stop = interceptRequests(
      phone.services.network,
      '/sync/push',
      loseResponse,
    );
    saveEntry(phone, {id: 'second'});
    await syncInOrder(phone);
    stop();
    await syncInOrder(phone);
    expect(listServerIds()).toEqual(['first', 'second']);
    expect(getSyncStatus(phone)).toBe('synced');
  });

  it('resumes with 1,500 of 2,500 records after a restart', async () => {
    const stop = interceptRequests(
      phone.services.network,
      '/sync/push',
      afterRequests(1, failConnection),
    );
    phone.store.dispatch(saveRecords({entries: createEntries(2500)}));
    await syncInOrder(phone);
    stop();
    const restarted = await reopenStore(phone);
    expect(getPendingCount(restarted)).toBe(1500);
    await syncInOrder(restarted);
    expect(listServerIds()).toHaveLength(2501);
  });

  it('sends nothing that the phone has failed to store', async () => {
    phone.services.storage.writeError = new Error('Disk full');
    saveEntry(phone);
    await syncInOrder(phone);
    expect(getSyncStatus(phone)).toBe('storageError');
    expect(listServerIds()).toEqual(['first']);
    phone.services.storage.writeError = null;
    phone.store.dispatch(retryWrite());
  });
});

describe('a rejected record', () => {
  beforeEach(async () => {
    const entries = [
      createEntry({id: 'invalid', amount: '1.005'}),
      createEntry({id: 'valid'}),
    ];
    phone.store.dispatch(saveRecords({entries}));
    await syncInOrder(phone);
    takeRequestPaths(phone);
  });

  it('does not block the others', () => {
    expect(listServerIds()).toEqual(['first', 'valid']);
    expect(getSyncStatus(phone)).toBe('partlySynced');
  });

  it('is listed with its reason after a restart', async () => {
    const {store} = await reopenStore(phone);
    expect(store.dispatch(listRejectedRecords())).toMatchObject([
      {
        collection: 'entries',
        record: {id: 'invalid'},
        reason: expect.stringContaining('amount'),
      },
    ]);
  });

  it('is sent again once edited', async () => {
    saveEntry(phone, {id: 'invalid', amount: '1.00'});
    await syncInOrder(phone);
    expect(listServerIds()).toContain('invalid');
    expect(phone.store.getState().sync.rejectedCount).toBe(0);
  });

  it('is sent again once after an app update', async () => {
    phone.services.appVersion = '1.1.0';
    await syncInOrder(phone, phone);
    expect(takeRequestPaths(phone)).toEqual(['/sync/push', '/sync/pull']);
  });
});

describe('restore', () => {
  async function openInterruptedRestore() {
    const tablet = await openSignedInStore(server);
    phone.store.dispatch(saveRecords({entries: createEntries(4999)}));
    await syncInOrder(phone);
    const stop = interceptRequests(
      tablet.services.network,
      '/sync/pull',
      afterRequests(1, failConnection),
    );
    await syncInOrder(tablet);
    stop();
    return tablet;
  }

  it('reports the share of revisions that has arrived', async () => {
    const {store} = await openInterruptedRestore();
    expect(store.getState().sync.restoreProgress).toBeCloseTo(0.4);
  });

  it('resumes after the last stored page', async () => {
    const tablet = await reopenStore(await openInterruptedRestore());
    takeRequestPaths(tablet);
    await syncInOrder(tablet);
    expect(tablet.services.network.requestUrls[0]).toContain('since=2001');
    expect(listEntries(tablet)).toHaveLength(5000);
  });

  it('skips no revision that is stored between two concurrent pages', async () => {
    const tablet = await openSignedInStore(server);
    server.skipRevisions(EMAIL, 4500);
    interceptRequests(
      phone.services.network,
      'since=2001',
      async (_config, forward) => {
        // The last page, since=4001, is served during this sync.
        await syncInOrder(tablet);
        saveEntry(tablet, {id: 'late'});
        await syncInOrder(tablet);
        server.skipRevisions(EMAIL, 4000);
        return forward();
      },
    );
    await syncInOrder(phone, phone);
    expect(listEntries(phone).map(({id}) => id)).toContain('late');
  });

  it('continues past an empty page', async () => {
    server.skipRevisions(EMAIL, 9000);
    saveEntry(phone);
    await syncInOrder(phone);
    expect(listEntries(await openSignedInStore(server))).toHaveLength(2);
  });
});

describe('a server restored from an older backup', () => {
  beforeEach(async () => {
    const backup = server.createBackup(EMAIL);
    saveEntry(phone, {id: 'lost'});
    await syncInOrder(phone);
    server.restoreBackup(EMAIL, backup);
  });

  it('receives only what it lacks', async () => {
    const pushedIds: string[] = [];
    interceptRequests(
      phone.services.network,
      '/sync/push',
      (config, forward) => {
        pushedIds.push(
          ...JSON.parse(config.data).records.entries.map(({id}) => id),
        );
        return forward();
      },
    );
    await syncInOrder(phone);
    expect(pushedIds).toEqual(['lost']);
  });

  it('is noticed in a push response too', async () => {
    saveEntry(phone, {id: 'new'});
    await syncInOrder(phone);
    expect(listServerIds().sort()).toEqual(['first', 'lost', 'new']);
  });
});
