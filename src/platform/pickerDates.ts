export const PICKER_TIME_ZONE = 'Asia/Tokyo';
// Japan has no daylight saving time.
const TOKYO_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Converts `YYYY-MM-DD` to noon in Tokyo. */
export function toPickerValue(date: string): Date {
  return new Date(`${date}T12:00:00+09:00`);
}

export function fromPickerValue(value: Date): string {
  return new Date(value.getTime() + TOKYO_OFFSET_MS).toISOString().slice(0, 10);
}
