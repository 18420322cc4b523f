import type { Order, OrderPreview } from '../hooks/useOrders';
import type { Schemas } from '../services/api';
import type { PaymentDetail } from '../services/paymentGateway';
import { createText } from './catalogueFixture';
import { mockApi } from './mockApi';
import { createQuote } from './quoteFixture';

type Status = Order['status'];

const { car, lines } = createQuote();

const sharedFields = {
  quoteId: 'quote-1',
  car,
  lines,
  totalJpy: 4_800_000,
  depositJpy: 50_000,
  balanceJpy: 4_750_000,
  buyer: {
    nameKanji: '山田 太郎',
    nameKana: 'ヤマダ タロウ',
    phone: '090-1234-5678',
    email: 'taro@example.com',
  },
};

/** The statuses in sequence, each with its amount paid and next step. */
const STAGES: [Status, number, Omit<Schemas['NextStep'], 'dueDate'> | null][] =
  [
    ['awaiting_signature', 0, { action: 'sign_contract', actor: 'customer' }],
    ['awaiting_deposit', 0, { action: 'pay_deposit', actor: 'customer' }],
    ['confirmed', 50_000, { action: 'register_vehicle', actor: 'ruri' }],
    ['balance_due', 50_000, { action: 'pay_balance', actor: 'customer' }],
    [
      'paid_in_full',
      4_800_000,
      { action: 'set_up_delivery', actor: 'customer' },
    ],
    [
      'delivery_scheduled',
      4_800_000,
      { action: 'deliver_vehicle', actor: 'ruri' },
    ],
    ['delivered', 4_800_000, null],
  ];

const DOCUMENT_KINDS = [
  'seal_certificate',
  'power_of_attorney',
  'parking_certificate',
] as const;

/** An order for ¥4,800,000 that has moved one status a day since 10 January 2027. */
export function createOrder(
  status: Exclude<Status, 'cancelled'>,
  overrides: Partial<Order> = {},
): Order {
  const stageIndex = STAGES.findIndex(([name]) => name === status);
  const [, paidJpy, step] = STAGES[stageIndex]!;
  const createdAt = '2027-01-10T03:00:00Z';
  return {
    ...sharedFields,
    id: 'order-1',
    userId: 'user-1',
    orderNumber: 'R-1001',
    status,
    paidJpy,
    dueJpy: 4_800_000 - paidJpy,
    nextStep: step && { ...step, dueDate: '2099-03-02' },
    events: STAGES.slice(0, stageIndex + 1).map(([name], index) => ({
      status: name,
      actor: 'customer',
      reason: null,
      createdAt: `2027-01-1${index}T03:00:00Z`,
    })),
    payments: [],
    refunds: [],
    deliveryWindows: [],
    registrationDocuments: DOCUMENT_KINDS.map(kind => ({
      kind,
      status: 'received',
      returnReason: null,
      dueDate: '2099-03-02',
      statusChangedAt: createdAt,
    })),
    inspectionResults: [],
    expiresAt: null,
    referralStatus: null,
    referralCodeUsed: null,
    cancelledReason: null,
    chassisNumber: null,
    delivery: null,
    deliveryDate: null,
    quotedPostcode: '1000001',
    quotedPrefecture: '東京都',
    offeredDeliveryDates:
      status === 'paid_in_full'
        ? ['2027-02-01', '2027-02-02', '2027-02-04']
        : [],
    canSign: status === 'awaiting_signature',
    canPayDeposit: status === 'awaiting_deposit',
    canPayBalance: status === 'balance_due',
    canSetUpDelivery: stageIndex >= 2 && stageIndex <= 4,
    canSendDocuments: status === 'confirmed',
    canInspect: false,
    canCancel: stageIndex <= 3,
    needsPayoutAccount: false,
    priceTableVersion: 1,
    version: 1,
    createdAt,
    statusChangedAt: createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Answers the list and each order's own route. A later call replaces the answers. */
export function mockOrders(...orders: Order[]): void {
  mockApi.onGet('/documents').reply(200, { documents: [] });
  mockApi.onGet('/orders').reply(200, { items: orders, nextCursor: null });
  for (const order of orders) {
    mockApi.onGet(`/orders/${order.id}`).reply(200, order);
  }
}

export function createOrderPreview(
  overrides: Partial<OrderPreview> = {},
): OrderPreview {
  return {
    ...sharedFields,
    quoteExpiresAt: '2027-02-09T03:00:00Z',
    deliveryPostcode: '1000001',
    deliveryPrefecture: '東京都',
    canUseReferralCode: true,
    referralRewardJpy: 30_000,
    saleTerms: [{ label: createText('Quantity'), text: createText('1 car') }],
    terms: createText('Terms'),
    ...overrides,
  };
}

/** An unconfirmed ¥50,000 deposit. */
export function createPayment(
  overrides: Partial<PaymentDetail> = {},
): PaymentDetail {
  return {
    id: 'payment-1',
    userId: 'user-1',
    kind: 'deposit',
    targetId: 'order-1',
    targetNumber: 'R-1001',
    status: 'pending',
    method: null,
    amountJpy: 50_000,
    remainingJpy: 50_000,
    receivedJpy: 0,
    refundedJpy: 0,
    payerNameKana: 'ヤマダ タロウ',
    providerRef: null,
    referenceNumber: null,
    dueAt: null,
    failedAt: null,
    failureReason: null,
    availableMethods: ['card', 'bank_transfer'],
    bankAccount: null,
    canAbandon: true,
    createdAt: '2027-01-11T03:00:00Z',
    ...overrides,
  };
}

/** A ¥50,000 deposit that waits for its bank transfer. */
export function createTransfer(): PaymentDetail {
  return createPayment({
    method: 'bank_transfer',
    referenceNumber: '1234567897',
    dueAt: '2027-01-18T03:00:00Z',
    bankAccount: {
      bankName: 'サンプル銀行',
      branchName: '本店',
      accountType: 'ordinary',
      accountNumber: '7654321',
      holderName: 'ルリ(カ',
    },
  });
}
