// Flat accessories. Their outlines are in (x, z).
import { clipBand, clipMesh, splitMesh } from '../geometry/clipping';
import { getRectangleDistance } from '../geometry/distance';
import {
  getLength,
  getPeriodicOffset,
  smoothMax,
  smoothStep,
} from '../geometry/math';
import { translateMesh } from '../geometry/mesh';
import { meshCentredField } from '../geometry/primitives';
import { subdivideMesh } from '../geometry/resolution';
import type { Mesh, Outline, Vector3 } from '../geometry/types';
import { createEmblemOutline } from '../cars/body/badges';
import type { AccessoryParts } from './materials';

const { abs, max } = Math;

/** The emblem on the upper side of `mesh`, upright when seen from -x. */
function clipEmblem(mesh: Mesh, centreX: number, size: number): Mesh {
  const getEmblemDistance = createEmblemOutline(centreX, size);
  const patch = clipMesh(mesh, (x, y, z) =>
    max(getLength(x - centreX, z) - size, -y),
  );
  return clipMesh(subdivideMesh(patch), (x, _y, z) =>
    getEmblemDistance(abs(z), x),
  );
}

/** Carpet with a bound edge. Returns its upper face, before translation. */
function addMat(
  parts: AccessoryParts,
  outline: Outline,
  position: Vector3,
): Mesh {
  const mesh = meshCentredField(
    (x, y, z) => smoothMax(abs(y) - 0.008, outline(x, z), 0.016),
    [0.38, 0.01, 0.26],
    0.005,
  );
  const [carpet, binding] = splitMesh(
    mesh,
    (x, _y, z) => outline(x, z) + 0.016,
  );
  const face = clipMesh(carpet, (_x, y) => -y);
  parts.addPart('carpet', translateMesh(face, position));
  parts.addPart('brand_blue', translateMesh(binding, position));
  parts.addDecal(
    'white_plastic',
    translateMesh(
      clipBand(face, (x, _y, z) => outline(x, z) + 0.026, 0.002),
      position,
    ),
  );
  return face;
}

export function addFloorMats(parts: AccessoryParts): void {
  const getFrontDistance = (x: number, z: number): number =>
    getRectangleDistance(
      x,
      z,
      0.36,
      0.24 - 0.06 * smoothStep(0.05, 0.3, x),
      0.06,
    );
  const getRearDistance = (x: number, z: number): number =>
    getRectangleDistance(x, z, 0.19, 0.24, 0.05);
  for (const side of [-1, 1]) {
    const position: Vector3 = [0, 0, side * 0.27];
    const face = addMat(parts, getFrontDistance, position);
    parts.addExtrusion(
      'aluminium',
      translateMesh(clipEmblem(face, -0.22, 0.08), position),
      0.002,
    );
    if (side > 0) {
      // The driver's mat has a ribbed heel pad.
      const heelPad = clipMesh(face, (x, _y, z) =>
        max(
          getRectangleDistance(x - 0.1, z, 0.11, 0.125, 0.02),
          abs(getPeriodicOffset(x, 0.026)) - 0.009,
        ),
      );
      parts.addExtrusion('plastic', translateMesh(heelPad, position), 0.003);
    }
    addMat(parts, getRearDistance, [-0.6, 0, side * 0.27]);
  }
}

export function addCargoTray(parts: AccessoryParts): void {
  // The tray narrows between the wheel wells.
  const getOutlineDistance = (x: number, z: number): number =>
    getRectangleDistance(
      x,
      z,
      0.42,
      0.56 - 0.09 * smoothStep(-0.15, 0.05, x),
      0.07,
    );
  function getTrayDistance(x: number, y: number, z: number): number {
    const edgeDistance = getOutlineDistance(x, z);
    const rim = 0.045 * smoothStep(-0.05, -0.005, edgeDistance);
    const ribArea =
      smoothStep(-0.065, -0.08, edgeDistance) *
      smoothStep(0.085, 0.1, getLength(x + 0.2, z));
    const ribs =
      0.007 *
      ribArea *
      smoothStep(0.02, 0.006, abs(getPeriodicOffset(x + 0.5 * abs(z), 0.07)));
    return smoothMax(
      max(y - 0.004 - rim - ribs, -0.006 - y),
      edgeDistance,
      0.012,
    );
  }
  const mesh = meshCentredField(getTrayDistance, [0.43, 0.055, 0.57], 0.005);
  parts.addPart('rubber', mesh, { maxError: 0.0002, normalWeight: 0.05 });
  parts.addExtrusion('aluminium', clipEmblem(mesh, -0.2, 0.1), 0.003);
}
