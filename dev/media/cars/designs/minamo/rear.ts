// One line of light crosses the tail, and becomes three at the corners.
import {
  createPolygonDistance,
  createStrokeDistance,
} from '../../../geometry/distance';
import { smoothMax, smoothStep } from '../../../geometry/math';
import type { FasciaDesign } from '../../types';
import {
  addRearReflector,
  createRectangle,
  createStripes,
  createUnion,
  getStep,
} from '../shapes';

const TAIL_LAMP_Y = 0.905;
const getDiffuserDistance = createPolygonDistance(
  [
    [-1, 0.1],
    [0.86, 0.1],
    [0.6, 0.47],
    [-1, 0.47],
  ],
  0.08,
);

/** A slim channel that deepens downwards at the corners, and ends in a point. */
function getTailLampDistance(u: number, y: number): number {
  const height = y - TAIL_LAMP_Y;
  const bottom = -0.016 - 0.04 * smoothStep(0.38, 0.6, u) - height;
  return smoothMax(
    Math.max(height - 0.02, bottom),
    0.4 * (u - 1.08) - height,
    0.015,
  );
}

export const rear: FasciaDesign = {
  // A full-width hollow under the lamp; a closed recess reflects a looped highlight.
  getRelief: (_u, y) =>
    getStep(y, 0.56, 0.575, 0.016) - 0.022 * smoothStep(0.66, 0.9, y),
  plateY: 0.69,
  addTrim(fascia) {
    const lamp = fascia.addLamp(getTailLampDistance, 0.03, 'tail_lens');
    const lines = createUnion(
      createStrokeDistance(
        [
          [0, TAIL_LAMP_Y + 0.004],
          [1.04, TAIL_LAMP_Y + 0.004],
        ],
        0.012,
      ),
      createStrokeDistance(
        [
          [0.54, TAIL_LAMP_Y - 0.019],
          [0.98, TAIL_LAMP_Y - 0.019],
        ],
        0.007,
      ),
      createStrokeDistance(
        [
          [0.6, TAIL_LAMP_Y - 0.039],
          [0.92, TAIL_LAMP_Y - 0.039],
        ],
        0.007,
      ),
    );
    fascia.addDetail('taillight', lamp, lines, {
      base: -0.03,
      face: -0.005,
      wallMaterial: 'reflector',
    });

    const diffuser = fascia.addPanel('cladding', getDiffuserDistance);
    fascia.addDetail(
      'accent',
      diffuser,
      createStrokeDistance(
        [
          [0, 0.43],
          [0.56, 0.43],
          [0.63, 0.35],
        ],
        0.012,
      ),
      { base: 0, face: 0.008 },
    );
    const fins = createStripes(
      u => u - 0.08,
      0.16,
      0.012,
      createRectangle([0, 0.3], [0.48, 0.09], 0.01),
    );
    fascia.addDetail('aeroKit', diffuser, fins, { base: 0, face: 0.045 });
    addRearReflector(fascia, 0.51);
  },
};
