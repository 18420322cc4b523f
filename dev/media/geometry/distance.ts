// Signed distances to simple shapes: negative inside, positive outside.
import { MathUtils } from 'three';

import { getLength, smoothMax } from './math';
import type { Outline, Vector2 } from './types';

const { abs, max, min } = Math;

/** Rounded box centred on the origin. */
export function getBoxDistance(
  x: number,
  y: number,
  z: number,
  halfX: number,
  halfY: number,
  halfZ: number,
  radius: number,
): number {
  const excessX = abs(x) - halfX + radius;
  const excessY = abs(y) - halfY + radius;
  const excessZ = abs(z) - halfZ + radius;
  const outside = getLength(max(excessX, 0), max(excessY, 0), max(excessZ, 0));
  return outside + min(max(excessX, excessY, excessZ), 0) - radius;
}

/** Rounded rectangle centred on the origin. */
export function getRectangleDistance(
  u: number,
  v: number,
  halfU: number,
  halfV: number,
  radius: number,
): number {
  const excessU = abs(u) - halfU + radius;
  const excessV = abs(v) - halfV + radius;
  const outside = getLength(max(excessU, 0), max(excessV, 0));
  return outside + min(max(excessU, excessV), 0) - radius;
}

/** Returns the outline of a line of `width` through `points`, with round ends. */
export function createStrokeDistance(
  points: Vector2[],
  width: number,
): Outline {
  return (u, v) => {
    let distance = Infinity;
    for (let index = 1; index < points.length; index++) {
      const [startU, startV] = points[index - 1];
      const spanU = points[index][0] - startU;
      const spanV = points[index][1] - startV;
      const projection = (u - startU) * spanU + (v - startV) * spanV;
      const fraction = MathUtils.clamp(
        projection / (spanU * spanU + spanV * spanV),
        0,
        1,
      );
      distance = min(
        distance,
        getLength(u - startU - fraction * spanU, v - startV - fraction * spanV),
      );
    }
    return distance - width / 2;
  };
}

/**
 * Returns the distance bound (u, v) of a convex polygon with rounded corners.
 * `corners` are [u, v] pairs in counter-clockwise order.
 */
export function createPolygonDistance(
  corners: Vector2[],
  blendWidth: number,
): Outline {
  const edges = corners.map(([u, v], index) => {
    const [nextU, nextV] = corners[(index + 1) % corners.length];
    const length = getLength(nextU - u, nextV - v);
    const normalU = (nextV - v) / length;
    const normalV = (u - nextU) / length;
    return { normalU, normalV, offset: -normalU * u - normalV * v };
  });
  return (u, v) => {
    let distance = -Infinity;
    for (const { normalU, normalV, offset } of edges) {
      distance = smoothMax(
        distance,
        normalU * u + normalV * v + offset,
        blendWidth,
      );
    }
    return distance;
  };
}
