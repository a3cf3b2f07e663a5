import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Row, type RowProps} from '../../components/Row';

// In text-scaled points. Below it, a title and its value would break each other's words.
const MIN_WIDTH_FOR_INLINE_VALUE = 300;

/** A row that opens something. Its value moves under the title when the two do not fit side by side. */
export function SettingsRow({value, ...rowProps}: RowProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_VALUE;
  return (
    <Row
      hasChevron
      {...(isInline ? {value} : {subtitle: value})}
      {...rowProps}
    />
  );
}
