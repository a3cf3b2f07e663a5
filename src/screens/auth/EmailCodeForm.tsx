import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import type {IconName, IconTileProps} from '../../components/Icon';
import {useFormat} from '../../context/FormatContext';
import {
  requestSignInCode,
  selectHasOtherOwner,
  signIn,
  verifySignInCode,
} from '../../store/auth/authThunks';
import {useAppStore} from '../../store/hooks';
import {selectDataOwner} from '../../store/sync/syncSelectors';
import {layout} from '../../theme/layout';
import type {SignInResponse} from '../../types/api/types.gen';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {StatusHeading} from '../../components/StatusHeading';

// In a shorter window, the tile would push the field under the keyboard.
const MIN_HEIGHT_FOR_TILE = 700;

interface EmailCodeFormProps {
  /** The only address that may sign in. */
  fixedEmail?: string;
  onSignedIn(): void;
  /** The code was right, but another account owns the phone's data. */
  onOtherOwner?(credentials: SignInResponse): void;
}

/** Sign-in by emailed code, with its heading. It needs no navigator and no overlays. */
export function EmailCodeForm({
  fixedEmail,
  onSignedIn,
  onOtherOwner,
}: EmailCodeFormProps): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormat();
  const {height} = useWindowDimensions();
  const store = useAppStore();
  const [email, setEmail] = useState(
    fixedEmail ?? selectDataOwner(store.getState())?.email ?? '',
  );
  const [isCodeSent, setIsCodeSent] = useState(false);

  const getTile = (icon: IconName): IconTileProps | undefined =>
    height < MIN_HEIGHT_FOR_TILE ? undefined : {icon, color: 'blue'};

  async function sendCode(recipient: string): Promise<void> {
    await store.dispatch(requestSignInCode(recipient, language));
    setEmail(recipient);
    setIsCodeSent(true);
  }

  async function submitCode(code: string): Promise<void> {
    const credentials = await store.dispatch(verifySignInCode(email, code));
    if (
      onOtherOwner &&
      selectHasOtherOwner(store.getState(), credentials.user)
    ) {
      onOtherOwner(credentials);
    } else {
      await store.dispatch(signIn(credentials));
      onSignedIn();
    }
  }

  if (!isCodeSent) {
    return (
      <View style={layout.stack}>
        <StatusHeading
          tile={getTile('email-outline')}
          title={t(
            fixedEmail
              ? 'sync.signIn.fixedEmailHeading'
              : 'sync.signIn.heading',
          )}
          message={
            fixedEmail
              ? t('sync.signIn.fixedEmailMessage', {email})
              : t('sync.signIn.message')
          }
        />
        <EmailStep
          initialEmail={email}
          isEditable={!fixedEmail}
          onSubmit={sendCode}
        />
      </View>
    );
  }
  return (
    <View style={layout.stack}>
      <StatusHeading
        tile={getTile('email-open-outline')}
        title={t('sync.signIn.codeHeading')}
        message={t('sync.signIn.codeMessage', {email})}
      />
      <View>
        <CodeStep onSubmit={submitCode} onResend={() => sendCode(email)} />
        {!fixedEmail && (
          <Button
            variant="text"
            size="compact"
            label={t('sync.signIn.changeEmail')}
            onPress={() => setIsCodeSent(false)}
          />
        )}
      </View>
    </View>
  );
}
