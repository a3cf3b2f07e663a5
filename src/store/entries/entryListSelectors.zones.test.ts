import {createEntry} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {
  type EntryGroup,
  flattenEntryGroups,
} from '../../domain/bookkeeping/entryGroups';
import {getYearRange} from '../../domain/dates';
import {sumEntries} from '../../domain/entries';
import {createFormatter} from '../../i18n/createFormatter';
import {createI18n} from '../../i18n/createI18n';
import type {Entry} from '../../types/records';
import {listEntriesInRange} from '../records/entrySelectors';
import {
  selectDayGroups,
  selectLedgerSummaries,
  selectMonthTotals,
  selectWeekGroups,
} from './entryListSelectors';

const DAILY = 'ledger.daily';

async function createState(entries: Entry[]) {
  return (await openStore({records: {entries}})).store.getState();
}

function listExpenses(groups: EntryGroup[]) {
  return groups.map(({key, totals}) => [key, totals.expense]);
}

it('shows an entry of 07:30 on 29 April at that time in any zone', async () => {
  const state = await createState([
    createEntry({occurredAt: '2027-04-29T07:30:00'}),
  ]);
  const format = createFormatter({
    t: createI18n('en').t,
    language: 'en',
    currency: 'HKD',
    today: '2027-03-12',
    hideBalances: false,
  });
  expect(
    selectDayGroups(state, '2027-04', DAILY).map(({key, entries}) => [
      format.formatDayHeading(key),
      format.formatDateTime(entries[0]!.occurredAt),
    ]),
  ).toEqual([['Thu 29 Apr', '29 Apr 07:30']]);
});

describe('10 on 2018-12-31 and 20 on 2019-01-02', () => {
  const entries = [
    createEntry({amount: '10.00', occurredAt: '2018-12-31T12:00:00'}),
    createEntry({amount: '20.00', occurredAt: '2019-01-02T12:00:00'}),
  ];

  it.each(['2018-12', '2019-01'])('are one week of 30 in %s', async month => {
    const state = await createState(entries);
    expect(listExpenses(selectWeekGroups(state, month, DAILY))).toEqual([
      ['2018-12-31', '30.00'],
    ]);
  });

  it('are years of 10 and 20', async () => {
    const {records} = await createState(entries);
    expect(
      ['2018-06-01', '2019-06-01'].map(date =>
        sumEntries(
          listEntriesInRange(records.entries, getYearRange(date)),
          'expense',
        ),
      ),
    ).toEqual(['10.00', '20.00']);
  });

  it('leave December with a total of 10', async () => {
    const state = await createState(entries);
    expect(selectMonthTotals(state, '2018-12', DAILY).expense).toBe('10.00');
  });
});

describe('a month with two ledgers', () => {
  const entries = [
    createEntry({id: 'a', amount: '1.00', occurredAt: '2027-03-01T00:00:00'}),
    createEntry({id: 'b', amount: '2.00', occurredAt: '2027-03-14T02:30:00'}),
    createEntry({id: 'c', amount: '4.00', occurredAt: '2027-03-14T23:59:59'}),
    createEntry({id: 'd', amount: '8.00', ledgerId: 'ledger.family'}),
    createEntry({id: 'e', amount: '16.00', deleted: true}),
  ];

  it('groups one ledger by day, newest first', async () => {
    const state = await createState(entries);
    expect(listExpenses(selectDayGroups(state, '2027-03', DAILY))).toEqual([
      ['2027-03-14', '6.00'],
      ['2027-03-01', '1.00'],
    ]);
  });

  it('flattens into a heading before each day, up to the item limit', async () => {
    const groups = selectDayGroups(
      await createState(entries),
      '2027-03',
      DAILY,
    );
    expect(flattenEntryGroups(groups, 4).map(item => item.key)).toEqual([
      '2027-03-14',
      'c',
      'b',
      '2027-03-01',
    ]);
  });

  it('summarises each ledger with its latest entries', async () => {
    const summaries = selectLedgerSummaries(
      await createState(entries),
      '2027-03',
    );
    expect(summaries.slice(0, 3)).toMatchObject([
      {
        entryCount: 3,
        totals: {expense: '7.00'},
        latestEntries: [{id: 'c'}, {id: 'b'}],
      },
      {entryCount: 1, totals: {expense: '8.00'}, latestEntries: [{id: 'd'}]},
      {entryCount: 0, totals: {expense: '0.00'}, latestEntries: []},
    ]);
  });
});
