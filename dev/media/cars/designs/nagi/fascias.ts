// At both ends, a black band joins two capsule lamps with a ring of light.
import { smoothMin, smoothStep } from '../../../geometry/math';
import { createEmblemOutline } from '../../body/badges';
import type { FasciaDesign } from '../../types';
import {
  addRearReflector,
  createContour,
  createRectangle,
  createStripes,
  getStep,
} from '../shapes';

const HEADLAMP_Y = 0.7;
const getHeadlampDistance = createRectangle(
  [0.67, HEADLAMP_Y],
  [0.17, 0.058],
  0.055,
);
const getFrontBandDistance = createRectangle(
  [0, HEADLAMP_Y + 0.012],
  [0.6, 0.036],
  0.02,
);
const getIntakeDistance = createRectangle([0, 0.32], [0.62, 0.075], 0.07);

export const front: FasciaDesign = {
  // The bumper stands proud of the band above it and the intake under it.
  getRelief: (_u, y) =>
    getStep(y, 0.54, 0.62, 0.018) +
    0.022 * smoothStep(0.48, 0.36, y) * smoothStep(0.16, 0.26, y),
  plateY: 0.42,
  addTrim(fascia) {
    const lamp = fascia.addLamp(getHeadlampDistance, 0.04, 'headlamp_housing');
    fascia.addDetail(
      'headlight',
      lamp,
      createContour(getHeadlampDistance, 0.013, 0.01),
      { base: -0.04, face: -0.006, wallMaterial: 'chrome' },
    );
    fascia.addProjector([0.615, HEADLAMP_Y], 0.028);
    fascia.addProjector([0.72, HEADLAMP_Y], 0.028);

    const band = fascia.addPanel('gloss_black', (u, y) =>
      smoothMin(
        getFrontBandDistance(u, y),
        getHeadlampDistance(u, y) - 0.012,
        0.07,
      ),
    );
    const dots = createStripes(
      u => u,
      0.036,
      0.018,
      createRectangle([0.288, HEADLAMP_Y + 0.012], [0.198, 0.005], 0.002),
    );
    fascia.addDetail('headlight', band, dots, { base: 0, face: 0.002 });
    fascia.addDetail(
      'badge',
      band,
      createEmblemOutline(HEADLAMP_Y + 0.012, 0.052),
      { base: 0, face: 0.004 },
    );

    const intake = fascia.addRecess(
      'cavity',
      (u, y) => getIntakeDistance(u, y) + 0.014,
      0.04,
    );
    fascia.addDetail(
      'plastic',
      intake,
      createStripes(u => u, 0.045, 0.018),
      { base: -0.04, face: -0.008 },
    );
    fascia.addPanel('accent', getIntakeDistance);
    fascia.addRecess(
      'plastic',
      createRectangle([0.82, 0.39], [0.016, 0.11], 0.016),
      0.025,
    );
  },
};

const TAIL_LAMP_Y = 0.905;
const getTailLampDistance = createRectangle(
  [0.68, TAIL_LAMP_Y],
  [0.19, 0.05],
  0.048,
);
const getRearBandDistance = createRectangle(
  [0, TAIL_LAMP_Y + 0.012],
  [0.6, 0.038],
  0.02,
);
const getValanceDistance = createRectangle([0, 0.3], [0.74, 0.17], 0.12);

export const rear: FasciaDesign = {
  // A full-width hollow holds the plate; a closed recess reflects a looped highlight.
  getRelief: (_u, y) =>
    getStep(y, 0.575, 0.59, 0.016) - 0.022 * smoothStep(0.66, 0.88, y),
  plateY: 0.705,
  addTrim(fascia) {
    const lamp = fascia.addLamp(getTailLampDistance, 0.035, 'tail_lens');
    fascia.addDetail(
      'taillight',
      lamp,
      createContour(getTailLampDistance, 0.013, 0.012),
      { base: -0.035, face: -0.005, wallMaterial: 'reflector' },
    );
    const dots = createStripes(
      u => u,
      0.04,
      0.022,
      createRectangle([0.68, TAIL_LAMP_Y], [0.14, 0.011], 0.002),
    );
    fascia.addDetail('taillight', lamp, dots, {
      base: -0.035,
      face: -0.018,
      wallMaterial: 'reflector',
    });
    fascia.addPanel('gloss_black', (u, y) =>
      smoothMin(
        getRearBandDistance(u, y),
        getTailLampDistance(u, y) - 0.012,
        0.07,
      ),
    );

    const valance = fascia.addPanel('cladding', getValanceDistance);
    fascia.addDetail(
      'accent',
      valance,
      createRectangle([0, 0.385], [0.52, 0.012], 0.012),
      { base: 0, face: 0.012 },
    );
    addRearReflector(fascia, 0.515);
  },
};
