import {addBreadcrumb, flush, setExtra} from '@sentry/react-native';
import {NativeModules} from 'react-native';
import {createCrashReporter} from './crashReporter';

// The real JavaScript SDK runs; only its native module is replaced.
jest.mock('react-native', () => {
  // The SDK starts an interval on import, which would keep Jest running.
  jest.useFakeTimers({advanceTimers: true});
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSentry = {
    addBreadcrumb: jest.fn(),
    captureEnvelope: jest.fn(async () => true),
    disableNativeFramesTracking: jest.fn(),
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      contexts: {
        device: {model: 'iPhone17,1', name: "Alex's iPhone"},
        os: {name: 'iOS', version: '26.1'},
      },
      breadcrumbs: [{category: 'touch', message: 'Dentist 1234.56'}],
      user: {id: 'installation-id'},
    }),
    fetchNativePackageName: () => 'app.tallyjar',
    fetchNativeRelease: async () => ({
      id: 'app.tallyjar',
      version: '1.0.0',
      build: '7',
    }),
    fetchNativeSdkInfo: async () => null,
    initNativeSdk: jest.fn(async () => true),
    setContext: jest.fn(),
    setExtra: jest.fn(),
    setTag: jest.fn(),
  };
  return reactNative;
});

const DSN = 'https://key@sentry.example.com/1';
// Copied, because the SDK wraps the module's methods when it starts.
const nativeSentry = {...NativeModules.RNSentry};

/** An error with the stack of a Hermes release bundle. */
function createHermesError(message: string) {
  const error = new RangeError(message);
  error.stack = `RangeError: ${message}\n    at saveEntry (address at /var/Tallyjar.app/main.jsbundle:1:9100)`;
  return error;
}

async function readOutgoingEnvelope() {
  await flush();
  expect(nativeSentry.captureEnvelope).toHaveBeenCalledTimes(1);
  return Buffer.from(
    nativeSentry.captureEnvelope.mock.calls[0][0],
    'base64',
  ).toString();
}

async function readOutgoingEvent() {
  const [, , eventJson = ''] = (await readOutgoingEnvelope()).split('\n');
  return JSON.parse(eventJson);
}

beforeAll(() => {
  // Selects the release behaviour, without Metro's symbolication.
  Object.assign(globalThis, {__DEV__: false});
});

afterAll(() => {
  jest.useRealTimers();
});

beforeEach(() => {
  jest.clearAllMocks();
});

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('failure'));

  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
});

it('sends neither the amount nor the note of a thrown error', async () => {
  const crashReporter = createCrashReporter(DSN);
  addBreadcrumb({message: 'Saving Dentist 1234.56'});
  setExtra('entry', {amount: '1234.56', note: 'Dentist'});

  try {
    throw Object.assign(
      createHermesError('Invalid amount 1234.56 for note "Dentist"'),
      {
        cause: new Error('Dentist 1234.56'),
      },
    );
  } catch (error) {
    crashReporter.captureError(error);
  }

  expect(await readOutgoingEnvelope()).not.toMatch(/1234\.56|Dentist/);
});

it('sends no line of a note that resembles a stack frame', async () => {
  createCrashReporter(DSN).captureError(
    createHermesError('Invalid note\n at Dentist (bills/1234.56:1:2)'),
  );

  expect(await readOutgoingEnvelope()).not.toMatch(/1234\.56|Dentist/);
});

it('sends nothing from a thrown record', async () => {
  createCrashReporter(DSN).captureError({amount: '1234.56', note: 'Dentist'});

  expect(await readOutgoingEnvelope()).not.toMatch(/1234\.56|Dentist/);
});

it('keeps the error type, the stack and the release', async () => {
  createCrashReporter(DSN).captureError(createHermesError('first'));

  expect(await readOutgoingEvent()).toMatchObject({
    release: 'app.tallyjar@1.0.0+7',
    exception: {
      values: [
        {
          type: 'RangeError',
          stacktrace: {
            frames: [{function: 'saveEntry', filename: 'app:///main.jsbundle'}],
          },
        },
      ],
    },
  });
});

it('keeps the phone model and system version, but not the phone name', async () => {
  createCrashReporter(DSN).captureError(createHermesError('second'));

  expect((await readOutgoingEvent()).contexts).toEqual({
    device: {model: 'iPhone17,1'},
    os: {name: 'iOS', version: '26.1'},
  });
});

it('turns off the native reports, which bypass the allowlist', () => {
  createCrashReporter(DSN);

  expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      maxBreadcrumbs: 0,
    }),
  );
});
