import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/form/TextField';
import type {FieldProps} from '../../../components/form/useForm';
import {MAX_SLOT_COUNT} from '../../../domain/plans/schedule';

export function DayCountField(fieldProps: FieldProps<string>): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('savings.editor.dayCount')}
      hint={t('savings.editor.dayCountHint', {max: MAX_SLOT_COUNT})}
      keyboardType="number-pad"
    />
  );
}
