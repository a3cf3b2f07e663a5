import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPlan} from '../../../test/factories';
import type {TestDevice} from '../../../test/openStore';
import {
  createAdHocPlan,
  createScheduledPlan,
  createFixedPlan,
} from '../../../test/planFactories';
import {
  fillField,
  openScreen,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {sumAmounts} from '../../domain/money';
import {selectPlanProgresses} from '../../store/plans/planSelectors';
import {deletePlan} from '../../store/plans/planThunks';
import type {RecordBatch} from '../../types/records';

const createDay365 = () =>
  createScheduledPlan({mode: 'day365', baseAmount: '1.00'});

const listSlotAmounts = ({store}: TestDevice) =>
  selectPlanProgresses(store.getState())[0]?.undoneSlots.map(
    slot => slot.amount,
  ) ?? [];
const listCellLabels = (role: string) =>
  screen
    .getAllByRole(role, {name: /^Day \d+, /})
    .map(cell => cell.props['aria-label']);

async function openNewPlanForm(modeTitle: RegExp) {
  const device = await renderApp();
  await pressControl('Create plan');
  await pressControl(modeTitle);
  return device;
}

async function openPlan(records: RecordBatch) {
  const device = await renderApp({records});
  await openScreen('PlanDetail', {planId: 'plan'});
  return device;
}

async function chooseMenuItem(title: string) {
  await pressControl('More');
  await pressControl(new RegExp(`^${title}`));
}

describe('acceptance', () => {
  it('acceptance check 2: previews 66,795.00 for day365 with base 1, and asks for 1.00 today', async () => {
    await openNewPlanForm(/^365-day/);
    await fillField('Base amount', '1');
    expect(screen.getByLabelText('Total $66,795.00')).toBeOnTheScreen();

    await pressControl('Create plan');
    expect(
      screen.getByRole('button', {name: 'Deposit $1.00'}),
    ).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByText('Today $1.00')).toBeOnTheScreen();
  });

  it('acceptance check 3: has 60.00 saved and asks for 40.00 after weeks 1–3 of week52 with base 10', async () => {
    await openPlan(
      createScheduledPlan(
        {mode: 'week52', baseAmount: '10.00'},
        {startDate: '2027-02-19'},
      ),
    );
    await pressControl(/^Week 1,/, 'checkbox');
    await pressControl(/^Week 2,/, 'checkbox');
    await pressControl(/^Week 3,/, 'checkbox');
    expect(screen.getByLabelText('Saved $60.00')).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByText('Today $40.00')).toBeOnTheScreen();
  });

  it('acceptance check 4: saves 30 random slots that sum to exactly 1,000.00', async () => {
    const device = await openNewPlanForm(/^Random deposit/);
    await fillField('Goal', '1000');
    await fillField('Number of days', '30');
    await pressControl('Create plan');
    expect(listSlotAmounts(device)).toHaveLength(30);
    expect(sumAmounts(listSlotAmounts(device))).toBe('1000.00');
  });

  it('acceptance check 5: lists an archived plan in Archive, with slots that cannot be edited', async () => {
    await renderApp({records: createFixedPlan({doneCount: 3})});
    await pressControl('Archive Rainy day');
    fireEvent.press(screen.getByLabelText('Archive'));
    await pressControl(/Archived 12 Mar/);
    await pressControl(/^Day 1,/, 'checkbox');
    expect(
      screen.getAllByRole('checkbox', {checked: true, disabled: true}),
    ).toHaveLength(3);
  });
});

describe('the Savings tab', () => {
  it('deposits once on a double tap', async () => {
    const {services} = await renderApp({records: createDay365()});
    // The guard reads the real clock, which a slow render would advance.
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await pressControl(/^Deposit \$/);
    await pressControl(/^Deposit \$/);
    now.mockRestore();
    expect(screen.getByLabelText('Total saved $1.00')).toBeOnTheScreen();
    expect(services.haptics.triggered).toEqual(['selection']);
  });

  it('undoes a deposit', async () => {
    await renderApp({records: createDay365()});
    await pressControl(/^Deposit \$/);
    expect(screen.getByText('Today is done')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByLabelText('Total saved $0.00')).toBeOnTheScreen();
  });

  it('adds a one-tap amount to an anywhere plan', async () => {
    await renderApp({records: createAdHocPlan({mode: 'anywhere'})});
    await pressControl('Deposit $5.00 into Rainy day');
    expect(screen.getByLabelText('Total saved $5.00')).toBeOnTheScreen();
  });

  it('continues to the mode picker after premium is bought for a fourth plan', async () => {
    await renderApp({
      records: {plans: [createPlan(), createPlan(), createPlan()]},
    });
    await pressControl('New plan');
    await pressControl(/^Subscribe/);
    await pressControl('Continue');
    expect(screen.getByText('How do you want to save?')).toBeOnTheScreen();
  });
});

describe('the plan form', () => {
  it('fills the base amount from a goal', async () => {
    await openNewPlanForm(/^52-week/);
    await fillField('Or set a goal', '5000');
    expect(screen.getByLabelText('Base amount')).toHaveDisplayValue('3.63');
  });

  it('keeps what was typed when it refuses a value', async () => {
    await openNewPlanForm(/^Random deposit/);
    await fillField('Goal', '31');
    await pressControl('Create plan');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /nearest that works is 30\.00/,
    );
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('31');
  });

  it('saves the reshuffled preview of a random plan', async () => {
    const device = await openNewPlanForm(/^Random deposit/);
    await fillField('Goal', '900');
    const firstLabels = listCellLabels('group');
    await pressControl('Reshuffle');
    const labels = listCellLabels('group');
    await pressControl('Create plan');
    expect(labels).not.toEqual(firstLabels);
    expect(listSlotAmounts(device)).toEqual(
      labels.map(label => label.split('$')[1]),
    );
  });

  it('saves a filled and edited flexible list', async () => {
    const device = await openNewPlanForm(/^Flexible deposit/);
    await pressControl('Fill the list');
    await fillField('First amount', '5');
    await fillField('Daily increase (optional)', '1');
    await fillField('Number of days', '3');
    await pressControl('Fill the list');
    await pressControl(/^Day 2,/);
    await pressControl('Delete');
    await pressControl('Add a day');
    await pressControl('9');
    await pressControl('Save');
    await pressControl('Create plan');
    expect(listSlotAmounts(device)).toEqual(['5.00', '7.00', '9.00']);
  });

  it('edits a schedule without done slots', async () => {
    await openPlan(createFixedPlan());
    await chooseMenuItem('Edit plan');
    await fillField('Number of days', '2');
    await pressControl('Save');
    expect(screen.getByText('of $10.00')).toBeOnTheScreen();
  });

  it('edits only the appearance once a slot is done', async () => {
    await openPlan(createFixedPlan({doneCount: 1}));
    await chooseMenuItem('Edit plan');
    expect(screen.queryByLabelText('Daily amount')).toBeNull();
    await fillField('Name', 'Tandem');
    await pressControl('Save');
    expect(screen.getByRole('heading', {name: 'Tandem'})).toBeOnTheScreen();
  });
});

describe('plan detail', () => {
  it.each([
    ['Grid', 60],
    ['Calendar', 20],
  ])(
    're-renders only the changed slot and the totals in the %s of 365 slots',
    async (view, cellCount) => {
      await openPlan(createDay365());
      await pressControl(view, 'radio');
      // A host element gets a new props object exactly when its component renders.
      const listCellProps = () =>
        screen.getAllByRole('checkbox').map(cell => cell.props);
      const previousProps = listCellProps();

      await pressControl(/^Day 5,/, 'checkbox');

      const renderedProps = listCellProps().filter(
        props => !previousProps.includes(props),
      );
      expect(previousProps).toHaveLength(cellCount);
      expect(renderedProps.map(props => props.accessibilityLabel)).toEqual([
        'Day 5, 16 Mar, $5.00',
      ]);
      expect(screen.getByLabelText('Saved $5.00')).toBeOnTheScreen();
    },
  );

  it('marks the overdue slots done', async () => {
    await openPlan(createFixedPlan());
    expect(screen.getByText('2 missed · $10.00')).toBeOnTheScreen();
    await pressControl('Catch up');
    expect(screen.getByText('On track')).toBeOnTheScreen();
  });

  it('celebrates completion and offers to archive', async () => {
    const {services} = await openPlan(createFixedPlan({doneCount: 2}));
    await pressControl('Deposit $5.00');
    await screen.findByText('You did it!');
    expect(services.haptics.triggered).toEqual(['success']);
    await pressControl('Archive plan');
    expect(screen.getByText('Archived 12 Mar')).toBeOnTheScreen();
  });

  it('restores an archived plan', async () => {
    await openPlan(
      createFixedPlan({doneCount: 3, archivedAt: '2027-03-12T09:00:00'}),
    );
    await pressControl('Restore plan');
    await pressControl(/^Day 3,/, 'checkbox');
    expect(
      screen.getByRole('button', {name: 'Deposit $5.00'}),
    ).toBeOnTheScreen();
  });

  it('undoes the deletion of a plan', async () => {
    await openPlan(createFixedPlan({doneCount: 1}));
    await chooseMenuItem('Delete plan');
    expect(screen.getByText('Start your first plan')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByLabelText('Total saved $5.00')).toBeOnTheScreen();
  });

  it('says so when its plan is deleted elsewhere', async () => {
    const {store} = await openPlan(createFixedPlan());
    await act(async () => store.dispatch(deletePlan('plan')));
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });

  it('prefills the keypad of a free plan with the last amount', async () => {
    await openPlan(
      createAdHocPlan({}, [
        ['2027-03-01', '3.00'],
        ['2027-03-02', '12.50'],
      ]),
    );
    await pressControl('Add deposit');
    await pressControl('Save');
    expect(screen.getByLabelText('Saved $28.00')).toBeOnTheScreen();
  });

  it('edits the amount and the note of a deposit', async () => {
    await openPlan(
      createAdHocPlan({mode: 'anywhere'}, [['2027-03-01', '3.00', 'Coins']]),
    );
    await pressControl(/Coins/);
    await pressControl('8');
    await fillField('Note', 'Refund');
    await pressControl('Save');
    expect(screen.getByRole('button', {name: /Refund/})).toHaveTextContent(
      /\+\$8\.00/,
    );
  });

  it('deletes a deposit', async () => {
    await openPlan(createAdHocPlan({}, [['2027-03-01', '3.00']]));
    await pressControl(/1 Mar/);
    await pressControl('Delete');
    expect(screen.getByLabelText('Saved $0.00')).toBeOnTheScreen();
  });
});
