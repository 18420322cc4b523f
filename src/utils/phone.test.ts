import { formatPartialPhone, parsePhone } from './phone';

test.each([
  ['０９０－１２３４－５６７８', '090-1234-5678'],
  ['+81 90-1234-5678', '090-1234-5678'],
  ['090ー1234ー5678', '090-1234-5678'],
  ['03（5321）1111', '03-5321-1111'],
  ['05012345678', '050-1234-5678'],
  ['090-1234', null],
  ['+1 202-555-0123', null],
])('parses %s as %s', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

test.each([
  ['０９０１２', '090-12'],
  ['090-1234-', '090-1234'],
  ['+81 90', '+81 90'],
  ['0353', '0353'],
  ['090123456789', '090123456789'],
])('formats the partial number %s as %s', (text, expected) => {
  expect(formatPartialPhone(text)).toBe(expected);
});
