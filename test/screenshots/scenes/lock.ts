import type {Page} from '@playwright/test';
import {BACKGROUND_TIMEOUT_MS} from '../../../src/domain/lock';
import {lockChanged} from '../../../src/store/lock/lockSlice';
import type {PreviewDriver} from '../../support/PreviewDriver';
import {signInPreview} from '../../support/signInPreview';
import type {Scene} from '../scene';
import {openRoute, pressButton} from '../steps';

const PIN = '2580';

async function typeDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await page.getByRole('button', {name: digit, exact: true}).click();
  }
}

async function enterWrongPins(
  page: Page,
  {t}: PreviewDriver,
  attemptCount: number,
): Promise<void> {
  for (let index = 0; index < attemptCount; index += 1) {
    await typeDigits(page, '1111');
    await page.getByLabel(t('lock.digitsEntered', {count: 0})).waitFor();
  }
}

async function choosePin(page: Page, app: PreviewDriver): Promise<void> {
  await app.navigate('PinEditor', {action: 'create'});
  await typeDigits(page, PIN);
  await pressButton(page, app.t('common.actions.continue'));
}

async function enableLock(page: Page, app: PreviewDriver): Promise<void> {
  await choosePin(page, app);
  await typeDigits(page, PIN);
  await page.getByText(app.t('lock.editor.results.create')).waitFor();
}

async function lockApp(page: Page, app: PreviewDriver): Promise<void> {
  await enableLock(page, app);
  await page.evaluate(durationMs => {
    window.tallyjar.services.biometrics.isRecognised = false;
    window.tallyjar.resumeAfter(durationMs);
  }, BACKGROUND_TIMEOUT_MS);
}

async function forgetPinAsOwner(page: Page, app: PreviewDriver): Promise<void> {
  const server = await page.evaluateHandle(() =>
    window.tallyjar.connectInMemoryServer(),
  );
  await app.navigate('SignIn');
  await signInPreview(app, 'sam@example.com', email =>
    server.evaluate((mailbox, address) => mailbox.getLastCode(address), email),
  );
  await page.getByText(app.t('sync.status.premiumRequired')).waitFor();
  await lockApp(page, app);
  await pressButton(page, app.t('lock.forgot.title'));
}

export const scenes: Scene[] = [
  {name: 'off', prepare: openRoute('LockSettings')},
  {
    name: 'signed-out',
    async prepare(page, {navigate}) {
      await navigate('LockSettings');
      await page.getByRole('switch').click();
    },
  },
  {
    name: 'choose',
    async prepare(page, {navigate}) {
      await navigate('PinEditor', {action: 'create'});
      await typeDigits(page, '25801');
    },
  },
  {name: 'confirm', prepare: choosePin},
  {
    name: 'mismatch',
    async prepare(page, app) {
      await choosePin(page, app);
      await typeDigits(page, '1111');
    },
  },
  {
    name: 'on',
    options: {biometry: 'face'},
    async prepare(page, app) {
      await app.navigate('LockSettings');
      await enableLock(page, app);
    },
  },
  {
    name: 'change',
    async prepare(page, app) {
      await enableLock(page, app);
      await app.restart();
      await typeDigits(page, PIN);
      await page.getByRole('tablist').waitFor();
      await app.navigate('PinEditor', {action: 'change'});
    },
  },
  {
    name: 'wrong-pin',
    options: {biometry: 'fingerprint', sample: true},
    async prepare(page, app) {
      await app.setPreferences({isBiometricUnlockEnabled: true});
      await lockApp(page, app);
      await enterWrongPins(page, app, 2);
      await typeDigits(page, '25');
    },
  },
  {
    name: 'lockout',
    async prepare(page, app) {
      await lockApp(page, app);
      await enterWrongPins(page, app, 5);
    },
  },
  {
    name: 'keychain-error',
    async prepare(page) {
      await page.getByRole('tablist').waitFor();
      await page.evaluate(
        action => window.tallyjar.store.dispatch(action),
        lockChanged({pinStatus: 'unreadable'}),
      );
    },
  },
  {
    name: 'forgot-without-account',
    async prepare(page, app) {
      await lockApp(page, app);
      await pressButton(page, app.t('lock.forgot.title'));
    },
  },
  {
    name: 'forgot-unreadable-storage',
    async prepare(page, app) {
      await enableLock(page, app);
      await page.evaluate(() =>
        window.tallyjar.services.storage.setMany({manifest: '{'}),
      );
      await app.restart();
      await pressButton(page, app.t('lock.forgot.title'));
      await page.getByText(app.t('lock.forgot.unknownOwner')).waitFor();
    },
  },
  {name: 'forgot-with-account', prepare: forgetPinAsOwner},
  {
    name: 'forgot-email',
    async prepare(page, app) {
      await forgetPinAsOwner(page, app);
      await pressButton(page, app.t('lock.forgot.signIn'));
    },
  },
  {
    name: 'replace',
    prepare: openRoute('PinEditor', {action: 'replace'}),
  },
];
