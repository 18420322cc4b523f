import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { SHA256 } from 'crypto-es';

import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { ApiError } from '../services/ApiError';
import { useFailureReporter } from './useFailureReporter';
import { usePagedQuery } from './usePagedQuery';
import { quoteKeys } from './useQuotes';

export type Order = Schemas['OrderDetail'];
export type OrderSummary = Schemas['OrderSummary'];
export type OrderPreview = Schemas['OrderPreview'];

type OrderMutation<Request> = UseMutationResult<Order, Error, Request>;

export const orderKeys = {
  all: ['orders'],
  list: ['orders', 'list'],
  details: ['orders', 'detail'],
  detail: (orderId: string) => ['orders', 'detail', orderId],
  previews: ['orders', 'preview'],
} as const;

export function useOrdersQuery(): UseInfiniteQueryResult<OrderSummary[]> {
  return usePagedQuery({
    queryKey: orderKeys.list,
    fetchPage: request => api.get('/orders', request),
    enabled: useSession().isSignedIn,
  });
}

/** The number of orders whose next step is the customer's. */
export function useActionableOrderCount(): number {
  const orders = useOrdersQuery().data ?? [];
  return orders.filter(order => order.nextStep?.actor === 'customer').length;
}

export function useOrderQuery(id: string): UseQueryResult<Order> {
  return useQuery({
    queryKey: orderKeys.detail(id),
    queryFn: ({ signal }) => api.get('/orders/{id}', { path: { id }, signal }),
    enabled: useSession().isSignedIn,
  });
}

export function useOrderPreviewQuery(
  quoteId: string,
): UseQueryResult<OrderPreview> {
  return useQuery({
    queryKey: [...orderKeys.previews, quoteId],
    queryFn: ({ signal }) =>
      api.get('/orders/preview', { query: { quoteId }, signal }),
    enabled: useSession().isSignedIn,
    // The quote may be edited between two reviews.
    gcTime: 0,
  });
}

export function useContractQuery(
  id: string,
): UseQueryResult<Schemas['Contract']> {
  return useQuery({
    queryKey: ['orders', 'contract', id],
    queryFn: ({ signal }) =>
      api.get('/orders/{id}/contract', { path: { id }, signal }),
    enabled: useSession().isSignedIn,
  });
}

export function useReferralCheckQuery(
  referralCode: string | null,
): UseQueryResult<Schemas['ReferralCheck']> {
  return useQuery({
    queryKey: ['referralCheck', referralCode],
    queryFn: referralCode
      ? ({ signal }) =>
          api.post('/referrals/check', { body: { referralCode }, signal })
      : skipToken,
    gcTime: 0,
  });
}

/** A request that changes an order and answers with it. */
export function useOrderMutation<Request>(
  operation: string,
  mutationFn: (request: Request) => Promise<Order>,
): OrderMutation<Request> {
  const queryClient = useQueryClient();
  const reportFailure = useFailureReporter(operation);
  return useMutation({
    mutationFn,
    onSuccess: async order => {
      const queryKey = orderKeys.detail(order.id);
      void queryClient.invalidateQueries({ queryKey: quoteKeys.all });
      void queryClient.invalidateQueries({ queryKey: orderKeys.all });
      // The response is current, so it replaces any running fetch of this order.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, order);
    },
    // The order may have changed, or the server may have committed although its response was lost.
    onError: error => {
      reportFailure(error);
      void queryClient.invalidateQueries({ queryKey: orderKeys.all });
    },
  });
}

export function useCreateOrderMutation(): OrderMutation<
  Schemas['CreateOrderRequest']
> {
  return useOrderMutation('create_order', body =>
    api.post('/orders', { body }),
  );
}

interface SignatureRequest {
  /** The text that the screen displayed. */
  contractText: string;
  signatureDataUri: string;
  signedName: string;
}

export function useSignOrderMutation(
  id: string,
): OrderMutation<SignatureRequest> {
  const { appendPngFile } = useDependencies();
  return useOrderMutation('sign_order', request => {
    const body = new FormData();
    body.append('signedName', request.signedName);
    body.append('contractHash', SHA256(request.contractText).toString());
    appendPngFile(body, 'signature', request.signatureDataUri);
    return api.post('/orders/{id}/signature', { path: { id }, body });
  });
}

export function useCancelOrderMutation(
  id: string,
): OrderMutation<Schemas['CancelOrderRequest']> {
  return useOrderMutation('cancel_order', body =>
    api.post('/orders/{id}/cancel', { path: { id }, body }),
  );
}

export function useSaveDeliveryMutation(
  id: string,
): OrderMutation<Schemas['DeliverySetupRequest']> {
  return useOrderMutation('save_delivery', body =>
    api.put('/orders/{id}/delivery', { path: { id }, body }).catch(error => {
      // The map has no field to show `invalid_field` beside, so its message names the cause.
      throw error instanceof ApiError && error.field === 'address.lat'
        ? new ApiError({ status: error.status, code: 'point_outside_japan' })
        : error;
    }),
  );
}
