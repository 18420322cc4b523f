import { createSequence } from '../geometry/math';
import { rotateMesh } from '../geometry/mesh';
import { buildGrid, buildRibbon, buildTube } from '../geometry/primitives';
import type { Mesh, Vector3 } from '../geometry/types';
import type { MaterialName, ProductParts } from './materials';
import {
  buildCord,
  buildCylinder,
  buildLogo,
  buildStitches,
  getRingPoint,
  getSquirclePoint,
} from './shapes';

const { PI, abs, cos, sin, sqrt } = Math;
const TURN = 2 * PI;

/** `height` runs from 0 at the band to 1 at the button. */
function getCrownPoint(angle: number, height: number, offset = 0): Vector3 {
  const panelBulge = 0.002 * abs(sin(3 * angle)) * sin(PI * height);
  const radius =
    (0.088 + offset + panelBulge) * abs(cos((height * PI) / 2)) ** 0.8;
  const [x, y, z] = getRingPoint(
    radius,
    angle,
    (0.108 + offset) * sin((height * PI) / 2),
  );
  return [x, y + 0.03 * (1 - height) * Math.max(cos(angle), 0) ** 2, 1.1 * z];
}

/** `across` runs from 0 to 1 along the band, and `outward` from it to the edge. */
function getBrimPoint(across: number, outward: number): Vector3 {
  const angle = (across - 0.5) * 2.7;
  const [x, y, z] = getCrownPoint(angle, 0, -0.001);
  const extension = 0.078 * outward * abs(sin(PI * across)) ** 0.5;
  return [x, y - 0.2 * extension, z + extension];
}

export function addCap(parts: ProductParts): void {
  parts.addExactPart(
    'lapis_fabric',
    buildGrid(144, 48, (u, v) => getCrownPoint(PI + u * TURN, v)),
  );
  parts.addExactPart(
    'lapis_fabric',
    buildGrid(96, 16, (u, v) => getBrimPoint(u, 1 - v)),
  );
  parts.addExactPart(
    'canvas',
    buildCord(t => getBrimPoint(t, 1), 0.0016),
  );
  for (const outward of [0.55, 0.7, 0.85]) {
    parts.addExactPart(
      'seam',
      buildStitches(t => getBrimPoint(t, outward), 60, 0.0005),
    );
  }
  for (let index = 1; index < 6; index++) {
    parts.addExactPart(
      'seam',
      buildCord(t => getCrownPoint((index * TURN) / 6, t), 0.0007),
    );
  }
  parts.addExactPart('lapis_fabric', buildCylinder(0.008, 0.106, 0.112));
  parts.addExactPart(
    'light_logo',
    buildLogo(0.088, (right, up) =>
      getCrownPoint(right / 0.082, 0.29 + up / 0.13, 0.0008),
    ),
  );
}

const RIB_COUNT = 8;

/** `outward` runs from 0 at the tip to 1 at the hem, which sags between ribs. */
function getCanopyPoint(angle: number, outward: number, offset = 0): Vector3 {
  const sag = abs(cos((RIB_COUNT * angle) / 2));
  const arc = 1.12 * outward * (1 - 0.05 * sag);
  return getRingPoint(
    (0.58 * (1 - 0.06 * sag) + offset) * sin(arc),
    angle,
    (0.44 + offset) * cos(arc),
  );
}

export function addUmbrella(parts: ProductParts): void {
  // Tilted onto its hem and its handle.
  const addPart = (material: MaterialName, mesh: Mesh): void =>
    parts.addExactPart(material, rotateMesh(mesh, 1));
  for (let index = 0; index < RIB_COUNT; index++) {
    const getAngle = (u: number): number =>
      ((index + u + 0.5) * TURN) / RIB_COUNT;
    const ribAngle = getAngle(0);
    addPart(
      'lapis_fabric',
      buildGrid(16, 32, (u, v) => getCanopyPoint(getAngle(u), 1 - v)),
    );
    addPart(
      'canvas',
      buildCord(t => getCanopyPoint(getAngle(t), 1), 0.003),
    );
    addPart(
      'rubber',
      buildCord(t => getCanopyPoint(ribAngle, 1.04 * t, -0.004), 0.003),
    );
    addPart(
      'steel',
      buildTube(
        [[0, 0.2, 0], getCanopyPoint(ribAngle, 0.55, -0.005)],
        0.002,
        1,
      ),
    );
  }
  addPart('steel', buildCylinder(0.007, -0.3, 0.52));
  const crook = createSequence(9, (index): Vector3 => [
    0.05 - 0.05 * cos((index * PI) / 8),
    -0.38 - 0.05 * sin((index * PI) / 8),
    0,
  ]);
  addPart(
    'leather',
    buildTube([[0, -0.26, 0], [0, -0.34, 0], ...crook], 0.014, 64, 16),
  );
  addPart(
    'light_logo',
    buildLogo(0.24, (right, up) =>
      getCanopyPoint(right / 0.45, 0.82 - up / 0.55, 0.002),
    ),
  );
}

const BAG_HEIGHT = 0.33;

function getBagDepth(x: number, y: number): number {
  const height = y / BAG_HEIGHT;
  const folds =
    0.0035 * height * sin(42 * x + 9 * y) + 0.0015 * sin(70 * x - 25 * y);
  return 0.06 - 0.022 * height + 0.008 * sin(PI * height) + folds;
}

function getBagPoint(angle: number, y: number): Vector3 {
  const [x, depthFraction] = getSquirclePoint(0.175 + 0.07 * y, 1, 5, angle);
  return [x, y, depthFraction * getBagDepth(x, y)];
}

export function addToteBag(parts: ProductParts): void {
  const bandY = 0.07;
  const buildPanel = (bottomY: number, topY: number): Mesh =>
    buildGrid(200, 32, (u, v) =>
      getBagPoint(PI + u * TURN, bottomY + v * (topY - bottomY)),
    );
  parts.addExactPart('lapis_fabric', buildPanel(0, bandY));
  parts.addExactPart('canvas', buildPanel(bandY, BAG_HEIGHT));
  parts.addExactPart(
    'canvas',
    buildCord(t => getBagPoint(t * TURN, BAG_HEIGHT), 0.0025),
  );
  parts.addExactPart(
    'thread',
    buildStitches(t => getBagPoint(t * TURN, bandY - 0.008), 140, 0.0007),
  );
  for (const side of [1, -1]) {
    const getStrapPoint = (x: number, y: number): Vector3 => [
      x,
      y,
      side * (getBagDepth(x, Math.min(y, BAG_HEIGHT)) + 0.004),
    ];
    const strap = buildGrid(64, 1, (u, v) => {
      const radius = 0.072 + 0.024 * v;
      const angle = u * PI;
      return getStrapPoint(
        radius * cos(angle),
        0.285 + (radius + 0.13) * sqrt(abs(sin(angle))),
      );
    });
    parts.addExactPart('lapis_fabric', strap);
  }
  parts.addExactPart(
    'dark_logo',
    buildLogo(0.17, (x, up) => [
      x,
      0.18 + up,
      getBagDepth(x, 0.18 + up) + 0.001,
    ]),
  );
}

export function addStorageBox(parts: ProductParts): void {
  const [halfWidth, height, halfDepth] = [0.27, 0.27, 0.17];
  const getWallPoint = (t: number, y: number): Vector3 => {
    const [x, z] = getSquirclePoint(halfWidth, halfDepth, 14, t * TURN);
    return [x, y, z];
  };
  parts.addExactPart(
    'grey_fabric',
    buildGrid(320, 24, (u, v) => getWallPoint(u, v * height)),
  );
  parts.addExactPart(
    'grey_fabric',
    buildGrid(160, 16, (u, v) => {
      const [x, y, z] = getWallPoint(u, 0.006);
      return [x * (1 - v), y, z * (1 - v)];
    }),
  );
  for (const y of [0.006, height]) {
    parts.addExactPart(
      'lapis_fabric',
      buildCord(t => getWallPoint(t, y), 0.007),
    );
  }
  parts.addExactPart(
    'thread',
    buildStitches(t => getWallPoint(t, height - 0.025), 170, 0.001),
  );
  parts.addExactPart(
    'grey_fabric',
    buildGrid(24, 24, (u, v) => [
      0.05,
      v * (height - 0.01),
      (2 * u - 1) * halfDepth,
    ]),
  );
  parts.addExactPart(
    'lapis_fabric',
    buildCord(t => [0.05, height - 0.01, (2 * t - 1) * halfDepth], 0.005),
  );
  for (const side of [1, -1]) {
    const handlePath = [
      [0.002, -0.09],
      [0.004, -0.06],
      [0.03, 0],
      [0.004, 0.06],
      [0.002, 0.09],
    ].map(([offset, z]): Vector3 => [
      side * (halfWidth + offset),
      0.19,
      side * z,
    ]);
    parts.addExactPart('leather', buildRibbon(handlePath, [0, -0.016, 0], 48));
  }
  parts.addExactPart(
    'light_logo',
    buildLogo(0.17, (x, up) => [x, 0.135 + up, halfDepth + 0.001]),
  );
}
