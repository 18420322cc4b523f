// Curves and outlines that the surface fields and the trim share.
import { getLength, smoothMax, smoothStep } from '../../geometry/math';
import { createSpline } from '../../geometry/spline';
import type { Curve, Outline } from '../../geometry/types';
import type { BodyStyle } from '../types';

/** 1 for the front of the car, -1 for the rear. */
export type Direction = 1 | -1;

export interface Outlines {
  centreBeltY: number;
  getBeltY: Curve;
  getDeckY: Curve;
  getRoofY: Curve;
  getCreaseY: Curve;
  getUndersideY: Curve;
  /** In (x, y). */
  getArchDistance: Outline;
}

export function getFasciaAxisX(style: BodyStyle, direction: Direction): number {
  return (direction > 0 ? style.frontX : style.rearX) - direction;
}

/** The u coordinate that fascia.ts describes. */
export function getFasciaU(
  style: BodyStyle,
  direction: Direction,
  x: number,
  z: number,
): number {
  return Math.atan2(
    Math.abs(z),
    direction * (x - getFasciaAxisX(style, direction)),
  );
}

export function createOutlines(style: BodyStyle): Outlines {
  const { floorY, wheelRadius } = style;
  const getBeltY = createSpline(style.beltCurve);

  /** The nearest wheel arch: circular above the axle, straighter below it. */
  function getArchDistance(x: number, y: number): number {
    const axleX = x > 0 ? style.frontAxleX : style.rearAxleX;
    const height = y - wheelRadius;
    const stretchedHeight = smoothMax(height, height * 0.35, 0.02);
    return (
      getLength(x - axleX, stretchedHeight) - (wheelRadius + style.archGap)
    );
  }

  /** The underside rises in both overhangs, which lightens the tail. */
  function getUndersideY(x: number): number {
    const rearRise = 0.17 * smoothStep(style.rearAxleX, style.rearX - 0.35, x);
    const frontRise = 0.02 * smoothStep(style.frontAxleX, style.frontX, x);
    return floorY + rearRise + frontRise;
  }

  return {
    centreBeltY: getBeltY(0),
    getBeltY,
    getDeckY: createSpline(style.deckCurve),
    getRoofY: createSpline(style.roofCurve),
    getCreaseY: createSpline(style.creaseCurve),
    getUndersideY,
    getArchDistance,
  };
}
