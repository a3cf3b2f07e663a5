import path from 'node:path';

import {discoverScenes} from './scene';
import {readSceneArguments} from './sceneSelection';
import {test} from './sceneTest';
import {formatVariantName, listVariants, openScene} from './variants';

const {selection, positionals} = readSceneArguments();
const [outputDirectory = 'test-results/screenshots'] = positionals;

for (const scene of discoverScenes(selection.only)) {
  for (const variant of listVariants(selection)) {
    const name = formatVariantName(scene.id, variant);

    test(name, async ({app}, testInfo) => {
      const filePath = path.resolve(outputDirectory, `${name}.png`);
      try {
        await openScene(app, scene, variant);
      } finally {
        // After a failure, the picture shows where the scene stopped.
        await app.page.screenshot({path: filePath, animations: 'disabled'});
        testInfo.annotations.push(
          {type: 'area', description: scene.area},
          {type: 'screenshot', description: filePath},
        );
      }
    });
  }
}
