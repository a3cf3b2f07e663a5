import {screen} from '@testing-library/react-native';
import {listDatabaseRecords, type TestDevice} from '../../../test/openStore';
import {createAdHocPlan} from '../../../test/planFactories';
import {receiveRecords} from '../../../test/receiveRecords';
import {
  fillField,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const RECORDS = createAdHocPlan({mode: 'anywhere'}, [
  ['2027-03-01', '3.00', 'Coins'],
]);
const [PLAN] = RECORDS.plans;
const [DEPOSIT] = RECORDS.planSlots;

let phone: TestDevice;

const getDeposit = () => listDatabaseRecords(phone).planSlots[0];
const receivePlanDeletion = () =>
  receiveRecords(phone, {plans: [{...PLAN, deleted: true}]});

beforeEach(async () => {
  phone = await renderApp({records: RECORDS});
  await openScreen('PlanDetail', {planId: 'plan'});
});

describe('the sheet of a stored deposit', () => {
  beforeEach(() => pressControl(/Coins/));

  it('keeps a synced amount and date when the note is edited', async () => {
    const fields = {amount: '7.00', doneAt: '2027-03-05T08:00:00'};
    await receiveRecords(phone, {planSlots: [{...DEPOSIT, ...fields}]});
    await fillField('Note', 'Refund');
    await pressControl('Save');
    expect(getDeposit()).toMatchObject({...fields, note: 'Refund'});
  });

  it('keeps a synced note when the amount is edited', async () => {
    await receiveRecords(phone, {planSlots: [{...DEPOSIT, note: 'Gift'}]});
    await pressControl('8');
    await pressControl('Save');
    expect(getDeposit()).toMatchObject({amount: '8.00', note: 'Gift'});
  });

  it('restores the deposit that a sync deleted', async () => {
    await receiveRecords(phone, {planSlots: [{...DEPOSIT, deleted: true}]});
    await pressControl('8');
    await pressControl('Save');
    expect(screen.getByLabelText('Saved $8.00')).toBeOnTheScreen();
  });

  it('restores the plan that a sync deleted', async () => {
    await receivePlanDeletion();
    await pressControl('8');
    await pressControl('Save');
    expect(screen.getByLabelText('Saved $8.00')).toBeOnTheScreen();
  });
});

describe('the sheet of a new deposit', () => {
  beforeEach(async () => {
    await pressControl('Add deposit');
    await pressControl('8');
  });

  it('restores the plan that a sync deleted, and reports that', async () => {
    await receivePlanDeletion();
    await pressControl('Save');
    expect(screen.getByLabelText('Saved $11.00')).toBeOnTheScreen();
    expect(screen.getByText(/Rainy day had been deleted/)).toBeOnTheScreen();
  });

  it('deletes the restored plan again on Undo', async () => {
    await receivePlanDeletion();
    await pressControl('Save');
    await pressControl('Undo');
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });

  it('keeps the amount when a sync archived the plan', async () => {
    const archivedAt = '2027-03-12T09:00:00';
    await receiveRecords(phone, {plans: [{...PLAN, archivedAt}]});
    await pressControl('Save');
    expect(screen.getByText(/This plan is archived/)).toBeOnTheScreen();
    expect(screen.getByText('$8')).toBeOnTheScreen();
  });
});

it('saves a name typed in the editor of a plan that a sync deleted', async () => {
  await openScreen('PlanEditor', {planId: 'plan'});
  await fillField('Name', 'Tandem');
  await receivePlanDeletion();
  await pressControl('Save');
  expect(screen.getByRole('heading', {name: 'Tandem'})).toBeOnTheScreen();
});

it('refuses a menu action on a plan that a sync deleted', async () => {
  await pressControl('More');
  await receivePlanDeletion();
  await pressControl(/^Finish plan/);
  expect(screen.getByText(/^This was deleted/)).toBeOnTheScreen();
});
