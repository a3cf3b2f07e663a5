import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {Product, ProductId} from '../../services/types';

export type ProductsState = Product[] | 'loading' | 'unavailable';

/** All products, or only the one with `productId`. */
export function useProducts(productId?: ProductId): {
  products: ProductsState;
  reloadProducts(): void;
} {
  const {billing} = useServices();
  const [products, setProducts] = useState<ProductsState>('loading');
  const reloadProducts = useCallback(() => {
    setProducts('loading');
    billing.getProducts().then(
      all => setProducts(all.filter(({id}) => id === (productId ?? id))),
      () => setProducts('unavailable'),
    );
  }, [billing, productId]);
  useEffect(reloadProducts, [reloadProducts]);
  return {products, reloadProducts};
}
