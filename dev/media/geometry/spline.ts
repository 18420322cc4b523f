import type { Curve, Vector2 } from './types';

const SLOPE_STEP = 1e-5;

/** Solves the tridiagonal system of a natural cubic spline. */
function solveSecondDerivatives(xs: number[], ys: number[]): number[] {
  const derivatives = xs.map(() => 0);
  const rightSide = xs.map(() => 0);
  const getSlope = (index: number): number =>
    (ys[index + 1] - ys[index]) / (xs[index + 1] - xs[index]);

  for (let index = 1; index < xs.length - 1; index++) {
    const span = xs[index + 1] - xs[index - 1];
    const ratio = (xs[index] - xs[index - 1]) / span;
    const pivot = ratio * derivatives[index - 1] + 2;
    const slopeChange = getSlope(index) - getSlope(index - 1);
    derivatives[index] = (ratio - 1) / pivot;
    rightSide[index] =
      ((6 * slopeChange) / span - ratio * rightSide[index - 1]) / pivot;
  }
  for (let index = xs.length - 2; index >= 0; index--) {
    derivatives[index] =
      derivatives[index] * derivatives[index + 1] + rightSide[index];
  }
  return derivatives;
}

/**
 * Returns y(x): the natural cubic spline through `points` ([x, y] pairs in any
 * order), extrapolated linearly beyond both ends.
 */
export function createSpline(points: Vector2[]): Curve {
  const sortedPoints = [...points].sort((a, b) => a[0] - b[0]);
  const xs = sortedPoints.map(point => point[0]);
  const ys = sortedPoints.map(point => point[1]);
  const lastIndex = xs.length - 1;
  const secondDerivatives = solveSecondDerivatives(xs, ys);

  function interpolateY(x: number): number {
    let index = 0;
    while (index < lastIndex - 1 && x > xs[index + 1]) {
      index++;
    }
    const span = xs[index + 1] - xs[index];
    const u = (xs[index + 1] - x) / span;
    const v = 1 - u;
    const cubicTerm =
      (u * u * u - u) * secondDerivatives[index] +
      (v * v * v - v) * secondDerivatives[index + 1];
    return u * ys[index] + v * ys[index + 1] + (cubicTerm * span * span) / 6;
  }

  const startSlope = (interpolateY(xs[0] + SLOPE_STEP) - ys[0]) / SLOPE_STEP;
  const endSlope =
    (ys[lastIndex] - interpolateY(xs[lastIndex] - SLOPE_STEP)) / SLOPE_STEP;

  return x => {
    if (x < xs[0]) {
      return ys[0] + startSlope * (x - xs[0]);
    }
    if (x > xs[lastIndex]) {
      return ys[lastIndex] + endSlope * (x - xs[lastIndex]);
    }
    return interpolateY(x);
  };
}
