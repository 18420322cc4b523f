import { isHolderName, isKanaName, normalizeKana } from './kana';

test.each(['やまだ　たろう', 'ﾔﾏﾀﾞ ﾀﾛｳ', ' ヤマダ  タロウ '])(
  'normalizes %s to katakana',
  text => {
    expect(normalizeKana(text)).toBe('ヤマダ タロウ');
  },
);

test.each([
  ['マリー・ヴェラ', true],
  ['山田', false],
  ['Yamada', false],
])('isKanaName(%s) is %s', (text, expected) => {
  expect(isKanaName(text)).toBe(expected);
});

test.each([
  ['ｶ）るり ABC', true],
  ['山田', false],
])('isHolderName(%s) is %s', (text, expected) => {
  expect(isHolderName(text)).toBe(expected);
});
