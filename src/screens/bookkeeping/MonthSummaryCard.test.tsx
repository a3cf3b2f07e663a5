import {screen, within} from '@testing-library/react-native';
import {Rect} from 'react-native-svg';
import {openBookkeeping} from '../../../test/bookkeepingActions';
import {createCategory, createEntry} from '../../../test/factories';

const WHITE = '#ffffff';
const AMBER = '#ff9800';
const RED = '#ff7a70';

it.each([
  ['79.99', 'white', WHITE],
  ['80.00', 'amber', AMBER],
  ['100.00', 'amber', AMBER],
  ['100.01', 'red', RED],
])('draws %s of a budget of 100 in %s', async (amount, _name, expectedFill) => {
  await openBookkeeping({
    records: {
      categories: [createCategory({id: 'tea', budgetMonthly: '100.00'})],
      entries: [createEntry({categoryId: 'tea', amount})],
    },
  });
  const bar = within(
    screen.getByRole('progressbar', {includeHiddenElements: true}),
  );
  const [, filledRect] = bar.UNSAFE_getAllByType(Rect);
  expect(filledRect.props.fill).toBe(expectedFill);
});
