import type {Scene} from '../scene';

const options = {onboarded: false};

export const scenes: Scene[] = [
  {name: 'welcome', options},
  {
    name: 'currency',
    options,
    async prepare(page, {t}) {
      await page.getByRole('button', {name: t('onboarding.start')}).click();
    },
  },
  {
    name: 'first-tab',
    options,
    async prepare(page, {t}) {
      await page.getByRole('button', {name: t('onboarding.start')}).click();
      await page
        .getByRole('button', {name: t('common.actions.continue')})
        .click();
    },
  },
];
