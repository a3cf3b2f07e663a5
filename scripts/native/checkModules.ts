import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import {basename, resolve} from 'node:path';

import {dependencies} from '../../package.json';
import {listFiles, readText} from './files';

interface CliConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const PACKAGE_DIRECTORY = 'modules/tallyjar-native';
const CODEGEN_DIRECTORY = resolve('.cache/codegen');

function runCli(...args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {encoding: 'utf8'});
}

function hasNativeCode(packageName: string): boolean {
  const directory = `node_modules/${packageName}`;
  return (
    existsSync(`${directory}/android/build.gradle`) ||
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

export function checkAutolinking(): string[] {
  const config: CliConfig = JSON.parse(runCli('config'));
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .flatMap(name =>
      ['android', 'ios']
        .filter(platform => !config.dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not autolinked for ${platform}`),
    );
}

/** The matches of `pattern` in `paths`, without whitespace, which differs between generator and source. */
function listDeclarations(paths: string[], pattern: RegExp): string[] {
  return paths.flatMap(path =>
    Array.from(readText(path).match(pattern) ?? [], declaration =>
      declaration.replace(/\s/g, ''),
    ),
  );
}

function checkImplemented(
  platform: string,
  expectedMethods: string[],
  actualMethods: string[],
): string[] {
  if (expectedMethods.length === 0) {
    return [`Codegen generated no methods for ${platform}`];
  }
  return expectedMethods
    .filter(method => !actualMethods.includes(method))
    .map(
      method => `${PACKAGE_DIRECTORY} lacks the ${platform} method ${method}`,
    );
}

/** Generates the module's interfaces, and compares them with its native sources. */
export function checkCodegen(): string[] {
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  runCli(
    'codegen',
    `--path=${PACKAGE_DIRECTORY}`,
    '--platform=all',
    '--source=library',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  );
  // Every method of the iOS module returns a promise.
  const objectiveCMethodPattern = /^- \(void\)[^;{]+reject\b/gm;
  const iosHeaders = listFiles(CODEGEN_DIRECTORY, /ios\/.+\.h$/).filter(
    path => basename(path) === 'TallyjarNativeSpec.h',
  );
  return [
    ...checkImplemented(
      'ios',
      listDeclarations(iosHeaders, objectiveCMethodPattern),
      listDeclarations(
        listFiles(`${PACKAGE_DIRECTORY}/ios`, /\.mm$/),
        objectiveCMethodPattern,
      ),
    ),
    ...checkImplemented(
      'android',
      listDeclarations(
        listFiles(CODEGEN_DIRECTORY, /\.java$/),
        /(?<=abstract void )\w+/g,
      ),
      listDeclarations(
        listFiles(`${PACKAGE_DIRECTORY}/android/src`, /\.kt$/),
        /(?<=override fun )\w+/g,
      ),
    ),
  ];
}
