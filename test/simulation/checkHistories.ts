import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {ACTIONS} from './actions';
import {PHONE_COUNT, Simulation, waitForMicrotasks} from './Simulation';

const actionNames = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...actionNames.map(name => ({
      weight: ACTIONS[name].weight,
      arbitrary: fc.constant(name),
    })),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  index: fc.nat(999),
  value: fc.nat(999),
  /** A sync run takes a few hundred microtasks, so the next step can interrupt it anywhere. */
  microtaskCount: fc.oneof(fc.nat(20), fc.nat(300)),
});

const convergenceProperty = fc.asyncProperty(
  fc.array(stepArbitrary, {maxLength: 120, size: 'max'}),
  fc.array(fc.nat(60), {minLength: 1, maxLength: 20}),
  async (steps, latencies) => {
    const simulation = new Simulation(latencies);
    await simulation.start();
    for (const {actionName, phoneIndex, microtaskCount, ...input} of steps) {
      const phone = simulation.phones[phoneIndex]!;
      await ACTIONS[actionName].run({simulation, phone, ...input});
      await waitForMicrotasks(microtaskCount);
    }
    await simulation.settle();
    await simulation.assertConverged();
    // Lets redux-persist's timers finish, which releases the history's stores.
    await sleep(0);
  },
);

/** Rejects with the shortest failing history that shrinking finds. */
export function checkHistories(
  historyCount: number,
  seed: number,
): Promise<void> {
  return fc.assert(convergenceProperty, {
    numRuns: historyCount,
    seed,
    unbiased: true,
  });
}
