import {
  createCategory,
  createEntry,
  createLabel,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import type {EntryFilter} from '../../domain/search/entryFilter';
import type {SearchRequest} from '../../domain/search/entryMatcher';
import type {SearchResult} from '../../domain/search/searchResult';
import type {AppStore} from '../appStore';
import {updateEntry} from '../entries/entryThunks';
import {searchInSlices} from './searchInSlices';
import {
  selectMonthSearch,
  selectSearchedPartitions,
  selectSearchResult,
} from './searchSelectors';

const LUNCH = createEntry({
  id: 'lunch',
  note: 'Crème brûlée',
  amount: '12.50',
  accountId: 'visa',
  labelIds: ['sam'],
  occurredAt: '2027-03-12T23:59:59',
});

const RECORDS = {
  categories: [
    createCategory({id: 'coffee', parentId: 'category.expense.food'}),
  ],
  labels: [
    createLabel({id: 'sam', name: 'Sam'}),
    createLabel({id: 'samFromOtherPhone', name: 'SAM'}),
    createLabel({id: 'store', kind: 'merchant', name: 'Épicerie'}),
  ],
  entries: [
    LUNCH,
    createEntry({
      id: 'latte',
      categoryId: 'coffee',
      amount: '112.00',
      ledgerId: 'ledger.work',
      labelIds: ['samFromOtherPhone', 'store'],
      occurredAt: '2027-03-01T00:00:00',
    }),
    createEntry({
      id: 'salary',
      type: 'income',
      categoryId: 'category.income.salary',
      amount: '4200.00',
      source: 'auto',
      occurredAt: '2027-02-28T09:00:00',
    }),
    createEntry({
      id: 'repayment',
      type: 'transfer',
      categoryId: null,
      amount: '12.99',
      accountId: 'bank',
      toAccountId: 'visa',
      occurredAt: '2026-12-31T09:00:00',
    }),
    createEntry({id: 'deleted', note: 'Crème', deleted: true}),
  ],
};

let store: AppStore;

beforeEach(async () => {
  ({store} = await openStore({records: RECORDS}));
});

function createRequest(query: string, filter: EntryFilter = {}): SearchRequest {
  return {
    query,
    filter,
    getCategoryName: ({id, name}) => name ?? id.split('.').pop() ?? '',
  };
}

function listIds({groups}: SearchResult): string[] {
  return groups.flatMap(group => group.entries.map(entry => entry.id));
}

function searchIds(query: string, filter?: EntryFilter): string[] {
  return listIds(
    selectSearchResult(store.getState(), createRequest(query, filter)),
  );
}

it.each([
  ['a note, without case and accents', 'CREME', ['lunch']],
  ['a category and its subcategories', 'food', ['lunch', 'latte']],
  ['a subcategory', 'coff', ['latte']],
  ['a label', 'epicerie', ['latte']],
  ['whole units of an amount', '12', ['lunch', 'repayment']],
  ['an amount with a decimal comma', '12,5', ['lunch']],
  ['an amount as the app shows it', '+$4,200.00', ['salary']],
  ['every word, in any field and order', ' sam  brulee ', ['lunch']],
  ['nothing when one word is missing', 'sam salary', []],
])('finds %s', (_name, query, expected) => {
  expect(searchIds(query)).toEqual(expected);
});

it.each<[EntryFilter, string[]]>([
  [{}, ['lunch', 'latte', 'salary', 'repayment']],
  [{ledgerId: 'ledger.work'}, ['latte']],
  [{type: 'transfer'}, ['repayment']],
  [{source: 'auto'}, ['salary']],
  [{categoryId: 'category.expense.food'}, ['lunch', 'latte']],
  [
    {categoryId: 'category.expense.food', excludesSubcategories: true},
    ['lunch'],
  ],
  [{accountId: 'visa'}, ['lunch', 'repayment']],
  [{labelId: 'sam'}, ['lunch', 'latte']],
  [{labelId: 'samFromOtherPhone'}, ['lunch', 'latte']],
  [{missingLabelKind: 'merchant', type: 'expense'}, ['lunch']],
  [{startDate: '2027-03-01', endDate: '2027-03-12'}, ['lunch', 'latte']],
  [{startDate: '2027-03-02'}, ['lunch']],
  [{endDate: '2027-02-27'}, ['repayment']],
  [{minAmount: '12.99', maxAmount: '112.00'}, ['latte', 'repayment']],
])('filters by %j', (filter, expected) => {
  expect(searchIds('', filter)).toEqual(expected);
});

it('totals the results without transfers', () => {
  expect(selectSearchResult(store.getState(), createRequest(''))).toMatchObject(
    {
      entryCount: 4,
      totals: {income: '4200.00', expense: '124.50', balance: '4075.50'},
    },
  );
});

it('drops an entry from a repeated search after its note was edited', () => {
  const request = createRequest('creme');
  selectSearchResult(store.getState(), request);
  store.dispatch(updateEntry('lunch', {...LUNCH, note: 'Soup'}));
  expect(listIds(selectSearchResult(store.getState(), request))).toEqual([]);
});

describe('searchInSlices', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Each reading of the clock is a second later, so each month fills a slice. */
  function startSlowSearch() {
    const request = createRequest('');
    const reports: [entryCount: number, isComplete: boolean][] = [];
    let nowMs = 0;
    const cancel = searchInSlices({
      partitions: selectSearchedPartitions(store.getState(), request.filter),
      searchMonth: selectMonthSearch(store.getState(), request),
      clock: {now: () => (nowMs += 1000)},
      onProgress: (result, isComplete) =>
        reports.push([result.entryCount, isComplete]),
    });
    return {reports, cancel};
  }

  it('reports the newest month first, and the whole result last', () => {
    const {reports} = startSlowSearch();
    jest.runAllTimers();
    expect(reports).toEqual([
      [2, false],
      [3, false],
      [4, true],
    ]);
  });

  it('searches no further month once cancelled', () => {
    const {reports, cancel} = startSlowSearch();
    cancel();
    jest.runAllTimers();
    expect(reports).toEqual([[2, false]]);
  });
});
