import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {CurrencyPicker} from '../../components/pickers/CurrencyPicker';
import {OptionList} from '../../components/pickers/OptionList';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import {findPreferredCurrency} from '../../domain/currencies';
import {useBackHandler} from '../../hooks/useBackHandler';
import {useAppDispatch} from '../../store/hooks';
import {completeOnboarding} from '../../store/syncedSettings';
import {layout} from '../../theme/layout';
import type {TabOrder} from '../../types/records';
import {listTabOrderOptions} from './tabOrderOptions';
import {WelcomeStep} from './WelcomeStep';

type Step = 'welcome' | 'currency' | 'firstTab';

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {locale} = useServices();
  const [step, setStep] = useState<Step>('welcome');
  const [currency, setCurrency] = useState(() =>
    findPreferredCurrency(locale.getCurrencyCodes()),
  );
  const [tabOrder, setTabOrder] = useState<TabOrder>('savingsFirst');
  const showPreviousStep = (): void =>
    setStep(step === 'firstTab' ? 'currency' : 'welcome');
  useBackHandler(showPreviousStep, step !== 'welcome');

  switch (step) {
    case 'welcome':
      return <WelcomeStep onStart={() => setStep('currency')} />;
    case 'currency':
      return (
        <Screen
          isScrollable={false}
          header={
            <StackHeader
              title={t('onboarding.currencyTitle')}
              onLeave={showPreviousStep}
            />
          }
          footer={
            <Button
              label={t('common.actions.continue')}
              onPress={() => setStep('firstTab')}
            />
          }>
          <View style={[layout.fill, layout.inset]}>
            <CurrencyPicker value={currency} onSelect={setCurrency} />
          </View>
        </Screen>
      );
    case 'firstTab':
      return (
        <Screen
          header={
            <StackHeader
              title={t('onboarding.tabHeading')}
              onLeave={showPreviousStep}
            />
          }
          footer={
            <Button
              label={t('onboarding.finish')}
              onPress={() => dispatch(completeOnboarding({currency, tabOrder}))}
            />
          }>
          <EmptyState
            icon={
              tabOrder === 'savingsFirst'
                ? 'piggy-bank-outline'
                : 'notebook-outline'
            }
            title={t('onboarding.tabTitle')}
            message={t('onboarding.tabMessage')}
          />
          <OptionList
            options={listTabOrderOptions(t)}
            value={tabOrder}
            onSelect={setTabOrder}
          />
        </Screen>
      );
  }
}
