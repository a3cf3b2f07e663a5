import {
  act,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {AppState, BackHandler, Keyboard, Platform} from 'react-native';
import {
  enterPin,
  enterWrongPins,
  isLockShown,
  launchLockedApp,
  launchUnlockedApp,
  PIN,
  resumeAfter,
} from '../../../test/lockHelpers';
import {openStore, type TestDevice} from '../../../test/openStore';
import {
  changeAppState,
  fillField,
  launchApp,
  openScreen,
  openTab,
  pressControl,
  getRouteName,
} from '../../../test/renderApp';

const preferences = {isOnboarded: true};

let phone: TestDevice;

beforeEach(() => {
  AppState.currentState = 'active';
});

afterEach(() => {
  Platform.OS = 'ios';
});

it('acceptance check 10: five wrong PINs block input for 30 s', async () => {
  phone = await launchLockedApp();
  await enterWrongPins(5);
  expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();

  phone.services.clock.advance(29_000);
  await screen.findByText(/Try again in 1 second\./);
  await enterPin(PIN);
  expect(isLockShown()).toBe(true);

  phone.services.clock.advance(1000);
  await waitForElementToBeRemoved(() => screen.queryByText(/Try again in/));
  await enterPin(PIN);
  expect(screen.getByRole('tab', {name: 'Savings'})).toBeVisible();
});

describe('while locked', () => {
  it('says how many tries are left', async () => {
    phone = await launchLockedApp();
    await enterWrongPins(2);
    expect(screen.getByText('Wrong PIN. 3 tries left.')).toBeOnTheScreen();
  });

  it('mounts nothing of the app until the keychain answers', async () => {
    const {services} = await openStore({preferences});
    services.secureStorage.getItem = () => new Promise(() => {});
    await launchApp(services);
    expect(
      screen.queryByText('Savings', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('hides an open sheet', async () => {
    phone = await launchUnlockedApp();
    await openTab('Settings');
    await pressControl(/^Currency/);
    await resumeAfter(phone, 60_000);
    expect(screen.queryByText('Euro')).toBeNull();
    expect(
      screen.getByText('Euro', {includeHiddenElements: true}),
    ).not.toBeVisible();
  });

  it('keeps an unsaved form for after unlocking', async () => {
    phone = await launchUnlockedApp();
    await openScreen('SignIn');
    await fillField('Email', 'sam@exam');
    await resumeAfter(phone, 60_000);
    await enterPin(PIN);
    expect(screen.getByDisplayValue('sam@exam')).toBeVisible();
  });

  it('holds a toast until the app is unlocked', async () => {
    phone = await launchUnlockedApp();
    await openScreen('LedgerEditor', {ledgerId: 'ledger.daily'});
    await pressControl('Hide ledger');
    await resumeAfter(phone, 60_000);
    expect(
      screen.queryByText('Undo', {includeHiddenElements: true}),
    ).toBeNull();
    await enterPin(PIN);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });

  it('closes the keyboard', async () => {
    phone = await launchUnlockedApp();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await resumeAfter(phone, 60_000);
    expect(dismiss).toHaveBeenCalled();
  });

  it('leaves the app on Android’s Back', async () => {
    const subscribe = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    phone = await launchUnlockedApp();
    Platform.OS = 'android';
    await resumeAfter(phone, 60_000);
    const [, handleBack] = subscribe.mock.lastCall!;
    handleBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('keeps Android’s Back from the navigator', async () => {
    const subscribe = jest.spyOn(BackHandler, 'addEventListener');
    phone = await launchUnlockedApp();
    await openScreen('Privacy');
    Platform.OS = 'android';
    await resumeAfter(phone, 60_000);
    const [, handleBack] = subscribe.mock.lastCall!;
    act(() => expect(handleBack()).toBe(true));
    expect(isLockShown()).toBe(true);
    expect(getRouteName()).toBe('Privacy');
  });

  it('opens a pressed reminder only after unlocking', async () => {
    phone = await launchLockedApp();
    act(() => phone.services.notifier.simulatePress('entry'));
    expect(getRouteName()).toBe('Savings');
    await enterPin(PIN);
    expect(getRouteName()).toBe('EntryEditor');
  });

  it('hides the recovery screen', async () => {
    const device = await openStore({preferences});
    device.services.storage.readError = new Error('Disk error');
    phone = await launchLockedApp(device);
    expect(screen.queryByText('Export raw data')).toBeNull();
    await enterPin(PIN);
    expect(screen.getByText('Export raw data')).toBeVisible();
  });

  it('asks for the PIN once a failed keychain answers', async () => {
    const device = await openStore({preferences});
    device.services.secureStorage.readError = new Error('Keychain error');
    phone = await launchLockedApp(device);
    device.services.secureStorage.readError = null;
    await pressControl('Try again');
    expect(isLockShown()).toBe(true);
  });
});

describe('the app switcher', () => {
  it('shows a cover on iOS', async () => {
    phone = await launchUnlockedApp();
    await changeAppState('inactive');
    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('gets no snapshot only while the lock is on', async () => {
    phone = await launchUnlockedApp();
    expect(phone.services.screenPrivacy.isEnabled).toBe(true);
    await openScreen('PinEditor', {action: 'disable'});
    await enterPin(PIN);
    expect(phone.services.screenPrivacy.isEnabled).toBe(false);
  });
});

describe('biometrics', () => {
  async function launchWithBiometrics(isRecognised: boolean) {
    const device = await openStore({
      preferences: {...preferences, isBiometricUnlockEnabled: true},
    });
    Object.assign(device.services.biometrics, {kind: 'face', isRecognised});
    phone = await launchLockedApp(device);
  }

  it('unlock on launch', async () => {
    await launchWithBiometrics(true);
    expect(isLockShown()).toBe(false);
  });

  it('prompt once when the user is not recognised', async () => {
    await launchWithBiometrics(false);
    await changeAppState('inactive');
    await changeAppState('active');
    expect(isLockShown()).toBe(true);
    expect(phone.services.biometrics.promptCount).toBe(1);
  });

  it('are turned on after a recognised prompt', async () => {
    const device = await openStore({preferences});
    device.services.biometrics.kind = 'fingerprint';
    phone = await launchLockedApp(device);
    await enterPin(PIN);
    await openScreen('LockSettings');
    await pressControl('Unlock with your fingerprint', 'switch');
    await resumeAfter(phone, 60_000);
    expect(isLockShown()).toBe(false);
    expect(phone.services.biometrics.promptCount).toBe(2);
  });

  it('do not prompt on a background launch', async () => {
    AppState.currentState = 'background';
    await launchWithBiometrics(true);
    expect(phone.services.biometrics.promptCount).toBe(0);
  });
});
