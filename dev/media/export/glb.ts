// Encodes a tree of nodes as a meshopt-compressed GLB.
import {
  Document,
  Logger,
  NodeIO,
  type Material,
  type Mesh as GltfMesh,
  type Node as GltfNode,
  type Primitive,
  type vec4,
} from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import { meshopt } from '@gltf-transform/functions';
import { MeshoptEncoder } from 'meshoptimizer';
import { normalizeNormals } from '../geometry/mesh';
import type { Mesh, Vector3 } from '../geometry/types';
import { createMaterial, type MaterialTable } from './materials';
import type { Part } from './parts';

export interface SceneNode {
  name: string;
  /**
   * Nodes that share one array of parts share one glTF mesh. Quantization changes
   * the transform of a node with parts, so a pivot must be a separate parent.
   */
  parts?: Part[];
  children?: SceneNode[];
  translation?: Vector3;
  /** A quaternion. */
  rotation?: vec4;
  scale?: Vector3;
}

function createPrimitive(document: Document, mesh: Mesh): Primitive {
  const [buffer] = document.getRoot().listBuffers();
  const primitive = document
    .createPrimitive()
    .setIndices(
      document
        .createAccessor('', buffer)
        .setArray(new Uint32Array(mesh.indices)),
    );
  const attributes = [
    ['POSITION', 'VEC3', mesh.positions],
    // Clipping interpolates normals, and glTF requires unit length.
    ['NORMAL', 'VEC3', normalizeNormals(mesh).normals],
    ['TEXCOORD_0', 'VEC2', mesh.uvs],
    ['COLOR_0', 'VEC3', mesh.colors],
  ] as const;
  for (const [semantic, type, values] of attributes) {
    if (values) {
      const accessor = document
        .createAccessor('', buffer)
        .setType(type)
        .setArray(new Float32Array(values));
      primitive.setAttribute(semantic, accessor);
    }
  }
  return primitive;
}

function createDocument(
  nodes: SceneNode[],
  materials: MaterialTable,
): Document {
  const document = new Document().setLogger(new Logger(Logger.Verbosity.ERROR));
  document.createBuffer();
  const materialByName = new Map<string, Material>();
  const meshByParts = new Map<Part[], GltfMesh>();

  function getMaterial(name: string): Material {
    const material =
      materialByName.get(name) ??
      createMaterial(document, name, materials[name]);
    materialByName.set(name, material);
    return material;
  }

  function createMesh(parts: Part[]): GltfMesh {
    const gltfMesh = document.createMesh();
    for (const { material, mesh } of parts) {
      gltfMesh.addPrimitive(
        createPrimitive(document, mesh).setMaterial(getMaterial(material)),
      );
    }
    meshByParts.set(parts, gltfMesh);
    return gltfMesh;
  }

  function createNode({
    name,
    parts,
    children = [],
    ...transform
  }: SceneNode): GltfNode {
    const node = document
      .createNode(name)
      .setTranslation(transform.translation ?? [0, 0, 0])
      .setRotation(transform.rotation ?? [0, 0, 0, 1])
      .setScale(transform.scale ?? [1, 1, 1]);
    if (parts?.length) {
      node.setMesh(meshByParts.get(parts) ?? createMesh(parts));
    }
    children.forEach(child => node.addChild(createNode(child)));
    return node;
  }

  const scene = document.createScene();
  nodes.forEach(node => scene.addChild(createNode(node)));
  return document;
}

export async function encodeGlb(
  nodes: SceneNode[],
  materials: MaterialTable,
): Promise<Uint8Array> {
  await MeshoptEncoder.ready;
  const document = createDocument(nodes, materials);
  await document.transform(
    meshopt({
      encoder: MeshoptEncoder,
      level: 'medium',
      // One grid for the scene keeps z = 0 exact, so mirrored halves meet.
      quantizationVolume: 'scene',
      quantizePosition: 16,
      quantizeNormal: 11,
      quantizeColor: 8,
    }),
  );
  return new NodeIO()
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({ 'meshopt.encoder': MeshoptEncoder })
    .writeBinary(document);
}
