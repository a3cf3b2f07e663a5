import {useTranslation} from 'react-i18next';
import {closeBefore} from '../../components/overlays/closeBefore';
import {useOverlays} from '../../context/OverlayContext';
import type {Amount} from '../../domain/money';
import {useUndoToast} from '../../hooks/useUndoToast';
import {
  adjustBalance,
  moveAccountToTop,
  updateAccount,
} from '../../store/assets/accountThunks';
import {useAppDispatch} from '../../store/hooks';
import type {Account} from '../../types/records';
import {BalanceForm, type BalanceFormProps} from './BalanceForm';

interface AccountActions {
  editBalance(balance: Amount): void;
  editOpeningBalance(): void;
  moveToTop(): void;
  setHidden(isHidden: boolean): void;
}

export function useAccountActions(account: Account): AccountActions {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showSheet} = useOverlays();
  const showUndoToast = useUndoToast();

  const showBalanceSheet = (
    title: string,
    {onSave, ...formProps}: Omit<BalanceFormProps, 'kind'>,
  ): void =>
    showSheet({
      title,
      renderContent: close => (
        <BalanceForm
          {...formProps}
          kind={account.kind}
          onSave={closeBefore(close, balance => {
            // An unchanged balance would reverse what a sync has changed since.
            if (balance !== formProps.balance) {
              onSave(balance);
            }
          })}
        />
      ),
    });

  return {
    editBalance: balance =>
      showBalanceSheet(t('assets.account.adjust'), {
        balance,
        explanation: t('assets.account.adjustHint'),
        onSave: nextBalance => {
          const undoBatch = dispatch(adjustBalance(account.id, nextBalance));
          if (undoBatch) {
            showUndoToast(t('assets.account.adjusted'), undoBatch);
          }
        },
      }),
    editOpeningBalance: () =>
      showBalanceSheet(t('assets.history.opening'), {
        balance: account.openingBalance,
        explanation: t('assets.history.openingHint'),
        onSave: openingBalance =>
          showUndoToast(
            t('assets.history.openingSaved'),
            dispatch(updateAccount(account.id, {openingBalance})),
          ),
      }),
    moveToTop: () =>
      showUndoToast(
        t('assets.account.movedToTop', {name: account.name}),
        dispatch(moveAccountToTop(account.id)),
      ),
    setHidden: isHidden =>
      showUndoToast(
        t(`assets.account.${isHidden ? 'hidden' : 'unhidden'}`, {
          name: account.name,
        }),
        dispatch(updateAccount(account.id, {deleted: isHidden})),
      ),
  };
}
