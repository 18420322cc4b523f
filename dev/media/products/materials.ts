import type { MaterialDefinition } from '../export/materials';
import type { PartCollector } from '../export/parts';
import { drawText, rasterizeSvg } from '../export/svg';

const LAPIS = '#2f3c7c';
const occlusionRange = 0.08;

/** The gem above the wordmark, white on transparent, twice as wide as high. */
const texture = await rasterizeSvg(
  1024,
  512,
  `<path d="M512 20 598 102 512 226 426 102ZM426 102H598" fill="none" stroke="#fff" stroke-width="18" stroke-linejoin="round"/>
  ${drawText('RURI', { x: 512, y: 450, size: 220, fill: '#fff', anchor: 'middle', letterSpacing: 90 })}`,
);
const fabric = {
  roughness: 0.85,
  specular: 0.4,
  doubleSided: true,
  occlusionRange: 0.2,
};

export const MATERIALS = {
  lapis_satin: {
    color: LAPIS,
    metalness: 0.4,
    roughness: 0.38,
    occlusionRange,
  },
  lapis_gloss: {
    color: LAPIS,
    roughness: 0.3,
    clearcoat: true,
    occlusionRange,
  },
  lapis_fabric: { ...fabric, color: '#36416e' },
  grey_fabric: { ...fabric, color: '#555b66' },
  canvas: { ...fabric, color: '#c9c0ac' },
  ceramic: {
    color: '#c8c8c4',
    roughness: 0.3,
    clearcoat: true,
    occlusionRange,
  },
  leather: {
    color: '#835638',
    doubleSided: true,
    roughness: 0.48,
    occlusionRange: 0.02,
  },
  thread: { color: '#c9bfa9', roughness: 0.9 },
  seam: { color: '#1b2558', roughness: 0.9 },
  steel: { color: '#d0d2d6', metalness: 0.9, roughness: 0.32 },
  rubber: { color: '#303238', roughness: 0.5, occlusionRange },
  light_logo: { color: '#e8e8e8', roughness: 0.6, opacity: 1, texture },
  dark_logo: { color: LAPIS, roughness: 0.6, opacity: 1, texture },
} satisfies Record<string, MaterialDefinition>;

export type MaterialName = keyof typeof MATERIALS;
export type ProductParts = PartCollector<MaterialName>;
