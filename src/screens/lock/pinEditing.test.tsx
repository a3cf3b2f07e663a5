import {screen, waitFor} from '@testing-library/react-native';
import {createEntry} from '../../../test/factories';
import {
  choosePin,
  enterPin,
  enterWrongPins,
  isLockShown,
  launchLockedApp,
  launchUnlockedApp,
  PIN,
  resumeAfter,
  typeDigits,
  WRONG_PIN,
} from '../../../test/lockHelpers';
import type {TestDevice} from '../../../test/openStore';
import {
  fillField,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {createServer, EMAIL, openSignedInStore} from '../../../test/signIn';
import {listEntries, saveEntry} from '../../../test/syncHelpers';
import {signOut} from '../../store/auth/authThunks';

const preferences = {isOnboarded: true};

let phone: TestDevice;

describe('lock settings', () => {
  it('warn a signed-out user before setting a PIN', async () => {
    await renderApp();
    await openScreen('LockSettings');
    await pressControl('Lock with a PIN', 'switch');
    expect(screen.getByText('You are not signed in')).toBeOnTheScreen();
    expect(screen.getByText(/to erase this phone’s data/)).toBeOnTheScreen();
  });

  it('set a six-digit PIN that the next launch asks for', async () => {
    phone = await renderApp();
    await openScreen('LockSettings');
    await pressControl('Lock with a PIN', 'switch');
    await pressControl('Set a PIN');
    await choosePin('135790');
    await restartApp(phone);
    expect(isLockShown()).toBe(true);
    await enterPin('135790');
    expect(isLockShown()).toBe(false);
  });

  it('refuse a confirmation that differs', async () => {
    phone = await renderApp();
    await openScreen('PinEditor', {action: 'create'});
    typeDigits(PIN);
    await pressControl('Continue');
    await enterPin(WRONG_PIN);
    expect(screen.getByText(/The two PINs were different/)).toBeOnTheScreen();
    expect(phone.services.secureStorage.values.has('pinHash')).toBe(false);
  });

  it('change the PIN after the current one', async () => {
    phone = await launchUnlockedApp();
    await openScreen('LockSettings');
    await pressControl('Change PIN');
    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
    await enterPin(PIN);
    await choosePin('97531');
    await resumeAfter(phone, 60_000);
    await enterPin('97531');
    expect(isLockShown()).toBe(false);
  });

  it('share the attempt limit when disabling', async () => {
    phone = await launchUnlockedApp();
    await openScreen('LockSettings');
    await pressControl('Lock with a PIN', 'switch');
    await enterWrongPins(5);
    await restartApp(phone);
    expect(isLockShown()).toBe(true);
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });
});

describe('a forgotten PIN', () => {
  let server: ReturnType<typeof createServer>;

  const listNotes = (device: TestDevice) =>
    listEntries(device)
      .map(entry => entry.note)
      .sort();

  async function requestCode() {
    await pressControl('Forgot PIN?');
    await pressControl(/^Unlock by email/);
    await pressControl('Send code');
  }

  async function resetPhone() {
    await pressControl('Forgot PIN?');
    await pressControl(/^Reset this phone’s data/);
    await pressControl('Erase');
  }

  /** A signed-out phone with one unsynced entry, whose account has another. */
  async function launchOwnedApp() {
    server = createServer();
    const device = await openSignedInStore(server, {preferences});
    await device.store.dispatch(signOut());
    saveEntry(device, {note: 'Unsynced'});
    await openSignedInStore(server, {
      records: {entries: [createEntry({note: 'Cloud'})]},
    });
    phone = await launchLockedApp(device);
  }

  it('is replaced after the owner’s code', async () => {
    await launchOwnedApp();
    await requestCode();
    await fillField('Code', server.getLastCode(EMAIL));
    await choosePin('97531');
    await resumeAfter(phone, 60_000);
    await enterPin('97531');
    expect(isLockShown()).toBe(false);
  });

  it('keeps unsynced changes and merges the cloud copy', async () => {
    await launchOwnedApp();
    await requestCode();
    await fillField('Code', server.getLastCode(EMAIL));
    await waitFor(() =>
      expect(listNotes(phone)).toEqual(['Cloud', 'Unsynced']),
    );
  });

  it('accepts no other address than the owner’s', async () => {
    await launchOwnedApp();
    await pressControl('Forgot PIN?');
    await pressControl(/^Unlock by email/);
    expect(screen.getByText(/sam@example.com/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  it('stays locked after a wrong code', async () => {
    await launchOwnedApp();
    await requestCode();
    const isZero = server.getLastCode(EMAIL) === '000000';
    await fillField('Code', isZero ? '111111' : '000000');
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('offers only a reset when no account owns the data', async () => {
    phone = await launchLockedApp();
    await pressControl('Forgot PIN?');
    expect(screen.queryByText('Unlock by email')).toBeNull();
    expect(screen.getByText('Reset this phone’s data')).toBeOnTheScreen();
  });

  it('is removed by a reset that erases this phone only', async () => {
    await launchOwnedApp();
    await resetPhone();
    expect(screen.getByText('Welcome to Tallyjar')).toBeVisible();
    expect(listNotes(phone)).toEqual([]);
    expect(listNotes(await openSignedInStore(server))).toEqual(['Cloud']);
  });
});
