import {getNextSortIndex} from '../../domain/catalog';
import {toLocalDate, toLocalDateTime} from '../../domain/dates';
import {type Amount, isZero, subtractAmounts} from '../../domain/money';
import {createRecordBase} from '../../domain/records';
import type {Account, BalanceAdjustment} from '../../types/records';
import {
  selectAccountsById,
  selectAllAccounts,
} from '../records/catalogSelectors';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk} from '../types';
import {selectBalance} from './balanceSelectors';

export function addAccount(
  fields: Pick<Account, 'name' | 'kind' | 'openingBalance' | 'includeInNet'>,
): AppThunk<Account> {
  return (dispatch, getState, {services}) => {
    const account = {
      ...createRecordBase(),
      ...fields,
      openedOn: toLocalDate(services.clock.now()),
      sortIndex: getNextSortIndex(selectAllAccounts(getState())),
    };
    dispatch(saveRecords({accounts: [account]}));
    return account;
  };
}

export function updateAccount(
  accountId: string,
  changes: Partial<Account>,
): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const account = selectAccountsById(getState()).get(accountId);
    if (!account) {
      throw new Error(`No account has accountId=${accountId}`);
    }
    return dispatch(saveRecords({accounts: [{...account, ...changes}]}));
  };
}

export function moveAccountToTop(accountId: string): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    const [firstAccount] = selectAllAccounts(getState());
    const sortIndex = (firstAccount?.sortIndex ?? 0) - 1;
    return dispatch(updateAccount(accountId, {sortIndex}));
  };
}

/** Records the difference as an adjustment. Returns null when there is none. */
export function adjustBalance(
  accountId: string,
  balance: Amount,
): AppThunk<UndoBatch | null> {
  return (dispatch, getState, {services}) => {
    const amount = subtractAmounts(
      balance,
      selectBalance(getState(), accountId),
    );
    if (isZero(amount)) {
      return null;
    }
    const occurredAt = toLocalDateTime(services.clock.now());
    return dispatch(
      saveRecords({
        balanceAdjustments: [
          {...createRecordBase(), accountId, amount, occurredAt},
        ],
      }),
    );
  };
}

export function deleteAdjustment(
  adjustment: BalanceAdjustment,
): AppThunk<UndoBatch> {
  return saveRecords({balanceAdjustments: [{...adjustment, deleted: true}]});
}
