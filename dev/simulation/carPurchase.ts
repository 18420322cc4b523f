import sharp from 'sharp';

import { getData, selectId, type Schemas } from './network';
import { payOrder, sendUnannouncedDeposit, settleRefunds } from './payments';
import {
  ADDRESS,
  driveOrder,
  getTodayInJapan,
  PHONE,
  type Purchase,
} from './purchase';

type Order = Schemas['OrderDetail'];

const SIGNATURE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="120" height="40"><path d="M10 30L110 10" stroke="black" stroke-width="3"/></svg>';
const signaturePng = sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer();

export async function buyCar(purchase: Purchase): Promise<void> {
  const { customer, operator, random } = purchase;
  const options = selectId((await placeOrder(purchase)).id);
  const body = { reason: 'Changed plans' };
  const order = await driveOrder(purchase, {
    loadOrder: () => getData(customer.GET('/orders/{id}', options)),
    advanceOrder: current => advanceOrder(purchase, current),
    cancelOrder: () =>
      random.drawChance(50)
        ? customer.POST('/orders/{id}/cancel', { ...options, body })
        : operator.POST('/operator/orders/{id}/cancellation', {
            ...options,
            body,
          }),
  });
  await settleRefunds(purchase, order.refunds);
  await payRewards(purchase);
}

async function placeOrder({
  customer,
  offer,
  random,
}: Purchase): Promise<Order> {
  const { grades, colours } = random.drawItem(offer.models);
  const drawColourId = (kind: string): string =>
    random.drawItem(colours.filter(colour => colour.kind === kind)).id;
  const quote = await getData(
    customer.POST('/quotes', {
      body: {
        gradeId: random.drawItem(grades).id,
        bodyColourId: drawColourId('body'),
        interiorColourId: drawColourId('interior'),
        accessoryIds: [],
        deliveryPostcode: ADDRESS.postcode,
      },
    }),
  );
  const referralCode = random.drawChance(40)
    ? random.drawItem(offer.referralCodes)
    : null;
  return getData(
    customer.POST('/orders', {
      body: {
        quoteId: quote.id,
        expectedTotalJpy: quote.totalJpy,
        referralCode,
      },
    }),
  );
}

function advanceOrder(purchase: Purchase, order: Order): Promise<unknown> {
  const { operator, random, usesStatements } = purchase;
  const options = selectId(order.id);
  switch (order.status) {
    case 'awaiting_signature':
      return signContract(purchase, order);
    case 'awaiting_deposit':
      return !usesStatements && !order.payments.length && random.drawChance(15)
        ? sendUnannouncedDeposit(purchase, order)
        : payOrder(purchase, order.id, 'deposit');
    case 'confirmed':
      return operator.POST('/operator/orders/{id}/registration', {
        ...options,
        body: { chassisNumber: `SIM-${order.orderNumber}` },
      });
    case 'balance_due':
      return payOrder(purchase, order.id, 'balance');
    case 'paid_in_full':
      return scheduleDelivery(purchase, order);
    default:
      return operator.POST('/operator/orders/{id}/handover', options);
  }
}

async function signContract(
  { customer }: Purchase,
  order: Order,
): Promise<void> {
  const options = selectId(order.id);
  const { hash } = await getData(
    customer.GET('/orders/{id}/contract', options),
  );
  const form = new FormData();
  form.set('contractHash', hash);
  form.set('signedName', order.buyer.nameKanji);
  form.set('signature', new Blob([new Uint8Array(await signaturePng)]));
  await customer.POST('/orders/{id}/signature', {
    ...options,
    // The generated type describes the form's fields, not a FormData.
    body: form as never,
  });
}

async function scheduleDelivery(
  { customer, operator, random }: Purchase,
  order: Order,
): Promise<void> {
  const date = random.drawItem(order.offeredDeliveryDates);
  const { version } = await getData(
    customer.PUT('/orders/{id}/delivery', {
      ...selectId(order.id),
      body: { address: ADDRESS, band: 'am', phone: PHONE, date },
    }),
  );
  await operator.POST('/operator/orders/{id}/schedule', {
    ...selectId(order.id),
    body: { version, date, band: 'am' },
  });
}

async function payRewards({ customer, operator }: Purchase): Promise<void> {
  for (const reward of (await getData(customer.GET('/referrals'))).items) {
    await operator.POST('/operator/rewards/{id}/payout', {
      ...selectId(reward.id),
      body: { paidDate: getTodayInJapan() },
    });
  }
}
