import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {closeBefore} from '../../components/overlays/closeBefore';
import {CurrencyPicker} from '../../components/pickers/CurrencyPicker';
import type {Option} from '../../components/pickers/OptionList';
import {usePickers} from '../../components/pickers/usePickers';
import {Text} from '../../components/Text';
import {Row} from '../../components/Row';
import {useOverlays} from '../../context/OverlayContext';
import {CURRENCY_SYMBOLS} from '../../domain/currencies';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  type Preferences,
  preferencesChanged,
} from '../../store/preferencesSlice';
import {selectSettings, updateSettings} from '../../store/syncedSettings';
import {listTabOrderOptions} from '../onboarding/tabOrderOptions';
import {SettingsSection} from './SettingsSection';

const THEMES: Preferences['theme'][] = ['system', 'light', 'dark'];
const LANGUAGES: Preferences['language'][] = ['system', 'en', 'zh-Hans'];

export function GeneralSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showSheet} = useOverlays();
  const {pickOption} = usePickers();
  const {currency, tabOrder} = useAppSelector(selectSettings);
  const theme = useAppSelector(state => state.preferences.theme);
  const language = useAppSelector(state => state.preferences.language);
  const tabOrderOptions = listTabOrderOptions(t);
  const firstTab = tabOrderOptions.find(({value}) => value === tabOrder)?.title;

  function createOption<Value>(value: Value, title: string): Option<Value> {
    const subtitle =
      value === 'system' ? t('settings.followsPhone') : undefined;
    return {value, title, subtitle};
  }

  const pickCurrency = (): void =>
    showSheet({
      title: t('settings.currency'),
      isScrollable: false,
      renderContent: close => (
        <>
          <Text variant="caption" color="textSecondary">
            {t('settings.currencyNote')}
          </Text>
          <CurrencyPicker
            value={currency}
            onSelect={closeBefore(close, code =>
              dispatch(updateSettings({currency: code})),
            )}
          />
        </>
      ),
    });

  const pickTabOrder = (): void =>
    pickOption({
      title: t('settings.firstTab'),
      options: tabOrderOptions,
      value: tabOrder,
      onSelect: value => dispatch(updateSettings({tabOrder: value})),
    });

  const pickTheme = (): void =>
    pickOption({
      title: t('settings.theme'),
      options: THEMES.map(id => createOption(id, t(`settings.themes.${id}`))),
      value: theme,
      onSelect: value => dispatch(preferencesChanged({theme: value})),
    });

  const pickLanguage = (): void =>
    pickOption({
      title: t('settings.language'),
      options: LANGUAGES.map(id =>
        createOption(id, t(`settings.languages.${id}`)),
      ),
      value: language,
      onSelect: value => dispatch(preferencesChanged({language: value})),
    });

  return (
    <SettingsSection title={t('settings.sections.general')}>
      <Row
        hasChevron
        tile={{icon: 'cash-multiple', color: 'green'}}
        title={t('settings.currency')}
        value={`${currency} (${CURRENCY_SYMBOLS[currency]})`}
        onPress={pickCurrency}
      />
      <Row
        hasChevron
        tile={{icon: 'swap-horizontal', color: 'blue'}}
        title={t('settings.tabOrder')}
        value={t('settings.tabOrderValue', {tab: firstTab})}
        onPress={pickTabOrder}
      />
      <Row
        hasChevron
        tile={{icon: 'theme-light-dark', color: 'purple'}}
        title={t('settings.theme')}
        value={t(`settings.themes.${theme}`)}
        onPress={pickTheme}
      />
      <Row
        hasChevron
        tile={{icon: 'translate', color: 'indigo'}}
        title={t('settings.language')}
        value={t(`settings.languages.${language}`)}
        onPress={pickLanguage}
      />
    </SettingsSection>
  );
}
