import type {ReactElement} from 'react';
import {RowCard} from '../Card';
import {ChoiceRow} from '../ChoiceRow';
import type {RowProps} from '../Row';

export interface Option<Value> extends Pick<
  RowProps,
  'title' | 'subtitle' | 'tile'
> {
  value: Value;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

export function OptionList<Value>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <RowCard role="radiogroup" hasIcons={options.some(option => option.tile)}>
      {options.map(({value: optionValue, ...rowProps}) => (
        <ChoiceRow
          key={String(optionValue)}
          {...rowProps}
          isSelected={optionValue === value}
          onPress={() => onSelect(optionValue)}
        />
      ))}
    </RowCard>
  );
}
