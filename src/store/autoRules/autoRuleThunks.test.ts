import {createAutoRule} from '../../../test/factories';
import {openStore} from '../../../test/openStore';
import {PremiumRequiredError} from '../../domain/premium';
import {refreshClock} from '../clockSlice';
import {selectMonthEntries} from '../records/entrySelectors';
import {saveRecords} from '../records/recordThunks';
import {selectAutoRules} from './autoRuleSelectors';
import {
  activateAutoRule,
  addAutoRule,
  deactivateAutoRule,
  runAutoRules,
  setAutoRecordingEnabled,
  updateAutoRule,
} from './autoRuleThunks';

const dailyRule = createAutoRule({
  anchorDate: '2027-03-01',
  effectiveFrom: '2027-03-01',
});

const openWithRule = (options = {}) =>
  openStore({records: {autoRules: [dailyRule]}, isPremium: true, ...options});
const listEntries = store => selectMonthEntries(store.getState(), '2027-03');
const getRule = store => selectAutoRules(store.getState())[0];

function moveToDate({store, services}, date) {
  services.clock.setTime(date);
  store.dispatch(refreshClock());
}

it('adds nothing on a second run', async () => {
  const {store} = await openWithRule();
  expect([
    store.dispatch(runAutoRules()),
    store.dispatch(runAutoRules()),
  ]).toEqual([12, 0]);
});

it('leaves 12 entries when a daily rule is edited on its twelfth day', async () => {
  const {store} = await openWithRule();
  store.dispatch(updateAutoRule(dailyRule, {amount: '9.00'}));
  store.dispatch(runAutoRules());
  expect(listEntries(store).map(entry => entry.amount)).toEqual(
    Array(12).fill('3.00'),
  );
});

it('applies an edit from tomorrow', async () => {
  const device = await openWithRule();
  device.store.dispatch(updateAutoRule(dailyRule, {amount: '9.00'}));
  moveToDate(device, '2027-03-13');
  device.store.dispatch(runAutoRules());
  expect(listEntries(device.store)[0]).toMatchObject({
    amount: '9.00',
    occurredAt: '2027-03-13T00:00:00',
  });
});

it('skips the dates on which a rule was inactive', async () => {
  const device = await openWithRule();
  const {store} = device;
  store.dispatch(deactivateAutoRule(getRule(store)));
  moveToDate(device, '2027-03-20');

  store.dispatch(activateAutoRule(getRule(store)));

  expect(
    listEntries(store)
      .slice(0, 2)
      .map(entry => entry.occurredAt),
  ).toEqual(['2027-03-20T00:00:00', '2027-03-12T00:00:00']);
});

it.each([
  ['deleted', {deleted: true}],
  ['moved to an earlier date', {occurredAt: '2027-01-05T10:00:00'}],
])(
  'does not recreate an entry that the user %s',
  async (_description, fields) => {
    const {store} = await openWithRule();
    store.dispatch(runAutoRules());
    store.dispatch(
      saveRecords({entries: [{...listEntries(store)[0], ...fields}]}),
    );
    expect(store.dispatch(runAutoRules())).toBe(0);
  },
);

it('pauses without premium', async () => {
  const {store} = await openWithRule({isPremium: false});
  expect(store.dispatch(runAutoRules())).toBe(0);
});

it('pauses while the Settings switch is off', async () => {
  const {store} = await openWithRule();
  store.dispatch(setAutoRecordingEnabled(false));
  expect(store.dispatch(runAutoRules())).toBe(0);
});

it('refuses a new rule without premium', async () => {
  const {store} = await openStore();
  expect(() => store.dispatch(addAutoRule(dailyRule))).toThrow(
    PremiumRequiredError,
  );
});
