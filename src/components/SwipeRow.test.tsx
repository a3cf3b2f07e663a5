import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {openBookkeeping} from '../../test/bookkeepingActions';
import {createEntry} from '../../test/factories';

async function renderRow(fontScale: number) {
  act(() => Dimensions.set({window: {...Dimensions.get('window'), fontScale}}));
  await openBookkeeping({records: {entries: [createEntry({note: 'Lunch'})]}});
  expect(screen.getByText('Lunch')).toBeVisible();
}

function queryDeleteButton() {
  return screen.queryByLabelText('Delete', {includeHiddenElements: true});
}

it('mounts no action button before the first drag', async () => {
  await renderRow(1);
  expect(queryDeleteButton()).toBeNull();
});

it('mounts the action buttons at once with large text, which widens them', async () => {
  await renderRow(1.5);
  expect(queryDeleteButton()).not.toBeNull();
});
