import {createEntry} from '../factories';
import {expect, test} from '../support/fixtures';
import {PreviewDriver} from '../support/PreviewDriver';
import {signInPreview} from '../support/signInPreview';
import type {RunningServer} from '../support/startServer';

const EMAIL = 'sync@example.com';

async function signIn(app: PreviewDriver, server: RunningServer) {
  await signInPreview(app, EMAIL, server.getSignInCode);
  await expect(
    app.page.getByRole('heading', {name: 'Up to date'}),
  ).toBeVisible();
  await app.page.getByRole('button', {name: 'Back', exact: true}).click();
  await app.page.getByRole('tab', {name: 'Bookkeeping'}).click();
}

/** Starts without data or a purchase, and signs in from onboarding. */
async function restoreAccount(app: PreviewDriver, server: RunningServer) {
  await app.open({apiUrl: server.url});
  await app.page
    .getByRole('button', {name: 'I already have an account'})
    .click();
  await signIn(app, server);
}

function listRecords({page}: PreviewDriver) {
  return page.evaluate(() =>
    Object.values(window.tallyjar.store.getState().records)
      .flatMap(partitions => Object.values(partitions).flat())
      .sort((left, right) => (left.id < right.id ? -1 : 1)),
  );
}

test('shows an entry on a second device at once, and restores everything on a third', async ({
  app,
  secondApp,
  browser,
  server,
}) => {
  await app.open({apiUrl: server.url, sample: true, premium: true});
  await app.navigate('SignIn');
  await signIn(app, server);
  await restoreAccount(secondApp, server);

  await app.saveRecords({entries: [createEntry({note: 'Ferry tickets'})]});
  await expect(secondApp.page.getByText('Ferry tickets')).toBeVisible();

  const thirdApp = new PreviewDriver(await browser.newPage());
  await restoreAccount(thirdApp, server);
  await expect(thirdApp.page.getByText('Ferry tickets')).toBeVisible();
  expect(await listRecords(thirdApp)).toEqual(await listRecords(app));
  expect(thirdApp.errors).toEqual([]);
  await thirdApp.page.close();
});
