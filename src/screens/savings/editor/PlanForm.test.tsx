import {screen} from '@testing-library/react-native';
import {fillField, openScreen, renderApp} from '../../../../test/renderApp';
import {splitRandomly} from '../../../domain/plans/randomSplit';

jest.mock('../../../domain/plans/randomSplit', () => {
  const actual = jest.requireActual('../../../domain/plans/randomSplit');
  return {...actual, splitRandomly: jest.fn(actual.splitRandomly)};
});

beforeEach(async () => {
  await renderApp();
  await openScreen('PlanEditor', {mode: 'random'});
  await fillField('Goal', '900');
  jest.mocked(splitRandomly).mockClear();
});

it('generates no schedule while the name is typed', async () => {
  await fillField('Name', 'Tandem');
  expect(splitRandomly).not.toHaveBeenCalled();
});

it('generates the schedule once for a changed goal', async () => {
  await fillField('Goal', '9000');
  expect(splitRandomly).toHaveBeenCalledTimes(1);
});

it('does not render the preview again while the name is typed', async () => {
  // A host element gets a new props object exactly when its component renders.
  const getTotalProps = () => screen.getByLabelText('Total $900.00').props;
  const previousProps = getTotalProps();
  await fillField('Name', 'Tandem');
  expect(getTotalProps() === previousProps).toBe(true);
});
