// Every function returns a new mesh and leaves its arguments unchanged.
import { getLength } from './math';
import type { Mesh, Vector2, Vector3 } from './types';

export function createMesh(): Mesh {
  return { positions: [], normals: [], indices: [] };
}

/** Returns [x, y, z] of vertex `index` from a flat attribute array. */
export function getVector(attribute: number[], index: number): Vector3 {
  return [
    attribute[3 * index],
    attribute[3 * index + 1],
    attribute[3 * index + 2],
  ];
}

/** The attribute's value at `fraction` of the way between two vertices. */
export function interpolateVector(
  attribute: number[],
  startVertex: number,
  endVertex: number,
  fraction: number,
): Vector3 {
  const [startX, startY, startZ] = getVector(attribute, startVertex);
  const [endX, endY, endZ] = getVector(attribute, endVertex);
  return [
    startX + (endX - startX) * fraction,
    startY + (endY - startY) * fraction,
    startZ + (endZ - startZ) * fraction,
  ];
}

/** Calls visitEdge(startVertex, endVertex) for each edge of each triangle. */
export function forEachEdge(
  { indices }: Mesh,
  visitEdge: (start: number, end: number) => void,
): void {
  for (let offset = 0; offset < indices.length; offset += 3) {
    visitEdge(indices[offset], indices[offset + 1]);
    visitEdge(indices[offset + 1], indices[offset + 2]);
    visitEdge(indices[offset + 2], indices[offset]);
  }
}

/** Removes the vertices that no triangle references. */
export function compactMesh({ positions, normals, indices }: Mesh): Mesh {
  const newIndices = new Int32Array(positions.length / 3).fill(-1);
  const result = createMesh();
  for (const index of indices) {
    if (newIndices[index] < 0) {
      newIndices[index] = result.positions.length / 3;
      result.positions.push(...getVector(positions, index));
      result.normals.push(...getVector(normals, index));
    }
    result.indices.push(newIndices[index]);
  }
  return result;
}

/** Moves each vertex `distance` along its normal. */
export function offsetMesh(mesh: Mesh, distance: number): Mesh {
  const positions = mesh.positions.map(
    (value, index) => value + mesh.normals[index] * distance,
  );
  return { ...mesh, positions };
}

/** Reverses the normals and the winding order. */
export function flipMesh(mesh: Mesh): Mesh {
  return {
    ...mesh,
    normals: mesh.normals.map(value => -value),
    indices: mesh.indices.toReversed(),
  };
}

/** Reflects across z = 0. Not for text, which would read backwards. */
export function mirrorMesh(mesh: Mesh): Mesh {
  const negateZ = (value: number, index: number): number =>
    index % 3 === 2 ? -value : value;
  return {
    ...mesh,
    positions: mesh.positions.map(negateZ),
    normals: mesh.normals.map(negateZ),
    indices: mesh.indices.toReversed(),
  };
}

export function translateMesh(mesh: Mesh, translation: Vector3): Mesh {
  const positions = mesh.positions.map(
    (value, index) => value + translation[index % 3],
  );
  return { ...mesh, positions };
}

/**
 * Rotates counter-clockwise about `axis`. About z, a positive `angle` tilts +y
 * to -x.
 */
export function rotateMesh(
  mesh: Mesh,
  angle: number,
  axis: 'x' | 'y' | 'z' = 'z',
): Mesh {
  const axisIndex = 'xyz'.indexOf(axis);
  const u = (axisIndex + 1) % 3;
  const v = (axisIndex + 2) % 3;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  function rotateVectors(attribute: number[]): number[] {
    const result = attribute.slice();
    for (let offset = 0; offset < attribute.length; offset += 3) {
      result[offset + u] =
        attribute[offset + u] * cosine - attribute[offset + v] * sine;
      result[offset + v] =
        attribute[offset + u] * sine + attribute[offset + v] * cosine;
    }
    return result;
  }
  return {
    ...mesh,
    positions: rotateVectors(mesh.positions),
    normals: rotateVectors(mesh.normals),
  };
}

export function mergeMeshes(meshes: Mesh[]): Mesh {
  const result = createMesh();
  for (const mesh of meshes) {
    const firstVertex = result.positions.length / 3;
    for (const value of mesh.positions) {
      result.positions.push(value);
    }
    for (const value of mesh.normals) {
      result.normals.push(value);
    }
    for (const index of mesh.indices) {
      result.indices.push(firstVertex + index);
    }
    if (mesh.uvs) {
      result.uvs = (result.uvs ?? []).concat(mesh.uvs);
    }
  }
  return result;
}

/** Sets texture coordinates from getUv(x, y, z) => [u, v]. */
export function projectUvs(
  mesh: Mesh,
  getUv: (x: number, y: number, z: number) => Vector2,
): Mesh {
  const uvs: number[] = [];
  for (let index = 0; index < mesh.positions.length / 3; index++) {
    uvs.push(...getUv(...getVector(mesh.positions, index)));
  }
  return { ...mesh, uvs };
}

/** Scales each normal to unit length; a zero normal becomes +y. */
export function normalizeNormals(mesh: Mesh): Mesh {
  const normals: number[] = [];
  for (let index = 0; index < mesh.normals.length / 3; index++) {
    const normal = getVector(mesh.normals, index);
    const length = getLength(...normal);
    normals.push(...(length ? normal.map(value => value / length) : [0, 1, 0]));
  }
  return { ...mesh, normals };
}

/** Area-weighted triangle normals, for meshes that have no field. */
export function computeNormals(mesh: Mesh): Mesh {
  const normals = mesh.positions.map(() => 0);
  for (let offset = 0; offset < mesh.indices.length; offset += 3) {
    const triangle = mesh.indices.slice(offset, offset + 3);
    const [a, b, c] = triangle.map(index => getVector(mesh.positions, index));
    for (let axis = 0; axis < 3; axis++) {
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      const crossProduct =
        (b[u] - a[u]) * (c[v] - a[v]) - (b[v] - a[v]) * (c[u] - a[u]);
      for (const index of triangle) {
        normals[3 * index + axis] += crossProduct;
      }
    }
  }
  return normalizeNormals({ ...mesh, normals });
}
