import {spawnSync} from 'node:child_process';

import {parseSceneArguments} from '../test/screenshots/sceneSelection';

const OPTIONS_USAGE =
  '[--only SUBSTRING] [--theme light,dark] [--language en,zh-Hans] [--size 390x844] [--text-scale 1.5]';

const PROJECTS = {
  screenshots: {
    usage: `npm run capture:screenshots -- DIRECTORY ${OPTIONS_USAGE}`,
    positionalCount: 1,
    reporter: 'dot,./test/screenshots/ContactSheetReporter.ts',
  },
  accessibility: {
    usage: `npm run check:accessibility -- ${OPTIONS_USAGE}`,
    positionalCount: 0,
    reporter: 'dot',
  },
};

const [projectName, ...args] = process.argv.slice(2);
const project = PROJECTS[projectName as keyof typeof PROJECTS];

try {
  const {length} = parseSceneArguments(args).positionals;
  if (length !== project.positionalCount) {
    throw new Error(
      `Expected ${project.positionalCount} positional arguments, received ${length}`,
    );
  }
} catch (error) {
  console.error(`${(error as Error).message}\nUsage: ${project.usage}`);
  process.exit(2);
}

const {status} = spawnSync(
  'playwright',
  ['test', `--project=${projectName}`, `--reporter=${project.reporter}`],
  {
    stdio: 'inherit',
    env: {...process.env, SCENE_ARGUMENTS: JSON.stringify(args)},
  },
);
process.exitCode = status ?? 1;
