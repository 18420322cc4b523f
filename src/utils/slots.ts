import { getTokyoDate } from '../i18n/format';
import type { Schemas } from '../services/api';

type Slot = Schemas['TestDriveSlot'];

const DAY_MS = 24 * 60 * 60 * 1000;

export interface SlotDay {
  date: string;
  slots: Slot[];
  hasSeats: boolean;
}

export function countSeatsLeft(slot: Slot): number {
  return slot.capacity - slot.bookedCount;
}

/** Returns every date in Japan from the first slot's to the last one's. `slots` are sorted by start. */
export function groupSlotsByDay(slots: readonly Slot[]): SlotDay[] {
  const days: SlotDay[] = [];
  for (const slot of slots) {
    const slotDate = getTokyoDate(slot.startsAt);
    let day = days.at(-1);
    while (!day || day.date < slotDate) {
      const date = day
        ? getTokyoDate(new Date(Date.parse(day.date) + DAY_MS))
        : slotDate;
      day = { date, slots: [], hasSeats: false };
      days.push(day);
    }
    day.slots.push(slot);
    day.hasSeats ||= countSeatsLeft(slot) > 0;
  }
  return days;
}
