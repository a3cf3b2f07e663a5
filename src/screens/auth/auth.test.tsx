import {act, screen} from '@testing-library/react-native';
import type {InMemoryServer} from '../../../dev/server/InMemoryServer';
import {createAutoRule, createEntry} from '../../../test/factories';
import type {TestDevice} from '../../../test/openStore';
import {
  changeAppState,
  fillField,
  flushUpdates,
  launchApp,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {createServer, EMAIL, openSignedInStore} from '../../../test/signIn';
import {
  failConnection,
  interceptRequests,
  respondWith,
} from '../../../test/support/interceptRequests';
import {listEntries, saveEntry, syncInOrder} from '../../../test/syncHelpers';
import {navigationRef} from '../../navigation/navigationRef';
import {PRODUCT_IDS} from '../../services/types';
import {preferencesChanged} from '../../store/preferencesSlice';
import {selectSignedInUser} from '../../store/sync/syncSelectors';

const OTHER_EMAIL = 'alex@example.com';

let server: InMemoryServer;
let phone: TestDevice;

beforeEach(() => {
  server = createServer();
});

async function requestCode(email = EMAIL) {
  await fillField('Email', email);
  await pressControl('Send code');
}

async function signInAs(email = EMAIL) {
  await requestCode(email);
  await fillField('Code', server.getLastCode(email));
}

async function launchSignedInApp() {
  const records = {entries: [createEntry()]};
  const {services} = await openSignedInStore(server, {
    records,
    preferences: {isOnboarded: true},
  });
  phone = await launchApp(services);
}

async function saveEntryAndWait(fields = {}) {
  act(() => saveEntry(phone, fields));
  await flushUpdates();
}

describe('signing in', () => {
  beforeEach(async () => {
    phone = await renderApp({isPremium: true});
    phone.services.network.backend = server;
    await openScreen('SignIn');
  });

  it('ends on the Sync screen after the sixth digit', async () => {
    await signInAs();
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('accepts a pasted address and code with spaces', async () => {
    await requestCode(' Sam@Example.com ');
    await fillField('Code', server.getLastCode(EMAIL).split('').join(' '));
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('sends no request for a malformed address', async () => {
    await requestCode('sam@');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Enter an email address/,
    );
    expect(phone.services.network.requestUrls).toEqual([]);
  });

  it.each([
    [failConnection, /No connection/],
    [respondWith(429, {}, {'retry-after': '540'}), /in 9 minutes/],
    [
      respondWith(503, {code: 'mailUnavailable', message: ''}),
      /could not send the email/,
    ],
    [respondWith(502), /Something went wrong/],
  ])(
    'explains failed request %# for a code',
    async (interceptor, expectedMessage) => {
      interceptRequests(phone.services.network, '/auth/code', interceptor);
      await requestCode();
      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
  );

  it('empties the field after a wrong code', async () => {
    await requestCode();
    await fillField(
      'Code',
      server.getLastCode(EMAIL) === '000000' ? '000001' : '000000',
    );
    expect(screen.getByRole('alert')).toHaveTextContent(/not right/);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('keeps the code for another try after a network error', async () => {
    const stop = interceptRequests(
      phone.services.network,
      '/auth/verify',
      failConnection,
    );
    await signInAs();
    stop();
    await pressControl('Sign in');
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('sends a new code after 30 seconds', async () => {
    await requestCode();
    expect(
      screen.getByRole('button', {name: 'Send a new code in 30 s'}),
    ).toBeDisabled();
    phone.services.clock.advance(30_000);
    await screen.findByRole('button', {name: 'Send a new code'});
    await pressControl('Send a new code');
    expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
  });
});

it('restores an account from onboarding', async () => {
  await openSignedInStore(server, {records: {entries: [createEntry()]}});
  phone = await renderApp({preferences: {isOnboarded: false}});
  phone.services.network.backend = server;
  await pressControl('I already have an account');
  await signInAs();
  expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual([
    'Tabs',
    'Sync',
  ]);
  expect(listEntries(phone)).toHaveLength(1);
});

it('runs the automatic rules when premium becomes active', async () => {
  phone = await renderApp({records: {autoRules: [createAutoRule()]}});
  const storeEntitlement = {premiumUntil: null, lifetime: true};
  phone.services.billing.grantPurchase(PRODUCT_IDS.lifetime);
  act(() => {
    phone.store.dispatch(preferencesChanged({storeEntitlement}));
  });
  await flushUpdates();
  expect(listEntries(phone)).toHaveLength(1);
});

describe('while signed in', () => {
  beforeEach(launchSignedInApp);

  it('uploads a change by itself', async () => {
    await saveEntryAndWait();
    expect(server.listRecords(EMAIL).entries).toHaveLength(2);
  });

  it('pulls on foreground what changed in the background', async () => {
    await changeAppState('background');
    const tablet = await openSignedInStore(server);
    saveEntry(tablet);
    await syncInOrder(tablet);
    await flushUpdates();
    expect(listEntries(phone)).toHaveLength(1);
    await changeAppState('active');
    expect(listEntries(phone)).toHaveLength(2);
  });

  it('counts the pending changes until "Sync now" succeeds', async () => {
    await openScreen('Sync');
    phone.services.network.backend = null;
    await saveEntryAndWait();
    expect(screen.getByText('1 change')).toBeOnTheScreen();
    phone.services.network.backend = server;
    await pressControl('Sync now');
    expect(screen.getByText('Nothing')).toBeOnTheScreen();
  });

  it('lists a rejected record', async () => {
    await openScreen('Sync');
    await saveEntryAndWait({note: 'Lunch', labelIds: ['a', 'b', 'c', 'd']});
    expect(screen.getByText('Entry · Lunch')).toBeOnTheScreen();
    expect(screen.getByText('Not accepted: Labels')).toBeOnTheScreen();
  });

  it('prompts to sign in when the refresh is refused', async () => {
    interceptRequests(phone.services.network, '/', respondWith(401));
    await saveEntryAndWait();
    await pressControl('Sign in');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('offers the paywall after a 403', async () => {
    interceptRequests(phone.services.network, '/sync', respondWith(403));
    await saveEntryAndWait();
    await pressControl('See Premium');
    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  it('keeps the paywall offer off the entry keypad', async () => {
    await openScreen('EntryEditor');
    interceptRequests(phone.services.network, '/sync', respondWith(403));
    await saveEntryAndWait();
    expect(screen.queryByText('See Premium')).toBeNull();
    await pressControl('Close');
    expect(screen.getByText('See Premium')).toBeOnTheScreen();
  });

  it('deletes the account after a confirmation', async () => {
    await openScreen('Sync');
    await pressControl(/Delete account/);
    await pressControl('Delete');
    expect(() => server.listRecords(EMAIL)).toThrow('No user');
    expect(listEntries(phone)).toHaveLength(1);
  });
});

describe('signing in as another account', () => {
  beforeEach(async () => {
    await launchSignedInApp();
    await openScreen('Sync');
    await pressControl(/Sign out/);
    await pressControl('Sign in');
    await signInAs(OTHER_EMAIL);
  });

  it('can be cancelled', async () => {
    await pressControl('Cancel');
    expect(selectSignedInUser(phone.store.getState())).toBeNull();
    expect(listEntries(phone)).toHaveLength(1);
  });

  it('erases the phone after a confirmation', async () => {
    await pressControl('Erase and sign in');
    await pressControl('Erase');
    expect(selectSignedInUser(phone.store.getState()).email).toBe(OTHER_EMAIL);
    expect(listEntries(phone)).toEqual([]);
  });
});
