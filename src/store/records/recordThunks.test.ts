import {createEntry} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {selectMonthEntries} from './entrySelectors';
import {
  mergeLocalRecords,
  mergeServerRecords,
  saveRecords,
} from './recordThunks';

const listEntries = (store, month = '2027-03') =>
  selectMonthEntries(store.getState(), month);

describe('saveRecords', () => {
  it('stamps an edit later than a version from a faster clock', async () => {
    const {store} = await openStore();
    const entry = createEntry({updatedAt: 9_000_000_000_000});
    store.dispatch(mergeServerRecords({entries: [entry]}));

    store.dispatch(saveRecords({entries: [entry]}));

    expect(listEntries(store)[0].updatedAt).toBe(9_000_000_000_001);
  });

  it('moves an entry to the month of its new date', async () => {
    const entry = createEntry();
    const {store} = await openStore({records: {entries: [entry]}});

    store.dispatch(
      saveRecords({entries: [{...entry, occurredAt: '2027-02-01T08:00:00'}]}),
    );

    expect([
      listEntries(store).length,
      listEntries(store, '2027-02').length,
    ]).toEqual([0, 1]);
  });

  it('leaves the lists of other months memoised', async () => {
    const {store} = await openStore({records: {entries: [createEntry()]}});
    const marchEntries = listEntries(store);

    store.dispatch(
      saveRecords({
        entries: [createEntry({occurredAt: '2027-02-01T08:00:00'})],
      }),
    );

    expect(listEntries(store)).toBe(marchEntries);
  });
});

it.each([
  ['mergeLocalRecords', 4, 'stored', mergeLocalRecords],
  ['mergeLocalRecords', 5, 'stored', mergeLocalRecords],
  ['mergeLocalRecords', 6, 'incoming', mergeLocalRecords],
  ['mergeServerRecords', 4, 'stored', mergeServerRecords],
  ['mergeServerRecords', 5, 'incoming', mergeServerRecords],
])(
  '%s with updatedAt %d against 5 keeps the %s record',
  async (_name, updatedAt, expectedNote, merge) => {
    const {store} = await openStore();
    const entry = createEntry({updatedAt: 5, note: 'stored'});
    store.dispatch(mergeLocalRecords({entries: [entry]}));

    store.dispatch(merge({entries: [{...entry, updatedAt, note: 'incoming'}]}));

    expect(listEntries(store)[0].note).toBe(expectedNote);
  },
);
