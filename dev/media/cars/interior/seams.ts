import { getGaussian, getPeriodicOffset } from '../../geometry/math';

const GROOVE_WIDTH = 0.008;

/** Metres between a stitch line and the surface under it. */
export const STITCH_HEIGHT = 0.0016;

/** Depth of a seam groove at `offset` from its centre line, in metres. */
export function getGrooveDepth(offset: number, maxDepth: number): number {
  return maxDepth * getGaussian(offset, GROOVE_WIDTH * GROOVE_WIDTH);
}

/** Depth of parallel grooves that repeat every `spacing` metres. */
export function getPleatDepth(
  position: number,
  spacing: number,
  maxDepth: number,
): number {
  return getGrooveDepth(getPeriodicOffset(position, spacing), maxDepth);
}
