import type {ReactElement} from 'react';

import type {Option} from '../../components/pickers/OptionList';
import {usePickers} from '../../components/pickers/usePickers';
import {Row} from '../../components/Row';

interface SettingRowProps<Value> {
  title: string;
  subtitle?: string;
  value: Value;
  options: Option<Value>[];
  onSelect(value: Value): void;
}

/** Shows the chosen option, and opens a sheet of all options. */
export function SettingRow<Value>({
  subtitle,
  ...request
}: SettingRowProps<Value>): ReactElement {
  const {pickOption} = usePickers();
  return (
    <Row
      isSingleLine={Boolean(subtitle)}
      hasChevron
      title={request.title}
      subtitle={subtitle}
      value={request.options.find(({value}) => value === request.value)?.title}
      onPress={() => pickOption(request)}
    />
  );
}
