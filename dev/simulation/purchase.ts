import { PurchaseError, type Api, type Schemas } from './network';
import type { Random } from './random';

export const ADDRESS = {
  postcode: '1000001',
  prefecture: '東京都',
  city: '千代田区',
  street: '千代田0-1',
} as const;
export const PHONE = '090-1234-5678';
const MAX_STEP_COUNT = 60;
const CANCELLATION_PERCENT = 8;

/** What all customers compete for. */
export interface Offer {
  models: Pick<Schemas['Catalogue']['models'][number], 'grades' | 'colours'>[];
  products: Schemas['Product'][];
  shippingJpy: number;
  slotIds: string[];
  referralCodes: string[];
}

export interface Purchase {
  index: number;
  random: Random;
  customer: Api;
  operator: Api;
  offer: Offer;
  /** The order id and amount of every transfer that any customer sent, separated by a tab. */
  bankTransfers: string[];
  /** Whether the operator imports this customer's transfers, or records them by hand. */
  usesStatements: boolean;
  /** A pending card takes 30 seconds, so the last purchases of a run use none. */
  allowsPendingCard: boolean;
}

interface OrderState {
  id: string;
  status: string;
  payments: Schemas['Payment'][];
}

interface OrderDriver<Order> {
  loadOrder(): Promise<Order>;
  advanceOrder(order: Order): Promise<unknown>;
  cancelOrder(): Promise<unknown>;
}

export function getTodayInJapan(): string {
  return new Date().toLocaleDateString('sv', { timeZone: 'Asia/Tokyo' });
}

/** A customer leaves a pending card payment to the scheduler. */
function isFinished({ status, payments }: OrderState): boolean {
  return (
    ['delivered', 'cancelled'].includes(status) ||
    payments.some(item => item.status === 'pending' && item.method === 'card')
  );
}

/** Takes the order's next step until it is finished. A cancellation races with some steps. */
export async function driveOrder<Order extends OrderState>(
  { random }: Purchase,
  driver: OrderDriver<Order>,
): Promise<Order> {
  for (let stepCount = 0; ; stepCount++) {
    const order = await driver.loadOrder();
    if (isFinished(order)) {
      return order;
    }
    if (stepCount === MAX_STEP_COUNT) {
      throw new PurchaseError(
        `order ${order.id} is ${order.status} after MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
      );
    }
    await Promise.all([
      driver.advanceOrder(order),
      random.drawChance(CANCELLATION_PERCENT) && driver.cancelOrder(),
    ]);
  }
}
