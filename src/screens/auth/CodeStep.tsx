import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {getFailureCode} from '../../services/api/apiFailure';
import {layout} from '../../theme/layout';
import {CODE_LENGTH, CodeField} from './CodeField';
import {ResendButton} from './ResendButton';
import {useRequest} from './useRequest';

interface CodeStepProps {
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
}

/** Mounted when the first code has been sent. */
export function CodeStep({onSubmit, onResend}: CodeStepProps): ReactElement {
  const {t} = useTranslation();
  const {clock, haptics} = useServices();
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState({
    sentAtMs: clock.now(),
    isRepeated: false,
  });
  const verification = useRequest();
  const resending = useRequest();
  const errorMessage = verification.errorMessage ?? resending.errorMessage;

  const submitCode = (submittedCode: string): Promise<void> =>
    verification.run(async () => {
      try {
        await onSubmit(submittedCode);
      } catch (error) {
        haptics.trigger('error');
        // After any other failure the same code can be sent again.
        if (['incorrectCode', 'codeExpired'].includes(getFailureCode(error))) {
          setCode('');
        }
        throw error;
      }
    });

  const changeCode = (nextCode: string): void => {
    if (nextCode !== code && !verification.isRunning) {
      setCode(nextCode);
      verification.clearError();
      resending.clearError();
      if (nextCode.length === CODE_LENGTH) {
        submitCode(nextCode);
      }
    }
  };

  const resendCode = (): Promise<void> =>
    resending.run(async () => {
      verification.clearError();
      await onResend();
      setCode('');
      setDelivery({sentAtMs: clock.now(), isRepeated: true});
    });

  return (
    <View style={layout.stack}>
      <CodeField
        value={code}
        isInvalid={Boolean(verification.errorMessage) && code === ''}
        onChange={changeCode}
      />
      {errorMessage ? (
        <Text
          key="error"
          role="alert"
          variant="caption"
          color="error"
          align="center">
          {errorMessage}
        </Text>
      ) : (
        <Text
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          align="center">
          {t(
            delivery.isRepeated ? 'sync.signIn.resent' : 'sync.signIn.codeHint',
          )}
        </Text>
      )}
      <Button
        label={t('sync.signIn.title')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isRunning}
        onPress={() => submitCode(code)}
      />
      <ResendButton
        sentAtMs={delivery.sentAtMs}
        isLoading={resending.isRunning}
        onPress={resendCode}
      />
    </View>
  );
}
