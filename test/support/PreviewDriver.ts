import type {ConsoleMessage, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {DEFAULT_FAKE_TIME} from '../../dev/fakes/clock';
import type {} from '../../dev/preview/previewApi';
import {
  formatPreviewQuery,
  type PreviewOptions,
} from '../../dev/preview/previewOptions';
import {createI18n} from '../../src/i18n/createI18n';
import type {Preferences} from '../../src/store/preferencesSlice';
import type {RecordBatch} from '../../src/types/records';

// Chromium logs these itself, also when the app handles the failure.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection)/;

const IDLE_DURATION_MS = 150;
const IDLE_FRAME_COUNT = 4;
const IDLE_TIMEOUT_MS = 3000;

/** Controls the preview in one page. Its methods can be destructured. */
export class PreviewDriver {
  /** The app's translation function, in the language given to `open`. */
  t: TFunction = createI18n('en').t;
  /** Uncaught errors and `console.error` messages. */
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', this.collectPageError);
    page.on('console', this.collectConsoleError);
  }

  stopCollectingErrors(): void {
    this.page.off('pageerror', this.collectPageError);
    this.page.off('console', this.collectConsoleError);
  }

  /** Starts the app without data, at the fixed date, and offline unless `apiUrl` is given. */
  open = async (options: PreviewOptions = {}): Promise<void> => {
    this.t = createI18n(options.language ?? 'en').t;
    await this.page.goto(
      formatPreviewQuery({
        now: DEFAULT_FAKE_TIME,
        frame: false,
        reset: true,
        ...options,
      }),
    );
    await this.waitUntilStarted();
  };

  /** Restarts the app with its stored data. */
  restart = async (): Promise<void> => {
    await this.page.evaluate(() => window.tallyjar.waitUntilSaved());
    await this.page.reload();
    await this.waitUntilStarted();
  };

  /** A tab is a nested route: `navigate('Tabs', {screen: 'Assets'})`. */
  navigate = async (routeName: string, params?: object): Promise<void> => {
    await this.page.waitForFunction(() =>
      window.tallyjar.navigationRef.isReady(),
    );
    await this.page.evaluate(
      route => window.tallyjar.navigate(route.routeName, route.params),
      {routeName, params},
    );
  };

  saveRecords = (batch: RecordBatch): Promise<void> =>
    this.page.evaluate(records => window.tallyjar.saveRecords(records), batch);

  setPreferences = (preferences: Partial<Preferences>): Promise<void> =>
    this.page.evaluate(
      changes => window.tallyjar.setPreferences(changes),
      preferences,
    );

  /** Answers the file picker that `openPicker` opens. */
  pickFile = async (
    openPicker: () => Promise<void>,
    name: string,
    content: string | Buffer,
  ): Promise<void> => {
    const chooserPromise = this.page.waitForEvent('filechooser');
    // Playwright starts intercepting asynchronously; a round trip keeps the click from overtaking it.
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
    const [chooser] = await Promise.all([chooserPromise, openPicker()]);
    await chooser.setFiles({name, mimeType: '', buffer: Buffer.from(content)});
  };

  /** Waits for layout and animations to end. An endless animation times out silently. */
  waitUntilIdle = (): Promise<void> =>
    this.page.evaluate(
      async ({durationMs, frameCount, timeoutMs}) => {
        const deadline = performance.now() + timeoutMs;
        let lastChangeTime = performance.now();
        let idleFrameCount = 0;
        const observer = new MutationObserver(() => {
          lastChangeTime = performance.now();
          idleFrameCount = 0;
        });
        observer.observe(document.body, {
          attributes: true,
          characterData: true,
          childList: true,
          subtree: true,
        });
        while (
          performance.now() < deadline &&
          (idleFrameCount < frameCount ||
            performance.now() - lastChangeTime < durationMs)
        ) {
          await new Promise(requestAnimationFrame);
          idleFrameCount += 1;
        }
        observer.disconnect();
      },
      {
        durationMs: IDLE_DURATION_MS,
        frameCount: IDLE_FRAME_COUNT,
        timeoutMs: IDLE_TIMEOUT_MS,
      },
    );

  private collectPageError = (error: Error): void => {
    this.errors.push(error.stack ?? error.message);
  };

  /** React logs the errors that an error boundary catches. */
  private collectConsoleError = (message: ConsoleMessage): void => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(text)) {
      this.errors.push(text);
    }
  };

  private async waitUntilStarted(): Promise<void> {
    await this.page.evaluate(() => window.tallyjarStarted);
  }
}
