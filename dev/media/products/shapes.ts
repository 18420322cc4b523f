// Shapes that the products share. A product's front faces +z.
import { createSequence } from '../geometry/math';
import { mergeMeshes, rotateMesh, translateMesh } from '../geometry/mesh';
import {
  buildGrid,
  buildLathe,
  buildRoundedBox,
  buildTube,
} from '../geometry/primitives';
import type { Mesh, Vector2, Vector3 } from '../geometry/types';

const FILLET_POINT_COUNT = 7;
const LOGO_GRID_SIZE = 24;

/** Replaces each inner corner of `profile` with a quadratic curve. */
function roundCorners(profile: Vector2[], radius: number): Vector2[] {
  return profile.flatMap((corner, index): Vector2[] => {
    if (index === 0 || index === profile.length - 1) {
      return [corner];
    }
    const [start, end] = [profile[index - 1], profile[index + 1]].map(point => {
      const offset = [point[0] - corner[0], point[1] - corner[1]];
      const scale = Math.min(0.45, radius / Math.hypot(...offset));
      return offset.map(value => value * scale);
    });
    return createSequence(FILLET_POINT_COUNT, pointIndex => {
      const t = pointIndex / (FILLET_POINT_COUNT - 1);
      const getCoordinate = (axis: number): number =>
        corner[axis] + (1 - t) ** 2 * start[axis] + t ** 2 * end[axis];
      return [getCoordinate(0), getCoordinate(1)];
    });
  });
}

/** Revolves `profile` ([radius, y] pairs, outside first) about the y axis. */
export function buildVessel(profile: Vector2[], filletRadius = 0.002): Mesh {
  const lathe = buildLathe(roundCorners(profile, filletRadius), 96);
  return rotateMesh(lathe, -Math.PI / 2, 'x');
}

export function buildCylinder(
  radius: number,
  bottomY: number,
  topY: number,
): Mesh {
  return buildVessel([
    [0, bottomY],
    [radius, bottomY],
    [radius, topY],
    [0, topY],
  ]);
}

export function buildBox(
  centre: Vector3,
  halfSize: Vector3,
  radius: number,
): Mesh {
  const cellSize = Math.max(...halfSize) / 60;
  return translateMesh(buildRoundedBox(halfSize, radius, cellSize), centre);
}

/** A tube along `getPoint(t)` for t in [0, 1]. */
export function buildCord(
  getPoint: (t: number) => Vector3,
  radius: number,
): Mesh {
  const pointCount = 96;
  const path = createSequence(pointCount + 1, index =>
    getPoint(index / pointCount),
  );
  return buildTube(path, radius, 2 * pointCount, 16);
}

/** Dashes along `getPoint(t)` for t in [0, 1]. */
export function buildStitches(
  getPoint: (t: number) => Vector3,
  stitchCount: number,
  radius: number,
): Mesh {
  return mergeMeshes(
    createSequence(stitchCount, index =>
      buildTube(
        [index, index + 0.68].map(step => getPoint(step / stitchCount)),
        radius,
        1,
      ),
    ),
  );
}

/** `getPoint` receives offsets from the logo's centre: right, and up. */
export function buildLogo(
  width: number,
  getPoint: (right: number, up: number) => Vector3,
): Mesh {
  const uvs: number[] = [];
  const mesh = buildGrid(LOGO_GRID_SIZE, LOGO_GRID_SIZE, (u, v) => {
    uvs.push(u, 1 - v);
    return getPoint((u - 0.5) * width, ((v - 0.5) * width) / 2);
  });
  return { ...mesh, uvs };
}

/** The point at `angle` about the y axis, from +z towards +x. */
export function getRingPoint(
  radius: number,
  angle: number,
  y: number,
): Vector3 {
  return [radius * Math.sin(angle), y, radius * Math.cos(angle)];
}

/** A logo on the front of a vessel whose radius is `getRadius(y)`. */
export function buildWrappedLogo(
  width: number,
  centreY: number,
  getRadius: (y: number) => number,
): Mesh {
  return buildLogo(width, (right, up) => {
    const radius = getRadius(centreY + up) + 0.0003;
    return getRingPoint(radius, right / radius, centreY + up);
  });
}

/** A point on a superellipse; a larger `exponent` has squarer corners. */
export function getSquirclePoint(
  halfWidth: number,
  halfDepth: number,
  exponent: number,
  angle: number,
): Vector2 {
  const x = Math.sin(angle);
  const z = Math.cos(angle);
  const norm =
    (Math.abs(x) ** exponent + Math.abs(z) ** exponent) ** (1 / exponent);
  return [(halfWidth * x) / norm, (halfDepth * z) / norm];
}
