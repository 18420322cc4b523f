// Swept blade lamps over a wide, finned intake.
import {
  createPolygonDistance,
  createStrokeDistance,
} from '../../../geometry/distance';
import { smoothStep } from '../../../geometry/math';
import type { Outline } from '../../../geometry/types';
import { createEmblemOutline } from '../../body/badges';
import type { FasciaDesign } from '../../types';
import { createStripes, createUnion, getStep } from '../shapes';

const getHeadlampTopY = (u: number): number => 0.638 + 0.075 * u * u;

/** Bends `outline`, whose y is relative to the headlamp's top edge, along that edge. */
function sweepOutline(outline: Outline): Outline {
  return (u, y) => outline(u, y - getHeadlampTopY(u));
}

const getHeadlampDistance = sweepOutline(
  createPolygonDistance(
    [
      [0.38, 0],
      [0.5, -0.088],
      [0.86, -0.1],
      [1.06, 0],
    ],
    0.02,
  ),
);
const getLightBladeDistance = sweepOutline(
  createUnion(
    createStrokeDistance(
      [
        [0.98, -0.014],
        [0.44, -0.014],
        [0.515, -0.072],
      ],
      0.01,
    ),
    createStrokeDistance(
      [
        [0.79, -0.042],
        [0.92, -0.042],
      ],
      0.007,
    ),
    createStrokeDistance(
      [
        [0.79, -0.068],
        [0.87, -0.068],
      ],
      0.007,
    ),
  ),
);
const getIntakeDistance = createPolygonDistance(
  [
    [-1, 0.205],
    [0.64, 0.205],
    [0.5, 0.375],
    [-1, 0.375],
  ],
  0.05,
);
const getAirCurtainDistance = createPolygonDistance(
  [
    [0.7, 0.205],
    [0.86, 0.205],
    [0.87, 0.46],
    [0.61, 0.345],
  ],
  0.04,
);

export const front: FasciaDesign = {
  // The nose overhangs a shadowed lower bumper.
  getRelief: (_u, y) =>
    0.03 * smoothStep(0.16, 0.25, y) - getStep(y, 0.39, 0.5, 0.03),
  plateY: 0.345,
  addTrim(fascia) {
    const lamp = fascia.addLamp(getHeadlampDistance, 0.04, 'headlamp_housing');
    fascia.addDetail('headlight', lamp, getLightBladeDistance, {
      base: -0.04,
      face: -0.005,
      wallMaterial: 'chrome',
    });
    for (const u of [0.575, 0.645, 0.715]) {
      fascia.addProjector([u, getHeadlampTopY(u) - 0.056], 0.022);
    }
    fascia.addOverlay('badge', createEmblemOutline(0.6, 0.06), 0.004);

    const getOpeningDistance = createUnion(
      getIntakeDistance,
      getAirCurtainDistance,
    );
    const intakes = fascia.addRecess('cavity', getOpeningDistance, 0.05);
    const ripples = createStripes((u, y) => y - 0.05 * u * u, 0.036, 0.008);
    fascia.addDetail('satin_black', intakes, ripples, {
      base: -0.05,
      face: -0.012,
    });
    fascia.addOverlay(
      'accent',
      createStrokeDistance(
        [
          [0, 0.198],
          [0.66, 0.198],
        ],
        0.012,
      ),
      0.012,
    );
    fascia.addOverlay('aeroKit', (u, y) => Math.max(y - 0.19, u - 1), 0.04);
  },
};
