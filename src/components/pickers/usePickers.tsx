import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../context/OverlayContext';
import type {LocalTime} from '../../domain/dates';
import {Button} from '../Button';
import {RowCard} from '../Card';
import {Icon, type IconName} from '../Icon';
import {closeBefore} from '../overlays/closeBefore';
import {Row} from '../Row';
import {DatePicker, type DatePickerProps} from './DatePicker';
import {DraftEditor} from './DraftEditor';
import {type Option, OptionList} from './OptionList';
import {TimePicker} from './TimePicker';

export interface MenuItem {
  title: string;
  icon: IconName;
  /** Such as the reason why the item is disabled. */
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export interface PickerRequest<Value> {
  title: string;
  value: Value;
  onSelect(value: Value): void;
}

interface Pickers {
  showMenu(request: {title: string; items: MenuItem[]}): void;
  pickOption<Value>(
    request: PickerRequest<Value> & {options: Option<Value>[]},
  ): void;
  /** `onClear` adds a button that removes an optional date. */
  pickDate(request: DatePickerProps & {title: string; onClear?(): void}): void;
  pickTime(request: PickerRequest<LocalTime>): void;
}

export function usePickers(): Pickers {
  const {t} = useTranslation();
  const {showSheet} = useOverlays();
  return useMemo(
    (): Pickers => ({
      showMenu: ({title, items}) =>
        showSheet({
          title,
          renderContent: close => (
            <RowCard hasIcons={false}>
              {items.map(item => (
                <Row
                  key={item.title}
                  title={item.title}
                  subtitle={item.subtitle}
                  titleColor={item.isDestructive ? 'error' : 'text'}
                  leading={
                    <Icon
                      name={item.icon}
                      color={item.isDestructive ? 'error' : 'textSecondary'}
                    />
                  }
                  disabled={item.isDisabled}
                  onPress={closeBefore(close, () => item.onPress())}
                />
              ))}
            </RowCard>
          ),
        }),
      pickOption: ({title, options, value, onSelect}) =>
        showSheet({
          title,
          renderContent: close => (
            <OptionList
              options={options}
              value={value}
              onSelect={closeBefore(close, onSelect)}
            />
          ),
        }),
      pickDate: ({title, onSelect, onClear, ...pickerProps}) =>
        showSheet({
          title,
          renderContent: close => (
            <>
              <DatePicker
                {...pickerProps}
                onSelect={closeBefore(close, onSelect)}
              />
              {onClear && (
                <Button
                  variant="secondary"
                  label={t('common.actions.clear')}
                  onPress={closeBefore(close, onClear)}
                />
              )}
            </>
          ),
        }),
      pickTime: ({title, value, onSelect}) =>
        showSheet({
          title,
          renderContent: close => (
            <DraftEditor
              initialValue={value}
              renderEditor={(time, onChange) => (
                <TimePicker value={time} onChange={onChange} />
              )}
              onDone={closeBefore(close, onSelect)}
            />
          ),
        }),
    }),
    [showSheet, t],
  );
}
