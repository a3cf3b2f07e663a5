import {Platform} from 'react-native';
import {NativeAppLockAndroid} from 'tallyjar-native';
import {createBiometrics} from './biometrics';
import {createSecureStorage} from './secureStorage';

const mockKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};

// The library's JavaScript runs; only the native modules are replaced.
jest.mock('react-native', () => {
  const getModule = () =>
    new Proxy({}, {get: (_target, name) => Reflect.get(mockKeychain, name)});
  return {
    Platform: {OS: 'ios'},
    TurboModuleRegistry: {get: getModule, getEnforcing: getModule},
  };
});
jest.mock('tallyjar-native', () => ({
  NativeAppLockAndroid: {authenticate: jest.fn()},
}));

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

describe('secure storage', () => {
  const secureStorage = createSecureStorage();

  it('resolves null for a missing item', async () => {
    mockKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await secureStorage.getItem('pinHash')).toBeNull();
  });

  it('rejects on a keychain error instead of reporting a missing item', async () => {
    mockKeychain.getGenericPasswordForOptions.mockRejectedValue(
      new Error('I/O error'),
    );

    await expect(secureStorage.getItem('pinHash')).rejects.toThrow('I/O error');
  });

  it('stores each key on this phone only, readable in the background', async () => {
    await secureStorage.setItem('authTokens', 'tokens');

    expect(mockKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        service: 'app.tallyjar.authTokens',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
      'authTokens',
      'tokens',
    );
  });

  it('rejects when the keychain stores nothing', async () => {
    mockKeychain.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(secureStorage.setItem('pinHash', 'hash')).rejects.toThrow(
      'pinHash',
    );
  });
});

describe('biometrics', () => {
  const biometrics = createBiometrics();
  const prompt = {title: 'Unlock Tallyjar', cancel: 'Use PIN'};

  it.each([
    ['FaceID', 'face'],
    ['Fingerprint', 'fingerprint'],
    [null, null],
  ])('maps the biometry type %s to %s', async (biometryType, expectedKind) => {
    mockKeychain.getSupportedBiometryType.mockResolvedValue(biometryType);

    expect(await biometrics.getKind()).toBe(expectedKind);
  });

  it('succeeds on iOS by reading an item that biometry protects', async () => {
    mockKeychain.getGenericPasswordForOptions.mockResolvedValue({
      password: 'protected',
    });

    expect(await biometrics.authenticate(prompt)).toBe(true);
    expect(
      mockKeychain.setGenericPasswordForOptions.mock.lastCall[0].accessControl,
    ).toBe('BiometryAny');
  });

  it('fails on iOS when the user cancels', async () => {
    mockKeychain.getGenericPasswordForOptions.mockRejectedValue({
      code: 'E_AUTH_CANCELED',
    });

    expect(await biometrics.authenticate(prompt)).toBe(false);
  });

  it('fails on iOS when the protected item is missing', async () => {
    mockKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await biometrics.authenticate(prompt)).toBe(false);
  });

  it.each([true, false])(
    "returns the Android prompt's result %p",
    async isAuthenticated => {
      Platform.OS = 'android';
      (NativeAppLockAndroid!.authenticate as jest.Mock).mockResolvedValue(
        isAuthenticated,
      );

      expect(await biometrics.authenticate(prompt)).toBe(isAuthenticated);
    },
  );
});
