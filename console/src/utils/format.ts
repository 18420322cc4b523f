import dayjs, { type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import i18next from 'i18next';

dayjs.extend(utc);
dayjs.extend(timezone);

const BUSINESS_TIME_ZONE = 'Asia/Tokyo';

/** The API's format of a calendar date. */
export const DATE_FORMAT = 'YYYY-MM-DD';

type Localized = Record<'ja' | 'en', string>;

// These functions read the current language; `useTranslation` re-renders their callers.
export function getLanguage(): keyof Localized {
  return i18next.resolvedLanguage === 'ja' ? 'ja' : 'en';
}

export function getLocalizedText(text: Localized): string {
  return text[getLanguage()];
}

export function formatList(items: string[]): string {
  return new Intl.ListFormat(getLanguage()).format(items);
}

export function formatYen(amountJpy: number): string {
  const sign = amountJpy < 0 ? '−' : '';
  return `${sign}¥${Math.abs(amountJpy).toLocaleString('en-US')}`;
}

export function toJapanTime(instant?: string): Dayjs {
  return dayjs(instant).tz(BUSINESS_TIME_ZONE);
}

export function getTodayInJapan(): string {
  return toJapanTime().format(DATE_FORMAT);
}

function getDateDisplayFormat(): string {
  return getLocalizedText({ ja: 'YYYY/MM/DD', en: 'D MMM YYYY' });
}

/** `value` is a calendar date, or an instant whose date in Japan is shown. */
export function formatDate(value: string): string {
  const isCalendarDate = value.length === DATE_FORMAT.length;
  const date = isCalendarDate ? dayjs(value) : toJapanTime(value);
  return date.format(getDateDisplayFormat());
}

export function formatDateRange(fromDate: string, toDate: string): string {
  return [fromDate, toDate]
    .map(formatDate)
    .join(getLocalizedText({ ja: '〜', en: ' – ' }));
}

export function formatDateWithWeekday(date: string): string {
  return dayjs(date).format(
    getLocalizedText({ ja: 'YYYY年M月D日（ddd）', en: 'ddd D MMM YYYY' }),
  );
}

export function formatTime(instant: string): string {
  return toJapanTime(instant).format('HH:mm');
}

export function formatDateTime(instant: string): string {
  return `${formatDate(instant)} ${formatTime(instant)}`;
}

export function formatPostcode(postcode: string): string {
  return `〒${postcode.slice(0, 3)}-${postcode.slice(3)}`;
}

export function formatAddress(address: {
  postcode: string;
  prefecture: string;
  city: string;
  street: string;
  building?: string | null;
}): string {
  const { postcode, prefecture, city, street, building } = address;
  return `${formatPostcode(postcode)} ${prefecture}${city}${street} ${building ?? ''}`.trim();
}
