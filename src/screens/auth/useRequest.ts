import type {TFunction} from 'i18next';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {MINUTE_MS} from '../../domain/dates';
import {getFailureCode, getRetryAfterMs} from '../../services/api/apiFailure';

export interface RequestState {
  isRunning: boolean;
  /** For the user, after a failure. */
  errorMessage: string | undefined;
  /** Ignored while another request runs. Never rejects. */
  run(request: () => Promise<void>): Promise<void>;
  clearError(): void;
}

function getErrorMessage(t: TFunction, error: unknown): string {
  const code = getFailureCode(error);
  switch (code) {
    case 'incorrectCode':
    case 'codeExpired':
    case 'mailUnavailable':
    case 'offline':
      return t(`sync.errors.${code}`);
    // The address is the only input that the server checks more strictly than the form.
    case 'invalidRequest':
      return t('sync.errors.invalidEmail');
    case 'rateLimited':
      return t('sync.errors.rateLimited', {
        count: Math.ceil(getRetryAfterMs(error) / MINUTE_MS),
      });
    default:
      return t('sync.errors.other');
  }
}

/** The progress and the failure of a request that the user started. */
export function useRequest(): RequestState {
  const {t} = useTranslation();
  const {crashReporter} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State would not stop a second call that comes before the next render.
  const isRunningRef = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await request();
    } catch (error) {
      if (getFailureCode(error) === 'unexpected') {
        crashReporter.captureError(error);
      }
      setErrorMessage(getErrorMessage(t, error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    isRunning,
    errorMessage,
    run: runRequest,
    clearError: () => setErrorMessage(undefined),
  };
}
