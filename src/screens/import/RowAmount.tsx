import type {ReactElement} from 'react';

import {AmountText} from '../../components/AmountText';
import {getSignedAmount} from '../../domain/entries';
import type {ParsedRow} from '../../domain/import/types';

export function RowAmount({row}: {row: ParsedRow}): ReactElement {
  return (
    <AmountText
      amount={getSignedAmount(row)}
      hasPlusSign={row.type === 'income'}
      color={row.type === 'transfer' ? 'text' : row.type}
    />
  );
}
