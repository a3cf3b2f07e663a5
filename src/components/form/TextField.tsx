import {type ReactElement, useState} from 'react';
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
  prefix,
  onChange,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      {prefix ? (
        <Text aria-hidden color="textSecondary">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        returnKeyType="done"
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
