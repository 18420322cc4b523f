import { MathUtils } from 'three';
import type { Pose } from './scene/poses';

const TRANSITION_MS = 900;
const INERTIA_TIME_CONSTANT_MS = 280;
// Radians per millisecond.
const MIN_SPIN = 0.00002;
const MAX_SPIN = 0.012;

// dragAngle is the radians turned by a drag across the whole width. It is
// negative in a seat, where the scene follows the finger. Elevations are radians.
const ORBIT = { dragAngle: 3.6, minElevation: 0, maxElevation: 0.7 };
const SEAT = { dragAngle: -1.5, minElevation: -0.6, maxElevation: 0.9 };
const MIN_ZOOM = 0.85;
const MAX_ZOOM = 2.2;

interface Transition {
  start: Pose;
  elapsedMs: number;
}

function interpolatePose(start: Pose, end: Pose, fraction: number): Pose {
  const { euclideanModulo, lerp } = MathUtils;
  const shortestTurn =
    euclideanModulo(end.azimuth - start.azimuth + Math.PI, 2 * Math.PI) -
    Math.PI;
  return {
    pivot: start.pivot.clone().lerp(end.pivot, fraction),
    distance: lerp(start.distance, end.distance, fraction),
    azimuth: start.azimuth + shortestTurn * fraction,
    elevation: lerp(start.elevation, end.elevation, fraction),
    halfWidth: lerp(start.halfWidth, end.halfWidth, fraction),
  };
}

/** Moves a pose by gestures, inertia and transitions between presets. */
export class CameraRig {
  private preset: Pose;
  /** The preset with the user's changes: where any transition ends. */
  private target: Pose;
  private transition: Transition | null = null;
  private spin = 0;

  constructor(preset: Pose) {
    this.preset = preset;
    this.target = { ...preset };
  }

  get pose(): Pose {
    if (!this.transition) {
      return this.target;
    }
    const { start, elapsedMs } = this.transition;
    const fraction = MathUtils.smootherstep(elapsedMs, 0, TRANSITION_MS);
    return interpolatePose(start, this.target, fraction);
  }

  get isMoving(): boolean {
    return this.transition !== null || this.spin !== 0;
  }

  private get limits(): typeof ORBIT {
    return this.preset.distance > 0 ? ORBIT : SEAT;
  }

  moveTo(preset: Pose, { isAnimated }: { isAnimated: boolean }): void {
    this.transition = isAnimated ? { start: this.pose, elapsedMs: 0 } : null;
    this.preset = preset;
    this.target = { ...preset };
    this.spin = 0;
  }

  drag(deltaX: number, deltaY: number): void {
    const { dragAngle, minElevation, maxElevation } = this.limits;
    this.target.azimuth += dragAngle * deltaX;
    this.target.elevation = MathUtils.clamp(
      this.target.elevation + dragAngle * deltaY,
      minElevation,
      maxElevation,
    );
  }

  /** Changes the lens and not the distance, so the camera never enters the body. */
  zoom(scale: number): void {
    this.target.halfWidth = MathUtils.clamp(
      this.target.halfWidth / scale,
      this.preset.halfWidth / MAX_ZOOM,
      this.preset.halfWidth / MIN_ZOOM,
    );
  }

  /** `velocityX` is in widths per millisecond; 0 stops the inertia. */
  fling(velocityX: number): void {
    const spin = this.limits.dragAngle * velocityX;
    this.spin = MathUtils.clamp(spin, -MAX_SPIN, MAX_SPIN);
  }

  advance(elapsedMs: number): void {
    if (this.transition) {
      this.transition.elapsedMs += elapsedMs;
      if (this.transition.elapsedMs >= TRANSITION_MS) {
        this.transition = null;
      }
    }
    // The exact integral, so that a fling turns equally far at any frame rate.
    const decay = Math.exp(-elapsedMs / INERTIA_TIME_CONSTANT_MS);
    this.target.azimuth += this.spin * INERTIA_TIME_CONSTANT_MS * (1 - decay);
    this.spin = Math.abs(this.spin * decay) < MIN_SPIN ? 0 : this.spin * decay;
  }
}
