// Door mirror, modelled about the centre of its housing.
import { splitMesh } from '../../geometry/clipping';
import { getBoxDistance } from '../../geometry/distance';
import { smoothMax, smoothMin } from '../../geometry/math';
import { translateMesh } from '../../geometry/mesh';
import { meshField } from '../../geometry/surfaceNets';
import type { Vector3 } from '../../geometry/types';
import type { BodyContext } from '../types';

const { abs, max } = Math;

/** Shears x so that the housing sweeps rearwards towards its outer end. */
const getSweptX = (x: number, z: number): number => x + 0.22 * z;

/** A superellipsoid that rises and narrows outwards, cut flat at the rear. */
function getHousingDistance(x: number, y: number, z: number): number {
  const sweptX = getSweptX(x, z);
  const lengthTerm = (abs(sweptX) / 0.085) ** 2.2;
  const heightTerm = (abs(y - 0.06 * z) / (0.064 - 0.09 * z)) ** 3;
  const widthTerm = (abs(z) / 0.112) ** 3.4;
  const distance =
    ((lengthTerm + heightTerm + widthTerm) ** (1 / 2.9) - 1) * 0.065;
  return smoothMax(distance, -sweptX - 0.02, 0.012);
}

/** A flat arm that rises from the door to the housing. */
function getStalkDistance(x: number, y: number, z: number): number {
  const shearedY = y + 0.066 - 0.25 * (z + 0.1);
  return getBoxDistance(
    x - 0.035,
    shearedY,
    z + 0.11,
    0.036,
    0.011,
    0.075,
    0.01,
  );
}

export function addDoorMirror({ style, surface, parts }: BodyContext): void {
  const centreX = style.doorFrontX - 0.25;
  const centre: Vector3 = [
    centreX,
    surface.getBeltY(centreX) + 0.075,
    style.halfWidth + 0.045,
  ];
  const mesh = meshField(
    (x, y, z) =>
      smoothMin(getHousingDistance(x, y, z), getStalkDistance(x, y, z), 0.02),
    [-0.1, -0.13, -0.22],
    [0.14, 0.09, 0.14],
    0.005,
  );
  // The upper front is painted; the glass is the rear face, inset by 8 mm.
  const [cap, unpainted] = splitMesh(mesh, (x, y, z) =>
    max(-0.012 - y, -0.008 - getSweptX(x, z)),
  );
  const [glass, base] = splitMesh(unpainted, (x, y, z) =>
    max(getHousingDistance(x + 0.03, y, z) + 0.008, getSweptX(x, z) + 0.01),
  );
  parts.addPart('roof', translateMesh(cap, centre), {
    maxError: 0.0006,
    normalWeight: 0.05,
  });
  parts.addPart('mirror', translateMesh(glass, centre), {
    maxError: 0.001,
    normalWeight: 0.003,
  });
  parts.addPart('gloss_black', translateMesh(base, centre), {
    maxError: 0.0007,
    normalWeight: 0.006,
  });
}
