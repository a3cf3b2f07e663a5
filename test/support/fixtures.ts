import {test as base, expect} from '@playwright/test';

import {PreviewDriver} from './PreviewDriver';
import {type RunningServer, startServer} from './startServer';

interface TestFixtures {
  /** The app in `page`. An error in the page fails the test. */
  app: PreviewDriver;
  /** The app on a second device, with storage of its own. */
  secondApp: PreviewDriver;
}

interface WorkerFixtures {
  /** The dev server, started by the first test that names it. */
  server: RunningServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  async app({page}, provide) {
    const app = new PreviewDriver(page);
    await provide(app);
    expect(app.errors, 'errors in the page').toEqual([]);
  },
  async secondApp({browser}, provide) {
    const context = await browser.newContext();
    const app = new PreviewDriver(await context.newPage());
    await provide(app);
    await context.close();
    expect(app.errors, 'errors in the second page').toEqual([]);
  },
  server: [
    // Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 90_000},
  ],
});

export {expect};
