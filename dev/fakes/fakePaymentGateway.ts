import { api } from '../../src/services/api';
import { bankTransferGateway } from '../../src/services/paymentGateway';
import type { PaymentGateway } from '../../src/services/paymentGateway';

/** Adds the test cards of the dev server's `FakeCardProvider` to bank transfer. */
export const fakePaymentGateway: PaymentGateway = {
  cards: [
    {
      paymentToken: 'test_succeeded',
      name: { en: 'Succeeded card', ja: '成功するカード' },
      description: { en: 'Test card · pays at once', ja: 'テスト用・即時決済' },
    },
    {
      paymentToken: 'test_declined',
      name: { en: 'Declined card', ja: '拒否されるカード' },
      description: { en: 'Test card · fails', ja: 'テスト用・決済失敗' },
    },
    {
      paymentToken: 'test_pending',
      name: { en: 'Pending card', ja: '保留になるカード' },
      description: {
        en: 'Test card · takes 30 seconds',
        ja: 'テスト用・30秒後に決済',
      },
    },
  ],
  createPayment: bankTransferGateway.createPayment,
  confirm: (id, card) =>
    card
      ? api.post('/payments/{id}/confirm', {
          path: { id },
          body: { method: 'card', paymentToken: card.paymentToken },
        })
      : bankTransferGateway.confirm(id),
};
