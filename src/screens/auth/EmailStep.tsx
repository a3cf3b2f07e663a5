import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {Notice} from '../../components/Notice';
import {layout} from '../../theme/layout';
import {zSignInCodeRequest} from '../../types/api/zod.gen';
import {useRequest} from './useRequest';

interface EmailStepProps {
  initialEmail: string;
  /** False leaves only the button. */
  isEditable: boolean;
  onSubmit(email: string): Promise<void>;
}

export function EmailStep({
  initialEmail,
  isEditable,
  onSubmit,
}: EmailStepProps): ReactElement {
  const {t} = useTranslation();
  const request = useRequest();
  const form = useForm({
    schema: z.object({
      email: z
        .string()
        // A Chinese keyboard can type a full-width ＠.
        .normalize('NFKC')
        .trim()
        .toLowerCase()
        .refine(
          email => zSignInCodeRequest.shape.email.safeParse(email).success,
          t('sync.errors.invalidEmail'),
        ),
    }),
    initialValues: {email: initialEmail},
    onSubmit: ({email}) => {
      request.run(() => onSubmit(email));
      // A failed request is retried with the same address.
      return false;
    },
  });
  return (
    <View style={layout.stack}>
      {isEditable && (
        <TextField
          {...form.getFieldProps('email')}
          autoFocus
          label={t('sync.signIn.email')}
          placeholder={t('sync.signIn.emailPlaceholder')}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          onSubmitEditing={form.submit}
          // Leaving by Back would otherwise flash an error for the empty field.
          onBlur={undefined}
        />
      )}
      {request.errorMessage ? (
        <Notice tone="error" message={request.errorMessage} />
      ) : null}
      <Button
        label={t('sync.signIn.sendCode')}
        isLoading={request.isRunning}
        onPress={form.submit}
      />
    </View>
  );
}
