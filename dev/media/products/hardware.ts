import { rotateMesh, translateMesh } from '../geometry/mesh';
import { buildTube } from '../geometry/primitives';
import type { Mesh, Vector3 } from '../geometry/types';
import type { MaterialName, ProductParts } from './materials';
import {
  buildBox,
  buildCord,
  buildCylinder,
  buildLogo,
  buildStitches,
  buildVessel,
  getRingPoint,
  getSquirclePoint,
} from './shapes';

const TURN = 2 * Math.PI;

/** Lies flat, with the ring towards -z. */
export function addKeyCase(parts: ProductParts): void {
  const topY = 0.018;
  parts.addExactPart(
    'leather',
    buildBox([0, topY / 2, 0], [0.026, topY / 2, 0.044], 0.008),
  );
  parts.addExactPart(
    'leather',
    buildBox([0, 0.008, -0.052], [0.008, 0.004, 0.014], 0.003),
  );
  const getOutlinePoint = (t: number, inset: number, y: number): Vector3 => {
    const [x, z] = getSquirclePoint(
      0.0262 - inset,
      0.0442 - inset,
      9,
      t * TURN,
    );
    return [x, y, z];
  };
  parts.addExactPart(
    'thread',
    buildStitches(t => getOutlinePoint(t, 0.006, topY - 0.0003), 56, 0.0005),
  );
  parts.addExactPart(
    'rubber',
    buildCord(t => getOutlinePoint(t, 0, topY / 2), 0.0009),
  );
  const ring = buildCord(t => getRingPoint(0.017, t * TURN, 0.008), 0.0016);
  parts.addExactPart('steel', translateMesh(ring, [0, 0, -0.078]));
  parts.addExactPart(
    'steel',
    translateMesh(buildCylinder(0.0032, 0.008, 0.0135), [0, 0, -0.052]),
  );
  parts.addExactPart(
    'light_logo',
    buildLogo(0.034, (x, up) => [x, topY + 0.0002, -up]),
  );
}

export function addPhoneMount(parts: ProductParts): void {
  parts.addExactPart('rubber', buildCylinder(0.034, 0, 0.004));
  parts.addExactPart(
    'steel',
    buildVessel(
      [
        [0.033, 0.004],
        [0.033, 0.009],
        [0.01, 0.015],
        [0, 0.015],
      ],
      0.004,
    ),
  );
  const armPath: Vector3[] = [
    [0, 0.012, 0],
    [0, 0.035, -0.005],
    [0, 0.062, -0.006],
    [0, 0.08, 0.01],
  ];
  parts.addExactPart('steel', buildTube(armPath, 0.0055, 48, 24));

  // The magnetic pad is modelled facing up, then tilted towards the front.
  const addPadPart = (material: MaterialName, mesh: Mesh): void =>
    parts.addExactPart(
      material,
      translateMesh(rotateMesh(mesh, 1.2, 'x'), [0, 0.083, 0.017]),
    );
  addPadPart(
    'rubber',
    buildVessel(
      [
        [0, -0.016],
        [0.011, -0.016],
        [0.013, 0],
      ],
      0.007,
    ),
  );
  addPadPart('steel', buildCylinder(0.034, -0.001, 0.007));
  addPadPart('lapis_satin', buildCylinder(0.0315, 0.003, 0.0085));
  addPadPart(
    'rubber',
    buildCord(t => getRingPoint(0.026, t * TURN, 0.0083), 0.0008),
  );
  addPadPart(
    'light_logo',
    buildLogo(0.038, (x, up) => [x, 0.0088, 0.001 - up]),
  );
}

/** A plinth for a full-size car, whose tyres stand on y = 0. */
export function addPlinth(parts: ProductParts): void {
  parts.addPart('rubber', buildBox([0, -0.22, 0], [2.7, 0.22, 1.25], 0.08));
  parts.addPart(
    'lapis_satin',
    buildBox([0, -0.47, 0], [2.78, 0.07, 1.33], 0.06),
  );
  parts.addExactPart(
    'light_logo',
    buildLogo(0.62, (x, up) => [x, -0.22 + up, 1.26]),
  );
}
