// Meshes that are generated directly from parameters.
import * as three from 'three';
import { getBoxDistance } from './distance';
import { convertPolar, getLength } from './math';
import { compactMesh, computeNormals, createMesh, forEachEdge } from './mesh';
import { meshField } from './surfaceNets';
import type { Field, Mesh, Vector2, Vector3 } from './types';

/** Returns the point at u, v in [0, 1]. */
type ParametricSurface = (u: number, v: number) => Vector3;

export function buildGrid(
  columnCount: number,
  rowCount: number,
  getPoint: ParametricSurface,
): Mesh {
  const mesh = createMesh();
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      mesh.positions.push(...getPoint(column / columnCount, row / rowCount));
      if (row === 0 || column === 0) {
        continue;
      }
      const current = row * (columnCount + 1) + column;
      const below = current - columnCount - 1;
      mesh.indices.push(
        below - 1,
        below,
        current,
        below - 1,
        current,
        current - 1,
      );
    }
  }
  return computeNormals(mesh);
}

/** Quad whose texture rows run from `topV` at v = 1 to `bottomV` at v = 0. */
export function buildTexturedQuad(
  getPoint: ParametricSurface,
  topV = 0,
  bottomV = 1,
): Mesh {
  const uvs = [0, bottomV, 1, bottomV, 0, topV, 1, topV];
  return { ...buildGrid(1, 1, getPoint), uvs };
}

/** Revolves `profile` ([radius, z] pairs) about the z axis. */
export function buildLathe(profile: Vector2[], segmentCount: number): Mesh {
  const lastRow = profile.length - 1;
  const mesh = buildGrid(segmentCount, lastRow, (u, v) => {
    const [radius, z] = profile[Math.round(v * lastRow)];
    return convertPolar(radius, u * 2 * Math.PI, z);
  });

  // Normals come from the profile, so the seam at angle 0 is invisible.
  const normals: number[] = [];
  for (let row = 0; row <= lastRow; row++) {
    const [previousRadius, previousZ] = profile[Math.max(row - 1, 0)];
    const [nextRadius, nextZ] = profile[Math.min(row + 1, lastRow)];
    const length = getLength(nextZ - previousZ, previousRadius - nextRadius);
    const radial = (nextZ - previousZ) / length;
    const axial = (previousRadius - nextRadius) / length;
    for (let segment = 0; segment <= segmentCount; segment++) {
      const angle = (segment / segmentCount) * 2 * Math.PI;
      normals.push(radial * Math.cos(angle), radial * Math.sin(angle), axial);
    }
  }
  return { ...mesh, normals };
}

/** Meshes a field that lies within ±`halfSize` of the origin. */
export function meshCentredField(
  field: Field,
  halfSize: Vector3,
  cellSize: number,
): Mesh {
  const margin = cellSize * 2.3;
  const [x, y, z] = halfSize.map(value => value + margin);
  return meshField(field, [-x, -y, -z], [x, y, z], cellSize);
}

/** Rounded box centred on the origin. */
export function buildRoundedBox(
  halfSize: Vector3,
  radius: number,
  cellSize: number,
): Mesh {
  return meshCentredField(
    (x, y, z) => getBoxDistance(x, y, z, ...halfSize, radius),
    halfSize,
    cellSize,
  );
}

/** A tube of `radius` along the smooth curve through `path`, with open ends. */
export function buildTube(
  path: Vector3[],
  radius: number,
  segmentCount: number,
  sideCount = 8,
): Mesh {
  const centreLine = new three.CatmullRomCurve3(
    path.map(point => new three.Vector3(...point)),
  );
  const tube = new three.TubeGeometry(
    centreLine,
    segmentCount,
    radius,
    sideCount,
  );
  return {
    positions: Array.from(tube.attributes.position.array),
    normals: Array.from(tube.attributes.normal.array),
    indices: Array.from(tube.index?.array ?? []),
  };
}

/** A smooth flat strip along `path`, extending by ±`halfWidth` from it. */
export function buildRibbon(
  path: Vector3[],
  halfWidth: Vector3,
  segmentCount: number,
): Mesh {
  const centreLine = new three.CatmullRomCurve3(
    path.map(point => new three.Vector3(...point)),
  );
  const side = new three.Vector3(...halfWidth);
  return buildGrid(segmentCount, 1, (u, v) =>
    centreLine
      .getPoint(u)
      .addScaledVector(side, 2 * v - 1)
      .toArray(),
  );
}

/**
 * Joins the boundaries of two meshes that have the same topology. Edges on
 * z = 0 get no wall, because the mirrored half continues there.
 */
export function buildWall(baseMesh: Mesh, movedMesh: Mesh): Mesh {
  const vertexCount = baseMesh.positions.length / 3;
  const getEdgeKey = (start: number, end: number): number =>
    start * vertexCount + end;
  const getAbsoluteZ = (vertex: number): number =>
    Math.abs(baseMesh.positions[3 * vertex + 2]);
  const edgeKeys = new Set<number>();
  forEachEdge(baseMesh, (start, end) => edgeKeys.add(getEdgeKey(start, end)));

  const indices: number[] = [];
  forEachEdge(baseMesh, (start, end) => {
    const isBoundary = !edgeKeys.has(getEdgeKey(end, start));
    const isOnMirrorPlane = getAbsoluteZ(start) + getAbsoluteZ(end) < 0.001;
    if (!isBoundary || isOnMirrorPlane) {
      return;
    }
    const movedStart = start + vertexCount;
    const movedEnd = end + vertexCount;
    indices.push(start, end, movedEnd, start, movedEnd, movedStart);
  });
  const positions = baseMesh.positions.concat(movedMesh.positions);
  const normals = baseMesh.normals.concat(movedMesh.normals);
  return computeNormals(compactMesh({ positions, normals, indices }));
}
