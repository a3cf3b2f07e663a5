import type {Page} from '@playwright/test';
import type {InMemoryServer} from '../../../dev/server/InMemoryServer';
import {createAccount, createEntry} from '../../factories';
import type {PreviewDriver} from '../../support/PreviewDriver';
import {
  enterCode,
  requestCode,
  signInPreview,
} from '../../support/signInPreview';
import type {Scene} from '../scene';
import {openRoute, pressButton} from '../steps';

declare global {
  interface Window {
    syncServer: InMemoryServer;
  }
}

const EMAIL = 'sam@example.com';
const LONG_EMAIL = 'alexandria.montgomery-featherstonehaugh@mail.example.com';
const premium = {premium: true};

/** `hang` never answers. A status of 0 is a network error. */
type Outcome = 'hang' | {status: number; code?: string};

/** Gives `outcome` to the requests whose URL matches `urlPattern`. */
function failRequests(
  page: Page,
  urlPattern: string,
  outcome: Outcome,
): Promise<void> {
  return page.evaluate(
    ([pattern, failure]) => {
      const server = window.syncServer;
      window.tallyjar.services.network.backend = {
        openSocket: (url, listeners) => server.openSocket(url, listeners),
        httpAdapter(config) {
          if (!config.url?.match(pattern)) {
            return server.httpAdapter(config);
          }
          if (failure === 'hang') {
            return new Promise(() => {});
          }
          const {status, code} = failure;
          const response = {
            status,
            data: {code, message: ''},
            headers: {'retry-after': '540'},
          };
          return Promise.reject({
            isAxiosError: true,
            response: status ? response : undefined,
          });
        },
      };
    },
    [urlPattern, outcome] as const,
  );
}

async function openSignIn(
  page: Page,
  {navigate}: PreviewDriver,
): Promise<void> {
  await page.evaluate(() => {
    window.syncServer = window.tallyjar.connectInMemoryServer();
  });
  await navigate('SignIn');
}

function submitSignIn(app: PreviewDriver, email = EMAIL): Promise<void> {
  return signInPreview(app, email, address =>
    app.page.evaluate(
      recipient => window.syncServer.getLastCode(recipient),
      address,
    ),
  );
}

async function signIn(
  page: Page,
  app: PreviewDriver,
  email = EMAIL,
): Promise<void> {
  await openSignIn(page, app);
  await submitSignIn(app, email);
  await page.waitForFunction(() => {
    const {sync, preferences} = window.tallyjar.store.getState();
    return !sync.isRunning && (preferences.lastSyncAt !== null || sync.failure);
  });
}

async function signOut(page: Page, app: PreviewDriver): Promise<void> {
  await signIn(page, app);
  await pressButton(page, app.t('sync.signOut.action'));
}

function createCodeRequestScene(name: string, outcome: Outcome): Scene {
  return {
    name,
    async prepare(page, app) {
      await openSignIn(page, app);
      await failRequests(page, '/auth/code', outcome);
      await requestCode(app, EMAIL);
    },
  };
}

function createVerificationScene(name: string, outcome: Outcome): Scene {
  return {
    name,
    async prepare(page, app) {
      await openSignIn(page, app);
      await failRequests(page, '/auth/verify', outcome);
      await submitSignIn(app);
    },
  };
}

/** Three entries are saved after `outcome` starts to apply. */
function createSyncScene(
  name: string,
  outcome: Outcome,
  routeName = 'Sync',
): Scene {
  return {
    name,
    options: premium,
    async prepare(page, app) {
      await signIn(page, app);
      await app.navigate(routeName);
      await failRequests(page, '/sync/|/auth/refresh', outcome);
      await app.saveRecords({
        entries: [createEntry(), createEntry(), createEntry()],
      });
    },
  };
}

function createRestoreScene(name: string, outcome: Outcome): Scene {
  return {
    name,
    options: premium,
    async prepare(page, app) {
      await signIn(page, app);
      await page.evaluate(
        email => window.syncServer.skipRevisions(email, 4700),
        EMAIL,
      );
      await failRequests(page, String.raw`since=\d{4}`, outcome);
      await pressButton(page, app.t('sync.syncNow'));
    },
  };
}

async function signInAsOtherAccount(
  page: Page,
  app: PreviewDriver,
): Promise<void> {
  await signOut(page, app);
  await app.saveRecords({entries: [createEntry(), createEntry()]});
  await app.navigate('SignIn');
  await submitSignIn(app, LONG_EMAIL);
}

export const scenes: Scene[] = [
  {name: 'email', prepare: openSignIn},
  {
    name: 'email-invalid',
    async prepare(page, app) {
      await openSignIn(page, app);
      await requestCode(app, 'sam@example');
    },
  },
  createCodeRequestScene('email-offline', {status: 0}),
  createCodeRequestScene('email-rate-limited', {status: 429}),
  createCodeRequestScene('email-not-sent', {
    status: 503,
    code: 'mailUnavailable',
  }),
  {
    name: 'code',
    async prepare(page, app) {
      await openSignIn(page, app);
      await requestCode(app, LONG_EMAIL);
      await enterCode(app, '482');
    },
  },
  {
    name: 'code-resent',
    async prepare(page, app) {
      await openSignIn(page, app);
      await requestCode(app, EMAIL);
      await page.getByText(app.t('sync.signIn.codeHeading')).waitFor();
      await page.evaluate(() => window.tallyjar.services.clock.advance(30_000));
      await page
        .getByRole('button', {name: app.t('sync.signIn.resend'), exact: true})
        .click();
    },
  },
  createVerificationScene('code-checking', 'hang'),
  createVerificationScene('code-incorrect', {
    status: 400,
    code: 'incorrectCode',
  }),
  createVerificationScene('code-expired', {status: 400, code: 'codeExpired'}),
  {name: 'other-owner', options: premium, prepare: signInAsOtherAccount},
  {
    name: 'other-owner-purchase',
    options: premium,
    async prepare(page, app) {
      await signInAsOtherAccount(page, app);
      await pressButton(page, app.t('sync.otherOwner.erase'));
      await pressButton(page, app.t('recovery.resetConfirm'));
      await page.getByRole('tablist').waitFor();
      await app.navigate('Sync');
    },
  },
  {name: 'intro', prepare: openRoute('Sync')},
  {name: 'signed-out', options: premium, prepare: signOut},
  {name: 'status-synced', options: premium, prepare: signIn},
  {name: 'status-premium-required', prepare: signIn},
  createSyncScene('status-syncing', 'hang'),
  createSyncScene('status-offline', {status: 0}),
  createSyncScene('status-server-error', {status: 500}),
  createSyncScene('status-rate-limited', {status: 429}),
  createSyncScene('status-update-required', {status: 426}),
  createSyncScene('status-session-expired', {status: 401}),
  {
    name: 'status-storage-error',
    options: premium,
    async prepare(page, app) {
      await signIn(page, app);
      await page.evaluate(() => {
        window.tallyjar.services.storage.writeError = new Error('Disk full');
      });
      await app.saveRecords({entries: [createEntry()]});
    },
  },
  createRestoreScene('restore', 'hang'),
  createRestoreScene('restore-interrupted', {status: 0}),
  createSyncScene('prompt-sign-in', {status: 401}, 'Tabs'),
  createSyncScene('prompt-premium', {status: 403}, 'Tabs'),
  {
    name: 'rejected',
    options: premium,
    records: {
      entries: [
        createEntry({
          note: 'Lunch with the team',
          labelIds: ['a', 'b', 'c', 'd'],
        }),
      ],
      accounts: [createAccount({name: 'Holiday savings', sortIndex: 0.5})],
    },
    async prepare(page, app) {
      await signIn(page, app);
      await page
        .getByText(/Lunch with the team/)
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'delete-account',
    options: premium,
    async prepare(page, app) {
      await signIn(page, app, LONG_EMAIL);
      await pressButton(page, app.t('sync.deleteAccount.action'));
    },
  },
];
