import {
  captureException,
  init,
  type ErrorEvent,
  type Exception,
  type StackFrame,
} from '@sentry/react-native';
import {noop, pick} from 'lodash-es';
import type {CrashReporter} from '../types';

const ALLOWED_EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
] as const;

const ALLOWED_CONTEXT_FIELDS = [
  'device.family',
  'device.model',
  'os.name',
  'os.version',
];

const ALLOWED_FRAME_FIELDS = [
  'colno',
  'filename',
  'function',
  'in_app',
  'lineno',
] as const;

const BUNDLE_FILE_NAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

/** The stack parser also turns the lines of a multi-line message into frames. */
function isBundleFrame(frame: StackFrame): boolean {
  return BUNDLE_FILE_NAMES.includes(frame.filename ?? '');
}

/** Drops the message, because libraries quote their input in it. */
function redactException({type, mechanism, stacktrace}: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(isBundleFrame)
        .map(frame => pick(frame, ALLOWED_FRAME_FIELDS)),
    },
  };
}

function redactEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (exceptions === undefined) {
    return null;
  }
  return {
    ...pick(event, ALLOWED_EVENT_FIELDS),
    type: undefined,
    contexts: pick(event.contexts, ALLOWED_CONTEXT_FIELDS),
    exception: {values: exceptions.map(redactException)},
  };
}

/** Starts Sentry, which also reports unhandled errors. Does nothing without `dsn`. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return {captureError: noop};
  }
  init({
    dsn,
    beforeSend: redactEvent,
    maxBreadcrumbs: 0,
    // Events that the native SDKs create would bypass `beforeSend`.
    enableAppHangTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // A fatal error is stored and sent at the next launch; older unsent events are dropped.
    maxCacheItems: 1,
  });
  return {
    captureError(error) {
      captureException(error);
    },
  };
}
