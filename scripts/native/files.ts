import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {XMLValidator} from 'fast-xml-parser';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** The paths below `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map(path => join(directory, path))
    .filter(path => pattern.test(path));
}

export function checkXmlSyntax(path: string): string[] {
  const result = XMLValidator.validate(readText(path));
  return result === true
    ? []
    : [`${path}:${result.err.line}: ${result.err.msg}`];
}
