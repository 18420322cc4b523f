import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  QueryClient,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { SHA256 } from 'crypto-es';

import { useCart } from '../context/CartContext';
import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { hasErrorCode } from '../services/ApiError';
import { updatePrices } from '../utils/cart';
import {
  deleteIdempotencyKey,
  getIdempotencyKey,
} from '../utils/idempotencyKeys';
import { useFailureReporter } from './useFailureReporter';
import { usePagedQuery } from './usePagedQuery';
import { productsQueryOptions, shopKeys } from './useProducts';

export type ShopOrder = Schemas['ShopOrderDetail'];

type CheckoutRequest = Omit<Schemas['CheckoutRequest'], 'idempotencyKey'>;

export const shopOrderKeys = {
  all: ['shopOrders'],
  list: ['shopOrders', 'list'],
  details: ['shopOrders', 'detail'],
  detail: (shopOrderId: string) => ['shopOrders', 'detail', shopOrderId],
} as const;

export function useShopOrdersQuery(): UseInfiniteQueryResult<ShopOrder[]> {
  return usePagedQuery({
    queryKey: shopOrderKeys.list,
    fetchPage: request => api.get('/shop-orders', request),
    enabled: useSession().isSignedIn,
  });
}

export function useShopOrderQuery(id: string): UseQueryResult<ShopOrder> {
  const listedOrders = useShopOrdersQuery().data;
  return useQuery({
    queryKey: shopOrderKeys.detail(id),
    queryFn: ({ signal }) =>
      api.get('/shop-orders/{id}', { path: { id }, signal }),
    placeholderData: listedOrders?.find(order => order.id === id),
    enabled: useSession().isSignedIn,
  });
}

/** Placing or cancelling an order also changes the stock. */
async function cacheShopOrder(
  queryClient: QueryClient,
  order: ShopOrder,
): Promise<void> {
  const queryKey = shopOrderKeys.detail(order.id);
  void queryClient.invalidateQueries({ queryKey: shopKeys.products });
  void queryClient.invalidateQueries({ queryKey: shopOrderKeys.list });
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, order);
}

/** The key is stored per request, so repeating a request whose response was lost returns its order. */
async function placeShopOrder(request: CheckoutRequest): Promise<ShopOrder> {
  const scope = `checkout:${SHA256(JSON.stringify(request)).toString()}`;
  const idempotencyKey = await getIdempotencyKey(scope);
  const order = await api.post('/shop-orders', {
    body: { ...request, idempotencyKey },
  });
  await deleteIdempotencyKey(scope);
  // Only a repeated key returns a paid or cancelled order. That attempt has ended, so this request is a new order.
  return order.status === 'awaiting_payment' ? order : placeShopOrder(request);
}

export function listShortProductIds(error: unknown): string[] {
  return hasErrorCode(error, 'stock_shortfall')
    ? (error.parameters.productIds as string[])
    : [];
}

/** Empties the cart on success. A refusal updates it, for the customer to confirm the new total. */
export function useCheckoutMutation(): UseMutationResult<
  ShopOrder,
  Error,
  CheckoutRequest
> {
  const queryClient = useQueryClient();
  const cart = useCart();
  const reportFailure = useFailureReporter('create_shop_order');
  return useMutation({
    mutationFn: placeShopOrder,
    onSuccess: async order => {
      await cacheShopOrder(queryClient, order);
      cart.replaceLines([]);
    },
    onError: async error => {
      reportFailure(error);
      void queryClient.invalidateQueries({ queryKey: shopOrderKeys.list });
      if (hasErrorCode(error, 'stock_shortfall')) {
        cart.removeProducts(listShortProductIds(error));
        void queryClient.invalidateQueries({ queryKey: shopKeys.products });
      } else if (hasErrorCode(error, 'shop_total_changed')) {
        await queryClient.refetchQueries({ queryKey: shopKeys.terms });
        await queryClient.prefetchQuery({
          ...productsQueryOptions,
          staleTime: 0,
        });
        const products = queryClient.getQueryData(
          productsQueryOptions.queryKey,
        );
        cart.replaceLines(updatePrices(cart.lines, products ?? []));
      }
    },
  });
}

export function useCancelShopOrderMutation(
  id: string,
): UseMutationResult<ShopOrder, Error, void> {
  const queryClient = useQueryClient();
  const reportFailure = useFailureReporter('cancel_shop_order');
  return useMutation({
    mutationFn: () => api.post('/shop-orders/{id}/cancel', { path: { id } }),
    onSuccess: order => cacheShopOrder(queryClient, order),
    // The order may have shipped, or the response may have been lost.
    onError: error => {
      reportFailure(error);
      void queryClient.invalidateQueries({ queryKey: shopOrderKeys.all });
    },
  });
}
