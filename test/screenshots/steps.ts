import type {Page} from '@playwright/test';
import type {PreviewDriver} from '../support/PreviewDriver';

/** One action in a scene's `prepare`. */
export type Step = (page: Page, app: PreviewDriver) => Promise<unknown>;

/** Defers a translation until the scene's language is known. */
export type GetText = (t: PreviewDriver['t']) => string;

export function runSteps(...steps: Step[]): Step {
  return async (page, app) => {
    for (const step of steps) {
      await step(page, app);
    }
  };
}

export function openRoute(routeName: string, params?: object): Step {
  return (_page, {navigate}) => navigate(routeName, params);
}

export function openTab(screen: string): Step {
  return openRoute('Tabs', {screen});
}

/** Of several matches the last is on top, because overlays and pushed screens render later. */
export function pressControl(
  getName: GetText,
  role: 'button' | 'radio' = 'button',
): Step {
  return (page, {t}) =>
    page
      .getByRole(role, {name: getName(t), exact: true})
      .last()
      .click();
}

export function fillField(getLabel: GetText, text: string): Step {
  return (page, {t}) =>
    page
      .getByRole('textbox', {name: getLabel(t)})
      .last()
      .fill(text);
}

/** Presses the topmost button whose name contains `name`. */
export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name}).last().click();
}
