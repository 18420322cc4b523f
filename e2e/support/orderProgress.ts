import type { Account } from './accounts';
import type { Order } from './purchase';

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
