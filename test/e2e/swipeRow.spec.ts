import {createEntry} from '../factories';
import {expect, test} from '../support/fixtures';
import {getControl, openTab, swipeLeft} from '../support/userActions';

test('reveals both actions whole on a row’s first swipe', async ({
  app,
  page,
}) => {
  await app.open({onboarded: true});
  await app.saveRecords({entries: [createEntry({note: 'Lunch'})]});
  await openTab(page, 'Bookkeeping');
  const row = getControl(page, /Lunch/);

  await swipeLeft(row);
  await app.waitUntilIdle();

  const rowBox = (await row.boundingBox())!;
  const buttonBox = (await getControl(page, 'Duplicate').boundingBox())!;
  expect(rowBox.x + rowBox.width).toBeCloseTo(buttonBox.x, 0);
});
