import {basename, dirname, parse} from 'node:path';

import {checkXmlSyntax, listFiles, readText} from './files';

const SOURCE_DIRECTORY = 'android/app/src/main';
/** AppCompat's own resources. */
const LIBRARY_RESOURCE_PATTERN = /\/abc_/;

/** Names such as `drawable/launch_icon` and `color/primary`. */
function listResourceNames(): string[] {
  return listFiles(`${SOURCE_DIRECTORY}/res`, /\.(png|xml)$/).flatMap(path => {
    const [resourceType] = basename(dirname(path)).split('-');
    return resourceType === 'values'
      ? Array.from(
          readText(path).matchAll(/<(\w+) name="(\w+)"/g),
          ([, type, name]) => `${type}/${name}`,
        )
      : [`${resourceType}/${parse(path).name}`];
  });
}

export function checkAndroidProject(): string[] {
  const resourceNames = listResourceNames();
  return listFiles(SOURCE_DIRECTORY, /\.xml$/).flatMap(path => [
    ...checkXmlSyntax(path),
    ...(readText(path).match(/(?<=[">]@)\w+\/\w+/g) ?? [])
      .filter(name => !LIBRARY_RESOURCE_PATTERN.test(name))
      .filter(name => !resourceNames.includes(name))
      .map(name => `${path}: resource @${name} does not exist`),
  ]);
}
