import {test as base, expect, type Page} from '@playwright/test';

import {PreviewDriver} from '../support/PreviewDriver';

/**
 * Scenes share one page, where the compiled bundle stays in memory. That takes
 * a third of the CPU time of a browser context for each scene.
 */
export const test = base.extend<{app: PreviewDriver}, {sharedPage: Page}>({
  sharedPage: [
    async ({browser}, provide, {project}) => {
      const context = await browser.newContext(project.use);
      context.setDefaultTimeout(project.use.actionTimeout ?? 0);
      // A scene may replace `setTimeout` to suspend a task, but axe needs it.
      await context.addInitScript(() => {
        const {setTimeout} = window;
        addEventListener('restoreTimers', () => {
          window.setTimeout = setTimeout;
        });
      });
      await provide(await context.newPage());
      await context.close();
    },
    {scope: 'worker'},
  ],
  async app({sharedPage}, provide) {
    const app = new PreviewDriver(sharedPage);
    await provide(app);
    await sharedPage.unrouteAll({behavior: 'ignoreErrors'});
    await sharedPage.mouse.up();
    await sharedPage.mouse.move(0, 0);
    app.stopCollectingErrors();
    expect(app.errors, 'errors in the page').toEqual([]);
  },
});
