// Scalar functions from which the surface fields are composed.

import { MathUtils } from 'three';

import type { Vector3 } from './types';

/** Euclidean length. Faster than Math.hypot, which matters inside fields. */
export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Quintic (C2) step: 0 at `start`, 1 at `end`. `start` may exceed `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const t = MathUtils.clamp((value - start) / (end - start), 0, 1);
  return t * t * t * (t * (6 * t - 15) + 10);
}

/** Cubic (C2) maximum: the intersection of two fields, with a rounded edge. */
export function smoothMax(a: number, b: number, blendWidth: number): number {
  const overlap = Math.max(blendWidth - Math.abs(a - b), 0) / blendWidth;
  return Math.max(a, b) + (overlap * overlap * overlap * blendWidth) / 6;
}

/** Cubic (C2) minimum: the union of two fields, with a fillet. */
export function smoothMin(a: number, b: number, blendWidth: number): number {
  return -smoothMax(-a, -b, blendWidth);
}

/** Smooth max(value, 0). Added to a field, it makes a crease at value = 0. */
export function smoothRamp(value: number, blendWidth: number): number {
  return smoothMax(value, 0, blendWidth);
}

/** The point at `radius` and `angle` about the z axis. */
export function convertPolar(
  radius: number,
  angle: number,
  z: number,
): Vector3 {
  return [radius * Math.cos(angle), radius * Math.sin(angle), z];
}

/** Returns [createItem(0), ..., createItem(count - 1)]. */
export function createSequence<Item>(
  count: number,
  createItem: (index: number) => Item,
): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Offset of `value` from the nearest multiple of `period`. */
export function getPeriodicOffset(value: number, period: number): number {
  return value - period * Math.round(value / period);
}

/** Gaussian with peak 1 that falls to 1/e where offset² = `widthSquared`. */
export function getGaussian(offset: number, widthSquared: number): number {
  return Math.exp(-(offset * offset) / widthSquared);
}
