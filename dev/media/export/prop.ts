import { Box3, Vector3 } from 'three';
import { encodeGlb } from './glb';
import type { MaterialTable } from './materials';
import { bakeOcclusion, createVisibilitySampler } from './occlusion';
import { translateParts, type Part } from './parts';

/** Encodes an object for a product image: centred, and standing on y = 0. */
export function encodeProp<Name extends string>(
  parts: Part<Name>[],
  materials: MaterialTable<Name>,
): Promise<Uint8Array> {
  const bounds = new Box3().setFromArray(
    parts.flatMap(part => part.mesh.positions),
  );
  const centre = bounds.getCenter(new Vector3());
  const centredParts = translateParts(parts, [
    -centre.x,
    -bounds.min.y,
    -centre.z,
  ]);
  const sampleVisibility = createVisibilitySampler(centredParts, materials);
  return encodeGlb(
    [
      {
        name: 'prop',
        parts: bakeOcclusion(centredParts, materials, sampleVisibility),
      },
    ],
    materials,
  );
}
