import type {FakeClock} from '../dev/fakes/clock';
import {createFakeClock} from '../dev/fakes/clock';
import {InMemoryServer} from '../dev/server/InMemoryServer';
import {
  requestSignInCode,
  signIn,
  verifySignInCode,
} from '../src/store/auth/authThunks';
import {submitStorePurchases} from '../src/store/sync/syncThunks';
import type {SignInResponse} from '../src/types/api/types.gen';
import {openStore, type StoreOptions, type TestDevice} from './openStore';
import {saveEntry, syncInOrder, takeRequestPaths} from './syncHelpers';

export const EMAIL = 'sam@example.com';

/** The in-memory server, or an adapter for the Python server. */
export interface Mailbox {
  getLastCode(email: string): string | Promise<string>;
}

export function createServer(
  clock: FakeClock = createFakeClock(),
): InMemoryServer {
  return new InMemoryServer(clock);
}

export async function obtainCredentials(
  {store}: Pick<TestDevice, 'store'>,
  mailbox: Mailbox,
  email = EMAIL,
): Promise<SignInResponse> {
  await store.dispatch(requestSignInCode(email, 'en'));
  const code = await mailbox.getLastCode(email);
  return store.dispatch(verifySignInCode(email, code));
}

/** Resolves after the first sync. */
export async function signInDevice(
  device: Pick<TestDevice, 'store'>,
  mailbox: Mailbox,
  email = EMAIL,
): Promise<void> {
  const credentials = await obtainCredentials(device, mailbox, email);
  await device.store.dispatch(signIn(credentials));
  await device.store.dispatch(submitStorePurchases());
}

/** A premium phone, unless `options` says otherwise, after its first sync. */
export async function openSignedInStore(
  server: InMemoryServer,
  options: StoreOptions = {},
): Promise<TestDevice> {
  const device = await openStore({isPremium: true, ...options});
  device.services.network.backend = server;
  await signInDevice(device, server);
  return device;
}

/** A signed-in phone that has synced the entry "first", and has an empty request log. */
export async function openSyncedStore(
  server: InMemoryServer,
): Promise<TestDevice> {
  const device = await openSignedInStore(server);
  saveEntry(device, {id: 'first'});
  await syncInOrder(device);
  takeRequestPaths(device);
  return device;
}
