import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '../context/SessionContext';
import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { findListedItem, usePagedQuery } from './usePagedQuery';

type Quote = Schemas['Quote'];
type QuoteRequest = Schemas['QuoteRequest'];

export const quoteKeys = {
  all: ['quotes'],
  list: ['quotes', 'list'],
  details: ['quotes', 'detail'],
  detail: (quoteId: string | undefined) => ['quotes', 'detail', quoteId],
} as const;

const CALCULATIONS_KEY = ['quoteCalculations'] as const;
const CALCULATION_CACHE_MS = 30 * 60 * 1000;

export function useQuotesQuery(): UseInfiniteQueryResult<Quote[]> {
  return usePagedQuery({
    queryKey: quoteKeys.list,
    fetchPage: request => api.get('/quotes', request),
    enabled: useSession().isSignedIn,
  });
}

export function useQuoteQuery(
  quoteId: string | undefined,
): UseQueryResult<Quote> {
  const queryClient = useQueryClient();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: quoteKeys.detail(quoteId),
    queryFn:
      quoteId && isSignedIn
        ? ({ signal }) =>
            api.get('/quotes/{id}', { path: { id: quoteId }, signal })
        : skipToken,
    // The list's copy shows at once, and the quote is recalculated on every open.
    initialData: () =>
      findListedItem<Quote>(queryClient, quoteKeys.list, quoteId),
    staleTime: 0,
  });
}

/** Each request is its own cache entry, so a slow response never replaces that of a later request. */
export function useQuoteCalculationQuery(
  request: QuoteRequest | null,
): UseQueryResult<Schemas['QuoteCalculation']> {
  return useQuery({
    queryKey: [...CALCULATIONS_KEY, request],
    gcTime: CALCULATION_CACHE_MS,
    queryFn: request
      ? ({ signal }) => api.post('/quotes/calculate', { body: request, signal })
      : skipToken,
  });
}

/** The destination of the latest calculation before mounting, so that the next build needs no retyping. */
export function useRecentDestination(): Schemas['Destination'] | undefined {
  const queryClient = useQueryClient();
  const [destination] = useState(
    () =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: CALCULATIONS_KEY })
        .sort(
          (first, second) =>
            second.state.dataUpdatedAt - first.state.dataUpdatedAt,
        )
        .map(
          query => query.state.data as Schemas['QuoteCalculation'] | undefined,
        )[0]?.destination,
  );
  return destination;
}

interface LoanTerms {
  totalJpy: number;
  downPaymentJpy: number;
  termMonths: number;
}

export function useMonthlyEstimateQuery(
  terms: LoanTerms | null,
): UseQueryResult<Schemas['MonthlyEstimate']> {
  return useQuery({
    queryKey: ['monthlyEstimates', terms],
    queryFn: terms
      ? ({ signal }) => api.get('/monthly-estimate', { query: terms, signal })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

function useStoreQuote(): (quote: Quote) => Promise<void> {
  const queryClient = useQueryClient();
  return async quote => {
    const queryKey = quoteKeys.detail(quote.id);
    // A read that started before the write would restore the previous version.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, quote);
    void queryClient.invalidateQueries({ queryKey: quoteKeys.list });
  };
}

export type QuoteAction = 'save' | 'order';

/** The input to save, with the action that asked for it. */
export interface QuoteSubmission {
  action: QuoteAction;
  request: QuoteRequest;
}

/** Updates the quote `quoteId`, or creates one without it. */
export function useSaveQuoteMutation(
  quoteId: string | undefined,
): UseMutationResult<Quote, Error, QuoteSubmission> {
  return useMutation({
    mutationFn: ({ request: body }) =>
      quoteId
        ? api.put('/quotes/{id}', { path: { id: quoteId }, body })
        : api.post('/quotes', { body }),
    onSuccess: useStoreQuote(),
  });
}

/** Renews an expired quote, and accepts a valid quote's updated prices. */
export function useRecalculateQuoteMutation(): UseMutationResult<
  Quote,
  Error,
  string
> {
  return useMutation({
    mutationFn: id => api.post('/quotes/{id}/recalculate', { path: { id } }),
    onSuccess: useStoreQuote(),
  });
}

export function useDeleteQuoteMutation(): UseMutationResult<
  void,
  Error,
  string
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete('/quotes/{id}', { path: { id } }),
    onSuccess: (_result, id) => {
      queryClient.setQueryData<InfiniteData<{ items: Quote[] }>>(
        quoteKeys.list,
        list =>
          list && {
            ...list,
            pages: list.pages.map(page => ({
              ...page,
              items: page.items.filter(quote => quote.id !== id),
            })),
          },
      );
    },
  });
}
