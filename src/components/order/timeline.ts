import type { Order } from '../../hooks/useOrders';

type Status = Order['status'];

const STATUS_SEQUENCE: readonly Status[] = [
  'awaiting_signature',
  'awaiting_deposit',
  'confirmed',
  'balance_due',
  'paid_in_full',
  'delivery_scheduled',
  'delivered',
];

export interface TimelineStep {
  /** The status that the order enters when the step is done. */
  status: Status;
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
  /** The latest event of a step that is done or cancelled. */
  event?: Order['events'][number];
}

/** A step that an operator reversed is not done, although it has an event. */
export function buildTimeline({
  status: orderStatus,
  events,
}: Pick<Order, 'status' | 'events'>): TimelineStep[] {
  const lastStatus = events.findLast(
    event => event.status !== 'cancelled',
  )?.status;
  const doneCount =
    STATUS_SEQUENCE.findIndex(status => status === lastStatus) + 1;

  const doneSteps = STATUS_SEQUENCE.slice(0, doneCount).map(
    (status): TimelineStep => ({
      status,
      state: 'done',
      event: events.findLast(event => event.status === status),
    }),
  );
  const remainingSteps: TimelineStep[] =
    orderStatus === 'cancelled'
      ? [{ status: 'cancelled', state: 'cancelled', event: events.at(-1) }]
      : STATUS_SEQUENCE.slice(doneCount).map((status, index) => ({
          status,
          state: index === 0 ? 'current' : 'upcoming',
        }));
  return [...doneSteps, ...remainingSteps];
}
