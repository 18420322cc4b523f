import { smoothMin, smoothStep } from '../../geometry/math';
import { createCabinFields, type CabinFields } from './cabinFields';
import { createLowerFields, type LowerFields } from './lowerFields';
import { createOutlines, type Outlines } from './outlines';
import type { Field, Vector3 } from '../../geometry/types';
import type { CarDesign } from '../types';

const MARCH_STEP = 0.001;

export interface Surface extends Outlines, LowerFields, CabinFields {
  /** The union of the lower body and the cabin. */
  getBodyDistance: Field;
}

/** Steps from `start`, inside the body, along the unit vector `direction`. */
export function findSurfacePoint(
  { getBodyDistance }: Pick<Surface, 'getBodyDistance'>,
  start: Vector3,
  direction: Vector3,
): Vector3 {
  let [x, y, z] = start;
  while (getBodyDistance(x, y, z) < 0) {
    x += direction[0] * MARCH_STEP;
    y += direction[1] * MARCH_STEP;
    z += direction[2] * MARCH_STEP;
  }
  return [x, y, z];
}

export function createSurface(design: CarDesign): Surface {
  const { style } = design;
  const outlines = createOutlines(style);
  const lowerFields = createLowerFields(design, outlines);
  const cabinFields = createCabinFields(style, outlines);

  function getBodyDistance(x: number, y: number, z: number): number {
    const lowerDistance = lowerFields.getLowerBodyDistance(x, y, Math.abs(z));
    const isFarFromCabin = y < outlines.centreBeltY - 0.25 || x > 1.6;
    if (isFarFromCabin) {
      return lowerDistance;
    }
    // The fillet widens from 0.03 m to 0.10 m where the C-pillar meets the wing.
    const filletWidth = 0.03 + 0.07 * smoothStep(-1, -1.9, x);
    return smoothMin(
      lowerDistance,
      cabinFields.getCabinDistance(x, y, Math.abs(z)),
      filletWidth,
    );
  }

  return { ...outlines, ...lowerFields, ...cabinFields, getBodyDistance };
}
