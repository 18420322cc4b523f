import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Schemas } from '../services/api';
import type { operations } from '../services/generated/api';

export type LegalDocumentKind =
  operations['get_legal_document']['parameters']['path']['kind'];

export function useSellerQuery(): UseQueryResult<Schemas['Seller']> {
  return useQuery({
    queryKey: ['seller'],
    queryFn: ({ signal }) => api.get('/seller', { signal }),
  });
}

export function useLegalDocumentQuery(
  kind: LegalDocumentKind,
): UseQueryResult<Schemas['LegalDocument']> {
  return useQuery({
    queryKey: ['legalDocuments', kind],
    queryFn: ({ signal }) =>
      api.get('/legal-documents/{kind}', { path: { kind }, signal }),
  });
}
