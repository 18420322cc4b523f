import type { Schemas } from '../../api/client';
import { formatDateRange, formatTime } from '../../utils/format';

export function formatOpenDates(store: Schemas['StoreDetails']): string {
  return formatDateRange(store.openFromDate, store.openToDate);
}

export function formatPeriod(period: {
  startsAt: string;
  endsAt: string;
}): string {
  return `${formatTime(period.startsAt)}–${formatTime(period.endsAt)}`;
}
