import { Color, MathUtils } from 'three';
import type { PaintFinish } from '../protocol';

export interface PaintValues {
  color: Color;
  metalness: number;
  roughness: number;
}

/** Halves white and leaves dark colours unchanged. */
const HIGHLIGHT_COMPRESSION = 1.1;

function getLuminance({ r, g, b }: Color): number {
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** A swatch shows a lit colour; as an albedo, a light one loses its shading. */
export function getAlbedo(swatchHex: string): Color {
  const color = new Color(swatchHex);
  return color.multiplyScalar(
    1 / (1 + HIGHLIGHT_COMPRESSION * getLuminance(color)),
  );
}

export function getPaintValues(
  swatchHex: string,
  finish: PaintFinish,
): PaintValues {
  const luminance = getLuminance(new Color(swatchHex));
  const surfaces = {
    solid: { metalness: 0.2, roughness: 0.42 },
    metallic: { metalness: 0.72, roughness: 0.33 },
    // A light colour turns grey at high metalness.
    pearl: { metalness: MathUtils.lerp(0.65, 0.2, luminance), roughness: 0.36 },
  };
  return { color: getAlbedo(swatchHex), ...surfaces[finish] };
}
