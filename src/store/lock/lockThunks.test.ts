import {times} from 'lodash-es';
import {openStore, reopenStore, type TestDevice} from '../../../test/openStore';
import {hashPin} from '../../domain/lock';
import {selectIsLocked} from './lockSlice';
import {
  checkPin,
  loadLock,
  refreshLockout,
  removePin,
  resumeLock,
  savePin,
  startBackgroundTimeout,
  unlockWithBiometrics,
} from './lockThunks';

const PIN = '2580';
const PROMPT = {title: 'Unlock', cancel: 'Cancel'};

let phone: TestDevice;

const isLocked = () => selectIsLocked(phone.store.getState());
const enterPin = (pin: string) => phone.store.dispatch(checkPin(pin));
const getLockoutSeconds = () => phone.store.dispatch(refreshLockout());

async function restartPhone() {
  phone = await reopenStore(phone);
  await phone.store.dispatch(loadLock());
}

async function enterWrongPins(attemptCount: number) {
  for (const pin of times(attemptCount, () => '1111')) {
    await enterPin(pin);
  }
}

function resumeAfter(durationMs: number) {
  phone.store.dispatch(startBackgroundTimeout());
  phone.services.clock.advance(durationMs);
  phone.store.dispatch(resumeLock());
}

beforeEach(async () => {
  phone = await openStore({preferences: {isOnboarded: true}});
  await phone.store.dispatch(loadLock());
  await phone.store.dispatch(savePin(PIN));
});

describe('the stored PIN', () => {
  it('is a salted hash', async () => {
    const other = await hashPin(PIN);
    const stored = JSON.parse(
      phone.services.secureStorage.values.get('pinHash')!,
    );
    expect(stored).toEqual({
      salt: expect.any(String),
      iterationCount: 5000,
      digest: expect.stringMatching(/^[0-9a-f]{64}$/),
      pinLength: 4,
    });
    expect(stored.digest).not.toBe(other.digest);
  });

  it.each(['123', '1234567', '12a4'])('cannot be %s', async pin => {
    await expect(hashPin(pin)).rejects.toThrow('4 to 6 decimal digits');
  });

  it('stays in force when the keychain refuses a new one', async () => {
    phone.services.secureStorage.writeError = new Error('Keychain error');
    expect(await phone.store.dispatch(savePin('135790'))).toBe(false);
    phone.services.secureStorage.writeError = null;
    expect(await enterPin(PIN)).toBe('correct');
  });

  it('no longer locks after it is removed', async () => {
    await phone.store.dispatch(removePin());
    await restartPhone();
    expect(isLocked()).toBe(false);
  });
});

describe('locking', () => {
  it('happens on launch', async () => {
    await restartPhone();
    expect(isLocked()).toBe(true);
  });

  it.each([
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('after the clock moved %i ms in the background is %s', (ms, expected) => {
    resumeAfter(ms);
    expect(isLocked()).toBe(expected);
  });

  it('happens when the keychain cannot be read', async () => {
    await phone.store.dispatch(removePin());
    phone.services.secureStorage.readError = new Error('Keychain error');
    await restartPhone();
    expect(isLocked()).toBe(true);
  });

  it('happens when the stored hash is damaged', async () => {
    phone.services.secureStorage.values.set('pinHash', '{}');
    await restartPhone();
    expect(isLocked()).toBe(true);
  });
});

describe('the attempt limit', () => {
  it('refuses the correct PIN during the lockout', async () => {
    await enterWrongPins(5);
    phone.services.clock.advance(29_999);
    expect(await enterPin(PIN)).toBe('lockedOut');
  });

  it('keeps the failure count across a restart', async () => {
    await enterWrongPins(4);
    await restartPhone();
    await enterWrongPins(1);
    expect(getLockoutSeconds()).toBe(30);
  });

  it('keeps the end of the lockout across a restart', async () => {
    await enterWrongPins(5);
    phone.services.clock.advance(10_000);
    await restartPhone();
    expect(getLockoutSeconds()).toBe(20);
  });

  it('adds a lockout for each failure after the fifth', async () => {
    await enterWrongPins(5);
    phone.services.clock.advance(30_000);
    await enterWrongPins(1);
    expect(getLockoutSeconds()).toBe(30);
  });

  it('restarts the lockout when the clock is set backwards', async () => {
    await enterWrongPins(5);
    phone.services.clock.setTime('2026-03-12T12:40');
    expect(getLockoutSeconds()).toBe(30);
    phone.services.clock.advance(30_000);
    await restartPhone();
    expect(getLockoutSeconds()).toBe(0);
  });

  it('resets after the correct PIN', async () => {
    await enterWrongPins(1);
    await enterPin(PIN);
    await restartPhone();
    expect(phone.store.getState().lock.attempts.failureCount).toBe(0);
  });

  it('checks no PIN whose attempt could not be stored', async () => {
    phone.services.secureStorage.writeError = new Error('Keychain error');
    expect(await enterPin(PIN)).toBe('failed');
  });

  it('blocks biometrics during the lockout', async () => {
    phone.services.biometrics.kind = 'face';
    await enterWrongPins(5);
    await restartPhone();
    await phone.store.dispatch(unlockWithBiometrics(PROMPT));
    expect(isLocked()).toBe(true);
  });
});
