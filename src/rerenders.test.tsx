import {act, screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import {openBookkeeping} from '../test/bookkeepingActions';
import {createEntry} from '../test/factories';
import {createScheduledPlan} from '../test/planFactories';
import {
  fillField,
  openScreen,
  openTab,
  pressControl,
  renderApp,
} from '../test/renderApp';
import {duplicateEntry} from './store/entries/entryThunks';

/** A host element receives a new props object whenever its component renders. */
async function checkRerender(
  element: ReactTestInstance,
  interact: () => Promise<unknown>,
): Promise<boolean> {
  const {props} = element;
  await interact();
  return element.props !== props;
}

function getControl(name: string | RegExp, role = 'button') {
  return screen.getByRole(role, {name});
}

describe('the entry editor', () => {
  beforeEach(async () => {
    await openBookkeeping();
    await pressControl('Add entry');
  });

  it('does not render the keypad again for a digit', async () => {
    expect(await checkRerender(getControl('8'), () => pressControl('7'))).toBe(
      false,
    );
  });

  it('does not render the category grid again for a digit', async () => {
    expect(
      await checkRerender(getControl('Transport', 'radio'), () =>
        pressControl('7'),
      ),
    ).toBe(false);
  });
});

it('does not render another day’s heading again for a new entry', async () => {
  const entry = createEntry({occurredAt: '2027-03-10T12:00:00'});
  const {store} = await openBookkeeping({records: {entries: [entry]}});
  const heading = getControl('Wed 10 Mar', 'heading');
  expect(
    await checkRerender(heading, () =>
      act(async () => store.dispatch(duplicateEntry(entry))),
    ),
  ).toBe(false);
});

it('does not render the other calendar days again when one is selected', async () => {
  await openBookkeeping({preferences: {bookkeepingView: 'calendar'}});
  const otherDay = getControl('Thu 4 Mar', 'radio');
  expect(
    await checkRerender(otherDay, () => pressControl('Wed 3 Mar', 'radio')),
  ).toBe(false);
});

it('does not render the other tab buttons again on a tab switch', async () => {
  await renderApp();
  const otherTab = getControl('Settings', 'tab');
  expect(await checkRerender(otherTab, () => openTab('Bookkeeping'))).toBe(
    false,
  );
});

it('does not render the search filters again for a query', async () => {
  await renderApp();
  await openScreen('Search');
  const filterChip = getControl('Category', 'checkbox');
  expect(
    await checkRerender(filterChip, () => fillField('Search entries', 'tea')),
  ).toBe(false);
});

it('does not render the other slots again when one is marked done', async () => {
  await renderApp({
    records: createScheduledPlan(
      {mode: 'day365', baseAmount: '1.00'},
      {startDate: '2027-03-10'},
    ),
  });
  await openScreen('PlanDetail', {planId: 'plan'});
  const otherSlot = getControl(/^Day 2,/, 'checkbox');
  expect(
    await checkRerender(otherSlot, () => pressControl(/^Day 1,/, 'checkbox')),
  ).toBe(false);
});
