import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {Text} from '../Text';
import {TextInput, type TextInputProps} from '../TextInput';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onChange' | 'onBlur'> {
  value: string;
  onChange(value: string): void;
  onBlur?(): void;
  prefix?: string;
}

export function TextField({
  label,
  hint,
  error,
  submissionCount,
  prefix,
  onChange,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      submissionCount={submissionCount}
      isFocused={isFocused}>
      {prefix ? (
        <Text aria-hidden color="textSecondary">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        returnKeyType="done"
        // iOS number pads have no return key; this button above them closes them.
        inputAccessoryViewButtonLabel={t('common.actions.done')}
        {...inputProps}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
      />
    </FieldFrame>
  );
}

/** The decimal keypad has no minus key, so a sign needs a control of its own. */
export function AmountField(props: TextFieldProps): ReactElement {
  const {currencySymbol} = useFormat();
  return (
    <TextField
      prefix={currencySymbol}
      keyboardType="decimal-pad"
      placeholder="0.00"
      {...props}
    />
  );
}
