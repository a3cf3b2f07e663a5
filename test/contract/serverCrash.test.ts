import {execFileSync} from 'node:child_process';
import {setTimeout as sleep} from 'node:timers/promises';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createFakeNetwork} from '../../dev/fakes/network';
import {saveRecords} from '../../src/store/records/recordThunks';
import {openStore} from '../openStore';
import {signInDevice} from '../signIn';
import {createNodeNetwork} from '../support/createNodeNetwork';
import {
  afterRequests,
  createNetworkError,
  interceptRequests,
} from '../support/interceptRequests';
import {type RunningServer, startServer} from '../support/startServer';
import {
  createEntries,
  getPendingCount,
  getSyncStatus,
  listEntries,
  syncInOrder,
} from '../syncHelpers';

// Less than a worker needs for a batch of 1,000 records.
const KILL_DELAY_MS = 15;

let server: RunningServer;

beforeAll(async () => {
  // With several workers, uvicorn's supervisor replaces the ones that die.
  server = await startServer({workerCount: 2});
});
afterAll(() => server.stop());

function listWorkerPids() {
  const output = execFileSync('pgrep', [
    '-P',
    String(server.pid),
    '-f',
    'spawn_main',
  ]);
  return String(output).trim().split('\n').map(Number);
}

async function openDevice(isPremium: boolean) {
  const network = createFakeNetwork(createNodeNetwork());
  const services = createFakeServices({apiBaseUrl: server.url, network});
  const device = await openStore({services, isPremium});
  await signInDevice(device, {getLastCode: server.getSignInCode});
  return device;
}

it('loses and duplicates nothing when the server is killed during a push', async () => {
  const phone = await openDevice(true);
  const entries = createEntries(2500);
  phone.store.dispatch(saveRecords({entries}));
  const workerPids = listWorkerPids();
  const stopKilling = interceptRequests(
    phone.services.network,
    '/sync/push',
    afterRequests(1, async (_config, forward) => {
      const request = forward().catch(() => {});
      await sleep(KILL_DELAY_MS);
      workerPids.forEach(pid => process.kill(pid, 'SIGKILL'));
      await request;
      // On a fast machine the batch has committed, and only the response is lost.
      throw createNetworkError();
    }),
  );
  await syncInOrder(phone);
  expect(getPendingCount(phone)).toBe(1500);

  stopKilling();
  // This request waits, without a timeout, until a new worker accepts it.
  await fetch(`${server.url}/health`).catch(() =>
    fetch(`${server.url}/health`),
  );
  await syncInOrder(phone);
  const restoredIds = listEntries(await openDevice(false)).map(({id}) => id);
  expect(getSyncStatus(phone)).toBe('synced');
  expect(restoredIds.sort()).toEqual(entries.map(({id}) => id).sort());
});
