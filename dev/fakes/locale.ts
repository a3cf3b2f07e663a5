import type {Locale} from '../../src/services/types';

export interface FakeLocale extends Locale {
  languageTags: string[];
  currencyCodes: string[];
}

export function createFakeLocale(
  languageTags = ['en-US'],
  currencyCodes = ['USD'],
): FakeLocale {
  const locale: FakeLocale = {
    languageTags,
    currencyCodes,
    getLanguageTags: () => locale.languageTags,
    getCurrencyCodes: () => locale.currencyCodes,
  };
  return locale;
}
