import {
  Box2,
  MathUtils,
  Vector2,
  Vector3,
  type Object3D,
  type PerspectiveCamera,
} from 'three';
import { applyPose } from '../../../viewer/src/scene/poses';
import {
  GROUND_SHADOW_NAME,
  listMeshes,
  measureBounds,
} from '../../../viewer/src/scene/traversal';
import type { FittedCamera } from './request';

const DISTANCE_PER_DIAGONAL = 2.5;

/** The bounds of the subject's vertices in normalized device coordinates. */
function measureProjection(subject: Object3D, camera: PerspectiveCamera): Box2 {
  const bounds = new Box2();
  const vertex = new Vector3();
  camera.updateMatrixWorld();
  for (const mesh of listMeshes(subject).filter(
    ({ name }) => name !== GROUND_SHADOW_NAME,
  )) {
    for (
      let index = 0;
      index < mesh.geometry.attributes.position.count;
      index++
    ) {
      mesh
        .getVertexPosition(index, vertex)
        .applyMatrix4(mesh.matrixWorld)
        .project(camera);
      bounds.expandByPoint(new Vector2(vertex.x, vertex.y));
    }
  }
  return bounds;
}

export function fitCamera(
  camera: PerspectiveCamera,
  subject: Object3D,
  { azimuthDegrees, elevationDegrees, coverage }: FittedCamera,
): void {
  const bounds = measureBounds(subject);
  applyPose(camera, {
    pivot: bounds.getCenter(new Vector3()),
    distance: DISTANCE_PER_DIAGONAL * bounds.getSize(new Vector3()).length(),
    azimuth: MathUtils.degToRad(azimuthDegrees),
    elevation: MathUtils.degToRad(elevationDegrees),
    halfWidth: 0.25,
  });

  // Crop the view to the projection, which keeps the perspective unchanged.
  const projection = measureProjection(subject, camera);
  const centre = projection.getCenter(new Vector2());
  const size = projection.getSize(new Vector2());
  const scale = Math.max(size.x, size.y) / 2 / coverage;
  const { aspect } = camera;
  camera.setViewOffset(
    aspect,
    1,
    (aspect * (1 + centre.x - scale)) / 2,
    (1 - centre.y - scale) / 2,
    aspect * scale,
    scale,
  );
}
