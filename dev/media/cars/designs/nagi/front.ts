// A black band with a dotted light joins two capsule lamps.
import { smoothMin, smoothStep } from '../../../geometry/math';
import { createEmblemOutline } from '../../body/badges';
import type { FasciaDesign } from '../../types';
import {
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
