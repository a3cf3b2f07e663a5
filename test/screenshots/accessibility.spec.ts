import {expect} from '@playwright/test';

import {findAxeViolations} from './axeViolations';
import {discoverScenes} from './scene';
import {readSceneArguments} from './sceneSelection';
import {test} from './sceneTest';
import {formatVariantName, listVariants, openScene} from './variants';

const {selection} = readSceneArguments();

for (const scene of discoverScenes(selection.only)) {
  for (const variant of listVariants(selection)) {
    test(formatVariantName(scene.id, variant), async ({app}) => {
      await openScene(app, scene, variant);
      await app.page.evaluate(() => dispatchEvent(new Event('restoreTimers')));

      const violations = [
        ...(await app.page.evaluate(() =>
          window.tallyjar.findControlViolations(),
        )),
        ...(await findAxeViolations(app.page)),
      ];

      expect(violations).toEqual([]);
    });
  }
}
