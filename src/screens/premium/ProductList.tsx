import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {Icon} from '../../components/Icon';
import {PRODUCT_IDS, type ProductId} from '../../services/types';
import {layout} from '../../theme/layout';
import {RADIUS, SPACING} from '../../theme/tokens';
import {createStyles, useTheme} from '../../theme/useTheme';
import {STOREFRONT} from './storefront';
import type {ProductsState} from './useProducts';

export function getProductKind(id: ProductId): keyof typeof PRODUCT_IDS {
  return id === PRODUCT_IDS.yearly ? 'yearly' : 'lifetime';
}

interface ProductListProps {
  products: ProductsState;
  selectedId: ProductId | undefined;
  isDisabled: boolean;
  onSelect(id: ProductId): void;
  onRetry(): void;
}

export function ProductList({
  products,
  selectedId,
  isDisabled,
  onSelect,
  onRetry,
}: ProductListProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  if (products === 'loading') {
    return (
      <Card style={[layout.centered, layout.stack, styles.loading]}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <Text color="textSecondary">{t('premium.loadingPrices')}</Text>
      </Card>
    );
  }
  if (products === 'unavailable') {
    return (
      <Notice
        tone="error"
        message={t('premium.storeUnavailable', {store: STOREFRONT.name})}
        action={{label: t('common.actions.retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <View role="radiogroup" style={styles.products}>
      {products.map(({id, displayPrice}) => {
        const isSelected = id === selectedId;
        const kind = getProductKind(id);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[styles.product, isSelected && styles.selected]}>
            <View style={layout.spacedRow}>
              <Text variant="bodyStrong" shrinksToFit style={layout.shrink}>
                {t(`premium.products.${kind}.title`)}
              </Text>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'accentText' : 'outline'}
                size={22}
              />
            </View>
            <Text variant="title" shrinksToFit>
              {displayPrice}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`premium.products.${kind}.period`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  loading: {minHeight: 106},
  products: {flexDirection: 'row', gap: SPACING.md},
  product: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentText,
    backgroundColor: colors.primaryContainer,
  },
}));
