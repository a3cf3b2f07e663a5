import {spawnSync} from 'node:child_process';

import {createClient} from '@hey-api/openapi-ts';

import {API_CONFIG} from '../openapi-ts.config';

const EXPECTED_DIRECTORY = '.cache/api';

await createClient({
  ...API_CONFIG,
  output: {...API_CONFIG.output, path: EXPECTED_DIRECTORY},
  logs: {level: 'silent'},
});

const {status} = spawnSync(
  'git',
  ['diff', '--no-index', '--stat', API_CONFIG.output.path, EXPECTED_DIRECTORY],
  {stdio: 'inherit'},
);
if (status !== 0) {
  console.error(
    `${API_CONFIG.output.path} does not match ${API_CONFIG.input}. Run "npm run generate:api".`,
  );
  process.exitCode = 1;
}
