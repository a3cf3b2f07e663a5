import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';

import {parse as parseOpenStepPlist} from '@bacons/xcode/json';
import {parse as parseXmlPlist} from 'plist';

import {version} from '../../app.json';
import {checkXmlSyntax, listFiles, readText} from './files';

interface ProjectObject {
  isa: string;
  path?: string;
  buildSettings?: {MARKETING_VERSION?: string};
}

const SOURCE_DIRECTORY = 'ios/Tallyjar';
const PROJECT_PATH = 'ios/Tallyjar.xcodeproj/project.pbxproj';

function checkXcodeProject(): string[] {
  const projectText = readText(PROJECT_PATH);
  const objectsById = parseOpenStepPlist(projectText).objects ?? {};
  const objects = Object.values(objectsById) as ProjectObject[];
  const referencedPaths = objects
    .map(({path}) => `ios/${path}`)
    .filter(path => path.startsWith(`${SOURCE_DIRECTORY}/`));
  return [
    ...(projectText.match(/\b[0-9A-F]{24}\b/g) ?? [])
      .filter(id => !(id in objectsById))
      .map(id => `object ${id} is not defined`),
    ...referencedPaths
      .filter(path => !existsSync(path))
      .map(path => `${path} does not exist`),
    ...listFiles(SOURCE_DIRECTORY, /\.(strings|swift|xcprivacy)$/)
      .filter(path => !referencedPaths.includes(path))
      .map(path => `${path} is not referenced`),
    ...objects
      .flatMap(({buildSettings}) => buildSettings?.MARKETING_VERSION ?? [])
      .filter(marketingVersion => marketingVersion !== version)
      .map(
        marketingVersion =>
          `MARKETING_VERSION is ${marketingVersion}, but app.json has ${version}`,
      ),
  ].map(error => `${PROJECT_PATH}: ${error}`);
}

function checkAssetFiles(contentsPath: string): string[] {
  const {images = []}: {images?: {filename: string}[]} = JSON.parse(
    readText(contentsPath),
  );
  return images
    .filter(({filename}) => !existsSync(join(dirname(contentsPath), filename)))
    .map(({filename}) => `${contentsPath}: ${filename} does not exist`);
}

function checkUsageDescriptions(): string[] {
  const infoPlist = parseXmlPlist(readText(`${SOURCE_DIRECTORY}/Info.plist`));
  const usageKeys = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  return listFiles(SOURCE_DIRECTORY, /InfoPlist\.strings$/).flatMap(path =>
    usageKeys
      .filter(key => !readText(path).includes(`"${key}" = "`))
      .map(key => `${path}: ${key} is not translated`),
  );
}

export function checkIosProject(): string[] {
  return [
    ...listFiles(SOURCE_DIRECTORY, /\.(plist|xcprivacy)$/).flatMap(
      checkXmlSyntax,
    ),
    ...listFiles(SOURCE_DIRECTORY, /Contents\.json$/).flatMap(checkAssetFiles),
    ...checkUsageDescriptions(),
    ...checkXcodeProject(),
  ];
}
