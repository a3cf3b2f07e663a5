import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectHasLifetime} from '../../store/premiumSelectors';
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
  const hasLifetime = useAppSelector(selectHasLifetime);
  // Somebody who has just chosen the subscription is not offered another product.
  const [wasPremium] = useState(status !== null);
  const [isUpgrading, setIsUpgrading] = useState(false);
  const feature = route.params?.feature;
  if (status === null) {
    return <PremiumOffer feature={feature} />;
  }
  if (isUpgrading && !hasLifetime) {
    return <PremiumOffer isUpgrade />;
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
      {isUpgrading && (
        <Notice
          tone="warning"
          message={t('premium.upgrade.cancelSubscription')}
        />
      )}
      <BenefitList firstFeature={feature} />
      {wasPremium && !hasLifetime && (
        <Button
          variant="text"
          size="compact"
          label={t('premium.upgrade.title')}
          onPress={() => setIsUpgrading(true)}
        />
      )}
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
