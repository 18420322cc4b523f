// The messages from stillRenderer.ts (Node.js) to page.ts (Chromium).
import type {
  ModelDefinition,
  Selection,
  View,
} from '../../../viewer/src/protocol';
import type { LightingName } from '../../../viewer/src/scene/lighting';
import type { Vector3 } from '../geometry/types';

/** In the GLB's coordinates. `fieldOfView` is vertical, in degrees. */
export interface FixedCamera {
  position: Vector3;
  target: Vector3;
  fieldOfView: number;
}

/** Centres the subject and fits it to the frame. Azimuth runs from +x to +z. */
export interface FittedCamera {
  azimuthDegrees: number;
  elevationDegrees: number;
  /** The fraction of the frame's width or height that the subject covers. */
  coverage: number;
}

export interface FrameRequest {
  /** A View is one of the viewer's presets, and requires a car. */
  camera: View | FixedCamera | FittedCamera;
  lighting: LightingName;
  /** Requires a car. */
  selection?: Selection;
  /** Radians by which the `wheel_front_*` nodes turn to the left. */
  steeringAngle?: number;
  width: number;
  height: number;
}

interface StillPage {
  /** Without a `definition`, the GLB is a prop and is shown as it is. */
  loadSubject(glbBase64: string, definition?: ModelDefinition): Promise<void>;
  /** Returns a PNG data URL. */
  renderFrame(request: FrameRequest): string;
}

declare global {
  interface Window {
    stillPage: StillPage;
  }
}
