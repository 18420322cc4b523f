// Dashboard and displays.
import {
  clipBand,
  clipMesh,
  clipToRightHalf,
  splitMesh,
} from '../../geometry/clipping';
import { smoothMax, smoothStep } from '../../geometry/math';
import { rotateMesh, translateMesh } from '../../geometry/mesh';
import { buildTexturedQuad } from '../../geometry/primitives';
import { meshField } from '../../geometry/surfaceNets';
import type { Mesh, Vector3 } from '../../geometry/types';
import { SCREEN_ATLAS } from '../textures/screens';
import { DRIVER_Z, type InteriorContext } from './layout';
import { STITCH_HEIGHT } from './seams';

const { abs, max, min } = Math;
const DISPLAY_TILT = -0.2;
const BEZEL_WIDTH = 0.008;

/** Distance ahead of the dashboard face, which curves back into the doors. */
function getDepth(x: number, z: number): number {
  return x - (0.665 - 0.05 * z * z - 0.1 * smoothStep(0.58, 0.86, z));
}

/** The union of three horizontal layers. */
function getLayersDistance(x: number, y: number, z: number): number {
  const depth = getDepth(x, z);
  // Top pad: rises towards the windscreen and has a bevelled edge.
  const topY = 1.035 + 0.03 * smoothStep(0, 0.3, depth) - 0.04 * z * z;
  const topSlab = smoothMax(y - topY, 0.985 - y, 0.01);
  const topPad = smoothMax(topSlab, 0.5 * (y - 0.985) - depth, 0.03);
  // Fascia: recessed by 35 mm and inclined.
  const fascia = max(0.035 - depth + 0.25 * (y - 0.93), abs(y - 0.93) - 0.07);
  // Lower pad: convex, receding towards the footwell.
  const lowerFace = -depth - 0.018 + 2.6 * (y - 0.86) ** 2;
  const lowerPad = smoothMax(
    smoothMax(y - 0.885, lowerFace, 0.03),
    0.64 - y,
    0.04,
  );
  return min(topPad, fascia, lowerPad);
}

export function addDashboard({ layout, parts }: InteriorContext): void {
  function getDashboardDistance(x: number, y: number, signedZ: number): number {
    const z = abs(signedZ);
    const insideBody = layout.getBodyDistance(x, y, z) + 0.03;
    const behindWindscreen = x - 1.22 + 0.36 * z * z;
    return smoothMax(
      getLayersDistance(x, y, z),
      max(insideBody, behindWindscreen),
      0.01,
    );
  }
  const mesh = clipToRightHalf(
    meshField(getDashboardDistance, [0.5, 0.6, -0.02], [1.3, 1.1, 0.9], 0.007),
  );

  const visible = clipMesh(mesh, (x, y) => min(x - 0.98, 1 - y));
  const [lower, upper] = splitMesh(visible, (_x, y) => y - 0.888);
  const [fascia, topPad] = splitMesh(upper, (x, y, z) =>
    max(y - 0.983, x - 0.8, z - layout.doorZ - 0.03),
  );
  const [kneePanel, lowerPad] = splitMesh(lower, (_x, y) => y - 0.76);
  const [woodPanel, airVent] = splitMesh(fascia, (_x, y) => y - 0.955);
  parts.addPart('interior_dark', topPad);
  parts.addPart('interior_dark', kneePanel);
  parts.addPart('upholstery', lowerPad);
  parts.addPart('wood', woodPanel, { getUv: (_x, y, z) => [z, 3 * y] });
  parts.addPart('cavity', airVent);

  const clipFasciaStrip = (centreY: number, width: number): Mesh =>
    clipBand(fascia, (_x, y) => y - centreY, width);
  parts.addDecal('interior_metal', clipFasciaStrip(0.956, 0.005), 0.003);
  parts.addDecal('interior_metal', clipFasciaStrip(0.97, 0.002), 0.006);
  parts.addDecal('ambient_light', clipFasciaStrip(0.893, 0.003), 0.003);

  const lowerStitch = clipBand(
    lowerPad,
    (_x, y) => y - 0.855,
    0.0018,
    x => x - 0.8,
  );
  const topStitch = clipBand(
    topPad,
    (x, _y, z) => getDepth(x, z) - 0.045,
    0.0018,
    (_x, y) => 1 - y,
  );
  parts.addDecal('stitch', lowerStitch, STITCH_HEIGHT);
  parts.addDecal('stitch', topStitch, STITCH_HEIGHT);
}

interface Display {
  centre: Vector3;
  halfWidth: number;
  halfHeight: number;
  atlasRange: { topV: number; bottomV: number };
}

/** Seen from the seats, the texture's u axis runs along +z. */
function addDisplay(
  { unmirroredParts }: InteriorContext,
  { centre, halfWidth, halfHeight, atlasRange }: Display,
): void {
  unmirroredParts.addBox('gloss_black', {
    centre,
    halfSize: [0.008, halfHeight + BEZEL_WIDTH, halfWidth + BEZEL_WIDTH],
    radius: 0.007,
    tilt: DISPLAY_TILT,
    cellSize: 0.004,
  });
  const quad = buildTexturedQuad(
    (u, v) => [-0.0095, (2 * v - 1) * halfHeight, (2 * u - 1) * halfWidth],
    atlasRange.topV,
    atlasRange.bottomV,
  );
  const screen = translateMesh(rotateMesh(quad, DISPLAY_TILT), centre);
  unmirroredParts.addExactPart('screen', screen);
}

export function addDisplays(context: InteriorContext): void {
  addDisplay(context, {
    centre: [0.61, 0.985, 0],
    halfWidth: 0.17,
    halfHeight: 0.102,
    atlasRange: SCREEN_ATLAS.centreDisplay,
  });
  addDisplay(context, {
    centre: [0.645, 1.015, DRIVER_Z],
    halfWidth: 0.135,
    halfHeight: 0.036,
    atlasRange: SCREEN_ATLAS.instrumentDisplay,
  });
}
