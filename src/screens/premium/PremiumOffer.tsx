import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {
  FREE_ACTIVE_PLAN_LIMIT,
  FREE_CUSTOM_LEDGER_LIMIT,
  type PremiumFeature,
} from '../../domain/premium';
import {PRODUCT_IDS, type Product, type ProductId} from '../../services/types';
import {useAppDispatch} from '../../store/hooks';
import {
  type PurchaseOutcome,
  purchasePremium,
  type RestoreOutcome,
  restorePurchases,
} from '../../store/premium/premiumThunks';
import type {AppThunk} from '../../store/types';
import {BenefitList} from './BenefitList';
import {PremiumBanner} from './PremiumBanner';
import {getProductKind, ProductList} from './ProductList';
import {STOREFRONT} from './storefront';
import {useOpenLink} from './useOpenLink';
import {useProducts} from './useProducts';

// In text-scaled points. Below it, the benefits would push the prices and terms off screen.
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 720;

type Outcome = PurchaseOutcome | RestoreOutcome;
type Transaction = 'purchase' | 'restore';

function OutcomeNotice({outcome}: {outcome: Outcome}): ReactElement | null {
  const {t} = useTranslation();
  if (outcome === 'purchased' || outcome === 'restored') {
    return null;
  }
  const hasFailed = outcome === 'purchaseFailed' || outcome === 'restoreFailed';
  return (
    <Notice
      tone={hasFailed ? 'error' : 'info'}
      icon={outcome === 'pending' ? 'clock-outline' : undefined}
      message={t(`premium.outcomes.${outcome}`, {store: STOREFRONT.name})}
    />
  );
}

/** Both stores require the price, the period, the renewal terms and these links beside the offer. */
function PurchaseTerms({product}: {product?: Product}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  return (
    <View>
      {product && (
        <Text variant="caption" color="textSecondary" align="center">
          {t(`premium.products.${getProductKind(product.id)}.terms`, {
            price: product.displayPrice,
            store: STOREFRONT.name,
          })}
        </Text>
      )}
      <View style={styles.links}>
        <Button
          variant="text"
          size="compact"
          label={t('premium.termsOfUse')}
          onPress={() => openLink(STOREFRONT.termsUrl)}
        />
        <Button
          variant="text"
          size="compact"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

export function PremiumOffer({
  feature,
  isUpgrade = false,
}: {
  feature?: PremiumFeature;
  /** Offers a subscriber the lifetime purchase alone. */
  isUpgrade?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {height, fontScale} = useWindowDimensions();
  const isShortWindow = height / fontScale < MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const {products, reloadProducts} = useProducts(
    isUpgrade ? PRODUCT_IDS.lifetime : undefined,
  );
  const [selectedId, setSelectedId] = useState<ProductId>(PRODUCT_IDS.yearly);
  const [transaction, setTransaction] = useState<Transaction | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  // State would not stop a second press that comes before the next render.
  const isRunningRef = useRef(false);
  const pitchKey = isUpgrade
    ? 'premium.upgrade'
    : (`premium.pitches.${feature ?? 'general'}` as const);
  const product = Array.isArray(products)
    ? (products.find(({id}) => id === selectedId) ?? products[0])
    : undefined;

  async function runTransaction(
    kind: Transaction,
    thunk: AppThunk<Promise<Outcome>>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setTransaction(kind);
    setOutcome(null);
    setOutcome(await dispatch(thunk));
    setTransaction(null);
    isRunningRef.current = false;
  }

  return (
    <Screen
      header={
        <StackHeader title={t('premium.title')} leaveAction="close">
          <Button
            variant="text"
            size="compact"
            label={t('common.actions.restore')}
            accessibilityLabel={t('premium.restore')}
            isLoading={transaction === 'restore'}
            onPress={() => runTransaction('restore', restorePurchases())}
          />
        </StackHeader>
      }
      footer={
        <>
          {outcome && <OutcomeNotice outcome={outcome} />}
          <Button
            label={
              product
                ? t(`premium.products.${getProductKind(product.id)}.buy`, {
                    price: product.displayPrice,
                  })
                : t('premium.getPremium')
            }
            isDisabled={!product || transaction === 'restore'}
            isLoading={transaction === 'purchase'}
            onPress={() =>
              product && runTransaction('purchase', purchasePremium(product.id))
            }
          />
        </>
      }>
      <PremiumBanner
        title={t(`${pitchKey}.title`)}
        message={t(`${pitchKey}.message`, {
          planLimit: FREE_ACTIVE_PLAN_LIMIT,
          ledgerLimit: FREE_CUSTOM_LEDGER_LIMIT,
        })}
      />
      {!isShortWindow && <BenefitList firstFeature={feature} />}
      <ProductList
        products={products}
        selectedId={product?.id}
        isDisabled={transaction !== null}
        onSelect={setSelectedId}
        onRetry={reloadProducts}
      />
      <PurchaseTerms product={product} />
      {isShortWindow && <BenefitList firstFeature={feature} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
