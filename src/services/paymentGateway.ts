import type { LocalizedText } from '../i18n';
import { api } from './api';
import type { Schemas } from './api';

export type PaymentDetail = Schemas['PaymentDetail'];
export type PaymentKind = Schemas['PaymentKind'];

export interface PaymentCard {
  paymentToken: string;
  name: LocalizedText;
  description: LocalizedText;
}

/** What the payment sheet pays through. The server decides each amount and result. */
export interface PaymentGateway {
  /** The cards that the sheet offers beside bank transfer. */
  cards: readonly PaymentCard[];
  /** `orderId` is the id of an order or a shop order. The same key returns the same payment. */
  createPayment(
    orderId: string,
    kind: PaymentKind,
    idempotencyKey: string,
  ): Promise<PaymentDetail>;
  /** Pays by `card`, or by bank transfer without one. Repeating the call charges nothing more. */
  confirm(paymentId: string, card?: PaymentCard): Promise<PaymentDetail>;
}

export const bankTransferGateway: PaymentGateway = {
  cards: [],
  createPayment: (orderId, kind, idempotencyKey) =>
    api.post('/payments', { body: { orderId, kind, idempotencyKey } }),
  confirm: id =>
    api.post('/payments/{id}/confirm', {
      path: { id },
      body: { method: 'bank_transfer' },
    }),
};
