import {times} from 'lodash-es';
import {addDays} from '../../../src/domain/dates';
import type {PlanMode, RecordBatch} from '../../../src/types/records';
import {
  createAdHocPlan,
  createScheduledPlan,
  mergePlanRecords,
} from '../../planFactories';
import type {Scene} from '../scene';
import {
  fillField,
  type GetText,
  openRoute,
  pressControl,
  runSteps,
  type Step,
} from '../steps';

const TODAY = '2027-03-12';
const sample = {sample: true};

const scrollToText =
  (getText: GetText): Step =>
  (page, {t}) =>
    page
      .getByText(getText(t), {exact: true})
      .last()
      .evaluate(element => element.scrollIntoView());

function createEditorScene(
  name: string,
  mode: PlanMode,
  ...steps: Step[]
): Scene {
  return {
    name: `create-${name}`,
    prepare: runSteps(openRoute('PlanEditor', {mode}), ...steps),
  };
}

function createDetailScene(
  name: string,
  records: RecordBatch,
  ...steps: Step[]
): Scene {
  const planId = records.plans?.[0]?.id;
  return {
    name: `detail-${name}`,
    records,
    prepare: runSteps(openRoute('PlanDetail', {planId}), ...steps),
  };
}

const fillGoal = (text: string): Step =>
  fillField(t => t('savings.editor.goal'), text);
const submitPlan = pressControl(t => t('savings.createPlan'));
const scrollToPreview = scrollToText(t => t('savings.editor.preview'));
const openSeriesForm = pressControl(t => t('savings.editor.fill'));
const openMenu = pressControl(t => t('common.actions.more'));

const overdue = createScheduledPlan(
  {mode: 'day365', baseAmount: '1.00'},
  {name: 'House deposit', startDate: addDays(TODAY, -106), doneCount: 99},
);
const week52 = createScheduledPlan(
  {mode: 'week52', baseAmount: '10.00'},
  {
    name: 'Japan trip',
    color: 'teal',
    startDate: addDays(TODAY, -72),
    doneCount: 9,
  },
);
const twelve = createScheduledPlan(
  {mode: 'twelve', target: '1000.00'},
  {
    id: 'twelve',
    name: 'Christmas',
    icon: 'gift-outline',
    color: 'indigo',
    startDate: '2026-12-01',
    doneCount: 4,
  },
);
const flexible = createScheduledPlan(
  {
    mode: 'flexible',
    amounts: ['5.00', '7.50', '20.00', '5.00', '12.00', '40.00', '8.00'],
  },
  {
    id: 'flexible',
    name: 'Concert tickets',
    icon: 'music',
    color: 'orange',
    startDate: '2027-03-15',
  },
);
const random = createScheduledPlan(
  {mode: 'random', target: '1000.00', periodCount: 30, seed: 7},
  {
    id: 'random',
    name: 'New phone',
    icon: 'cellphone',
    color: 'pink',
    startDate: '2027-03-03',
    doneCount: 9,
  },
);
const createFixedPlan = (
  doneCount: number,
): ReturnType<typeof createScheduledPlan> =>
  createScheduledPlan(
    {mode: 'fixed', baseAmount: '12.00', periodCount: 20},
    {
      id: 'fixed',
      name: 'New bike',
      icon: 'bike',
      color: 'green',
      startDate: addDays(TODAY, -19),
      doneCount,
    },
  );
const free = createAdHocPlan(
  {id: 'free', name: 'Just in case', color: 'grey'},
  [
    ['2027-02-20', '40.00'],
    ['2027-03-11', '25.00'],
  ],
);
const anywhere = createAdHocPlan(
  {
    mode: 'anywhere',
    target: '300.00',
    color: 'purple',
    startDate: '2027-03-01',
  },
  [
    ['2027-03-02', '35.00', 'Cooked at home'],
    ['2027-03-08', '5.00'],
    ['2027-03-11', '120.00', 'Sold old books'],
  ],
);
const flexSave = createAdHocPlan(
  {
    id: 'flexSave',
    mode: 'flexSave',
    name: 'Laptop',
    icon: 'laptop',
    target: '1000.00',
    startDate: '2027-02-01',
    deadline: '2027-04-10',
  },
  times(4, index => [addDays('2027-02-08', index * 7), '100.00']),
);
const largest = createScheduledPlan(
  {mode: 'fixed', baseAmount: '273972.60', periodCount: 3650},
  {
    name: 'A very long name for a plan that takes ten years to complete',
    startDate: addDays(TODAY, -3400),
    doneCount: 3395,
  },
);

export const scenes: Scene[] = [
  {name: 'tab-empty'},
  {name: 'tab-sample', options: sample},
  {
    name: 'tab-states',
    records: mergePlanRecords(twelve, flexible, createFixedPlan(20)),
  },
  {name: 'tab-ad-hoc', records: mergePlanRecords(free, flexSave, random)},
  {name: 'tab-largest', records: largest},
  {
    name: 'tab-deposited',
    options: sample,
    prepare: pressControl(t =>
      t('savings.card.depositInto', {amount: '$119.00', name: 'House deposit'}),
    ),
  },
  {
    name: 'tab-premium-required',
    options: sample,
    prepare: pressControl(t => t('savings.newPlan')),
  },
  {name: 'tab-mode-picker', prepare: openRoute('PlanModePicker')},

  createEditorScene(
    'day365',
    'day365',
    fillField(t => t('savings.editor.baseAmount'), '1'),
  ),
  createEditorScene(
    'week52',
    'week52',
    fillField(t => t('savings.editor.orGoal'), '5000'),
  ),
  createEditorScene('twelve', 'twelve', fillGoal('1000')),
  createEditorScene(
    'fixed-invalid',
    'fixed',
    fillField(t => t('savings.editor.dayCount'), '4000'),
    submitPlan,
  ),
  createEditorScene('flexible-empty', 'flexible'),
  createEditorScene('flexible-fill', 'flexible', openSeriesForm),
  createEditorScene(
    'flexible',
    'flexible',
    openSeriesForm,
    fillField(t => t('savings.editor.firstAmount'), '5'),
    fillField(t => t('savings.editor.increase'), '0.5'),
    openSeriesForm,
  ),
  createEditorScene('random', 'random', fillGoal('1000'), scrollToPreview),
  createEditorScene('random-refused', 'random', fillGoal('31'), submitPlan),
  createEditorScene('free', 'free'),
  createEditorScene('anywhere', 'anywhere', fillGoal('300')),
  createEditorScene('flex-save', 'flexSave', fillGoal('600')),

  {
    name: 'detail-calendar',
    options: sample,
    prepare: openRoute('PlanDetail', {planId: 'house'}),
  },
  createDetailScene('overdue', overdue),
  createDetailScene(
    'grid',
    overdue,
    pressControl(t => t('savings.detail.grid'), 'radio'),
    scrollToText(t => t('savings.streak')),
  ),
  createDetailScene('week52', week52),
  createDetailScene('twelve', twelve),
  createDetailScene('slot-done', random, page =>
    page.getByRole('checkbox', {checked: false}).first().click(),
  ),
  createDetailScene('not-started', flexible),
  createDetailScene('random', random),
  createDetailScene('largest', largest),
  createDetailScene('free', free),
  createDetailScene('no-deposits', createAdHocPlan()),
  createDetailScene('anywhere', anywhere),
  createDetailScene('flex-save', flexSave),
  createDetailScene('deadline-passed', {
    ...flexSave,
    plans: [{...flexSave.plans[0], deadline: '2027-03-05'}],
  }),
  createDetailScene(
    'edit-flex-save',
    flexSave,
    openMenu,
    pressControl(t => t('savings.menu.edit')),
  ),
  createDetailScene(
    'add-deposit',
    anywhere,
    pressControl(t => t('savings.deposit.add')),
  ),
  createDetailScene('edit-deposit', free, page =>
    page.getByText('+$25.00').click(),
  ),
  createDetailScene(
    'deposit-refused',
    createAdHocPlan({}, [[TODAY, '999999999.00']]),
    pressControl(t => t('savings.deposit.add')),
    pressControl(t => t('common.actions.save')),
  ),
  createDetailScene('menu', anywhere, openMenu),
  createDetailScene(
    'edit-locked',
    overdue,
    openMenu,
    pressControl(t => t('savings.menu.edit')),
  ),
  createDetailScene(
    'celebration',
    createFixedPlan(19),
    pressControl(t => t('savings.detail.deposit', {amount: '$12.00'})),
    page => page.getByRole('dialog').waitFor(),
  ),
  createDetailScene('complete', createFixedPlan(20)),
  {
    name: 'detail-missing',
    prepare: openRoute('PlanDetail', {planId: 'deleted'}),
  },

  {name: 'archive-empty', prepare: openRoute('PlanArchive')},
  {name: 'archive-list', options: sample, prepare: openRoute('PlanArchive')},
  {
    name: 'archive-detail',
    options: sample,
    prepare: openRoute('PlanDetail', {planId: 'bike'}),
  },
];
