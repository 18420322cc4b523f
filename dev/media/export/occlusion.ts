// Ray-traced ambient occlusion. Visibility is 1 for an unoccluded point and 0
// for an enclosed one. Lengths are in metres.
import * as three from 'three';
import { MeshBVH } from 'three-mesh-bvh';
import { createSequence, getLength } from '../geometry/math';
import {
  forEachEdge,
  getVector,
  mergeMeshes,
  translateMesh,
} from '../geometry/mesh';
import type { Mesh, Vector3 } from '../geometry/types';
import type { MaterialTable } from './materials';
import type { Part } from './parts';

const RAY_COUNT = 48;
const GOLDEN_ANGLE = 2.39996; // radians
const RAY_ORIGIN_OFFSET = 0.004;
const SMOOTHING_DISTANCE = 0.03;
// An arbitrary direction that is not parallel to an axis-aligned normal.
const TANGENT_REFERENCE = new three.Vector3(0.31, 0.83, 0.46);

/** Casts rays of length `range` over the hemisphere around `direction`. */
export type VisibilitySampler = (
  position: Vector3,
  direction: Vector3,
  range: number,
  phase?: number,
) => number;

function buildOccluderBvh(occluder: Mesh): MeshBVH {
  const geometry = new three.BufferGeometry()
    .setAttribute(
      'position',
      new three.Float32BufferAttribute(occluder.positions, 3),
    )
    .setIndex(occluder.indices);
  return new MeshBVH(geometry);
}

/** The opaque `parts` are the occluders. */
export function createVisibilitySampler(
  parts: Part[],
  materials: MaterialTable,
): VisibilitySampler {
  const opaqueParts = parts.filter(
    part => materials[part.material].opacity === undefined,
  );
  const bvh = buildOccluderBvh(mergeMeshes(opaqueParts.map(part => part.mesh)));
  const ray = new three.Ray();
  const normal = new three.Vector3();
  const tangent = new three.Vector3();
  const bitangent = new three.Vector3();

  // The rays form a cosine-weighted spiral, rotated by `phase` (radians).
  return (position, direction, range, phase = 0) => {
    normal.fromArray(direction).normalize();
    tangent.crossVectors(TANGENT_REFERENCE, normal).normalize();
    bitangent.crossVectors(normal, tangent);
    ray.origin.fromArray(position).addScaledVector(normal, RAY_ORIGIN_OFFSET);
    let sum = 0;
    for (let index = 0; index < RAY_COUNT; index++) {
      const radius = Math.sqrt((index + 0.5) / RAY_COUNT) * 0.98;
      const angle = index * GOLDEN_ANGLE + phase;
      ray.direction
        .copy(normal)
        .multiplyScalar(Math.sqrt(1 - radius * radius))
        .addScaledVector(tangent, radius * Math.cos(angle))
        .addScaledVector(bitangent, radius * Math.sin(angle));
      const hit = bvh.raycastFirst(ray, three.DoubleSide, 0, range);
      sum += hit ? (hit.distance / range) ** 2 : 1;
    }
    return sum / RAY_COUNT;
  };
}

/** Averages each vertex with its neighbours, weighted by edge length. */
function smoothVertexValues(mesh: Mesh, values: number[]): number[] {
  const ownWeight = 2;
  const sums = values.map(value => value * ownWeight);
  const weights = values.map(() => ownWeight);
  forEachEdge(mesh, (start, end) => {
    const [startX, startY, startZ] = getVector(mesh.positions, start);
    const [endX, endY, endZ] = getVector(mesh.positions, end);
    const length = getLength(endX - startX, endY - startY, endZ - startZ);
    const weight = Math.exp(-length / SMOOTHING_DISTANCE);
    sums[start] += values[end] * weight;
    sums[end] += values[start] * weight;
    weights[start] += weight;
    weights[end] += weight;
  });
  return sums.map((sum, index) => sum / weights[index]);
}

/**
 * Adds grey vertex colours to each part whose material has an occlusionRange.
 * `origin` is the position of the parts among the occluders.
 */
export function bakeOcclusion(
  parts: Part[],
  materials: MaterialTable,
  sampleVisibility: VisibilitySampler,
  origin: Vector3 = [0, 0, 0],
): Part[] {
  return parts.map(({ material, mesh }) => {
    const range = materials[material].occlusionRange;
    if (!range) {
      return { material, mesh };
    }
    const { positions, normals } = translateMesh(mesh, origin);
    const values = createSequence(positions.length / 3, index =>
      sampleVisibility(
        getVector(positions, index),
        getVector(normals, index),
        range,
      ),
    );
    const colors = smoothVertexValues(mesh, values).flatMap(value => [
      value,
      value,
      value,
    ]);
    return { material, mesh: { ...mesh, colors } };
  });
}
