import {screen} from '@testing-library/react-native';
import {createAdHocPlan, createFixedPlan} from '../../../../test/planFactories';
import {renderApp} from '../../../../test/renderApp';

it('names the mode under a custom name', async () => {
  await renderApp({records: createFixedPlan({doneCount: 2})});
  expect(screen.getByText('Fixed deposit · Day 3')).toBeOnTheScreen();
});

it('omits the mode before the pace of a plan that is named after it', async () => {
  await renderApp({
    records: createFixedPlan({name: 'Fixed deposit', doneCount: 2}),
  });
  expect(screen.getAllByText(/Fixed deposit/)).toHaveLength(1);
  expect(screen.getByText('Day 3')).toBeOnTheScreen();
});

it('does not repeat the default name of a plan without a pace', async () => {
  await renderApp({records: createAdHocPlan({name: 'Free deposit'})});
  expect(screen.getAllByText(/Free deposit/)).toHaveLength(1);
});
