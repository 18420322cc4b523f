// The body below the windows: the intersection of a side, a front, a rear, a
// deck and an underside. Each field is an approximate signed distance
// for z >= 0, negative inside, so a positive term moves its surface inwards.
import {
  getGaussian,
  smoothMax,
  smoothRamp,
  smoothStep,
} from '../../geometry/math';
import type { Field } from '../../geometry/types';
import type { CarDesign } from '../types';
import { getFasciaU, type Outlines } from './outlines';

const { exp } = Math;

export interface LowerFields {
  getDeckDistance: Field;
  getRearDistance: Field;
  getLowerBodyDistance: Field;
}

export function createLowerFields(
  { style, front, rear }: CarDesign,
  outlines: Outlines,
): LowerFields {
  const { frontX, rearX, frontAxleX, rearAxleX, floorY, tailLampY } = style;

  /** Outward bulge around the wheels. Narrow flares ripple in reflections. */
  function getFlare(x: number, y: number): number {
    const archDistance = outlines.getArchDistance(x, y);
    // 26 mm around each arch. It is 0 by x = 0, where the nearest arch changes.
    const archFlare = 0.026 * smoothStep(0.85, -0.15, archDistance);
    // 12 mm lip directly outside the cladding.
    const lipDistance = smoothRamp(
      archDistance - style.archCladdingWidth - 0.022,
      0.02,
    );
    const archLip = 0.012 * exp(-lipDistance / 0.035);
    // Full-height widening at each axle.
    const rearFlare = 0.03 * getGaussian(x - rearAxleX, 0.8);
    const frontFlare = 0.022 * getGaussian(x - frontAxleX, 0.6);
    return archFlare + archLip + rearFlare + frontFlare;
  }

  /**
   * Concavity in the doors, above a crease that rises towards the rear. It fades
   * concentrically with the arches, so that reflections follow them without waves.
   */
  function getDoorScallop(x: number, y: number): number {
    if (x > frontAxleX || x < rearAxleX) {
      return 0;
    }
    const creaseY = style.sillY + 0.09 + 0.035 * (0.9 - x);
    const height = smoothRamp(y - creaseY, 0.02);
    const axleDistance = Math.min(frontAxleX - x, x - rearAxleX);
    const weight =
      smoothStep(-0.1, 0.55, outlines.getArchDistance(x, y)) *
      smoothStep(0, 0.5, axleDistance);
    return 0.48 * weight * height * exp(-height / 0.13);
  }

  function getSideDistance(x: number, y: number, z: number): number {
    // In plan view the body narrows towards both ends, and more at the tail.
    const planTaper = 0.01 * x * x + 0.0016 * x * x * x * x;
    const tailTaper = 0.13 * smoothStep(rearAxleX - 0.2, rearX - 0.5, x);
    // In cross-section it is convex, widest 0.47 m above the floor.
    const sectionCurve = 0.31 * (y - floorY - 0.47) ** 2;
    // Above the crease the shoulder leans inwards.
    const shoulder = 0.28 * smoothRamp(y - outlines.getCreaseY(x), 0.026);
    const inset =
      planTaper + tailTaper + sectionCurve + shoulder + getDoorScallop(x, y);
    return z - (style.halfWidth + getFlare(x, y) - inset);
  }

  /** The upper surface: bonnet and rear deck. */
  function getDeckDistance(x: number, y: number, z: number): number {
    // The nose drops earlier at the corners than on the centre line.
    const sweptX = x + 0.22 * z * z * smoothStep(1, 2.3, x);
    // Lateral convexity, stronger on a boot lid.
    const bootCrown = style.tailgate ? 0 : 0.05 * smoothStep(-1.5, -2.6, x);
    const crown = (0.075 + bootCrown) * z * z;
    // The bonnet is 8 mm lower than the deck curve; the wings rise 20 mm from
    // it along a line that converges towards the nose.
    const wingEdgeZ = 0.6 - 0.16 * (x - 1.2);
    const wingRise =
      0.02 *
      smoothStep(-0.07, 0.07, z - wingEdgeZ) *
      smoothStep(frontX - 0.05, frontX - 0.5, x);
    const bonnetRelief = smoothStep(0.9, 1.4, x) * (0.008 - wingRise);
    return y - outlines.getDeckY(sweptX) + crown + bonnetRelief;
  }

  function getFrontDistance(x: number, y: number, z: number): number {
    // Far from the nose only the sign matters, so a plane is sufficient.
    if (x < 1.2) {
      return x - frontX + 0.3;
    }
    const planCurve = 0.15 * z * z + 0.2 * z ** 4;
    // In side view the nose is foremost 0.13 m below the headlamps.
    const height = y - style.headlampY + 0.13;
    const profileCurve = (0.45 + 0.5 * height) * height * height;
    const relief = front.getRelief(getFasciaU(style, 1, x, z), y);
    return x - frontX + planCurve + profileCurve + relief;
  }

  function getRearDistance(x: number, y: number, z: number): number {
    // Far from the tail only the sign matters, so a plane is sufficient.
    if (x > -1.2) {
      return rearX + 0.3 - x;
    }
    const planCurve = 0.15 * z * z + 0.22 * z ** 4;
    // In side view the tail is convex, and tucks in towards the underside.
    const height = y - floorY - 0.46;
    const lampOffset = y - tailLampY;
    const profileCurve = (0.5 - 0.9 * height) * height * height;
    const relief = rear.getRelief(getFasciaU(style, -1, x, z), y);
    // Above the lamp a tailgate leans forwards; a boot lid forms a lip spoiler.
    const upperLean =
      (style.tailgate ? 0.55 : -0.4) * smoothRamp(lampOffset - 0.04, 0.02);
    return rearX - x + planCurve + profileCurve + relief + upperLean;
  }

  function getLowerBodyDistance(x: number, y: number, z: number): number {
    // The blend widths round the front corners, then the rear corners.
    let distance = smoothMax(
      getSideDistance(x, y, z),
      getFrontDistance(x, y, z),
      0.22,
    );
    distance = smoothMax(distance, getRearDistance(x, y, z), 0.32);
    // The deck edge is sharper at the nose and sharpest at the tail.
    const deckBlendWidth =
      0.075 -
      0.01 * smoothStep(1.5, 2.3, x) -
      0.035 * smoothStep(rearX + 0.5, rearX + 0.15, x);
    distance = smoothMax(distance, getDeckDistance(x, y, z), deckBlendWidth);
    return smoothMax(distance, outlines.getUndersideY(x) - y, 0.04);
  }

  return { getDeckDistance, getRearDistance, getLowerBodyDistance };
}
