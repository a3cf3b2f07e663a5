import {getCurrencies, getLocales} from 'react-native-localize';
import type {Locale} from '../types';

export function createLocale(): Locale {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getCurrencyCodes: getCurrencies,
  };
}
