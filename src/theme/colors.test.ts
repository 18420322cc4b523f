import { darkColors, lightColors, toneColors } from './colors';
import type { ColorName } from './colors';

function calculateLuminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(firstHex: string, secondHex: string): number {
  const luminances = [firstHex, secondHex].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'textPlaceholder',
  'primaryText',
  'success',
  'warning',
  'error',
];
const SURFACES: ColorName[] = [
  'background',
  'surface',
  'surfaceMuted',
  'sheet',
];

const PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap(text =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ...Object.values(toneColors).map(
    ({ foreground, background }): [ColorName, ColorName] => [
      foreground,
      background,
    ],
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['inverseText', 'inverseSurface'],
  ['inversePrimaryText', 'inverseSurface'],
  ['textSecondary', 'track'],
  ['text', 'thumb'],
  ['textSecondary', 'studioCenter'],
  ['textSecondary', 'studioEdge'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text has a contrast of at least 4.5', (_name, colors) => {
  expect(
    PAIRS.filter(
      ([text, surface]) =>
        calculateContrast(colors[text], colors[surface]) < 4.5,
    ),
  ).toEqual([]);
});
