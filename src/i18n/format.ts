export type Language = 'ja' | 'en';

/** An ISO 8601 instant, a `YYYY-MM-DD` calendar date, or a `Date`. */
export type DateInput = string | Date;

const LOCALES = { ja: 'ja-JP', en: 'en-GB' } as const;

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateWithWeekday: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    weekday: 'short',
  },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayWithWeekday: { month: 'short', day: 'numeric', weekday: 'short' },
  month: { month: 'short' },
  weekday: { weekday: 'short' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  dateTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export const DATE_STYLE_NAMES = Object.keys(DATE_STYLES) as DateStyle[];

const TOKYO_OFFSET_MS = 9 * 60 * 60 * 1000;

const numberFormat = new Intl.NumberFormat('en-US');

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatYen(amountJpy: number): string {
  return `${amountJpy < 0 ? '−' : ''}¥${formatNumber(Math.abs(amountJpy))}`;
}

/** Formats a surcharge or a difference: `+¥55,000`, `−¥1,000` or `¥0`. */
export function formatSignedYen(amountJpy: number): string {
  return `${amountJpy > 0 ? '+' : ''}${formatYen(amountJpy)}`;
}

/** Formats in Asia/Tokyo, whatever the device's time zone. */
export function formatTokyoDate(
  value: DateInput,
  language: Language,
  style: DateStyle = 'date',
): string {
  const cacheKey = `${language}:${style}`;
  const format =
    dateFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(LOCALES[language], {
      ...DATE_STYLES[style],
      timeZone: 'Asia/Tokyo',
    });
  dateFormats.set(cacheKey, format);
  // A calendar date parses as midnight UTC, which is 09:00 on the same date in Tokyo.
  return format.format(new Date(value));
}

/** Returns the `YYYY-MM-DD` date in Asia/Tokyo, which has no daylight saving time. */
export function getTokyoDate(value: DateInput): string {
  return new Date(new Date(value).getTime() + TOKYO_OFFSET_MS)
    .toISOString()
    .slice(0, 10);
}
