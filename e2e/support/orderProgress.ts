import type { Account } from './accounts';
import { getOrder, type Order } from './purchase';

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export async function markDocumentsSent(
  customer: Account,
  order: Order,
): Promise<void> {
  for (const { kind } of order.registrationDocuments) {
    await customer.api.put(
      `/orders/${order.id}/registration-documents/${kind}`,
      { data: { isSent: true } },
    );
  }
}

export async function receiveDocuments(
  operator: Account,
  order: Order,
): Promise<void> {
  for (const { kind } of order.registrationDocuments) {
    await operator.api.post(
      `/operator/orders/${order.id}/registration-documents/${kind}/receipt`,
    );
  }
}

/** Moves both dates of the current window by `dayCount`. */
export async function changeDeliveryWindow(
  operator: Account,
  { id, version, deliveryWindows }: Order,
  dayCount: number,
  reason: string,
): Promise<Order> {
  const { fromDate, toDate } = deliveryWindows.at(-1)!;
  const data = {
    version,
    fromDate: addDays(fromDate, dayCount),
    toDate: addDays(toDate, dayCount),
    reason,
  };
  const path = `/operator/orders/${id}/delivery-windows`;
  return (await operator.api.post(path, { data })).json();
}

export async function resolveDefects(
  customer: Account,
  operator: Account,
  orderId: string,
  resolution: string,
): Promise<void> {
  const { inspectionResults } = await getOrder(customer, orderId);
  for (const { id } of inspectionResults.filter(result => result.hasDefect)) {
    await operator.api.post(
      `/operator/orders/${orderId}/defects/${id}/resolution`,
      { data: { resolution } },
    );
  }
}
