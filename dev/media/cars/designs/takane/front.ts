// A tall grille of chevrons between lamps that turn down at the corners.
import {
  createPolygonDistance,
  createStrokeDistance,
} from '../../../geometry/distance';
import {
  getPeriodicOffset,
  smoothMin,
  smoothStep,
} from '../../../geometry/math';
import { createEmblemOutline } from '../../body/badges';
import type { FasciaDesign } from '../../types';
import { createRectangle, createStripes, createUnion } from '../shapes';

const getHeadlampBarDistance = createPolygonDistance(
  [
    [0.5, 0.795],
    [0.92, 0.81],
    [1.02, 0.9],
    [0.47, 0.885],
  ],
  0.02,
);
const getHeadlampLegDistance = createPolygonDistance(
  [
    [0.79, 0.59],
    [0.845, 0.56],
    [0.885, 0.85],
    [0.815, 0.85],
  ],
  0.02,
);
const getGrilleDistance = createPolygonDistance(
  [
    [-1, 0.56],
    [0.4, 0.56],
    [0.5, 0.7],
    [0.455, 0.875],
    [-1, 0.875],
  ],
  0.04,
);
const getLowerBumperDistance = createPolygonDistance(
  [
    [-1, 0.1],
    [1.2, 0.1],
    [1.2, 0.41],
    [-1, 0.41],
  ],
  0.02,
);
const getIntakeSurroundDistance = createPolygonDistance(
  [
    [-1, 0.1],
    [0.8, 0.1],
    [0.52, 0.5],
    [-1, 0.5],
  ],
  0.04,
);

/** Constant along a zigzag line. */
const getChevronPhase = (u: number, y: number): number =>
  y + 0.55 * Math.abs(getPeriodicOffset(u, 0.115));

export const front: FasciaDesign = {
  // The grille stands proud of the lamps, and the skid plate of the bumper.
  getRelief: (u, y) =>
    0.02 * smoothStep(0.44, 0.62, u) - 0.025 * smoothStep(0.56, 0.3, y),
  plateY: 0.47,
  addTrim(fascia) {
    const lamp = fascia.addLamp(
      (u, y) =>
        smoothMin(
          getHeadlampBarDistance(u, y),
          getHeadlampLegDistance(u, y),
          0.04,
        ),
      0.04,
      'headlamp_housing',
    );
    const signature = createUnion(
      createStrokeDistance(
        [
          [0.5, 0.871],
          [0.97, 0.884],
        ],
        0.011,
      ),
      createStrokeDistance(
        [
          [0.853, 0.878],
          [0.82, 0.61],
        ],
        0.014,
      ),
    );
    fascia.addDetail('headlight', lamp, signature, {
      base: -0.04,
      face: -0.005,
      wallMaterial: 'chrome',
    });
    fascia.addDetail(
      'indicator',
      lamp,
      createStrokeDistance(
        [
          [0.885, 0.845],
          [0.925, 0.847],
        ],
        0.012,
      ),
      { base: -0.04, face: -0.012 },
    );
    for (const u of [0.56, 0.63, 0.7, 0.77]) {
      fascia.addProjector([u, 0.832 + 0.03 * (u - 0.56)], 0.022);
    }

    const grille = fascia.addRecess(
      'cavity',
      (u, y) => getGrilleDistance(u, y) + 0.012,
      0.04,
    );
    fascia.addDetail(
      'graphite',
      grille,
      createStripes(getChevronPhase, 0.046, 0.012),
      { base: -0.04, face: -0.008, wallMaterial: 'plastic' },
    );
    fascia.addDetail(
      'gloss_black',
      grille,
      createRectangle([0, 0.74], [0.07, 0.07], 0.07),
      { base: -0.04, face: 0 },
    );
    fascia.addDetail('badge', grille, createEmblemOutline(0.738, 0.085), {
      base: 0,
      face: 0.005,
    });
    fascia.addPanel('accent', getGrilleDistance);

    const intake = fascia.addRecess(
      'cavity',
      createRectangle([0, 0.415], [0.48, 0.045], 0.02),
      0.04,
    );
    fascia.addDetail(
      'plastic',
      intake,
      createStripes((_u, y) => y, 0.03, 0.01),
      { base: -0.04, face: -0.008 },
    );
    const bumper = fascia.addPanel(
      'cladding',
      createUnion(getLowerBumperDistance, getIntakeSurroundDistance),
    );
    const skidPlate = createPolygonDistance(
      [
        [-1, 0.2],
        [0.56, 0.2],
        [0.47, 0.335],
        [-1, 0.335],
      ],
      0.02,
    );
    fascia.addDetail('accent', bumper, skidPlate, { base: 0, face: 0.014 });
  },
};
