import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {Notice} from '../Notice';

function ChartFailure({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone="error"
      message={t('statistics.chartFailed')}
      action={{label: t('common.actions.retry'), onPress: resetErrorBoundary}}
    />
  );
}

/** Reports a chart's error and keeps the rest of the screen. New `data` retries. */
export function ChartBoundary({
  data,
  children,
}: PropsWithChildren<{data: unknown}>): ReactElement {
  const {crashReporter} = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ChartFailure}
      resetKeys={[data]}
      onError={error => crashReporter.captureError(error)}>
      {children}
    </ErrorBoundary>
  );
}
