export const lightColors = {
  primary: '#4F46E5',
  primaryDeep: '#312E81',
  onPrimary: '#FFFFFF',
  primaryText: '#4F46E5',
  primarySurface: '#EEF2FF',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  sheet: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#8492A6',
  text: '#0F172A',
  textSecondary: '#475569',
  textPlaceholder: '#5F6E84',
  success: '#047857',
  successSurface: '#ECFDF5',
  warning: '#B45309',
  warningSurface: '#FFFBEB',
  error: '#B91C1C',
  errorSurface: '#FEF2F2',
  danger: '#B91C1C',
  inverseSurface: '#0F172A',
  inverseText: '#F1F5F9',
  inversePrimaryText: '#A5B4FC',
  skeleton: '#E2E8F0',
  track: '#E8EDF4',
  thumb: '#FFFFFF',
  studioCenter: '#FFFFFF',
  // Light in both themes: most accessories are black.
  thumbnail: '#E8EDF4',
  studioEdge: '#D3DAE6',
  // Text and controls on photographs and videos are the same in both themes.
  media: '#020617',
  onMedia: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.6)',
  shadow: 'rgba(15, 23, 42, 0.06)',
  swatchBorder: 'rgba(15, 23, 42, 0.2)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primaryText: '#A5B4FC',
  primarySurface: '#292F5C',
  background: '#0F172A',
  surface: '#1E293B',
  sheet: '#172033',
  surfaceMuted: '#334155',
  border: '#334155',
  text: '#F1F5F9',
  textSecondary: '#CBD5E1',
  textPlaceholder: '#A9B6C8',
  success: '#34D399',
  successSurface: '#123B3A',
  warning: '#FBBF24',
  warningSurface: '#3B3322',
  error: '#FCA5A5',
  errorSurface: '#42232F',
  inverseSurface: '#F1F5F9',
  inverseText: '#0F172A',
  inversePrimaryText: '#4F46E5',
  skeleton: '#2A3850',
  track: '#273449',
  thumb: '#475569',
  studioCenter: '#4B5A73',
  thumbnail: '#B4BFCF',
  studioEdge: '#172033',
  shadow: 'rgba(0, 0, 0, 0.24)',
  swatchBorder: 'rgba(255, 255, 255, 0.35)',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** The text and background colours of pills, notices and icon tiles. */
export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primaryText', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
} as const satisfies Record<Tone, Record<string, ColorName>>;

/** A highlight and a shadow, laid over a swatch's own colour. */
export const swatchShading = [
  'rgba(255, 255, 255, 0.45)',
  'rgba(255, 255, 255, 0)',
  'rgba(0, 0, 0, 0.24)',
] as const;
