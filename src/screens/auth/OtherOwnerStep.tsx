import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useEraseConfirmation} from '../../hooks/useEraseConfirmation';
import {eraseAndSignIn} from '../../store/auth/authThunks';
import {useAppSelector} from '../../store/hooks';
import {selectDataOwner} from '../../store/sync/syncSelectors';
import type {SignInResponse} from '../../types/api/types.gen';
import {StatusHeading} from '../../components/StatusHeading';
import {useRequest} from './useRequest';

/** The choice between keeping the owner's data and signing in with `credentials`. */
export function OtherOwnerStep({
  credentials,
}: {
  credentials: SignInResponse;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const owner = useAppSelector(selectDataOwner);
  const pendingCount = useAppSelector(state => state.sync.pendingCount);
  const request = useRequest();
  const confirmErase = useEraseConfirmation(() => eraseAndSignIn(credentials));

  return (
    <>
      <StatusHeading
        tile={{icon: 'account-switch-outline', color: 'orange'}}
        title={t('sync.otherOwner.title')}
        message={t('sync.otherOwner.message', {
          ownerEmail: owner?.email,
          email: credentials.user.email,
        })}
      />
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          message={t('sync.otherOwner.pending', {count: pendingCount})}
        />
      )}
      <Button
        variant="secondary"
        icon="export-variant"
        label={t('sync.otherOwner.export')}
        onPress={() => navigation.navigate('Export')}
      />
      <Button
        variant="danger"
        label={t('sync.otherOwner.erase')}
        onPress={() => request.run(confirmErase)}
      />
      <Button
        variant="text"
        label={t('common.actions.cancel')}
        onPress={navigation.goBack}
      />
    </>
  );
}
