import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppearanceButton} from '../../components/form/AppearanceButton';
import {createNameSchema} from '../../components/form/fieldSchemas';
import {TextField} from '../../components/form/TextField';
import type {FieldProps} from '../../components/form/useForm';
import type {Appearance} from '../../components/pickers/AppearancePicker';
import {MAX_NAME_LENGTH} from '../../domain/text';

export function createIdentitySchema(t: TFunction): z.ZodObject<{
  name: z.ZodType<string, string>;
  appearance: z.ZodCustom<Appearance>;
}> {
  return z.object({
    name: createNameSchema(t, t('common.fields.name')),
    appearance: z.custom<Appearance>(),
  });
}

interface IdentityFieldsProps {
  name: FieldProps<string>;
  appearance: FieldProps<Appearance>;
  hint?: string;
}

/** The icon, colour and name of a ledger or a category. */
export function IdentityFields({
  name,
  appearance,
  hint,
}: IdentityFieldsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppearanceButton {...appearance} />
      <TextField
        label={t('common.fields.name')}
        hint={hint}
        maxLength={MAX_NAME_LENGTH}
        {...name}
      />
    </>
  );
}
