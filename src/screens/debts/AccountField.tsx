import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldFrameProps} from '../../components/form/FieldFrame';
import {OptionField} from '../../components/form/PickerField';
import {useRecordOptions} from '../../components/pickers/useRecordOptions';
import {useAppSelector} from '../../store/hooks';
import {selectAccountsById} from '../../store/records/catalogSelectors';

interface AccountFieldProps extends FieldFrameProps {
  value: string | null;
  onChange(accountId: string | null): void;
}

/** `hint` shows only while an account is chosen. */
export function AccountField({
  hint,
  ...fieldProps
}: AccountFieldProps): ReactElement {
  const {t} = useTranslation();
  const {listOptionalAccountOptions} = useRecordOptions();
  const account = useAppSelector(selectAccountsById).get(
    fieldProps.value ?? '',
  );
  return (
    <OptionField
      {...fieldProps}
      hint={account && hint}
      options={listOptionalAccountOptions()}
      fallbackText={account?.name ?? t('common.unknownAccount')}
    />
  );
}
