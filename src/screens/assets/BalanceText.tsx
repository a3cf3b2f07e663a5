import type {ReactElement} from 'react';
import {AmountText} from '../../components/AmountText';
import {type Amount, isNegative, isPositive} from '../../domain/money';
import {selectAreBalancesHidden} from '../../store/assets/balanceSelectors';
import {useAppSelector} from '../../store/hooks';
import type {ColorName} from '../../theme/tokens';

interface BalanceTextProps {
  amount: Amount;
  /** A change of a balance is green with a plus sign when positive. */
  isChange?: boolean;
}

function getColor(amount: Amount, isChange: boolean): ColorName {
  if (isNegative(amount)) {
    return 'expense';
  }
  return isChange && isPositive(amount) ? 'income' : 'text';
}

/** A hidden amount also loses its colour, which would reveal its sign. */
export function BalanceText({
  amount,
  isChange = false,
}: BalanceTextProps): ReactElement {
  const isHidden = useAppSelector(selectAreBalancesHidden);
  return (
    <AmountText
      isBalance
      amount={amount}
      hasPlusSign={isChange}
      color={isHidden ? 'text' : getColor(amount, isChange)}
    />
  );
}
