import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import {transformAsync, version as babelVersion} from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with {type: 'json'};
import type {Plugin} from 'vite';

const FILTER = {
  id: {
    include: /\.[jt]sx?$/,
    exclude:
      /node_modules\/(?!react-native-(gesture-handler|reanimated|worklets)\/)|\.cache\//,
  },
  code: /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue|from ['"]react-native-(gesture-handler|reanimated)/,
};

async function compileWorklets(
  source: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    // A browser runs worklets on its main thread, without their source text.
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result?.code ?? source;
}

/**
 * Adds the closure data that Reanimated's hooks need. Babel would take most of
 * a build's time, so its output is cached in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  fs.mkdirSync(cacheDirectory, {recursive: true});
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: FILTER,
      async handler(source, filename) {
        const hash = createHash('sha256')
          .update(
            [babelVersion, workletsPackage.version, filename, source].join(),
          )
          .digest('hex');
        const cachePath = path.join(cacheDirectory, hash);
        if (!fs.existsSync(cachePath)) {
          fs.writeFileSync(cachePath, await compileWorklets(source, filename));
        }
        return {code: fs.readFileSync(cachePath, 'utf8'), map: null};
      },
    },
  };
}
