import {getNextSortIndex, LastVisibleRecordError} from '../../domain/catalog';
import type {PremiumRequest} from '../../domain/premium';
import {createRecordBase} from '../../domain/records';
import type {Ledger} from '../../types/records';
import {assertRequestAllowed} from '../premiumSelectors';
import {selectAllLedgers, selectLedgers} from '../records/catalogSelectors';
import {saveRecords, type UndoBatch} from '../records/recordThunks';
import type {AppThunk, RootState} from '../types';

export function selectNewLedgerRequest(state: RootState): PremiumRequest {
  const customLedgers = selectLedgers(state).filter(ledger => !ledger.builtIn);
  return {feature: 'ledgers', customLedgerCount: customLedgers.length};
}

export function selectIsLastLedger(state: RootState, id: string): boolean {
  return selectLedgers(state).every(ledger => ledger.id === id);
}

export function addLedger(
  fields: Pick<Ledger, 'name' | 'icon' | 'color'>,
): AppThunk {
  return (dispatch, getState) => {
    assertRequestAllowed(getState(), selectNewLedgerRequest(getState()));
    const sortIndex = getNextSortIndex(selectAllLedgers(getState()));
    dispatch(
      saveRecords({
        ledgers: [
          {...createRecordBase(), ...fields, builtIn: false, sortIndex},
        ],
      }),
    );
  };
}

export function hideLedger(ledger: Ledger): AppThunk<UndoBatch> {
  return (dispatch, getState) => {
    if (selectIsLastLedger(getState(), ledger.id)) {
      throw new LastVisibleRecordError(ledger.id);
    }
    return dispatch(saveRecords({ledgers: [{...ledger, deleted: true}]}));
  };
}
