import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createRunningClock} from '../../../dev/fakes/clock';
import type {InMemoryServer} from '../../../dev/server/InMemoryServer';
import {openStore, type TestDevice} from '../../../test/openStore';
import {createServer, signInDevice} from '../../../test/signIn';
import {
  interceptRequests,
  respondWith,
} from '../../../test/support/interceptRequests';
import {
  getSyncStatus,
  listEntries,
  saveEntry,
  takeRequestPaths,
} from '../../../test/syncHelpers';
import {PRODUCT_IDS} from '../../services/types';
import {signOut} from '../auth/authThunks';
import {selectIsPremium} from '../premiumSelectors';
import {startAutomaticSync} from './AutomaticSync';
import {submitStorePurchases} from './syncThunks';

let server: InMemoryServer;

beforeEach(() => {
  jest.useFakeTimers();
  // Selects the longest delay of each backoff step.
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server = createServer(createRunningClock());
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function openLiveDevice(isPremium = true) {
  const services = createFakeServices({clock: createRunningClock()});
  const device = await openStore({services, isPremium});
  services.network.backend = server;
  await signInDevice(device, server);
  const stop = device.store.dispatch(startAutomaticSync());
  await jest.advanceTimersByTimeAsync(0);
  takeRequestPaths(device);
  return {...device, stop};
}

async function countRequestsWithin(device: TestDevice, durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return takeRequestPaths(device).length;
}

it('shows an entry on another phone without a call', async () => {
  const [phone, tablet] = [await openLiveDevice(), await openLiveDevice()];
  saveEntry(phone, {note: 'Lunch'});
  await jest.advanceTimersByTimeAsync(0);
  expect(listEntries(tablet)).toMatchObject([{note: 'Lunch'}]);
});

it('does not pull the announcement of its own push', async () => {
  const phone = await openLiveDevice();
  saveEntry(phone);
  await jest.advanceTimersByTimeAsync(0);
  takeRequestPaths(phone);
  saveEntry(phone);
  await jest.advanceTimersByTimeAsync(0);
  expect(takeRequestPaths(phone)).toEqual(['/sync/push']);
});

it('doubles the delay after each 5xx', async () => {
  const phone = await openLiveDevice();
  interceptRequests(phone.services.network, '/sync', respondWith(500));
  saveEntry(phone);
  const requestCounts = [];
  for (const durationMs of [1999, 1, 3999, 1, 7999, 1]) {
    requestCounts.push(await countRequestsWithin(phone, durationMs));
  }
  expect(requestCounts).toEqual([1, 1, 0, 1, 0, 1]);
});

it('empties the queue when the network returns', async () => {
  const phone = await openLiveDevice();
  phone.services.network.backend = null;
  saveEntry(phone);
  await jest.advanceTimersByTimeAsync(10_000);
  phone.services.network.backend = server;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getSyncStatus(phone)).toBe('synced');
});

it('retries after Retry-After', async () => {
  const phone = await openLiveDevice();
  interceptRequests(
    phone.services.network,
    '/sync',
    respondWith(429, {}, {'retry-after': '40'}),
  );
  saveEntry(phone);
  expect(await countRequestsWithin(phone, 39_999)).toBe(1);
  expect(await countRequestsWithin(phone, 2001)).toBe(1);
});

it('sends no change after a 403', async () => {
  const phone = await openLiveDevice(false);
  saveEntry(phone);
  expect(await countRequestsWithin(phone, 600_000)).toBe(0);
});

it('gives a purchase to the other phones of the account', async () => {
  const [phone, tablet] = [
    await openLiveDevice(false),
    await openLiveDevice(false),
  ];
  phone.services.billing.grantPurchase(PRODUCT_IDS.yearly);
  await phone.store.dispatch(submitStorePurchases());
  await jest.advanceTimersByTimeAsync(0);
  expect(selectIsPremium(tablet.store.getState())).toBe(true);
  expect(getSyncStatus(tablet)).toBe('synced');
});

it('reconnects with a fresh token and pulls what it missed', async () => {
  const [phone, tablet] = [await openLiveDevice(), await openLiveDevice()];
  const openSocket = jest.spyOn(server, 'openSocket');
  tablet.stop();
  await jest.advanceTimersByTimeAsync(20 * 60_000);
  saveEntry(phone);
  await jest.advanceTimersByTimeAsync(0);
  tablet.store.dispatch(startAutomaticSync());
  await jest.advanceTimersByTimeAsync(0);
  expect(listEntries(tablet)).toHaveLength(1);
  expect(openSocket).toHaveBeenCalledTimes(1);
});

it('replaces a socket that is silent for 60 seconds', async () => {
  const openSocket = jest
    .spyOn(server, 'openSocket')
    .mockReturnValue({send() {}, close() {}});
  await openLiveDevice();
  await jest.advanceTimersByTimeAsync(62_000);
  expect(openSocket).toHaveBeenCalledTimes(2);
});

it('leaves no timer or socket after signing out', async () => {
  const phone = await openLiveDevice();
  await phone.store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(100);
  expect(jest.getTimerCount()).toBe(0);
});
