import { randomUUID } from 'node:crypto';

import { getData, selectId, type Schemas } from './network';
import { getTodayInJapan, type Purchase } from './purchase';

type Payment = Schemas['Payment'];

/** Pays what the order has due, sometimes from two devices at once. */
export async function payOrder(
  purchase: Purchase,
  orderId: string,
  kind: Payment['kind'],
): Promise<void> {
  await Promise.all([
    attemptPayment(purchase, orderId, kind),
    purchase.random.drawChance(15) && attemptPayment(purchase, orderId, kind),
  ]);
}

async function attemptPayment(
  purchase: Purchase,
  orderId: string,
  kind: Payment['kind'],
): Promise<void> {
  const { customer, random } = purchase;
  const { data: payment } = await customer.POST('/payments', {
    body: { orderId, kind, idempotencyKey: randomUUID() },
  });
  if (!payment) {
    return;
  }
  const isTransfer =
    payment.method === 'bank_transfer' || random.drawChance(40);
  const { data: confirmedPayment } = await customer.POST(
    '/payments/{id}/confirm',
    {
      ...selectId(payment.id),
      body: isTransfer
        ? { method: 'bank_transfer' }
        : { method: 'card', paymentToken: drawCardToken(purchase) },
    },
  );
  await Promise.all([
    confirmedPayment?.referenceNumber &&
      sendTransfer(purchase, confirmedPayment),
    random.drawChance(10) &&
      customer.POST('/payments/{id}/abandon', selectId(payment.id)),
  ]);
}

function drawCardToken({ random, allowsPendingCard }: Purchase): string {
  if (allowsPendingCard && random.drawChance(8)) {
    return 'test_pending';
  }
  return random.drawChance(20) ? 'test_declined' : 'test_succeeded';
}

/** Sends the remaining amount, a part of it, or too much. */
async function sendTransfer(
  purchase: Purchase,
  payment: Payment,
): Promise<void> {
  const { random, usesStatements } = purchase;
  const dueJpy = payment.remainingJpy || payment.amountJpy;
  if (!usesStatements && random.drawChance(15)) {
    return recordAndReverseReceipt(purchase, payment, dueJpy);
  }
  const amountJpy = random.drawChance(60)
    ? dueJpy
    : random.drawInteger(1, 2 * dueJpy);
  const rowCount = purchase.bankTransfers.push(
    `${payment.targetId}\t${amountJpy}`,
  );
  if (usesStatements) {
    // The row count serves as the balance, which tells equal transfers apart.
    const row = `${getTodayInJapan()},${payment.referenceNumber},${amountJpy},${rowCount}`;
    await importStatement(purchase, row);
  } else {
    await recordReceipt(purchase, payment, amountJpy);
  }
}

function createReceipt(amountJpy: number): Schemas['RecordTransferRequest'] {
  const receivedDate = getTodayInJapan();
  return { idempotencyKey: randomUUID(), amountJpy, receivedDate };
}

function recordReceipt(
  { operator }: Purchase,
  payment: Payment,
  amountJpy: number,
): Promise<Schemas['LedgerEntry']> {
  return getData(
    operator.POST('/operator/payments/{id}/receipts', {
      ...selectId(payment.id),
      body: createReceipt(amountJpy),
    }),
  );
}

/** The customer transfers the deposit without starting a payment in the app. */
export async function sendUnannouncedDeposit(
  { operator, bankTransfers }: Purchase,
  order: Schemas['OrderDetail'],
): Promise<void> {
  bankTransfers.push(`${order.id}\t${order.depositJpy}`);
  await getData(
    operator.POST('/operator/orders/{id}/receipts', {
      ...selectId(order.id),
      body: createReceipt(order.depositJpy),
    }),
  );
}

async function recordAndReverseReceipt(
  purchase: Purchase,
  payment: Payment,
  amountJpy: number,
): Promise<void> {
  const receipt = await recordReceipt(purchase, payment, amountJpy);
  await purchase.operator.POST('/operator/ledger-entries/{id}/reversal', {
    ...selectId(receipt.id),
    body: { reason: 'Paid by another customer' },
  });
}

async function importStatement(
  { operator }: Purchase,
  row: string,
): Promise<void> {
  await getData(
    operator.POST('/operator/uploads/statements', {
      body: `\u{FEFF}日付,摘要,入金金額,残高\r\n${row}`,
      bodySerializer: body => body,
    }),
  );
}

/** Approves all, half or none of each refund, and pays what is approved. */
export async function settleRefunds(
  { operator, random }: Purchase,
  refunds: Schemas['Refund'][],
): Promise<void> {
  for (const { id, amountJpy } of refunds) {
    const approvedJpy = Math.floor(amountJpy * random.drawItem([1, 1, 0.5, 0]));
    await operator.POST('/operator/refunds/{id}/decision', {
      ...selectId(id),
      body: { expectedAmountJpy: amountJpy, approvedJpy, reason: 'Costs' },
    });
    await operator.POST('/operator/refunds/{id}/payout', {
      ...selectId(id),
      body: { paidDate: getTodayInJapan() },
    });
  }
}
