import {createEntry} from '../factories';
import {expect, test} from '../support/fixtures';

test('shows an entry’s whole note on a small phone with large text', async ({
  app,
}) => {
  await app.page.setViewportSize({width: 320, height: 568});
  await app.open({onboarded: true, textScale: 1.5});
  await app.saveRecords({entries: [createEntry({note: 'Weekly shop'})]});

  await app.navigate('Tabs', {screen: 'Bookkeeping'});

  await expect
    .poll(() =>
      app.page
        .getByText('Weekly shop')
        .evaluate(element => element.scrollWidth - element.clientWidth),
    )
    .toBe(0);
});
