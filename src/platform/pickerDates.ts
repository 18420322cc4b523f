export const PICKER_TIME_ZONE = 'Asia/Tokyo';

/** Converts `YYYY-MM-DD` to noon in Tokyo. */
export function toPickerValue(date: string): Date {
  return new Date(`${date}T12:00:00+09:00`);
}
