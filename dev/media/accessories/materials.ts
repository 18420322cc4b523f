import type { MaterialTable } from '../export/materials';
import type { PartCollector } from '../export/parts';

// The greys are light enough to show on the dark theme's surfaces.
export const ACCESSORY_MATERIALS = {
  carpet: { color: '#43464c', roughness: 0.95, specular: 0.2, hasGrain: true },
  rubber: { color: '#3c3e43', roughness: 0.4, occlusionRange: 0.06 },
  plastic: { color: '#3a3c41', roughness: 0.42 },
  gloss_black: { color: '#08090b', roughness: 0.06 },
  cavity: { color: '#060606', roughness: 1, specular: 0 },
  aluminium: { color: '#c9ccd1', metalness: 0.8, roughness: 0.38 },
  white_plastic: { color: '#c4c6ca', roughness: 0.35 },
  brand_blue: { color: '#262a78', roughness: 0.45 },
  lens: { color: '#141c4a', metalness: 0.6, roughness: 0.05 },
  status_light: { color: '#000000', emissive: '#3fe08a' },
} satisfies MaterialTable;

export type AccessoryParts = PartCollector<keyof typeof ACCESSORY_MATERIALS>;
