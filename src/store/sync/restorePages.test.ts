import {openStore} from '../../../test/openStore';
import {
  createServer,
  EMAIL,
  openSyncedStore,
  signInDevice,
} from '../../../test/signIn';
import {interceptRequests} from '../../../test/support/interceptRequests';
import {
  listEntries,
  saveEntry,
  syncInOrder,
  takeRequestPaths,
} from '../../../test/syncHelpers';

let server;
let phone;
let emptyTablet;

beforeEach(async () => {
  server = createServer();
  phone = await openSyncedStore(server);
  emptyTablet = await openStore();
  emptyTablet.services.network.backend = server;
});

it('requests three pages of a restore before the first has arrived', async () => {
  const {network} = emptyTablet.services;
  let pullCount;
  interceptRequests(network, 'since=0', async (_config, forward) => {
    const response = await forward();
    pullCount = network.requestUrls.filter(url =>
      url.includes('/sync/pull'),
    ).length;
    return response;
  });

  await signInDevice(emptyTablet, server);

  expect(pullCount).toBe(3);
});

it('requests one page on a phone that is in sync', async () => {
  await syncInOrder(phone);
  expect(takeRequestPaths(phone)).toEqual(['/sync/pull']);
});

it('restores an entry that is pushed after the second page was served and before the first', async () => {
  const stop = interceptRequests(
    emptyTablet.services.network,
    'since=0',
    async (_config, forward) => {
      stop();
      await syncInOrder(phone);
      server.skipRevisions(EMAIL, 2500);
      saveEntry(phone, {id: 'late'});
      await syncInOrder(phone);
      return forward();
    },
  );

  await signInDevice(emptyTablet, server);

  expect(listEntries(emptyTablet).map(({id}) => id)).toEqual(['first', 'late']);
});
