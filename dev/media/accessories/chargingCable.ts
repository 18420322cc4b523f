import { splitMesh } from '../geometry/clipping';
import { getBoxDistance } from '../geometry/distance';
import {
  createSequence,
  getLength,
  smoothMax,
  smoothMin,
} from '../geometry/math';
import { translateMesh } from '../geometry/mesh';
import { buildTube, meshCentredField } from '../geometry/primitives';
import type { Vector3 } from '../geometry/types';
import type { AccessoryParts } from './materials';

const { abs, cos, max, min, sin, PI } = Math;
const CABLE_RADIUS = 0.008;
const TURN_COUNT = 4;
const POINTS_PER_TURN = 12;
const CONNECTOR_POSITION: Vector3 = [0.04, 0.026, 0.25];
const CONTROL_BOX_POSITION: Vector3 = [0, 0.022, -0.245];

/** A Type 1 connector on its side: the barrel points to +x, the grip to -x. */
function getConnectorDistance(x: number, y: number, z: number): number {
  const body = getBoxDistance(x - 0.02, y, z, 0.05, 0.026, 0.029, 0.024);
  const grip = smoothMax(
    getLength(y, z + 2.2 * x * x) - 0.022 - 0.06 * x,
    abs(x + 0.06) - 0.075,
    0.012,
  );
  const sleeve = max(
    abs(getLength(y, z) - 0.0195) - 0.0025,
    abs(x - 0.085) - 0.03,
  );
  const pins = max(
    getLength(abs(y) - 0.007, abs(z) - 0.007) - 0.004,
    abs(x - 0.085) - 0.025,
  );
  const latch = getBoxDistance(
    x - 0.06,
    y,
    z - 0.031,
    0.045,
    0.006,
    0.004,
    0.003,
  );
  return min(smoothMin(body, grip, 0.02), sleeve, pins, latch);
}

/** From the control box, around the coil, to the connector's grip. */
function createCablePath(): Vector3[] {
  const pointCount = (TURN_COUNT + 0.25) * POINTS_PER_TURN;
  const coil = createSequence(pointCount, (index): Vector3 => {
    const turn = index / POINTS_PER_TURN;
    const angle = 2 * PI * turn - 0.2;
    const radius = 0.115 + 0.016 * turn;
    return [
      -radius * cos(angle) - 0.02,
      CABLE_RADIUS + 0.012 * (1 + sin(1.3 * angle)),
      radius * sin(angle),
    ];
  });
  return [
    [-0.07, 0.022, -0.245],
    [-0.15, 0.03, -0.21],
    [-0.16, 0.048, -0.12],
    ...coil.slice(0, -2),
    [-0.17, 0.02, 0.13],
    [-0.13, 0.026, 0.185],
    [-0.085, 0.026, 0.215],
  ];
}

export function addChargingCable(parts: AccessoryParts): void {
  parts.addExactPart(
    'brand_blue',
    buildTube(createCablePath(), CABLE_RADIUS, 500, 12),
  );

  const connector = translateMesh(
    meshCentredField(getConnectorDistance, [0.14, 0.03, 0.07], 0.0015),
    CONNECTOR_POSITION,
  );
  const [housing, darkParts] = splitMesh(
    connector,
    x => abs(x - CONNECTOR_POSITION[0] - 0.015) - 0.052,
  );
  parts.addPart('white_plastic', housing, { maxError: 0.0001 });
  parts.addPart('plastic', darkParts, { maxError: 0.0001 });

  const [x, y, z] = CONTROL_BOX_POSITION;
  parts.addBox('white_plastic', {
    centre: [x, y, z],
    halfSize: [0.085, 0.022, 0.036],
    radius: 0.016,
    cellSize: 0.003,
  });
  parts.addBox('gloss_black', {
    centre: [x, y + 0.02, z],
    halfSize: [0.06, 0.004, 0.02],
    radius: 0.004,
    cellSize: 0.002,
  });
  parts.addBox('status_light', {
    centre: [x, y + 0.023, z],
    halfSize: [0.03, 0.002, 0.003],
    radius: 0.002,
    cellSize: 0.001,
  });
  // The lead to the wall plug.
  parts.addExactPart(
    'plastic',
    buildTube(
      [
        [x + 0.08, y, z],
        [0.17, 0.014, -0.225],
        [0.22, 0.016, -0.16],
        [0.23, 0.016, -0.1],
      ],
      CABLE_RADIUS,
      30,
      12,
    ),
  );
  parts.addBox('plastic', {
    centre: [0.23, 0.016, -0.085],
    halfSize: [0.02, 0.016, 0.026],
    radius: 0.009,
    cellSize: 0.002,
  });
  for (const side of [-1, 1]) {
    parts.addBox('aluminium', {
      centre: [0.23 + side * 0.008, 0.016, -0.05],
      halfSize: [0.0012, 0.004, 0.012],
      radius: 0.001,
      cellSize: 0.001,
    });
  }
}
