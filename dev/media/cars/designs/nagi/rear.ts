// A black band joins two capsule lamps with a ring of light, as at the front.
import { smoothMin, smoothStep } from '../../../geometry/math';
import type { FasciaDesign } from '../../types';
import {
  addRearReflector,
  createContour,
  createRectangle,
  createStripes,
  getStep,
} from '../shapes';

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
