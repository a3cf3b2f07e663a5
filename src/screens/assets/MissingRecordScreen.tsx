import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';

export function MissingRecordScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={null} />}>
      <EmptyState
        icon="help"
        title={t('assets.missing.title')}
        message={t('assets.missing.message')}
        action={{label: t('common.actions.close'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
