import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import {useAppSelector} from '../../store/hooks';

function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        title={t('recovery.crashTitle')}
        message={t('recovery.crashMessage')}
        action={{label: t('recovery.restart'), onPress: resetErrorBoundary}}
      />
    </Screen>
  );
}

/** Reports a rendering error, and offers to start again from the first screen. */
export function CrashBoundary({children}: PropsWithChildren): ReactElement {
  const {crashReporter} = useServices();
  // Reading a corrupt chunk throws, and the recovery screen must then replace this one.
  const storageStatus = useAppSelector(state => state.storage.status);
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      resetKeys={[storageStatus]}
      onError={error => crashReporter.captureError(error)}>
      {children}
    </ErrorBoundary>
  );
}
