import {createInstance, type i18n} from 'i18next';
import type {Language} from '../types/language';
import {english, type Translations} from './en';
import {simplifiedChinese} from './zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations};
  }
}

export function resolveLanguage(
  preference: 'system' | Language,
  systemLanguageTags: string[],
): Language {
  if (preference !== 'system') {
    return preference;
  }
  const supportedTag = systemLanguageTags.find(tag => /^(en|zh)\b/.test(tag));
  return supportedTag?.startsWith('zh') ? 'zh-Hans' : 'en';
}

export function createI18n(language: Language): i18n {
  // Metro's inline requires evaluate only the language that is used here.
  const translation = language === 'zh-Hans' ? simplifiedChinese : english;
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: false,
    resources: {[language]: {translation}},
    initAsync: false,
    // Text is never HTML, and users' text must not be read as a nested key.
    interpolation: {escapeValue: false, skipOnVariables: true},
  });
  return instance;
}
