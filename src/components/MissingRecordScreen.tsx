import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {StackHeader} from './Header';
import {Screen} from './Screen';

/** Replaces a screen whose record is absent, as after a sync that deleted it. */
export function MissingRecordScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={null} />}>
      <EmptyState
        icon="help"
        title={t('recovery.missingRecord.title')}
        message={t('recovery.missingRecord.message')}
        action={{label: t('common.actions.close'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
