import {
  formatSignedYen,
  formatTokyoDate,
  formatYen,
  getTokyoDate,
} from './format';

test.each([
  [4055000, '¥4,055,000'],
  [0, '¥0'],
  [-1000, '−¥1,000'],
])('formats %d yen as %s', (amountJpy, expected) =>
  expect(formatYen(amountJpy)).toBe(expected),
);

test('prefixes a surcharge with a plus sign', () => {
  expect(formatSignedYen(55000)).toBe('+¥55,000');
});

test('formats an instant on its Tokyo date', () => {
  expect(formatTokyoDate('2027-01-31T15:30:00Z', 'ja', 'dateTime')).toBe(
    '2027年2月1日 00:30',
  );
});

test('formats a calendar date without shifting it', () => {
  expect(formatTokyoDate('2027-02-01', 'en')).toBe('1 Feb 2027');
});

test.each([
  ['2027-01-31T14:59:59Z', '2027-01-31'],
  ['2027-01-31T15:00:00Z', '2027-02-01'],
])('the Tokyo date of %s is %s', (instant, expected) =>
  expect(getTokyoDate(instant)).toBe(expected),
);
