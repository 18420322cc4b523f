// The emblem, the wordmark and the plates. Text is never mirrored.
import { createStrokeDistance } from '../../geometry/distance';
import { buildTexturedQuad, buildTube } from '../../geometry/primitives';
import type { Outline, Vector2, Vector3 } from '../../geometry/types';
import type { BodyContext } from '../types';
import type { Direction } from './outlines';
import { findSurfacePoint } from './surface';

/** R, U, R and I as polylines of [z, y] in units of the letter height. */
const LETTER_R: Vector2[] = [
  [0, 0],
  [0, 1],
  [1.3, 1],
  [1.5, 0.85],
  [1.5, 0.6],
  [1.3, 0.45],
  [0.5, 0.45],
  [1.5, 0],
];
const LETTER_U: Vector2[] = [
  [0, 1],
  [0, 0.2],
  [0.25, 0],
  [1.25, 0],
  [1.5, 0.2],
  [1.5, 1],
];
const LETTER_I: Vector2[] = [
  [0, 0],
  [0, 1],
];
const WORDMARK = [LETTER_R, LETTER_U, LETTER_R, LETTER_I];
const LETTER_HEIGHT = 0.028;
const LETTER_PITCH = 0.085;
const STROKE_RADIUS = 0.003;

/** The size of a Japanese number plate. */
const PLATE_WIDTH = 0.33;
const PLATE_HEIGHT = 0.165;

/** The right half of the brand's gem of `size`, centred on (0, `centreY`). */
export function createEmblemOutline(centreY: number, size: number): Outline {
  const corners: Vector2[] = [
    [0, 0.5],
    [0.42, 0.1],
    [0, -0.5],
    [0.42, 0.1],
    [0, 0.1],
  ];
  return createStrokeDistance(
    corners.map(([u, v]) => [u * size, centreY + v * size]),
    0.1 * size,
  );
}

/** Seen from behind the car, text runs along +z. */
export function addRearWordmark(
  { surface, unmirroredParts }: BodyContext,
  centreY: number,
): void {
  WORDMARK.forEach((letter, letterIndex) => {
    const points = letter.map(([u, v]): Vector3 => {
      const z = (letterIndex - 1.5) * LETTER_PITCH + u * LETTER_HEIGHT;
      const y = centreY + (v - 0.5) * LETTER_HEIGHT;
      const [x] = findSurfacePoint(surface, [-1, y, z], [-1, 0, 0]);
      return [x - STROKE_RADIUS, y, z];
    });
    for (let index = 1; index < points.length; index++) {
      unmirroredParts.addExactPart(
        'badge',
        buildTube([points[index - 1], points[index]], STROKE_RADIUS, 1, 4),
      );
    }
  });
}

export function addPlate(
  { surface, unmirroredParts }: BodyContext,
  centreY: number,
  direction: Direction,
): void {
  // The plate is vertical, so it must clear the surface over its whole height.
  const reaches = [-0.5, 0, 0.5].map(fraction => {
    const [x] = findSurfacePoint(
      surface,
      [0, centreY + fraction * PLATE_HEIGHT, 0],
      [direction, 0, 0],
    );
    return Math.abs(x);
  });
  const faceX = direction * (Math.max(...reaches) + 0.01);
  unmirroredParts.addExactPart(
    'plate',
    buildTexturedQuad((u, v) => [
      faceX,
      centreY + (v - 0.5) * PLATE_HEIGHT,
      -direction * (u - 0.5) * PLATE_WIDTH,
    ]),
  );
  unmirroredParts.addBox('plastic', {
    centre: [faceX - direction * 0.032, centreY, 0],
    halfSize: [0.03, PLATE_HEIGHT / 2 + 0.005, PLATE_WIDTH / 2 + 0.005],
    radius: 0.008,
    cellSize: 0.008,
  });
}
