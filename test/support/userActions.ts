import type {Locator, Page} from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** A string must equal the whole accessible name. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Locator {
  // An open sheet or dialog follows the screen that it covers.
  return page.getByRole(role, {name, exact: true}).last();
}

export function tapControl(
  page: Page,
  name: string | RegExp,
  role?: Role,
): Promise<void> {
  return getControl(page, name, role).tap();
}

export function openTab(page: Page, name: string): Promise<void> {
  return tapControl(page, name, 'tab');
}

export function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return getControl(page, label, 'textbox').fill(text);
}

/** Taps `digits` on the app's own keypad. */
export async function tapDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await tapControl(page, digit === '.' ? 'Decimal point' : digit);
  }
}

export async function swipeLeft(row: Locator): Promise<void> {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, height} = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, {steps: 12});
  await mouse.up();
}
