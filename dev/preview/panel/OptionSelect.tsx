import type {ReactElement} from 'react';

interface OptionSelectProps<Value extends string> {
  label: string;
  /** The first value is selected initially. */
  values: readonly Value[];
  onChange(value: Value): void;
}

export function OptionSelect<Value extends string>({
  label,
  values,
  onChange,
}: OptionSelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select onChange={event => onChange(event.target.value as Value)}>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
