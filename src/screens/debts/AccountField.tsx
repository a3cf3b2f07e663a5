import type {ReactElement} from 'react';
import type {FieldFrameProps} from '../../components/form/FieldFrame';
import {OptionField} from '../../components/form/PickerField';
import {useRecordOptions} from '../../components/pickers/useRecordOptions';
import {useRecordNames} from '../../hooks/useRecordNames';

interface AccountFieldProps extends FieldFrameProps {
  value: string | null;
  onChange(accountId: string | null): void;
}

/** `hint` shows only while an account is chosen. */
export function AccountField({
  hint,
  ...fieldProps
}: AccountFieldProps): ReactElement {
  const {listOptionalAccountOptions} = useRecordOptions();
  const {getAccountName} = useRecordNames();
  return (
    <OptionField
      {...fieldProps}
      hint={fieldProps.value === null ? undefined : hint}
      options={listOptionalAccountOptions()}
      fallbackText={getAccountName(fieldProps.value)}
    />
  );
}
