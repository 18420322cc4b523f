import { createSequence } from '../../geometry/math';
import { buildTube } from '../../geometry/primitives';
import { DRIVER_Z, type InteriorContext } from './layout';

const PEDAL_TILT = -0.5;
/** Brake, accelerator and footrest. */
const PEDALS = [
  { x: 0.78, y: 0.54, z: DRIVER_Z - 0.01, halfHeight: 0.032, halfWidth: 0.05 },
  { x: 0.81, y: 0.51, z: DRIVER_Z + 0.13, halfHeight: 0.07, halfWidth: 0.024 },
  { x: 0.85, y: 0.5, z: DRIVER_Z - 0.18, halfHeight: 0.09, halfWidth: 0.036 },
];
const GRIP_SPACING = 0.022;

export function addPedals({ unmirroredParts }: InteriorContext): void {
  for (const { x, y, z, halfHeight, halfWidth } of PEDALS) {
    unmirroredParts.addBox('pedal', {
      centre: [x, y, z],
      halfSize: [0.006, halfHeight, halfWidth],
      radius: 0.005,
      tilt: PEDAL_TILT,
    });
    unmirroredParts.addExactPart(
      'plastic',
      buildTube(
        [
          [x + 0.015, y, z],
          [x + 0.09, y + 0.08, z],
          [x + 0.12, 0.72, z],
        ],
        0.009,
        4,
        6,
      ),
    );

    const gripCount = Math.floor((2 * halfHeight) / GRIP_SPACING);
    for (const offset of createSequence(
      gripCount,
      index => (index - (gripCount - 1) / 2) * GRIP_SPACING,
    )) {
      const gripX = x - 0.007 - offset * Math.sin(PEDAL_TILT);
      const gripY = y + 0.003 + offset * Math.cos(PEDAL_TILT);
      unmirroredParts.addExactPart(
        'plastic',
        buildTube(
          [
            [gripX, gripY, z - 0.7 * halfWidth],
            [gripX, gripY, z + 0.7 * halfWidth],
          ],
          0.0035,
          1,
          4,
        ),
      );
    }
  }
}

/** The indicator and wiper stalks, on both sides of the steering column. */
export function addStalks({ unmirroredParts }: InteriorContext): void {
  for (const side of [-1, 1]) {
    const getZ = (offset: number): number => DRIVER_Z + side * offset;
    unmirroredParts.addExactPart(
      'plastic',
      buildTube(
        [
          [0.53, 0.93, getZ(0.04)],
          [0.505, 0.968, getZ(0.14)],
        ],
        0.007,
        1,
      ),
    );
    unmirroredParts.addBox('plastic', {
      centre: [0.503, 0.971, getZ(0.165)],
      halfSize: [0.009, 0.011, 0.036],
      radius: 0.008,
      cellSize: 0.004,
    });
    unmirroredParts.addBox('interior_metal', {
      centre: [0.503, 0.971, getZ(0.203)],
      halfSize: [0.0095, 0.0115, 0.007],
      radius: 0.006,
      cellSize: 0.003,
    });
  }
}
