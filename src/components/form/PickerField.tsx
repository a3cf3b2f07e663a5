import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import type {LocalDate} from '../../domain/dates';
import {layout} from '../../theme/layout';
import {Icon, type IconName, IconTile, type IconTileProps} from '../Icon';
import type {Option} from '../pickers/OptionList';
import {usePickers} from '../pickers/usePickers';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

interface PickerFieldProps extends FieldFrameProps {
  /** Undefined shows "Not set". */
  text: string | undefined;
  tile?: IconTileProps;
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
function PickerField({
  label,
  hint,
  error,
  submissionCount,
  text,
  tile,
  icon = 'chevron-down',
  isDisabled,
  onPress,
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const shownText = text ?? t('common.fields.notSet');
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      submissionCount={submissionCount}>
      <Touchable
        aria-label={`${label}, ${shownText}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[layout.row, styles.button]}>
        {tile && <IconTile {...tile} size={32} />}
        <Text
          color={text ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={layout.fill}>
          {shownText}
        </Text>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

interface OptionFieldProps<Value> extends FieldFrameProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Shown when `value` is not among the options, as for a hidden record. */
  fallbackText?: string;
  isDisabled?: boolean;
}

export function OptionField<Value>({
  options,
  value,
  onChange,
  fallbackText,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const {pickOption} = usePickers();
  const option = options.find(candidate => candidate.value === value);
  return (
    <PickerField
      {...fieldProps}
      text={option?.title ?? fallbackText}
      tile={option?.tile}
      onPress={() =>
        pickOption({
          title: fieldProps.label,
          options,
          value,
          onSelect: onChange,
        })
      }
    />
  );
}

interface DateFieldProps extends FieldFrameProps {
  value: LocalDate | null;
  onChange(date: LocalDate): void;
  /** Makes the date optional. */
  onClear?(): void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  isDisabled?: boolean;
}

export function DateField({
  value,
  onChange,
  onClear,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const {pickDate} = usePickers();
  const {formatFullDate} = useFormat();
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-blank-outline"
      text={value ? formatFullDate(value) : undefined}
      onPress={() =>
        pickDate({
          title: fieldProps.label,
          value,
          minDate,
          maxDate,
          onSelect: onChange,
          onClear,
        })
      }
    />
  );
}

const styles = StyleSheet.create({button: {flex: 1, alignSelf: 'stretch'}});
