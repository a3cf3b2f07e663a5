import {createPlan} from '../../../test/factories';
import {openStore, reopenStore} from '../../../test/openStore';
import {
  createAdHocPlan,
  createScheduledPlan,
  mergePlanRecords,
  createFixedPlan,
} from '../../../test/planFactories';
import {PremiumRequiredError} from '../../domain/premium';
import {zPlan, zPlanSlot} from '../../types/api/zod.gen';
import type {AppStore} from '../appStore';
import {saveRecords} from '../records/recordThunks';
import {selectSavingsHistory} from '../statistics/savingsStatisticsSelectors';
import type {AppThunk} from '../types';
import {selectPlanProgress, selectPlans} from './planSelectors';
import {
  addPlan,
  archivePlan,
  deletePlan,
  finishPlan,
  type PlanDraft,
  restorePlan,
  updatePlan,
  updatePlanAppearance,
} from './planThunks';
import {
  addDeposit,
  deleteDeposit,
  markOverdueSlotsDone,
  markSlotDone,
  markSlotUndone,
  updateDeposit,
} from './slotThunks';

const ARCHIVED_AT = '2027-03-12T09:00:00';
const DRAFT: PlanDraft = {
  name: 'Bike',
  icon: 'bike',
  color: 'green',
  startDate: '2027-03-10',
  baseAmount: '5.00',
  target: null,
  deadline: null,
  amounts: ['5.00', '5.00', '5.00'],
};

const createActivePlans = () => [createPlan(), createPlan(), createPlan()];
const getProgress = (store: AppStore, planId = 'plan') =>
  selectPlanProgress(store.getState(), planId);
const getSlots = (store: AppStore, planId = 'plan') =>
  store.getState().records.planSlots[planId] ?? [];

describe('creation', () => {
  it('stores a plan of 3,650 slots across a restart', async () => {
    const device = await openStore();
    const planId = device.store.dispatch(
      addPlan('fixed', {...DRAFT, amounts: Array(3650).fill('5.00')}),
    );
    const {store} = await reopenStore(device);
    expect(getProgress(store, planId)?.target).toBe('18250.00');
  });

  it('writes records that the server accepts', async () => {
    const {store} = await openStore();
    const planId = store.dispatch(addPlan('fixed', DRAFT));
    store.dispatch(markSlotDone(`${planId}:0`));
    expect(zPlan.array().parse(selectPlans(store.getState()))).toHaveLength(1);
    expect(zPlanSlot.array().parse(getSlots(store, planId))).toHaveLength(3);
  });

  it('refuses a total above the maximum amount', async () => {
    const {store} = await openStore();
    expect(() =>
      store.dispatch(
        addPlan('flexible', {...DRAFT, amounts: ['999999999.99', '0.01']}),
      ),
    ).toThrow(/totalling at most/);
  });
});

describe('the free limit', () => {
  it('refuses a fourth active plan', async () => {
    const {store} = await openStore({records: {plans: createActivePlans()}});
    expect(() => store.dispatch(addPlan('fixed', DRAFT))).toThrow(
      PremiumRequiredError,
    );
  });

  it('allows a fourth active plan with premium', async () => {
    const {store} = await openStore({
      records: {plans: createActivePlans()},
      isPremium: true,
    });
    store.dispatch(addPlan('fixed', DRAFT));
    expect(selectPlans(store.getState())).toHaveLength(4);
  });

  it('does not count a complete plan', async () => {
    const {store} = await openStore({
      records: mergePlanRecords(
        createFixedPlan({doneCount: 3}),
        createAdHocPlan({id: 'a'}),
        createAdHocPlan({id: 'b'}),
      ),
    });
    store.dispatch(addPlan('fixed', DRAFT));
    expect(selectPlans(store.getState())).toHaveLength(4);
  });

  it('refuses to restore beside three active plans', async () => {
    const {store} = await openStore({
      records: createFixedPlan({doneCount: 3, archivedAt: ARCHIVED_AT}),
    });
    store.dispatch(saveRecords({plans: createActivePlans()}));
    expect(() => store.dispatch(restorePlan('plan'))).toThrow(
      PremiumRequiredError,
    );
  });
});

describe('editing', () => {
  it('reuses slot ids and deletes surplus slots', async () => {
    const {store} = await openStore({records: createFixedPlan()});
    store.dispatch(updatePlan('plan', {...DRAFT, amounts: ['7.00', '7.00']}));
    expect(
      getSlots(store).map(({id, amount, deleted}) => [id, amount, deleted]),
    ).toEqual([
      ['plan:0', '7.00', false],
      ['plan:1', '7.00', false],
      ['plan:2', '5.00', true],
    ]);
  });

  it('revives deleted slots when the schedule grows again', async () => {
    const {store} = await openStore({records: createFixedPlan()});
    store.dispatch(updatePlan('plan', {...DRAFT, amounts: ['5.00']}));
    store.dispatch(updatePlan('plan', DRAFT));
    expect(getProgress(store)?.target).toBe('15.00');
  });

  it('writes no slot on a rename, which would undo a tick on another phone', async () => {
    const {store} = await openStore({records: createFixedPlan()});
    const slots = getSlots(store);
    store.dispatch(updatePlan('plan', DRAFT));
    expect(getSlots(store)).toBe(slots);
  });

  it('refuses a schedule change once a slot is done', async () => {
    const {store} = await openStore({records: createFixedPlan({doneCount: 1})});
    expect(() => store.dispatch(updatePlan('plan', DRAFT))).toThrow(
      /has done slots/,
    );
  });

  it('renames a plan with done slots', async () => {
    const {store} = await openStore({records: createFixedPlan({doneCount: 1})});
    store.dispatch(updatePlanAppearance('plan', DRAFT));
    expect(getProgress(store)?.plan.name).toBe('Bike');
  });

  it('hides the deposits of a deleted plan without changing its slots', async () => {
    const {store} = await openStore({records: createFixedPlan({doneCount: 2})});
    const slots = getSlots(store);
    store.dispatch(deletePlan('plan'));
    expect(selectSavingsHistory(store.getState(), null).deposits).toEqual([]);
    expect(getSlots(store)).toBe(slots);
  });
});

describe('slots', () => {
  it('marks a later slot done without changing the amount of today', async () => {
    const {store} = await openStore({
      records: createScheduledPlan({mode: 'day365', baseAmount: '1.00'}),
    });
    store.dispatch(markSlotDone('plan:199'));
    expect(getProgress(store)).toMatchObject({
      savedAmount: '200.00',
      todayAmount: '1.00',
    });
  });

  it('keeps the time of a slot that is already done', async () => {
    const {store} = await openStore({records: createFixedPlan({doneCount: 1})});
    store.dispatch(markSlotDone('plan:0'));
    expect(getSlots(store)[0]?.doneAt).toBe('2027-03-10T08:00:00');
  });

  it('marks the overdue slots done today, on their own due dates', async () => {
    const {store} = await openStore({records: createFixedPlan()});
    store.dispatch(markOverdueSlotsDone('plan'));
    expect(
      getSlots(store).map(({dueDate, doneAt}) => [dueDate, doneAt]),
    ).toEqual([
      ['2027-03-10', '2027-03-12T12:40:00'],
      ['2027-03-11', '2027-03-12T12:40:00'],
      ['2027-03-12', null],
    ]);
  });

  it('makes a complete plan active when a slot is undone', async () => {
    const {store} = await openStore({records: createFixedPlan({doneCount: 3})});
    store.dispatch(markSlotUndone('plan:1'));
    expect(getProgress(store)?.status).toBe('active');
  });

  it('recalculates only the plan that changed', async () => {
    const {store} = await openStore({
      records: mergePlanRecords(
        createFixedPlan(),
        createFixedPlan({id: 'other'}),
      ),
    });
    const otherProgress = getProgress(store, 'other');
    store.dispatch(markSlotDone('plan:0'));
    expect(getProgress(store, 'other')).toBe(otherProgress);
  });
});

describe('ad-hoc deposits', () => {
  const records = createAdHocPlan({}, [['2027-03-01', '10.00', 'Gift']]);

  it('adds a done slot on the chosen day', async () => {
    const {store} = await openStore({records});
    store.dispatch(addDeposit('plan', {amount: '2.50', date: '2027-03-05'}));
    expect(zPlanSlot.parse(getSlots(store)[1])).toMatchObject({
      index: 1,
      done: true,
      doneAt: '2027-03-05T12:40:00',
    });
  });

  it('keeps the time and the note when the amount changes', async () => {
    const {store} = await openStore({records});
    store.dispatch(updateDeposit('plan:0', {amount: '12.00'}));
    expect(getSlots(store)).toMatchObject([
      {amount: '12.00', doneAt: '2027-03-01T08:00:00', note: 'Gift'},
    ]);
  });

  it('refuses a deposit that takes the total above the maximum amount', async () => {
    const {store} = await openStore({records});
    expect(() =>
      store.dispatch(addDeposit('plan', {amount: '999999990.00'})),
    ).toThrow(/total within/);
  });

  it('finishes by setting the target to the saved amount', async () => {
    const {store} = await openStore({records});
    store.dispatch(finishPlan('plan'));
    expect(getProgress(store)).toMatchObject({
      status: 'complete',
      target: '10.00',
    });
  });

  it('refuses a deposit into a scheduled plan', async () => {
    const {store} = await openStore({records: createFixedPlan()});
    expect(() => store.dispatch(addDeposit('plan', {amount: '1.00'}))).toThrow(
      /mode=fixed/,
    );
  });
});

describe('the archive', () => {
  it('refuses an active plan', async () => {
    const {store} = await openStore({records: createFixedPlan({doneCount: 2})});
    expect(() => store.dispatch(archivePlan('plan'))).toThrow(
      /expected complete/,
    );
  });

  it.each<[string, AppThunk<unknown>]>([
    ['markSlotDone', markSlotDone('plan:0')],
    ['markSlotUndone', markSlotUndone('plan:0')],
    ['markOverdueSlotsDone', markOverdueSlotsDone('plan')],
    ['updatePlan', updatePlan('plan', DRAFT)],
    ['updatePlanAppearance', updatePlanAppearance('plan', DRAFT)],
    ['addDeposit', addDeposit('free', {amount: '1.00'})],
    ['updateDeposit', updateDeposit('free:0', {amount: '1.00'})],
    ['deleteDeposit', deleteDeposit('free:0')],
    ['finishPlan', finishPlan('free')],
  ])('refuses %s', async (_name, thunk) => {
    const {store} = await openStore({
      records: mergePlanRecords(
        createFixedPlan({doneCount: 3, archivedAt: ARCHIVED_AT}),
        createAdHocPlan({id: 'free', target: '5.00', archivedAt: ARCHIVED_AT}, [
          ['2027-03-01', '5.00'],
        ]),
      ),
    });
    expect(() => store.dispatch(thunk)).toThrow(/archived and read-only/);
  });
});
