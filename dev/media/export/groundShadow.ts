// A quad on the ground whose alpha texture is the ground's occlusion.
import sharp from 'sharp';
import { smoothStep } from '../geometry/math';
import { buildTexturedQuad } from '../geometry/primitives';
import type { SceneNode } from './glb';
import type { MaterialTable } from './materials';
import type { VisibilitySampler } from './occlusion';

const TEXTURE_SIZE = { width: 160, height: 96 };

/** In metres. */
interface ShadowSize {
  /** Along x. */
  length: number;
  /** Along z. */
  width: number;
  rayRange: number;
}

/** The R2 low-discrepancy sequence: rotates the rays to prevent banding. */
function getRayPhase(column: number, row: number): number {
  return 2 * Math.PI * ((column * 0.7548776662 + row * 0.569840291) % 1);
}

function traceAlpha(
  sampleVisibility: VisibilitySampler,
  { length, width, rayRange }: ShadowSize,
): Buffer {
  const alpha = Buffer.alloc(TEXTURE_SIZE.width * TEXTURE_SIZE.height);
  for (let row = 0; row < TEXTURE_SIZE.height; row++) {
    for (let column = 0; column < TEXTURE_SIZE.width; column++) {
      const u = (column + 0.5) / TEXTURE_SIZE.width - 0.5;
      const v = (row + 0.5) / TEXTURE_SIZE.height - 0.5;
      const visibility = sampleVisibility(
        [u * length, -0.005, v * width],
        [0, 1, 0],
        rayRange,
        getRayPhase(column, row),
      );
      const edgeFade =
        smoothStep(0.5, 0.36, Math.abs(u)) * smoothStep(0.5, 0.25, Math.abs(v));
      alpha[row * TEXTURE_SIZE.width + column] =
        255 * (1 - visibility ** 1.35) * edgeFade;
    }
  }
  return alpha;
}

/** Returns the `ground_shadow` node and its material. */
export async function bakeGroundShadow(
  sampleVisibility: VisibilitySampler,
  size: ShadowSize,
): Promise<{ node: SceneNode; materials: MaterialTable }> {
  const alpha = await sharp(traceAlpha(sampleVisibility, size), {
    raw: { ...TEXTURE_SIZE, channels: 1 },
  })
    .blur(1.3)
    .extractChannel(0)
    .raw()
    .toBuffer();
  const pixels = Buffer.alloc(alpha.length * 4);
  alpha.forEach((value, index) => (pixels[index * 4 + 3] = value));
  const texture = await sharp(pixels, { raw: { ...TEXTURE_SIZE, channels: 4 } })
    .png({ compressionLevel: 9 })
    .toBuffer();
  const mesh = buildTexturedQuad((u, v) => [
    (u - 0.5) * size.length,
    size.length * 0.0003,
    (0.5 - v) * size.width,
  ]);
  return {
    node: {
      name: 'ground_shadow',
      parts: [{ material: 'ground_shadow', mesh }],
    },
    materials: {
      ground_shadow: { color: '#000000', opacity: 1, unlit: true, texture },
    },
  };
}
