import {expect, test} from '../support/fixtures';

// About the height that the keyboard leaves.
const SHORT_VIEWPORT = {width: 390, height: 420};

test.beforeEach(async ({app}) => {
  await app.open({onboarded: true});
  await app.navigate('DebtEditor');
});

test('keeps the focused field in view when the viewport shrinks', async ({
  app: {page},
}) => {
  const noteField = page.getByRole('textbox', {name: /^Note/});
  await noteField.focus();
  await page.setViewportSize(SHORT_VIEWPORT);
  await expect(noteField).toBeInViewport({ratio: 1});
});

test('scrolls to the first invalid field after a submission', async ({
  app: {page},
}) => {
  await page.setViewportSize(SHORT_VIEWPORT);
  await page.getByRole('textbox', {name: /^Note/}).scrollIntoViewIfNeeded();
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByRole('alert').first()).toBeInViewport({ratio: 1});
});
