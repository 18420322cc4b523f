// Outlines and relief terms that the fascia designs share, in (u, y).
import {
  createStrokeDistance,
  getRectangleDistance,
} from '../../geometry/distance';
import { getPeriodicOffset, smoothRamp } from '../../geometry/math';
import type { Outline, Vector2 } from '../../geometry/types';
import type { Fascia } from '../body/fascia';

export function createRectangle(
  [centreU, centreY]: Vector2,
  [halfU, halfY]: Vector2,
  radius: number,
): Outline {
  return (u, y) =>
    getRectangleDistance(u - centreU, y - centreY, halfU, halfY, radius);
}

export function createUnion(...outlines: Outline[]): Outline {
  return (u, y) =>
    outlines.reduce(
      (distance, outline) => Math.min(distance, outline(u, y)),
      Infinity,
    );
}

/** A line of `width` that follows the edge of `outline`, `inset` inside it. */
export function createContour(
  outline: Outline,
  inset: number,
  width: number,
): Outline {
  return (u, y) => Math.abs(outline(u, y) + inset) - width / 2;
}

/** Lines of `width`, wherever getPhase(u, y) is a multiple of `period`. */
export function createStripes(
  getPhase: Outline,
  period: number,
  width: number,
  bounds: Outline = () => -1,
): Outline {
  return (u, y) =>
    Math.max(
      Math.abs(getPeriodicOffset(getPhase(u, y), period)) - width / 2,
      bounds(u, y),
    );
}

/** A relief term: 0 below `bottomY` and `depth` above `topY`, with two creases. */
export function getStep(
  y: number,
  bottomY: number,
  topY: number,
  depth: number,
): number {
  return (
    (depth * (smoothRamp(y - bottomY, 0.028) - smoothRamp(y - topY, 0.028))) /
    (topY - bottomY)
  );
}

/** The red reflector at each corner of a rear bumper. */
export function addRearReflector(fascia: Fascia, y: number): void {
  fascia.addOverlay(
    'reflector',
    createStrokeDistance(
      [
        [0.62, y],
        [0.8, y],
      ],
      0.016,
    ),
    0.003,
  );
}
