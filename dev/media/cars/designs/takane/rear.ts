// The tail lamps repeat the shape of the headlamps, above a skid plate.
import {
  createPolygonDistance,
  createStrokeDistance,
} from '../../../geometry/distance';
import { smoothMin, smoothStep } from '../../../geometry/math';
import type { FasciaDesign } from '../../types';
import {
  addRearReflector,
  createRectangle,
  createStripes,
  createUnion,
  getStep,
} from '../shapes';

const getTailLampBarDistance = createPolygonDistance(
  [
    [0.3, 1.055],
    [0.35, 0.99],
    [0.98, 0.99],
    [1.08, 1.055],
  ],
  0.015,
);
const getTailLampLegDistance = createPolygonDistance(
  [
    [0.72, 0.83],
    [0.775, 0.8],
    [0.81, 1.02],
    [0.735, 1.02],
  ],
  0.015,
);
const getRearBumperDistance = createPolygonDistance(
  [
    [-1, 0.1],
    [1.3, 0.1],
    [1.3, 0.42],
    [0.6, 0.6],
    [-1, 0.6],
  ],
  0.06,
);

export const rear: FasciaDesign = {
  // A full-width hollow holds the plate; a closed recess reflects a looped highlight.
  getRelief: (_u, y) =>
    getStep(y, 0.685, 0.7, 0.016) - 0.022 * smoothStep(0.78, 1, y),
  plateY: 0.815,
  addTrim(fascia) {
    const lamp = fascia.addLamp(
      (u, y) =>
        smoothMin(
          getTailLampBarDistance(u, y),
          getTailLampLegDistance(u, y),
          0.04,
        ),
      0.035,
      'tail_lens',
    );
    const signature = createUnion(
      createStrokeDistance(
        [
          [0.34, 1.038],
          [1.02, 1.038],
        ],
        0.013,
      ),
      createStrokeDistance(
        [
          [0.777, 1.035],
          [0.75, 0.84],
        ],
        0.018,
      ),
    );
    fascia.addDetail('taillight', lamp, signature, {
      base: -0.035,
      face: -0.005,
      wallMaterial: 'reflector',
    });
    const slashes = createStripes(
      (u, y) => u + y,
      0.045,
      0.024,
      createRectangle([0.55, 1.009], [0.18, 0.009], 0.002),
    );
    fascia.addDetail('taillight', lamp, slashes, {
      base: -0.035,
      face: -0.016,
      wallMaterial: 'reflector',
    });
    fascia.addPanel(
      'gloss_black',
      createRectangle([0, 1.036], [0.34, 0.019], 0.004),
    );

    const bumper = fascia.addPanel('cladding', getRearBumperDistance);
    const skidPlate = createPolygonDistance(
      [
        [-1, 0.3],
        [0.56, 0.3],
        [0.46, 0.48],
        [-1, 0.48],
      ],
      0.02,
    );
    fascia.addDetail('accent', bumper, skidPlate, { base: 0, face: 0.014 });
    addRearReflector(fascia, 0.625);
  },
};
