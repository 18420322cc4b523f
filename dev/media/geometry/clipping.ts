// Cuts meshes along the zero sets of fields.
import { MathUtils } from 'three';

import { compactMesh, interpolateVector } from './mesh';
import type { Curve, Field, Mesh } from './types';

const BISECTION_COUNT = 4;
// Keeps a cut off the ends of an edge, which avoids zero-area triangles.
const EDGE_MARGIN = 0.002;
// Metres kept around a band by the coarse cut; more than a triangle's size.
const BAND_MARGIN = 0.04;

/** Finds the zero of getValue(fraction) in [0, 1], given both end values. */
function findZero(
  getValue: Curve,
  startValue: number,
  endValue: number,
): number {
  let low = { fraction: 0, value: startValue };
  let high = { fraction: 1, value: endValue };
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const fraction = (low.fraction + high.fraction) / 2;
    const value = getValue(fraction);
    if (value < 0 === low.value < 0) {
      low = { fraction, value };
    } else {
      high = { fraction, value };
    }
  }
  const span = high.fraction - low.fraction;
  const zero = low.fraction + (span * low.value) / (low.value - high.value);
  return MathUtils.clamp(zero, EDGE_MARGIN, 1 - EDGE_MARGIN);
}

/** Returns [inside, outside], which share uncompacted vertex arrays. */
function partitionTriangles(mesh: Mesh, region: Field): Mesh[] {
  const positions = mesh.positions.slice();
  const normals = mesh.normals.slice();
  const vertexCount = positions.length / 3;
  const values = new Float64Array(vertexCount).map((_, index) =>
    region(
      positions[3 * index],
      positions[3 * index + 1],
      positions[3 * index + 2],
    ),
  );
  const vertexByEdge = new Map<number, number>();

  function splitEdge(vertexA: number, vertexB: number): number {
    const start = Math.min(vertexA, vertexB);
    const end = Math.max(vertexA, vertexB);
    const key = start * vertexCount + end;
    let vertex = vertexByEdge.get(key);
    if (vertex === undefined) {
      const getValue = (fraction: number): number =>
        region(...interpolateVector(positions, start, end, fraction));
      const fraction = findZero(getValue, values[start], values[end]);
      vertex = positions.length / 3;
      vertexByEdge.set(key, vertex);
      positions.push(...interpolateVector(positions, start, end, fraction));
      normals.push(...interpolateVector(normals, start, end, fraction));
    }
    return vertex;
  }

  const inside: number[] = [];
  const outside: number[] = [];
  const getSide = (vertex: number): number[] =>
    values[vertex] < 0 ? inside : outside;
  for (let offset = 0; offset < mesh.indices.length; offset += 3) {
    let a = mesh.indices[offset];
    let b = mesh.indices[offset + 1];
    let c = mesh.indices[offset + 2];
    if (getSide(a) === getSide(b) && getSide(b) === getSide(c)) {
      getSide(a).push(a, b, c);
      continue;
    }
    // Rotate the triangle so that `a` is the only vertex on its side.
    if (getSide(a) === getSide(b)) {
      [a, b, c] = [c, a, b];
    } else if (getSide(a) === getSide(c)) {
      [a, b, c] = [b, c, a];
    }
    const cutAB = splitEdge(a, b);
    const cutAC = splitEdge(a, c);
    getSide(a).push(a, cutAB, cutAC);
    getSide(b).push(cutAB, b, c, cutAB, c, cutAC);
  }
  return [inside, outside].map(indices => ({ positions, normals, indices }));
}

/** Splits `mesh` along region = 0 and returns [inside, outside]. */
export function splitMesh(mesh: Mesh, region: Field): Mesh[] {
  return partitionTriangles(mesh, region).map(compactMesh);
}

/** Keeps the part of `mesh` that is inside all `regions`. */
export function clipMesh(mesh: Mesh, ...regions: Field[]): Mesh {
  return regions.reduce(
    (result, region) => compactMesh(partitionTriangles(result, region)[0]),
    mesh,
  );
}

/** Keeps z > 0: the half that is mirrored to make a symmetric part. */
export function clipToRightHalf(mesh: Mesh): Mesh {
  return clipMesh(mesh, (_x, _y, z) => -z);
}

/**
 * Keeps a band of `width` centred on curve = 0 and inside all `regions`.
 * It takes two signed cuts, because one cut on abs(curve) misses every band
 * that is narrower than a triangle.
 */
export function clipBand(
  mesh: Mesh,
  curve: Field,
  width: number,
  ...regions: Field[]
): Mesh {
  return clipMesh(
    mesh,
    (x, y, z) => Math.abs(curve(x, y, z)) - width - BAND_MARGIN,
    ...regions,
    (x, y, z) => curve(x, y, z) - width / 2,
    (x, y, z) => -curve(x, y, z) - width / 2,
  );
}
