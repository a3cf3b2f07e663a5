import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RowCard} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useBackHandler} from '../../hooks/useBackHandler';
import {useEraseConfirmation} from '../../hooks/useEraseConfirmation';
import {navigationRef} from '../../navigation/navigationRef';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {removePin, unlockApp} from '../../store/lock/lockThunks';
import {selectDataOwner} from '../../store/sync/syncSelectors';
import {EmailCodeForm} from '../auth/EmailCodeForm';
import {StatusHeading} from '../../components/StatusHeading';

export function ForgotPinScreen({onLeave}: {onLeave(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const owner = useAppSelector(selectDataOwner);
  // The owner is stored with the data, so it is unknown while that is unreadable.
  const resetReason = useAppSelector(state =>
    state.storage.status === 'ready' ? 'noOwner' : 'unknownOwner',
  );
  const confirmErase = useEraseConfirmation();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const goBack = isSigningIn ? (): void => setIsSigningIn(false) : onLeave;
  useBackHandler(goBack);

  async function replacePin(): Promise<void> {
    await dispatch(removePin());
    dispatch(unlockApp());
    navigationRef.navigate('PinEditor', {action: 'replace'});
  }

  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton
            icon="arrow-left"
            label={t('common.actions.back')}
            onPress={goBack}
          />
        </View>
      }>
      {owner && isSigningIn ? (
        <EmailCodeForm fixedEmail={owner.email} onSignedIn={replacePin} />
      ) : (
        <>
          <StatusHeading
            tile={{icon: 'lock-question', color: 'blue'}}
            title={t('lock.forgot.title')}
            message={t(`lock.forgot.${owner ? 'message' : resetReason}`)}
          />
          <RowCard>
            {owner && (
              <Row
                tile={{icon: 'email-outline', color: 'blue'}}
                title={t('lock.forgot.signIn')}
                subtitle={t('lock.forgot.signInDetail')}
                hasChevron
                onPress={() => setIsSigningIn(true)}
              />
            )}
            <Row
              tile={{icon: 'delete-outline', color: 'pink'}}
              title={t('recovery.reset')}
              titleColor="error"
              subtitle={t('lock.forgot.resetDetail')}
              hasChevron
              onPress={confirmErase}
            />
          </RowCard>
        </>
      )}
    </Screen>
  );
}

// StackHeader needs a navigator, and the lock is outside it.
const styles = StyleSheet.create({header: {padding: 6}});
