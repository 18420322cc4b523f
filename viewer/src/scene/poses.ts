// Camera presets. A pose describes orbiting and looking around with the same
// values, so that any two poses can be interpolated.
import { MathUtils, Vector3, type PerspectiveCamera } from 'three';
import {
  isInteriorView,
  type ExteriorView,
  type InteriorView,
  type View,
} from '../protocol';
import type { Car } from './car';

export interface Pose {
  pivot: Vector3;
  /** From the pivot back to the camera, in metres; 0 in a seat. */
  distance: number;
  /** Radians around y, from +x to +z, of the direction opposite to the gaze. */
  azimuth: number;
  /** Radians; positive looks down. */
  elevation: number;
  /** Tangent of half the horizontal field of view of a `FRAME_ASPECT` frame. */
  halfWidth: number;
}

/** The aspect ratio of the 2D images. That frame always fits in the canvas. */
const FRAME_ASPECT = 1.6;
// A long lens preserves the car's proportions.
const EXTERIOR_HALF_WIDTH = 0.24;
const INTERIOR_HALF_WIDTH = 0.72;
const FRAME_MARGIN = 1.06;

const EXTERIOR_ANGLES: Record<ExteriorView, [number, number]> = {
  front: [42, 3.5],
  side: [90, 1.5],
  rear: [138, 4],
};

/** Right-hand-drive eye positions, as fractions of the car's size. */
const DEFAULT_SEATS: Record<InteriorView, Vector3> = {
  driver: new Vector3(-0.05, 0.76, 0.18),
  rearSeat: new Vector3(-0.22, 0.78, 0),
};
const DEFAULT_GAZE = new Vector3(1, -0.25, -0.1);

function getExteriorPose({ size }: Car, view: ExteriorView): Pose {
  const [azimuthDegrees, elevationDegrees] = EXTERIOR_ANGLES[view];
  const radius = Math.max(Math.hypot(size.x, size.z) / 2, size.y);
  return {
    pivot: new Vector3(0, 0.42 * size.y, 0),
    distance: (FRAME_MARGIN * radius) / EXTERIOR_HALF_WIDTH,
    azimuth: MathUtils.degToRad(azimuthDegrees),
    elevation: MathUtils.degToRad(elevationDegrees),
    halfWidth: EXTERIOR_HALF_WIDTH,
  };
}

function getInteriorPose(car: Car, view: InteriorView): Pose {
  const { driverCamera, rearSeatCamera } = car.definition;
  const seat = view === 'driver' ? driverCamera : rearSeatCamera;
  const pivot = seat
    ? car.convertPoint(seat.position)
    : DEFAULT_SEATS[view].clone().multiply(car.size);
  const gaze = seat ? car.convertPoint(seat.target).sub(pivot) : DEFAULT_GAZE;
  return {
    pivot,
    distance: 0,
    azimuth: Math.atan2(-gaze.z, -gaze.x),
    elevation: Math.atan2(-gaze.y, Math.hypot(gaze.x, gaze.z)),
    halfWidth: INTERIOR_HALF_WIDTH,
  };
}

export function getPresetPose(car: Car, view: View): Pose {
  return isInteriorView(view)
    ? getInteriorPose(car, view)
    : getExteriorPose(car, view);
}

/** Sets the transform and projection of `camera` for its current `aspect`. */
export function applyPose(camera: PerspectiveCamera, pose: Pose): void {
  const backward = new Vector3(
    Math.cos(pose.azimuth) * Math.cos(pose.elevation),
    Math.sin(pose.elevation),
    Math.sin(pose.azimuth) * Math.cos(pose.elevation),
  );
  camera.position.copy(pose.pivot).addScaledVector(backward, pose.distance);
  camera.lookAt(camera.position.clone().sub(backward));
  const halfHeight = pose.halfWidth / Math.min(camera.aspect, FRAME_ASPECT);
  camera.fov = MathUtils.radToDeg(2 * Math.atan(halfHeight));
  // A distant near plane leaves enough depth precision for decals.
  camera.near = Math.max(0.04, 0.2 * pose.distance);
  camera.far = pose.distance + 20;
  camera.updateProjectionMatrix();
}
