import { formatPostcode, parsePostcode } from './postcode';

test.each([
  '１００－０００１',
  '〒100-0001',
  '100ー0001',
  '100−0001',
  ' 100 0001 ',
])('parses %s as 1000001', text => expect(parsePostcode(text)).toBe('1000001'));

test('keeps leading zeros', () => {
  expect(parsePostcode('001-0010')).toBe('0010010');
});

test.each(['', '100-001', '100-00011'])('rejects "%s"', text =>
  expect(parsePostcode(text)).toBeNull(),
);

test.each([
  ['100', '100'],
  ['1000', '100-0'],
  ['〒１００ー０００１', '100-0001'],
])('formats %s as %s', (text, expected) =>
  expect(formatPostcode(text)).toBe(expected),
);
