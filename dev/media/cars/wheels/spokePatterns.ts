import { smoothStep } from '../../geometry/math';
import type { CarMaterialName } from '../materials';

const { asin, max, PI } = Math;

/** In both functions, `u` runs from 0 at the hub to 1 at the rim. */
export interface Spoke {
  /** Radians from the start of the spoke's sector. */
  getAngle(u: number, radius: number): number;
  getWidth(u: number, radius: number): number;
}

/** `spokes` repeats `count` times around the wheel. */
interface SpokePattern {
  count: number;
  /** Radial width of the bright ring at the rim's edge. */
  lipWidth: number;
  spokes: Spoke[];
}

function createPair(createSpoke: (side: number) => Spoke): Spoke[] {
  return [createSpoke(-1), createSpoke(1)];
}

/** A disc with `count` openings near the rim, each `openFraction` of its sector. */
function createCoverPattern(
  count: number,
  openFraction: number,
  sweep: number,
): SpokePattern {
  const spoke: Spoke = {
    getAngle: u => sweep * u * u,
    getWidth: (u, radius) =>
      ((2 * PI * radius) / count) *
      (1 - openFraction * smoothStep(0.1, 0.85, u)),
  };
  return { count, lipWidth: 0.04, spokes: [spoke] };
}

export const SPOKE_PATTERNS = {
  petal: createCoverPattern(5, 0.5, 0),
  ripple: createCoverPattern(9, 0.55, 0.35),
  pinwheel: {
    count: 5,
    lipWidth: 0.009,
    spokes: [
      { getAngle: u => 0.3 * u, getWidth: u => 0.024 + 0.085 * u ** 2.5 },
      { getAngle: u => 0.62 + 0.14 * u, getWidth: () => 0.011 },
    ],
  },
  turbine: {
    count: 10,
    lipWidth: 0.009,
    spokes: [
      { getAngle: u => 0.28 * u, getWidth: u => 0.016 + 0.034 * u ** 3 },
    ],
  },
  forked: {
    count: 7,
    lipWidth: 0.009,
    spokes: createPair(side => ({
      getAngle: (u, radius) =>
        side * asin((0.006 + 0.085 * max(u - 0.3, 0)) / radius),
      getWidth: () => 0.015,
    })),
  },
  solid: {
    count: 6,
    lipWidth: 0.009,
    spokes: [{ getAngle: () => 0, getWidth: u => 0.044 + 0.03 * u * u }],
  },
  twin: {
    count: 5,
    lipWidth: 0.009,
    spokes: createPair(side => ({
      getAngle: (u, radius) => side * asin((0.013 + 0.036 * u) / radius),
      getWidth: u => 0.018 + 0.006 * u + 0.05 * max(u - 0.62, 0),
    })),
  },
} satisfies Record<string, SpokePattern>;

export interface WheelDesign {
  pattern: keyof typeof SPOKE_PATTERNS;
  rimRadius: number;
  faceMaterial: CarMaterialName;
  caliperMaterial: CarMaterialName;
}
