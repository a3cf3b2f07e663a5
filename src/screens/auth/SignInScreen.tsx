import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {useAppStore} from '../../store/hooks';
import {preferencesChanged} from '../../store/preferencesSlice';
import type {SignInResponse} from '../../types/api/types.gen';
import {EmailCodeForm} from './EmailCodeForm';
import {OtherOwnerStep} from './OtherOwnerStep';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const [credentials, setCredentials] = useState<SignInResponse | null>(null);

  function finishSignIn(): void {
    if (!store.getState().preferences.isOnboarded) {
      // No settings record is written: the account's settings arrive with the restore.
      store.dispatch(preferencesChanged({isOnboarded: true}));
    } else if (navigation.isFocused()) {
      navigation.popTo('Sync');
    }
  }

  return (
    <Screen header={<StackHeader title={t('sync.signIn.title')} />}>
      {credentials ? (
        <OtherOwnerStep credentials={credentials} />
      ) : (
        <EmailCodeForm
          onSignedIn={finishSignIn}
          onOtherOwner={setCredentials}
        />
      )}
    </Screen>
  );
}
