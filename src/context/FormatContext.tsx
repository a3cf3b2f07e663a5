import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createFormatter, type Formatter} from '../i18n/createFormatter';
import {createI18n, resolveLanguage} from '../i18n/createI18n';
import {selectToday} from '../store/clockSlice';
import {useAppSelector} from '../store/hooks';
import {selectSettings} from '../store/syncedSettings';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';

const FormatContext = createContext<Formatter | null>(null);

export function useFormat(): Formatter {
  return useRequiredContext(FormatContext, 'FormatContext');
}

/** Provides the translations and the formatter for the user's language and currency. */
export function FormatProvider({children}: PropsWithChildren): ReactElement {
  const {locale} = useServices();
  const preference = useAppSelector(state => state.preferences.language);
  const hideBalances = useAppSelector(state => state.preferences.hideBalances);
  const currency = useAppSelector(state => selectSettings(state).currency);
  const today = useAppSelector(selectToday);
  const language = resolveLanguage(preference, locale.getLanguageTags());
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter({t: i18n.t, language, currency, today, hideBalances}),
    [i18n, language, currency, today, hideBalances],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext.Provider value={formatter}>
        {children}
      </FormatContext.Provider>
    </I18nextProvider>
  );
}
