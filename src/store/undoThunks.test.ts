import {createEntry} from '../../test/factories';
import {openStore} from '../../test/openStore';
import {createScheduledPlan} from '../../test/planFactories';
import {BUILT_IN_LEDGERS} from '../domain/builtInRecords';
import {getEntries, moveEntries} from './entries/entryThunks';
import {archivePlan} from './plans/planThunks';
import {markOverdueSlotsDone} from './plans/slotThunks';
import {selectLedgers} from './records/catalogSelectors';
import {mergeServerRecords, saveRecords} from './records/recordThunks';
import {undoWrite} from './undoThunks';

it('removes a new record', async () => {
  const {dispatch} = (await openStore()).store;
  const entry = createEntry();
  dispatch(undoWrite(dispatch(saveRecords({entries: [entry]}))));
  expect(dispatch(getEntries([entry.id]))).toEqual([]);
});

it('restores an unedited built-in record', async () => {
  const {dispatch, getState} = (await openStore()).store;
  const ledgers = [{...BUILT_IN_LEDGERS[0], deleted: true}];
  dispatch(undoWrite(dispatch(saveRecords({ledgers}))));
  expect(selectLedgers(getState())).toHaveLength(9);
});

it('keeps an edit that a sync brought after the write', async () => {
  const entry = createEntry();
  const {dispatch} = (await openStore({records: {entries: [entry]}})).store;
  const {undoBatch} = dispatch(moveEntries([entry.id], 'ledger.travel'));
  const [moved] = dispatch(getEntries([entry.id]));
  const synced = {...moved, amount: '7.00', updatedAt: moved.updatedAt + 1};
  dispatch(mergeServerRecords({entries: [synced]}));

  expect(dispatch(undoWrite(undoBatch))).toBe(false);
  expect(dispatch(getEntries([entry.id]))).toEqual([synced]);
});

it('does not untick the slots of a plan that was archived after the write', async () => {
  const records = createScheduledPlan(
    {mode: 'fixed', baseAmount: '1.00', periodCount: 2},
    {startDate: '2027-03-01'},
  );
  const planId = records.plans[0].id;
  const {dispatch} = (await openStore({records})).store;
  const undoBatch = dispatch(markOverdueSlotsDone(planId));
  dispatch(archivePlan(planId));

  expect(dispatch(undoWrite(undoBatch))).toBe(false);
});
