import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';

/** Replaces a screen whose plan a sync has removed. */
export function MissingPlanScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<StackHeader title={t('common.tabs.Savings')} />}>
      <EmptyState
        icon="help"
        title={t('savings.detail.missingTitle')}
        message={t('savings.detail.missingMessage')}
      />
    </Screen>
  );
}
