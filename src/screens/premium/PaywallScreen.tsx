import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {BenefitList} from './BenefitList';
import {PremiumOffer} from './PremiumOffer';
import {STOREFRONT} from './storefront';
import {useOpenLink} from './useOpenLink';
import {usePremiumStatus} from './usePremiumStatus';

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  const status = usePremiumStatus();
  const hasSubscription = useAppSelector(
    state => state.preferences.storeEntitlement.premiumUntil !== null,
  );
  const feature = route.params?.feature;
  if (status === null) {
    return <PremiumOffer feature={feature} />;
  }
  return (
    <Screen
      header={<StackHeader title={t('premium.title')} leaveAction="close" />}
      footer={
        <Button
          label={t('common.actions.continue')}
          onPress={navigation.goBack}
        />
      }>
      <EmptyState
        icon="crown"
        title={t('premium.activeTitle')}
        message={status}
      />
      <BenefitList firstFeature={feature} />
      {hasSubscription && (
        <Button
          variant="text"
          size="compact"
          label={t('premium.manageSubscription')}
          onPress={() => openLink(STOREFRONT.subscriptionsUrl)}
        />
      )}
    </Screen>
  );
}
