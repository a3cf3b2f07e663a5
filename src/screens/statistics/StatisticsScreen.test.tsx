import {Skia} from '@shopify/react-native-skia';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createCategory,
  createEntry,
  createLabel,
} from '../../../test/factories';
import {createScheduledPlan} from '../../../test/planFactories';
import {
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {navigationRef} from '../../navigation/navigationRef';
import {saveRecords} from '../../store/records/recordThunks';
import type {RecordBatch} from '../../types/records';

const WEEK_FILTER = {
  startDate: '2027-03-08',
  endDate: '2027-03-14',
  ledgerId: 'ledger.daily',
  type: 'expense',
};

const RECORDS = {
  ...createScheduledPlan(
    {mode: 'day365', baseAmount: '1.00'},
    {startDate: '2027-02-28', doneCount: 11},
  ),
  categories: [
    createCategory({id: 'coffee', parentId: 'category.expense.food'}),
  ],
  labels: [createLabel({id: 'sam'})],
  entries: [
    createEntry({
      id: 'lunch',
      amount: '30.00',
      note: 'Lunch',
      labelIds: ['sam'],
    }),
    createEntry({categoryId: 'coffee', occurredAt: '2027-03-11T09:00:00'}),
    createEntry({amount: '80.00', occurredAt: '2027-03-02T09:00:00'}),
    createEntry({amount: '200.00', occurredAt: '2027-01-20T09:00:00'}),
    createEntry({amount: '5.00', ledgerId: 'ledger.work'}),
  ],
};

async function openStatistics(records: RecordBatch = RECORDS) {
  const device = await renderApp({records});
  await openTab('Statistics');
  return device;
}

function getChart() {
  return screen.getByRole('adjustable', {name: /Total \S+\. Largest/});
}

async function layOutChart() {
  fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width: 320}}});
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Bookkeeping', ['$40.00', '$120.00', '$320.00']],
  ['Savings', ['$30.00', '$65.00', '$66.00']],
])(
  'draws %s for every period as a line and as bars',
  async (subject, totals) => {
    await openStatistics();
    await pressControl(subject, 'radio');
    await layOutChart();
    for (const [index, unit] of ['Week', 'Month', 'Year'].entries()) {
      await pressControl(unit, 'radio');
      for (const kind of ['Line chart', 'Bar chart']) {
        await pressControl(kind, 'radio');
        expect(getChart()).toHaveAccessibleName(
          new RegExp(`^${kind} .* Total \\${totals[index]}\\.`),
        );
      }
    }
  },
);

it('states the change from the same days of the previous week', async () => {
  await openStatistics();
  expect(
    screen.getByLabelText('Down 50% from the same days last week'),
  ).toBeOnTheScreen();
});

it('steps to the previous week', async () => {
  await openStatistics();
  await pressControl('Previous week');
  expect(getChart()).toHaveAccessibleName(/1–7 Mar\. Total \$80\.00/);
});

it('adds up all ledgers on request', async () => {
  await openStatistics();
  await pressControl('Ledger: Daily');
  await pressControl('All ledgers', 'radio');
  expect(getChart()).toHaveAccessibleName(/Total \$45\.00/);
});

it('shows a negative balance', async () => {
  await openStatistics();
  await pressControl('Show: Expense');
  await pressControl('Balance', 'radio');
  expect(getChart()).toHaveAccessibleName(/Total −\$40\.00/);
});

it('lets a screen reader step through the points', async () => {
  await openStatistics();
  fireEvent(getChart(), 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });
  expect(getChart()).toHaveAccessibilityValue({text: /Thu 11 Mar \$10\.00/});
});

it('opens the subcategories of a category, and then their entries', async () => {
  await openStatistics();
  await pressControl(/^Food, \$40\.00, 100%/);
  await pressControl(/^Coffee, \$10\.00, 25%/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Search',
    params: {title: 'Coffee', filter: {...WEEK_FILTER, categoryId: 'coffee'}},
  });
});

it('opens the entries without a label', async () => {
  await openStatistics();
  await pressControl(/^No label, \$10\.00, 25%/);
  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
    filter: {...WEEK_FILTER, missingLabelKind: 'member'},
  });
});

it('opens one of the largest entries in the editor', async () => {
  await openStatistics();
  await pressControl(/Lunch/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'EntryEditor',
    params: {entryId: 'lunch'},
  });
});

it('replaces the empty state with a chart when an entry arrives', async () => {
  const {store} = await openStatistics({});
  expect(screen.getByText('No expenses in this period')).toBeOnTheScreen();
  act(() => {
    store.dispatch(saveRecords({entries: [createEntry()]}));
  });
  await flushUpdates();
  expect(getChart()).toHaveAccessibleName(/Total \$10\.00/);
});

it('reports a chart that fails, and keeps the rest of the screen', async () => {
  const {services} = await openStatistics();
  const captureError = jest.spyOn(services.crashReporter, 'captureError');
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(Skia.Path, 'MakeFromSVGString').mockReturnValue(null);
  await layOutChart();
  expect(screen.getByText(/This chart could not be drawn/)).toBeOnTheScreen();
  expect(
    screen.getByRole('img', {name: 'Pie chart of Categories: Food 100%.'}),
  ).toBeOnTheScreen();
  expect(captureError).toHaveBeenCalledWith(
    new Error('svgPath is not valid SVG path data'),
  );
});
