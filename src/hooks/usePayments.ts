import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  QueryClient,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type {
  PaymentCard,
  PaymentDetail,
  PaymentKind,
} from '../services/paymentGateway';
import {
  deleteIdempotencyKey,
  getIdempotencyKey,
} from '../utils/idempotencyKeys';
import { useFailureReporter } from './useFailureReporter';

/** What a payment pays for. `targetId` is the id of an order or a shop order. */
export interface PaymentTarget {
  targetId: string;
  kind: PaymentKind;
}

type PaymentMutation<Request> = UseMutationResult<
  PaymentDetail,
  Error,
  Request
>;

const CARD_RECHECK_INTERVAL_MS = 5_000;

/** The queries whose data depends on a payment's state. */
const TARGET_QUERY_KEYS = [['orders'], ['shopOrders']];

function getPaymentQueryKey(paymentId: string | undefined): unknown[] {
  return ['payments', paymentId];
}

function getIdempotencyScope({ targetId, kind }: PaymentTarget): string {
  return `payment:${kind}:${targetId}`;
}

function invalidateTargets(queryClient: QueryClient): void {
  for (const queryKey of TARGET_QUERY_KEYS) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

async function handleFinalResult(
  queryClient: QueryClient,
  payment: PaymentDetail,
): Promise<void> {
  if (payment.status !== 'pending') {
    await deleteIdempotencyKey(getIdempotencyScope(payment));
    invalidateTargets(queryClient);
  }
}

/** Makes the server ask the provider for a result that is still unknown. */
async function recheckPayment(
  queryClient: QueryClient,
  id: string,
  signal: AbortSignal,
): Promise<PaymentDetail> {
  const payment = await api.get('/payments/{id}', { path: { id }, signal });
  await handleFinalResult(queryClient, payment);
  return payment;
}

export function usePaymentQuery(
  paymentId: string | undefined,
): UseQueryResult<PaymentDetail> {
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: getPaymentQueryKey(paymentId),
    queryFn:
      paymentId && isSignedIn
        ? ({ client, signal }) => recheckPayment(client, paymentId, signal)
        : skipToken,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'pending' &&
      data.method === 'card' &&
      CARD_RECHECK_INTERVAL_MS,
  });
}

/** Rechecks every pending payment at launch, on reconnection and on return to the foreground. */
export function usePendingPaymentRecheck(): void {
  useQuery({
    queryKey: ['pendingPayments'],
    queryFn: async ({ client, signal }) => {
      const { items } = await api.get('/payments/pending', { signal });
      return Promise.all(
        items.map(({ id }) => recheckPayment(client, id, signal)),
      );
    },
    enabled: useSession().isSignedIn,
    staleTime: 0,
  });
}

function usePaymentMutation<Request>(
  operation: string,
  mutationFn: (request: Request) => Promise<PaymentDetail>,
): PaymentMutation<Request> {
  const queryClient = useQueryClient();
  const reportFailure = useFailureReporter(operation);
  return useMutation({
    mutationFn,
    onSuccess: async payment => {
      const queryKey = getPaymentQueryKey(payment.id);
      await handleFinalResult(queryClient, payment);
      if (payment.status === 'pending' && payment.method !== null) {
        invalidateTargets(queryClient);
      }
      // A recheck that started earlier must not replace this result.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, payment);
    },
    // The server may have committed although its response was lost.
    onError: error => {
      reportFailure(error);
      invalidateTargets(queryClient);
      void queryClient.invalidateQueries({ queryKey: ['payments'] });
    },
  });
}

/** Creates the target's payment, or returns the one that an earlier attempt created. */
export function useCreatePaymentMutation(): PaymentMutation<PaymentTarget> {
  const { paymentGateway } = useDependencies();
  return usePaymentMutation('create_payment', async target =>
    paymentGateway.createPayment(
      target.targetId,
      target.kind,
      await getIdempotencyKey(getIdempotencyScope(target)),
    ),
  );
}

export function useConfirmPaymentMutation(
  paymentId: string,
): PaymentMutation<PaymentCard | undefined> {
  const { paymentGateway } = useDependencies();
  return usePaymentMutation('confirm_payment', card =>
    paymentGateway.confirm(paymentId, card),
  );
}

export function useAbandonPaymentMutation(id: string): PaymentMutation<void> {
  return usePaymentMutation('abandon_payment', () =>
    api.post('/payments/{id}/abandon', { path: { id } }),
  );
}
