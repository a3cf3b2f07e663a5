import type {Scene} from '../scene';
import {type GetText, openTab} from '../steps';

const openSettings = openTab('Settings');

function createRowScene(name: string, getTitle: GetText): Scene {
  return {
    name,
    async prepare(page, app) {
      await app.setPreferences({depositReminderTime: '08:30'});
      await openSettings(page, app);
      await page.getByRole('button', {name: getTitle(app.t)}).click();
    },
  };
}

export const scenes: Scene[] = [
  {name: 'free', prepare: openSettings},
  {name: 'paid', options: {premium: true, sample: true}, prepare: openSettings},
  {
    name: 'notifications-off',
    options: {notificationPermission: 'denied'},
    async prepare(page, app) {
      await app.setPreferences({entryReminderTime: '21:00'});
      await openSettings(page, app);
      await page
        .getByRole('link')
        .evaluate(element => element.scrollIntoView({block: 'center'}));
    },
  },
  {
    name: 'about',
    async prepare(page, app) {
      await openSettings(page, app);
      await page.getByText(app.t('settings.version')).scrollIntoViewIfNeeded();
    },
  },
  createRowScene('currency', t => t('settings.currency')),
  createRowScene('tab-order', t => t('settings.tabOrder')),
  createRowScene('theme', t => t('settings.theme')),
  createRowScene('language', t => t('settings.language')),
  createRowScene('reminder', t => t('settings.reminders.deposit.label')),
  createRowScene('reset', t => t('recovery.reset')),
  createRowScene('privacy', t => t('settings.privacy.title')),
];
