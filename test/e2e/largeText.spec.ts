import {createCategory, createEntry} from '../factories';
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

test('shows the category names beside a budget alert on a small phone with large text', async ({
  app,
}) => {
  const {page} = app;
  await page.setViewportSize({width: 320, height: 568});
  await app.open({onboarded: true, textScale: 1.5, insetTop: 20});
  await app.saveRecords({
    categories: [
      createCategory({
        name: 'Takeaways',
        budgetMonthly: '100.00',
        sortIndex: -1,
      }),
    ],
  });
  await app.navigate('EntryEditor');
  await page.getByRole('radio', {name: 'Takeaways'}).click();

  for (const name of ['9', '0', 'Save and add another']) {
    await page.getByRole('button', {name, exact: true}).click();
  }

  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
  await expect(page.getByText('Takeaways', {exact: true})).toBeInViewport({
    ratio: 1,
  });
});
