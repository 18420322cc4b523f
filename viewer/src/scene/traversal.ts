import {
  Box3,
  Mesh,
  MeshStandardMaterial,
  type Material,
  type Object3D,
} from 'three';

/** A GLB may bring its own shadow, as a node with this name. */
export const GROUND_SHADOW_NAME = 'ground_shadow';

export type SingleMaterialMesh = Mesh<Mesh['geometry'], Material>;

/** GLTFLoader creates one mesh for each primitive, so each has one material. */
export function listMeshes(root: Object3D): SingleMaterialMesh[] {
  const meshes: SingleMaterialMesh[] = [];
  root.traverse(node => {
    if (node instanceof Mesh) {
      meshes.push(node as SingleMaterialMesh);
    }
  });
  return meshes;
}

export function listLitMaterials(root: Object3D): MeshStandardMaterial[] {
  const materials = new Set(listMeshes(root).map(mesh => mesh.material));
  return [...materials].filter(
    material => material instanceof MeshStandardMaterial,
  );
}

/** Returns the world bounds of `root`, without its ground shadow. */
export function measureBounds(root: Object3D): Box3 {
  root.updateWorldMatrix(true, true);
  const bounds = new Box3();
  for (const mesh of listMeshes(root)) {
    if (mesh.name !== GROUND_SHADOW_NAME) {
      bounds.expandByObject(mesh);
    }
  }
  return bounds;
}
