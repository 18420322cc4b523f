import type { Schemas } from '../../api/client';
import { formatDate, formatTime } from '../../utils/format';

export function formatOpenDates(store: Schemas['StoreDetails']): string {
  return `${formatDate(store.openFromDate)} – ${formatDate(store.openToDate)}`;
}

export function formatPeriod(period: {
  startsAt: string;
  endsAt: string;
}): string {
  return `${formatTime(period.startsAt)}–${formatTime(period.endsAt)}`;
}
