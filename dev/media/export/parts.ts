// Collects meshes and groups them by material.
import {
  mergeMeshes,
  offsetMesh,
  projectUvs,
  rotateMesh,
  translateMesh,
} from '../geometry/mesh';
import { buildRoundedBox, buildWall } from '../geometry/primitives';
import { simplifyMesh } from '../geometry/resolution';
import type { Mesh, Vector2, Vector3 } from '../geometry/types';

/** 1.3 mm is the least offset that avoids z-fighting at the viewer's distance. */
const DECAL_HEIGHT = 0.0013;

export interface Part<Name extends string = string> {
  material: Name;
  mesh: Mesh;
}

/** The parameters of simplifyMesh. A `maxError` of 0 keeps every triangle. */
interface Tolerance {
  maxError: number;
  normalWeight: number;
}

interface PartOptions extends Partial<Tolerance> {
  getUv?: (x: number, y: number, z: number) => Vector2;
}

interface Box {
  centre: Vector3;
  halfSize: Vector3;
  radius: number;
  /** Rotation about the z axis. */
  tilt?: number;
  cellSize?: number;
}

export class PartCollector<Name extends string> {
  private readonly meshesByMaterial = new Map<Name, Mesh[]>();

  constructor(
    private readonly tolerance: Tolerance = {
      maxError: 0.0005,
      normalWeight: 0.02,
    },
  ) {}

  /** Simplifies `mesh` and adds it. */
  addPart(material: Name, mesh: Mesh, options: PartOptions = {}): void {
    if (mesh.indices.length === 0) {
      return;
    }
    const { maxError, normalWeight, getUv } = { ...this.tolerance, ...options };
    const simplified =
      maxError > 0 ? simplifyMesh(mesh, maxError, normalWeight) : mesh;
    this.meshesByMaterial.set(material, [
      ...(this.meshesByMaterial.get(material) ?? []),
      getUv ? projectUvs(simplified, getUv) : simplified,
    ]);
  }

  /** Adds `mesh` with all its triangles and its uvs. */
  addExactPart(material: Name, mesh: Mesh): void {
    this.addPart(material, mesh, { maxError: 0 });
  }

  /** Adds `mesh` raised by `height` (negative: recessed), with side walls. */
  addExtrusion(
    material: Name,
    mesh: Mesh,
    height: number,
    wallMaterial = material,
  ): void {
    // Simplifying first gives the face and the wall the same boundary.
    const base = simplifyMesh(mesh, 0.0005, 0.2);
    const face = offsetMesh(base, height);
    this.addExactPart(material, face);
    this.addExactPart(wallMaterial, buildWall(base, face));
  }

  /** Adds `mesh` offset by `height`, without walls. */
  addDecal(material: Name, mesh: Mesh, height = DECAL_HEIGHT): void {
    this.addPart(material, offsetMesh(mesh, height), { maxError: 0.0003 });
  }

  addBox(
    material: Name,
    { centre, halfSize, radius, tilt = 0, cellSize = 0.006 }: Box,
  ): void {
    const box = rotateMesh(buildRoundedBox(halfSize, radius, cellSize), tilt);
    this.addPart(material, translateMesh(box, centre));
  }

  /** Returns one part for each material. */
  mergeParts(): Part<Name>[] {
    return Array.from(this.meshesByMaterial, ([material, meshes]) => ({
      material,
      mesh: mergeMeshes(meshes),
    }));
  }
}

export function translateParts<Name extends string>(
  parts: Part<Name>[],
  translation: Vector3,
): Part<Name>[] {
  return parts.map(part => ({
    ...part,
    mesh: translateMesh(part.mesh, translation),
  }));
}
