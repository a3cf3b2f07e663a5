import type {PreviewDriver} from './PreviewDriver';

export async function requestCode(
  {page, t}: PreviewDriver,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', {name: t('sync.signIn.email')}).fill(email);
  await page.getByRole('button', {name: t('sync.signIn.sendCode')}).click();
}

export function enterCode(
  {page, t}: PreviewDriver,
  code: string,
): Promise<void> {
  return page.getByRole('textbox', {name: t('sync.signIn.code')}).fill(code);
}

/** Fills in the Sign-in screen, which must be open. */
export async function signInPreview(
  app: PreviewDriver,
  email: string,
  getCode: (email: string) => Promise<string>,
): Promise<void> {
  await requestCode(app, email);
  await app.page.getByText(app.t('sync.signIn.codeHeading')).waitFor();
  await enterCode(app, await getCode(email));
}
