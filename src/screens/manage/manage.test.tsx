import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Rect} from 'react-native-svg';
import {
  createAutoRule,
  createEntry,
  createLedger,
} from '../../../test/factories';
import {
  fillField,
  flushUpdates,
  openScreen,
  pressControl,
  renderApp,
  openTab,
} from '../../../test/renderApp';
import {createAutoEntry} from '../../domain/autoRules';
import {BUILT_IN_LEDGERS} from '../../domain/builtInRecords';
import {navigationRef} from '../../navigation/navigationRef';
import {selectAutoRules} from '../../store/autoRules/autoRuleSelectors';
import {deleteAutoRule} from '../../store/autoRules/autoRuleThunks';
import {selectLedgers} from '../../store/records/catalogSelectors';
import {selectMonthEntries} from '../../store/records/entrySelectors';
import {saveRecords} from '../../store/records/recordThunks';

const listLedgers = store => selectLedgers(store.getState());

it('acceptance check 7: 85 spent of a Food budget of 100 shows 85% in amber', async () => {
  await renderApp({records: {entries: [createEntry({amount: '85.00'})]}});
  await openScreen('Budgets');
  await pressControl('Add budget');
  await pressControl(/Food/, 'radio');
  await fillField('Monthly budget', '100');
  await pressControl('Save');

  const bar = screen.getByRole('progressbar', {
    name: 'Food budget, nearly used',
  });

  expect(screen.getByText('85%')).toBeOnTheScreen();
  expect(within(bar).UNSAFE_getAllByType(Rect)[1].props).toMatchObject({
    fill: '#ff9800',
    width: '85%',
  });
});

it('acceptance check 11: a daily rule last run 3 days ago adds exactly 3 entries on opening', async () => {
  const rule = createAutoRule({
    anchorDate: '2027-03-09',
    effectiveFrom: '2027-03-09',
  });
  const {store} = await renderApp({
    isPremium: true,
    records: {
      autoRules: [rule],
      entries: [createAutoEntry(rule, '2027-03-09')],
    },
  });

  expect(
    await screen.findByText('Recorded 3 automatic entries'),
  ).toBeOnTheScreen();
  expect(
    selectMonthEntries(store.getState(), '2027-03').map(entry =>
      entry.occurredAt.slice(0, 10),
    ),
  ).toEqual(['2027-03-12', '2027-03-11', '2027-03-10', '2027-03-09']);
});

it('records the first entry of a new rule that starts today', async () => {
  const {store} = await renderApp({isPremium: true});
  await openScreen('AutoRules');
  await pressControl('Add rule');
  await fillField('Amount', '12,5');
  await pressControl('Save');
  expect(selectMonthEntries(store.getState(), '2027-03')).toMatchObject([
    {amount: '12.50', source: 'auto'},
  ]);
});

it('adds no second rule when the edited one is deleted by a sync', async () => {
  const rule = createAutoRule();
  const {store} = await renderApp({
    isPremium: true,
    records: {autoRules: [rule]},
  });
  await openScreen('AutoRuleEditor', {ruleId: rule.id});
  await act(async () => store.dispatch(deleteAutoRule(rule)));
  await fillField('Amount', '7');
  await pressControl('Save');
  expect(selectAutoRules(store.getState())).toMatchObject([
    {id: rule.id, amount: '7.00'},
  ]);
});

it('keeps a name that a sync changes while the ledger editor is open', async () => {
  const {store} = await renderApp();
  await openScreen('LedgerEditor', {ledgerId: 'ledger.daily'});
  const ledgers = [{...BUILT_IN_LEDGERS[0], name: 'Home'}];
  await act(async () => store.dispatch(saveRecords({ledgers})));
  await pressControl('Save');
  expect(listLedgers(store)[0].name).toBe('Home');
});

it('keeps the missed dates of a paused rule that is saved unchanged', async () => {
  const rule = createAutoRule({effectiveFrom: '2027-03-01'});
  const {store} = await renderApp({records: {autoRules: [rule]}});
  await openScreen('AutoRuleEditor', {ruleId: rule.id});
  await pressControl('Save');
  expect(selectAutoRules(store.getState())[0].effectiveFrom).toBe('2027-03-01');
});

it('says that rules are paused without premium', async () => {
  await renderApp({records: {autoRules: [createAutoRule()]}});
  await openScreen('AutoRules');
  expect(screen.getByText(/rules are paused/)).toBeOnTheScreen();
});

it('says on the Bookkeeping tab that rules are paused, until dismissed', async () => {
  await renderApp({records: {autoRules: [createAutoRule()]}});
  await openTab('Bookkeeping');
  expect(screen.getByText(/rules are paused/)).toBeOnTheScreen();
  await pressControl('Dismiss');
  expect(screen.queryByText(/rules are paused/)).toBeNull();
});

it('keeps a built-in name translated when only the colour changes', async () => {
  const {store} = await renderApp();
  await openScreen('LedgerEditor', {ledgerId: 'ledger.daily'});
  await pressControl('Icon and colour');
  await pressControl('Pink', 'radio');
  await pressControl('Done');
  await pressControl('Save');
  expect(listLedgers(store)[0]).toMatchObject({name: null, color: 'pink'});
});

it('explains why the last ledger cannot be hidden', async () => {
  await renderApp({
    records: {
      ledgers: BUILT_IN_LEDGERS.slice(1).map(ledger => ({
        ...ledger,
        deleted: true,
      })),
    },
  });
  await openScreen('LedgerEditor', {ledgerId: 'ledger.daily'});
  await pressControl('Hide ledger');
  expect(screen.getByText('This is your last ledger')).toBeOnTheScreen();
});

it('brings a hidden ledger back with Undo', async () => {
  const {store} = await renderApp();
  await openScreen('LedgerEditor', {ledgerId: 'ledger.daily'});
  await pressControl('Hide ledger');
  await pressControl('Undo');
  expect(listLedgers(store)).toHaveLength(9);
});

it('reorders ledgers', async () => {
  const {store} = await renderApp();
  await openScreen('Ledgers');
  await pressControl('Reorder');
  await pressControl('Move Family up');
  expect(listLedgers(store)[0].id).toBe('ledger.family');
});

it('opens the paywall for a fourth custom ledger', async () => {
  await renderApp({
    records: {ledgers: [createLedger(), createLedger(), createLedger()]},
  });
  await openScreen('Ledgers');
  await pressControl('Add ledger');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: {feature: 'ledgers'},
  });
});

it('keeps the typed text when the user declines to discard it', async () => {
  await renderApp();
  await openScreen('LedgerEditor');
  await fillField('Name', 'Club');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Club');
});

describe('a sheet with a form', () => {
  beforeEach(async () => {
    await renderApp();
    await openScreen('Labels');
    await pressControl('Add label');
  });

  it('closes without a question while it is unchanged', async () => {
    await pressControl('Close');
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await fillField('Name', 'Sam');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('closes when the user discards the typed text', async () => {
    await fillField('Name', 'Sam');
    await pressControl('Close');
    await pressControl('Discard');
    expect(
      screen.queryByLabelText('Name', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('reads a field’s error to a screen reader', async () => {
    await pressControl('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      screen.getByRole('alert').props.children,
    );
  });
});

it('creates one ledger on a double tap', async () => {
  const {store} = await renderApp();
  await openScreen('LedgerEditor');
  await fillField('Name', 'Club');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(listLedgers(store)).toHaveLength(10);
});
