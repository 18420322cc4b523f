import { queryOptions, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Schemas } from '../services/api';

export type Product = Schemas['Product'];
export type ShopTerms = Schemas['ShopTerms'];

const MAX_PAGE_SIZE = 100;

export const shopKeys = {
  all: ['shop'],
  products: ['shop', 'products'],
  terms: ['shop', 'terms'],
} as const;

/** Reads every page, so that the category filter and the cart see all products. */
async function fetchProducts(signal: AbortSignal): Promise<Product[]> {
  const products: Product[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: MAX_PAGE_SIZE };
    const page = await api.get('/products', { query, signal });
    products.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return products;
}

export const productsQueryOptions = queryOptions({
  queryKey: shopKeys.products,
  queryFn: ({ signal }) => fetchProducts(signal),
});

export function useProductsQuery(): UseQueryResult<Product[]> {
  return useQuery(productsQueryOptions);
}

export function useShopTermsQuery(): UseQueryResult<ShopTerms> {
  return useQuery({
    queryKey: shopKeys.terms,
    queryFn: ({ signal }) => api.get('/shop-terms', { signal }),
  });
}
