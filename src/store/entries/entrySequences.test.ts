import fc from 'fast-check';
import {createAccount} from '../../../test/factories';
import {openStore, reopenStore} from '../../../test/openStore';
import type {EntryDraft} from '../../domain/bookkeeping/entryDraft';
import type {EntryGroup} from '../../domain/bookkeeping/entryGroups';
import {fromCents, toCents} from '../../domain/money';
import type {AppStore} from '../appStore';
import {selectBalances} from '../assets/balanceSelectors';
import type {UndoBatch} from '../records/recordThunks';
import {undoWrite} from '../undoThunks';
import type {RootState} from '../types';
import {
  selectDayGroups,
  selectMonthTotals,
  selectWeekGroups,
} from './entryListSelectors';
import {
  addEntry,
  deleteEntries,
  duplicateEntry,
  getEntries,
  moveEntries,
  updateEntry,
} from './entryThunks';

const ACCOUNT_IDS = ['bank', 'cash', 'card'];
const LEDGER_IDS = ['ledger.daily', 'ledger.travel'];
const MONTHS = ['2027-03', '2027-04'];
const NOW = '2027-03-12T12:40:00';
// The second week spans both months.
const MONDAYS: Record<string, string> = {
  '2027-03-12': '2027-03-08',
  '2027-03-14': '2027-03-08',
  '2027-03-31': '2027-03-29',
  '2027-04-01': '2027-03-29',
  '2027-04-05': '2027-04-05',
};
const WEEKS_BY_MONTH: Record<string, string[]> = {
  '2027-03': ['2027-03-08', '2027-03-29'],
  '2027-04': ['2027-03-29', '2027-04-05'],
};

const ledgerIdArbitrary = fc.constantFrom(...LEDGER_IDS);
const draftArbitrary: fc.Arbitrary<EntryDraft> = fc.record({
  type: fc.constantFrom('expense', 'income', 'transfer'),
  amount: fc.bigInt({min: 1n, max: 99_999_999_999n}).map(fromCents),
  ledgerId: ledgerIdArbitrary,
  categoryId: fc.constant('category.expense.food'),
  accountId: fc.constantFrom('bank', 'cash', null),
  toAccountId: fc.constantFrom('cash', 'card'),
  occurredAt: fc
    .constantFrom(...Object.keys(MONDAYS))
    .map(date => `${date}T12:00:00`),
  labelIds: fc.constant<string[]>([]),
  note: fc.constant(''),
});
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'add',
    'edit',
    'duplicate',
    'move',
    'delete',
    'undo',
  ),
  draft: draftArbitrary,
  /** Selects the entries that the action applies to. */
  indexes: fc.array(fc.nat(), {minLength: 1, maxLength: 3}),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** Applies each step both to the store and to a plain map of the live entries. */
class EntryModel {
  drafts = new Map<string, EntryDraft>();
  private history: {drafts: EntryModel['drafts']; batch: UndoBatch}[] = [];

  constructor(private store: AppStore) {}

  applyStep({action, draft, indexes}: Step): void {
    const {dispatch} = this.store;
    const liveIds = [...this.drafts.keys()];
    const ids = [
      ...new Set(
        indexes.flatMap(index => liveIds[index % liveIds.length] ?? []),
      ),
    ];
    const [entry] = dispatch(getEntries(ids));
    const drafts = new Map(this.drafts);
    if (action === 'undo') {
      const change = this.history.pop();
      if (change) {
        dispatch(undoWrite(change.batch));
      }
      this.drafts = change?.drafts ?? drafts;
    } else if (action === 'add' || !entry) {
      this.drafts.set(dispatch(addEntry(draft)).id, draft);
      this.history = [];
    } else if (action === 'edit') {
      dispatch(updateEntry(entry.id, draft));
      this.drafts.set(entry.id, draft);
      this.history = [];
    } else if (action === 'duplicate') {
      const {copy, undoBatch} = dispatch(duplicateEntry(entry));
      this.drafts.set(copy.id, {...drafts.get(entry.id)!, occurredAt: NOW});
      this.history.push({drafts, batch: undoBatch});
    } else if (action === 'move') {
      const {ledgerId} = draft;
      const {undoBatch} = dispatch(moveEntries(ids, ledgerId));
      ids.forEach(id => this.drafts.set(id, {...drafts.get(id)!, ledgerId}));
      this.history.push({drafts, batch: undoBatch});
    } else {
      const {undoBatch} = dispatch(deleteEntries(ids));
      ids.forEach(id => this.drafts.delete(id));
      this.history.push({drafts, batch: undoBatch});
    }
  }
}

function sumCents(
  drafts: EntryDraft[],
  isCounted: (draft: EntryDraft) => boolean,
): bigint {
  return drafts
    .filter(isCounted)
    .reduce((sum, {amount}) => sum + toCents(amount), 0n);
}

function recomputeBalance(drafts: EntryDraft[], id: string): string {
  return fromCents(
    50_000n +
      sumCents(
        drafts,
        ({type, accountId}) => type === 'income' && accountId === id,
      ) +
      sumCents(
        drafts,
        ({type, toAccountId}) => type === 'transfer' && toAccountId === id,
      ) -
      sumCents(
        drafts,
        ({type, accountId}) => type !== 'income' && accountId === id,
      ),
  );
}

function recomputeTotals(drafts: EntryDraft[]) {
  const income = sumCents(drafts, ({type}) => type === 'income');
  const expense = sumCents(drafts, ({type}) => type === 'expense');
  return {
    income: fromCents(income),
    expense: fromCents(expense),
    balance: fromCents(income - expense),
  };
}

function recomputeGroups(
  drafts: EntryDraft[],
  getKey: (draft: EntryDraft) => string,
) {
  return [...new Set(drafts.map(getKey))]
    .sort()
    .reverse()
    .map(key => [
      key,
      recomputeTotals(drafts.filter(draft => getKey(draft) === key)),
    ]);
}

const getDay = (draft: EntryDraft) => draft.occurredAt.slice(0, 10);
const getMonday = (draft: EntryDraft) => MONDAYS[getDay(draft)]!;
const listTotals = (groups: EntryGroup[]) =>
  groups.map(({key, totals}) => [key, totals]);

function expectRecomputedFigures(state: RootState, model: EntryModel): void {
  const drafts = [...model.drafts.values()];
  expect(ACCOUNT_IDS.map(id => selectBalances(state).get(id))).toEqual(
    ACCOUNT_IDS.map(id => recomputeBalance(drafts, id)),
  );
  for (const ledgerId of LEDGER_IDS) {
    for (const month of MONTHS) {
      const inLedger = drafts.filter(draft => draft.ledgerId === ledgerId);
      const inMonth = inLedger.filter(draft =>
        draft.occurredAt.startsWith(month),
      );
      const inWeeks = inLedger.filter(draft =>
        WEEKS_BY_MONTH[month]?.includes(getMonday(draft)),
      );
      expect({
        month: selectMonthTotals(state, month, ledgerId),
        days: listTotals(selectDayGroups(state, month, ledgerId)),
        weeks: listTotals(selectWeekGroups(state, month, ledgerId)),
      }).toEqual({
        month: recomputeTotals(inMonth),
        days: recomputeGroups(inMonth, getDay),
        weeks: recomputeGroups(inWeeks, getMonday),
      });
    }
  }
}

it('keeps balances and totals equal to a recomputation after any changes, and after a restart', async () => {
  const accounts = ACCOUNT_IDS.map(id =>
    createAccount({id, openingBalance: '500.00'}),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
      async steps => {
        const device = await openStore({records: {accounts}});
        const model = new EntryModel(device.store);
        for (const step of steps) {
          model.applyStep(step);
          expectRecomputedFigures(device.store.getState(), model);
        }
        expectRecomputedFigures(
          (await reopenStore(device)).store.getState(),
          model,
        );
      },
    ),
    {seed: 20270312, numRuns: 50},
  );
});
