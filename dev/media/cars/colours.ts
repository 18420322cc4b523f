// Swatch colours. The viewer derives each material from them.
import type { Selection } from '../../../viewer/src/protocol';

export const BODY_COLOURS = {
  white: { hex: '#f2f2ee', finish: 'pearl' },
  silver: { hex: '#b8bcc2', finish: 'metallic' },
  blue: { hex: '#1f4580', finish: 'metallic' },
  red: { hex: '#8a0c16', finish: 'pearl' },
  green: { hex: '#3f584c', finish: 'metallic' },
  sand: { hex: '#cdbfa3', finish: 'metallic' },
} satisfies Record<string, Selection['bodyColour']>;

export const INTERIOR_COLOURS = {
  charcoal: { hex: '#45474c' },
  tan: { hex: '#a0704a' },
  ivory: { hex: '#e6e0d2' },
} satisfies Record<string, Selection['interiorColour']>;

export type BodyColourSlug = keyof typeof BODY_COLOURS;
export type InteriorColourSlug = keyof typeof INTERIOR_COLOURS;
