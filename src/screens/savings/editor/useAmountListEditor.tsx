import {useTranslation} from 'react-i18next';
import {closeBefore} from '../../../components/overlays/closeBefore';
import {useOverlays} from '../../../context/OverlayContext';
import type {Amount} from '../../../domain/money';
import {AmountEditor} from '../AmountEditor';

/** Returns a function that opens the keypad for `index`; `amounts.length` appends a day. */
export function useAmountListEditor(
  amounts: Amount[],
  onChange: (amounts: Amount[]) => void,
): (index: number) => void {
  const {t} = useTranslation();
  const {showSheet} = useOverlays();
  return index => {
    const replaceAmount = (...replacements: Amount[]): void =>
      onChange([
        ...amounts.slice(0, index),
        ...replacements,
        ...amounts.slice(index + 1),
      ]);
    showSheet({
      title: t('savings.period.day', {number: index + 1}),
      renderContent: close => (
        <AmountEditor
          initialAmount={amounts[index] ?? amounts[index - 1]}
          onSubmit={closeBefore(close, replaceAmount)}
          onDelete={
            index < amounts.length
              ? closeBefore(close, replaceAmount)
              : undefined
          }
        />
      ),
    });
  };
}
