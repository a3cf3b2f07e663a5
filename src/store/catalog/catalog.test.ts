import {
  createCategory,
  createLabel,
  createLedger,
} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_LEDGERS,
} from '../../domain/builtInRecords';
import {LastVisibleRecordError, moveRecord} from '../../domain/catalog';
import {PremiumRequiredError} from '../../domain/premium';
import {
  selectCategoryTree,
  selectCurrentLedgerId,
  selectLabels,
  selectLedgers,
} from '../records/catalogSelectors';
import {hideCategory} from './categoryThunks';
import {findOrCreateLabel, updateLabel} from './labelThunks';
import {addLedger, hideLedger} from './ledgerThunks';

const hideAll = records => records.map(record => ({...record, deleted: true}));
const incomeCategories = BUILT_IN_CATEGORIES.filter(
  ({type}) => type === 'income',
);

describe('ledgers', () => {
  const fields = {name: 'Club', icon: 'ring', color: 'blue'};
  const customLedgers = [createLedger(), createLedger(), createLedger()];

  it('refuses to hide the last one', async () => {
    const {store} = await openStore({
      records: {ledgers: hideAll(BUILT_IN_LEDGERS.slice(1))},
    });
    expect(() => store.dispatch(hideLedger(BUILT_IN_LEDGERS[0]))).toThrow(
      LastVisibleRecordError,
    );
  });

  it('shows the first built-in when a sync hides them all', async () => {
    const {store} = await openStore({
      records: {ledgers: hideAll(BUILT_IN_LEDGERS)},
    });
    expect(selectLedgers(store.getState()).map(({id}) => id)).toEqual([
      'ledger.daily',
    ]);
  });

  it('moves on from a current ledger that is hidden', async () => {
    const {store} = await openStore();
    store.dispatch(hideLedger(BUILT_IN_LEDGERS[0]));
    expect(selectCurrentLedgerId(store.getState())).toBe('ledger.family');
  });

  it('refuses a fourth custom one without premium', async () => {
    const {store} = await openStore({records: {ledgers: customLedgers}});
    expect(() => store.dispatch(addLedger(fields))).toThrow(
      PremiumRequiredError,
    );
  });

  it('adds a fourth custom one at the end with premium', async () => {
    const {store} = await openStore({
      records: {ledgers: customLedgers},
      isPremium: true,
    });
    store.dispatch(addLedger(fields));
    expect(selectLedgers(store.getState()).at(-1).name).toBe('Club');
  });
});

describe('categories', () => {
  it('refuses to hide the last one of a type', async () => {
    const {store} = await openStore({
      records: {categories: hideAll(incomeCategories.slice(1))},
    });
    expect(() => store.dispatch(hideCategory(incomeCategories[0]))).toThrow(
      LastVisibleRecordError,
    );
  });

  it('shows the first built-in when a sync hides all of a type', async () => {
    const {store} = await openStore({
      records: {categories: hideAll(incomeCategories)},
    });
    expect(
      selectCategoryTree(store.getState(), 'income').map(
        node => node.category.id,
      ),
    ).toEqual(['category.income.salary']);
  });

  it('lists a subcategory under its parent', async () => {
    const {store} = await openStore({
      records: {
        categories: [createCategory({parentId: 'category.expense.food'})],
      },
    });
    expect(
      selectCategoryTree(store.getState(), 'expense')[0].subcategories[0].name,
    ).toBe('Coffee');
  });
});

describe('labels', () => {
  const equalLabels = [
    createLabel({id: 'a', name: 'Zoë'}),
    createLabel({id: 'b', name: 'zoe'}),
  ];
  const listNames = store =>
    selectLabels(store.getState()).map(label => label.name);

  it('shows labels of one kind and name as one', async () => {
    const {store} = await openStore({records: {labels: equalLabels}});
    expect(listNames(store)).toEqual(['Zoë']);
  });

  it('renames merged labels together', async () => {
    const {store} = await openStore({records: {labels: equalLabels}});
    store.dispatch(updateLabel('a', {name: 'Mum'}));
    expect(listNames(store)).toEqual(['Mum']);
  });

  it('shows a hidden label again instead of creating another', async () => {
    const {store} = await openStore({
      records: {labels: [createLabel({id: 'sam', deleted: true})]},
    });
    store.dispatch(findOrCreateLabel('member', ' SAM '));
    expect(selectLabels(store.getState()).map(label => label.id)).toEqual([
      'sam',
    ]);
  });
});

describe('moveRecord', () => {
  const createRecords = sortIndexes =>
    sortIndexes.map((sortIndex, index) => ({id: 'abc'[index], sortIndex}));

  it('changes only the two records that swap', () => {
    expect(moveRecord(createRecords([0, 4, 9]), 2, -1)).toEqual([
      {id: 'c', sortIndex: 4},
      {id: 'b', sortIndex: 9},
    ]);
  });

  it('separates records with equal indexes', () => {
    expect(moveRecord(createRecords([3, 3]), 0, 1)).toEqual([
      {id: 'a', sortIndex: 4},
    ]);
  });
});
