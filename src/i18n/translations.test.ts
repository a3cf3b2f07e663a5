import fs from 'node:fs';
import path from 'node:path';
import {createI18n, resolveLanguage} from './createI18n';
import {english} from './en';
import {simplifiedChinese} from './zh-Hans';

function flattenTranslations(
  value,
  prefix = '',
): [key: string, text: string][] {
  return typeof value === 'string'
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenTranslations(child, `${prefix}.${key}`),
      );
}

const listKeys = translations =>
  flattenTranslations(translations)
    .map(([key]) => key)
    .sort();

/** A singular form may spell out its count. */
function mapPlaceholders(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      new Set(text.match(/(?<={{)\w+/g)?.filter(name => name !== 'count')),
    ]),
  );
}

function readAppSource() {
  const sourceDirectory = path.join(__dirname, '..');
  return fs
    .readdirSync(sourceDirectory, {recursive: true})
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .map(fileName =>
      fs.readFileSync(path.join(sourceDirectory, fileName), 'utf8'),
    )
    .join('\n');
}

it('has the same keys in both languages', () => {
  expect(listKeys(simplifiedChinese)).toEqual(listKeys(english));
});

it('uses no straight quotation mark or apostrophe', () => {
  const texts = [
    ...flattenTranslations(english),
    ...flattenTranslations(simplifiedChinese),
  ];
  expect(texts.filter(([, text]) => /['"]/.test(text))).toEqual([]);
});

it('uses the same placeholders in both languages', () => {
  expect(mapPlaceholders(simplifiedChinese)).toEqual(mapPlaceholders(english));
});

// A key also counts as used if the source names its parent, or has a template
// such as `savings.modes.${mode}.name` that can produce it.
it('has no key that the app does not use', () => {
  const source = readAppSource();
  const templatePatterns = source
    .match(/(?<=`)\w+\.[^`]*\${[^`]*(?=`)/g)
    .map(template => new RegExp(`^${template.replace(/\${[^}]*}/g, '.+')}$`));

  const unusedKeys = listKeys(english)
    .map(key => key.replace(/^\.|_(one|other)$/g, ''))
    .filter(
      key =>
        !source.includes(`'${key}'`) &&
        !source.includes(`'${key.replace(/(?<=\..+)\.[^.]+$/, '')}'`) &&
        !templatePatterns.some(pattern => pattern.test(key)),
    );

  expect(unusedKeys).toEqual([]);
});

it('keeps users’ text literal when it looks like i18next syntax', () => {
  const name = '$t(common.none) {{name}} <b>';
  expect(createI18n('en').t('manage.unhideNamed', {name})).toBe(
    'Unhide $t(common.none) {{name}} <b>',
  );
});

it.each([
  [['zh-Hans-CN', 'en-US'], 'zh-Hans'],
  [['de-DE', 'zh-TW'], 'zh-Hans'],
  [['en-GB', 'zh-CN'], 'en'],
  [['fr-FR'], 'en'],
])('resolves the system languages %j to %s', (tags, expectedLanguage) => {
  expect(resolveLanguage('system', tags)).toBe(expectedLanguage);
});
