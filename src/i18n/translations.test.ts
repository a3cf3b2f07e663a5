import {createI18n, resolveLanguage} from './createI18n';
import {english} from './en';
import {simplifiedChinese} from './zh-Hans';

function flatten(value, path = ''): [key: string, text: string][] {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flatten(child, `${path}.${key}`),
      );
}

const listKeys = translations =>
  flatten(translations)
    .map(([key]) => key)
    .sort();

/** A singular form may spell out its count. */
function mapPlaceholders(translations) {
  return Object.fromEntries(
    flatten(translations).map(([key, text]) => [
      key,
      new Set(text.match(/(?<={{)\w+/g)?.filter(name => name !== 'count')),
    ]),
  );
}

it('has the same keys in both languages', () => {
  expect(listKeys(simplifiedChinese)).toEqual(listKeys(english));
});

it('uses no straight quotation mark or apostrophe', () => {
  const texts = [...flatten(english), ...flatten(simplifiedChinese)];
  expect(texts.filter(([, text]) => /['"]/.test(text))).toEqual([]);
});

it('uses the same placeholders in both languages', () => {
  expect(mapPlaceholders(simplifiedChinese)).toEqual(mapPlaceholders(english));
});

it('keeps users’ text literal when it looks like i18next syntax', () => {
  const name = '$t(common.appName) {{name}} <b>';
  expect(createI18n('en').t('manage.unhideNamed', {name})).toBe(
    'Unhide $t(common.appName) {{name}} <b>',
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
