import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import type {Product} from '../../services/types';

export type ProductsState = Product[] | 'loading' | 'unavailable';

export function useProducts(): {products: ProductsState; reload(): void} {
  const {billing} = useServices();
  const [products, setProducts] = useState<ProductsState>('loading');
  const reload = useCallback(() => {
    setProducts('loading');
    billing.getProducts().then(setProducts, () => setProducts('unavailable'));
  }, [billing]);
  useEffect(reload, [reload]);
  return {products, reload};
}
