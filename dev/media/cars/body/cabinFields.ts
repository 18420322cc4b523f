// The body above the belt line: the intersection of a side, a roof and an
// optional tailgate. The conventions are those of lowerFields.ts.
import { getLength, smoothMax, smoothMin } from '../../geometry/math';
import type { Field } from '../../geometry/types';
import type { BodyStyle } from '../types';
import type { Outlines } from './outlines';

export interface CabinFields {
  getCabinSideDistance: Field;
  getRoofDistance: Field;
  getTailgateDistance: Field;
  getCabinDistance: Field;
}

export function createCabinFields(
  style: BodyStyle,
  outlines: Outlines,
): CabinFields {
  const { tailgate } = style;
  const { centreBeltY, getRoofY } = outlines;

  function getCabinSideDistance(x: number, y: number, z: number): number {
    const shoulderWidth = 0.095;
    const planTaper = 0.028 * (x - 0.15) ** 2;
    // Tumblehome: the side leans inwards with height above the belt line.
    const height = y - centreBeltY;
    const tumblehome = 0.3 * height + 0.26 * height * height;
    const sideZ = style.halfWidth - shoulderWidth - planTaper - tumblehome;
    // 0.92 converts the lateral offset to a distance along the normal.
    return (z - sideZ) * 0.92;
  }

  /** Windscreen, roof and, without a tailgate, the rear window. */
  function getRoofDistance(x: number, y: number, z: number): number {
    // Wraps the windscreen and the rear window towards the sides.
    const wrappedX = x + 0.36 * Math.tanh((x + 0.45) / 0.9) * z * z;
    const crown = 0.095 * z * z;
    // The slope converts the vertical offset to a distance along the normal,
    // which keeps the pillar width constant.
    const slope = (getRoofY(wrappedX + 0.2) - getRoofY(wrappedX - 0.2)) / 0.4;
    return (y - getRoofY(wrappedX) + crown) / getLength(1, slope);
  }

  /** The inclined rear window. */
  function getTailgateDistance(x: number, y: number, z: number): number {
    if (!tailgate) {
      return -Infinity;
    }
    const planCurve = 0.28 * z * z;
    const surfaceX = tailgate.x + (y - tailgate.y) * tailgate.slope + planCurve;
    return (surfaceX - x) / getLength(1, tailgate.slope);
  }

  /** The tailgate with a wedge under the roof that forms the spoiler. */
  function getCabinRearDistance(
    x: number,
    y: number,
    z: number,
    roofDistance: number,
  ): number {
    const tailgateDistance = getTailgateDistance(x, y, z);
    if (!tailgate || x >= -1) {
      return tailgateDistance;
    }
    const tipDistance = tailgate.spoilerX + 0.2 * z * z - x;
    const thickness = 0.03 - 0.25 * tipDistance;
    const spoilerDistance = smoothMax(
      tipDistance,
      -roofDistance - thickness,
      0.02,
    );
    return smoothMin(tailgateDistance, spoilerDistance, 0.03);
  }

  function getCabinDistance(x: number, y: number, z: number): number {
    const roofDistance = getRoofDistance(x, y, z);
    let distance = smoothMax(
      getCabinSideDistance(x, y, z),
      roofDistance,
      0.075,
    );
    if (tailgate) {
      distance = smoothMax(
        distance,
        getCabinRearDistance(x, y, z, roofDistance),
        0.035,
      );
    }
    // These limits keep the base of the cabin inside the lower body.
    const bottomLimit = centreBeltY - 0.15 - y;
    const rearLimit = style.rearX + (tailgate ? 0.09 : 0.17) + 0.3 * z * z - x;
    return smoothMax(distance, Math.max(bottomLimit, rearLimit), 0.02);
  }

  return {
    getCabinSideDistance,
    getRoofDistance,
    getTailgateDistance,
    getCabinDistance,
  };
}
