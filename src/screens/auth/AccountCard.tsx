import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {RowCard} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {useOverlays} from '../../context/OverlayContext';
import {deleteAccount, signOut} from '../../store/auth/authThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectDataOwner,
  selectSignedInUser,
} from '../../store/sync/syncSelectors';
import {useTheme} from '../../theme/useTheme';
import {useRequest} from './useRequest';

export function AccountCard(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {showDialog, showToast} = useOverlays();
  const email = useAppSelector(selectDataOwner)?.email ?? '';
  const isSignedIn = useAppSelector(selectSignedInUser) !== null;
  const deletion = useRequest();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('sync.deleteAccount.title'),
      message: t('sync.deleteAccount.message', {email}),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.run(async () => {
        await dispatch(deleteAccount());
        showToast({message: t('sync.deleteAccount.done')});
      });
    }
  }

  return (
    <>
      <SectionHeader title={t('sync.account')} />
      {deletion.errorMessage ? (
        <Notice tone="error" message={deletion.errorMessage} />
      ) : null}
      <RowCard>
        <Row tile={{icon: 'account-outline', color: 'blue'}} title={email} />
        <Row
          tile={{icon: 'logout', color: 'grey'}}
          title={t('sync.signOut.action')}
          subtitle={t('sync.signOut.detail')}
          disabled={deletion.isRunning}
          onPress={() => dispatch(signOut())}
        />
        {isSignedIn && (
          <Row
            tile={{icon: 'account-remove-outline', color: 'pink'}}
            title={t('sync.deleteAccount.action')}
            titleColor="error"
            subtitle={t('sync.deleteAccount.detail')}
            trailing={
              deletion.isRunning && (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  color={colors.error}
                />
              )
            }
            disabled={deletion.isRunning}
            onPress={confirmDeletion}
          />
        )}
      </RowCard>
    </>
  );
}
