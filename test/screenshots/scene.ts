import fs from 'node:fs';
import path from 'node:path';

import type {Page} from '@playwright/test';

import type {PreviewOptions} from '../../dev/preview/previewOptions';
import type {RecordBatch} from '../../src/types/records';
import type {PreviewDriver} from '../support/PreviewDriver';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/** One screen in one state. Each file in `scenes/` exports a list, `scenes`. */
export interface Scene {
  /** In kebab case, and unique within its file. */
  name: string;
  /** `onboarded` defaults to true. */
  options?: PreviewOptions;
  /** Saved before `prepare` runs. */
  records?: RecordBatch;
  prepare?(page: Page, app: PreviewDriver): Promise<unknown>;
}

export interface DiscoveredScene extends Scene {
  /** The name of the scene's file. */
  area: string;
  id: string;
}

function loadScenes(fileName: string): Scene[] {
  try {
    return require(path.join(SCENES_DIRECTORY, fileName)).scenes;
  } catch (error) {
    // Reported as one failing scene, so that the other files still run.
    return [{name: 'import', prepare: () => Promise.reject(error)}];
  }
}

/** Lists the scenes whose id, `<area>-<name>`, contains one of `filters`. */
export function discoverScenes(filters: string[]): DiscoveredScene[] {
  return fs
    .readdirSync(SCENES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const area = path.basename(fileName, '.ts');
      return loadScenes(fileName).map(scene => ({
        ...scene,
        area,
        id: `${area}-${scene.name}`,
      }));
    })
    .filter(({id}) => filters.some(filter => id.includes(filter)));
}
