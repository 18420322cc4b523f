import type { UseMutationResult } from '@tanstack/react-query';

import { api } from '../services/api';
import type { Schemas } from '../services/api';
import { useOrderMutation } from './useOrders';
import type { Order } from './useOrders';

export function useMarkDocumentMutation(
  id: string,
  kind: Schemas['RegistrationDocumentKind'],
): UseMutationResult<Order, Error, Schemas['DocumentMarkRequest']> {
  return useOrderMutation('mark_registration_document', body =>
    api.put('/orders/{id}/registration-documents/{kind}', {
      path: { id, kind },
      body,
    }),
  );
}

export function useSubmitInspectionMutation(
  id: string,
): UseMutationResult<Order, Error, Schemas['InspectionRequest']> {
  return useOrderMutation('submit_inspection', body =>
    api.post('/orders/{id}/inspection', { path: { id }, body }),
  );
}
