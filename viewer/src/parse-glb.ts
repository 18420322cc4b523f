import type { Object3D, WebGLRenderer } from 'three';
import { MeshoptDecoder } from 'three/addons/libs/meshopt_decoder.module.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

const JSON_LENGTH_OFFSET = 12;
const JSON_OFFSET = 20;

function listExtensions(glbBytes: ArrayBuffer): string[] {
  const length = new DataView(glbBytes).getUint32(JSON_LENGTH_OFFSET, true);
  const json = new TextDecoder().decode(
    new Uint8Array(glbBytes, JSON_OFFSET, length),
  );
  const document = JSON.parse(json) as { extensionsUsed?: string[] };
  return document.extensionsUsed ?? [];
}

/** The Draco and KTX2 decoders are large, so each loads only for a GLB that uses it. */
export async function parseGlb(
  glbBytes: ArrayBuffer,
  renderer: WebGLRenderer,
): Promise<Object3D> {
  const loader = new GLTFLoader().setMeshoptDecoder(MeshoptDecoder);
  const extensions = listExtensions(glbBytes);
  if (extensions.includes('KHR_draco_mesh_compression')) {
    const { DRACOLoader } = await import('three/addons/loaders/DRACOLoader.js');
    loader.setDRACOLoader(new DRACOLoader());
  }
  if (extensions.includes('KHR_texture_basisu')) {
    const { KTX2Loader } = await import('three/addons/loaders/KTX2Loader.js');
    loader.setKTX2Loader(new KTX2Loader().detectSupport(renderer));
  }
  const { scene } = await loader.parseAsync(glbBytes, '');
  return scene;
}
