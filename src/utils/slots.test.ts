import { createSlot } from '../testing/testDriveFixture';
import { groupSlotsByDay } from './slots';

test('groups by the date in Japan and includes days without slots', () => {
  const days = groupSlotsByDay([
    createSlot('2027-04-30T08:00', 2),
    createSlot('2027-04-30T23:30'),
    createSlot('2027-05-02T00:30', 2),
  ]);

  expect(days.map(day => [day.date, day.slots.length, day.hasSeats])).toEqual([
    ['2027-04-30', 2, true],
    ['2027-05-01', 0, false],
    ['2027-05-02', 1, false],
  ]);
});
