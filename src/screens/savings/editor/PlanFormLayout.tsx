import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {AppearanceButton} from '../../../components/form/AppearanceButton';
import {TextField} from '../../../components/form/TextField';
import type {Form} from '../../../components/form/useForm';
import {StackHeader} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {MAX_NAME_LENGTH} from '../../../domain/text';
import {layout} from '../../../theme/layout';
import {SPACING} from '../../../theme/tokens';
import type {PlanFormValues} from './planFormValues';

interface PlanFormLayoutProps {
  title: string;
  /** A new plan's form goes back to the mode picker instead of closing. */
  isNew?: boolean;
  form: Form<PlanFormValues>;
  /** Shown above the button, where the keyboard does not cover it. */
  summary?: string;
  submitLabel: string;
  onSubmit(): void;
}

/** The name, icon and colour of a plan, followed by `children`. */
export function PlanFormLayout({
  title,
  isNew = false,
  form,
  summary,
  submitLabel,
  onSubmit,
  children,
}: PropsWithChildren<PlanFormLayoutProps>): ReactElement {
  const {t} = useTranslation();
  const {formik, values} = form;
  const isRefused = formik.submitCount > 0 && !formik.isValid;
  const footerText = isRefused ? t('savings.editor.invalid') : summary;
  return (
    <Screen
      header={
        <StackHeader title={title} leaveAction={isNew ? 'back' : 'close'} />
      }
      footer={
        <>
          {footerText !== undefined && (
            <Text
              shrinksToFit
              aria-live="polite"
              variant="captionStrong"
              align="center"
              color={isRefused ? 'error' : 'textSecondary'}>
              {footerText}
            </Text>
          )}
          <Button label={submitLabel} onPress={onSubmit} />
        </>
      }>
      <View style={[layout.row, styles.identity]}>
        <AppearanceButton
          value={{icon: values.icon, color: values.color}}
          onChange={appearance =>
            formik.setValues(current => ({...current, ...appearance}))
          }
        />
        <View style={layout.fill}>
          <TextField
            {...form.getFieldProps('name')}
            selectTextOnFocus
            label={t('common.fields.name')}
            maxLength={MAX_NAME_LENGTH}
          />
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({identity: {gap: SPACING.lg}});
