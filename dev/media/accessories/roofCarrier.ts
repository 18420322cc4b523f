import { splitMesh } from '../geometry/clipping';
import { getBoxDistance } from '../geometry/distance';
import { getLength, smoothMax } from '../geometry/math';
import { mirrorMesh, translateMesh } from '../geometry/mesh';
import { buildLathe, meshCentredField } from '../geometry/primitives';
import type { AccessoryParts } from './materials';

const { abs, max } = Math;
const HALF_SPAN = 0.52;
const BAR_Y = 0.075;

/** A wing section that arches towards the middle. */
function getBarDistance(x: number, y: number, z: number): number {
  const section =
    (getLength(x / 0.045, (y + 0.05 * z * z) / (0.015 + 0.08 * x)) - 1) * 0.015;
  return smoothMax(section, abs(z) - HALF_SPAN, 0.01);
}

/** Leans outwards and widens towards the roof. */
function getFootDistance(x: number, y: number, z: number): number {
  return getBoxDistance(
    x,
    y,
    z + 0.45 * y,
    0.058 - 0.15 * y,
    0.045,
    0.034,
    0.02,
  );
}

/** Two cross bars with lockable feet. */
export function addRoofCarrier(parts: AccessoryParts): void {
  const bar = meshCentredField(getBarDistance, [0.05, 0.04, HALF_SPAN], 0.003);
  const [rubberStrip, profile] = splitMesh(bar, (x, y, z) =>
    max(abs(x) - 0.008, -y - 0.05 * z * z),
  );
  const [pad, cover] = splitMesh(
    meshCentredField(getFootDistance, [0.07, 0.05, 0.06], 0.003),
    (_x, y) => y + 0.032,
  );
  const lock = buildLathe(
    [
      [0.011, 0.02],
      [0.011, 0.04],
      [0.009, 0.042],
      [0, 0.042],
    ],
    20,
  );
  for (const x of [-0.24, 0.24]) {
    parts.addPart('aluminium', translateMesh(profile, [x, BAR_Y + 0.04, 0]), {
      normalWeight: 0.1,
    });
    parts.addPart('cavity', translateMesh(rubberStrip, [x, BAR_Y + 0.04, 0]));
    for (const [material, mesh] of [
      ['plastic', cover],
      ['brand_blue', pad],
      ['aluminium', lock],
    ] as const) {
      const rightMesh = translateMesh(mesh, [x, BAR_Y, HALF_SPAN]);
      parts.addPart(material, rightMesh);
      parts.addPart(material, mirrorMesh(rightMesh));
    }
  }
}
