import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import type { Schemas } from '../services/api';
import { ApiError } from '../services/ApiError';
import type { CarConfiguration } from '../utils/carConfiguration';
import { formatPostcode, parsePostcode } from '../utils/postcode';
import { useQuoteCalculationQuery, useRecentDestination } from './useQuotes';

type Quote = Schemas['Quote'];
type QuoteRequest = Schemas['QuoteRequest'];
type Pricing = Pick<Quote, 'lines' | 'totalJpy'>;

type QuoteFormValues = Required<
  Pick<QuoteRequest, 'accessoryIds' | 'deliveryPostcode' | 'deliveryPrefecture'>
>;

export interface QuoteDraft {
  form: UseFormReturn<QuoteFormValues>;
  accessoryIds: string[];
  /** `null` while the postcode is incomplete. */
  request: QuoteRequest | null;
  /** True when there is no saved quote, or the form differs from it. */
  hasUnsavedChanges: boolean;
  /** The latest amounts. While `isStale`, they are those of an earlier request. */
  pricing: Pricing | undefined;
  isStale: boolean;
  /** The server's refusal of the input, such as a remote island. */
  inputError: ApiError | null;
  /** A failure that Retry may fix. */
  requestError: Error | null;
  retryCalculation: () => void;
}

function matchesQuote(request: QuoteRequest, quote: Quote): boolean {
  return (
    request.deliveryPostcode === quote.deliveryPostcode &&
    (!request.deliveryPrefecture ||
      request.deliveryPrefecture === quote.deliveryPrefecture) &&
    request.accessoryIds.length === quote.accessoryIds.length &&
    request.accessoryIds.every(id => quote.accessoryIds.includes(id))
  );
}

/** The Detailed Quote's input and its live price. The form restarts from `configuration` when that changes. */
export function useQuoteDraft(
  configuration: CarConfiguration,
  savedQuote: Quote | undefined,
): QuoteDraft {
  const recentDestination = useRecentDestination();
  const destination = configuration.deliveryPostcode
    ? {
        postcode: configuration.deliveryPostcode,
        prefecture: configuration.deliveryPrefecture,
      }
    : recentDestination;
  const form = useForm<QuoteFormValues>({
    values: {
      accessoryIds: configuration.accessoryIds ?? [],
      deliveryPostcode: formatPostcode(destination?.postcode ?? ''),
      deliveryPrefecture: destination?.prefecture ?? null,
    },
  });
  const [accessoryIds, postcodeText, deliveryPrefecture] = useWatch({
    control: form.control,
    name: ['accessoryIds', 'deliveryPostcode', 'deliveryPrefecture'],
  });

  const { gradeId, bodyColourId, interiorColourId } = configuration;
  const deliveryPostcode = parsePostcode(postcodeText);
  const request = deliveryPostcode
    ? {
        gradeId,
        bodyColourId,
        interiorColourId,
        accessoryIds,
        deliveryPostcode,
        deliveryPrefecture,
      }
    : null;
  const hasUnsavedChanges = !(
    request &&
    savedQuote &&
    matchesQuote(request, savedQuote)
  );

  const { data, error, refetch } = useQuoteCalculationQuery(
    hasUnsavedChanges ? request : null,
  );
  const currentPricing: Pricing | undefined = hasUnsavedChanges
    ? data
    : savedQuote;
  const [lastPricing, setLastPricing] = useState(currentPricing);
  if (currentPricing && currentPricing !== lastPricing) {
    setLastPricing(currentPricing);
  }

  const inputError =
    error instanceof ApiError && error.status === 422 ? error : null;
  const isCalculable = request !== null && !inputError;
  return {
    form,
    accessoryIds,
    request,
    hasUnsavedChanges,
    pricing: isCalculable ? (currentPricing ?? lastPricing) : undefined,
    isStale: isCalculable && !currentPricing,
    inputError,
    requestError: inputError ? null : error,
    retryCalculation: () => void refetch(),
  };
}
