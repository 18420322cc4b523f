import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../context/SessionContext';
import type { Language } from '../i18n/format';
import { api } from '../services/api';
import type { Schemas } from '../services/api';

export type DocumentSummary = Schemas['DocumentSummary'];
export type RenderedDocument = Schemas['RenderedDocument'];

/** An issued document, or a saved quote. */
export type DocumentSource = { documentId: string } | { quoteId: string };

/** The key is under `orderKey`, so whatever invalidates the order also invalidates its documents. */
export function useDocumentsQuery(
  orderId: string,
  orderKey: readonly string[],
): UseQueryResult<DocumentSummary[]> {
  return useQuery({
    queryKey: [...orderKey, 'documents', orderId],
    queryFn: ({ signal }) =>
      api.get('/documents', { query: { orderId }, signal }),
    select: ({ documents }) => documents,
    enabled: useSession().isSignedIn,
  });
}

export function useRenderedDocumentQuery(
  source: DocumentSource,
  language: Language,
): UseQueryResult<RenderedDocument> {
  return useQuery({
    queryKey: ['documents', source, language],
    queryFn: ({ signal }) =>
      'quoteId' in source
        ? api.get('/quotes/{id}/document', {
            path: { id: source.quoteId },
            query: { language },
            signal,
          })
        : api.get('/documents/{id}', {
            path: { id: source.documentId },
            query: { language },
            signal,
          }),
    // A cached page could show a quote before its edit, or a receipt before it became void.
    gcTime: 0,
    enabled: useSession().isSignedIn,
  });
}
