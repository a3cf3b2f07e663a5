import {fireEvent, screen} from '@testing-library/react-native';
import {once} from 'lodash-es';
import {hashPin} from '../src/domain/lock';
import {waitUntilSaved} from '../src/store/storageThunks';
import {openStore, type TestDevice} from './openStore';
import {
  changeAppState,
  flushUpdates,
  launchApp,
  pressControl,
} from './renderApp';

export const PIN = '2580';
export const WRONG_PIN = '1111';

const getPinHash = once(() => hashPin(PIN));

export function isLockShown(): boolean {
  return screen.queryByText('Enter your PIN') !== null;
}

export function typeDigits(digits: string): void {
  for (const digit of digits) {
    fireEvent.press(screen.getByLabelText(digit));
  }
}

/** Resolves when the PIN has been checked or stored. */
export async function enterPin(pin: string): Promise<void> {
  typeDigits(pin);
  do {
    await flushUpdates();
  } while (screen.queryByLabelText(/[1-9] digits entered/));
}

export async function enterWrongPins(attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) {
    await enterPin(WRONG_PIN);
  }
}

export async function choosePin(pin: string): Promise<void> {
  typeDigits(pin);
  await pressControl('Continue');
  await enterPin(pin);
}

/** Launches a new process on `device`, with `PIN` in its keychain. */
export async function launchLockedApp(
  device?: TestDevice,
): Promise<TestDevice> {
  const {store, services} =
    device ?? (await openStore({preferences: {isOnboarded: true}}));
  await store.dispatch(waitUntilSaved());
  services.secureStorage.values.set(
    'pinHash',
    JSON.stringify(await getPinHash()),
  );
  return launchApp({...services});
}

export async function launchUnlockedApp(): Promise<TestDevice> {
  const device = await launchLockedApp();
  await enterPin(PIN);
  return device;
}

export async function resumeAfter(
  {services}: TestDevice,
  durationMs: number,
): Promise<void> {
  await changeAppState('background');
  services.clock.advance(durationMs);
  await changeAppState('active');
}
