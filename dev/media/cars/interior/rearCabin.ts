// The middle of the rear bench, its side bolsters and the back of the console.
import { createSequence } from '../../geometry/math';
import { buildTube } from '../../geometry/primitives';
import type { InteriorContext } from './layout';
import { RECLINE_ANGLE } from './seatParts';

const CONSOLE_REAR_X = -0.32;

function addBench({ layout, parts, unmirroredParts }: InteriorContext): void {
  const x = layout.rearSeatX;
  const padding = { radius: 0.04, tilt: RECLINE_ANGLE, cellSize: 0.01 };
  // Backrest, folded armrest, headrest and cushion.
  unmirroredParts.addBox('upholstery', {
    ...padding,
    centre: [x - 0.14, 0.84, 0],
    halfSize: [0.05, 0.28, 0.2],
  });
  unmirroredParts.addBox('upholstery', {
    ...padding,
    centre: [x - 0.095, 0.85, 0],
    halfSize: [0.04, 0.2, 0.105],
    radius: 0.025,
  });
  unmirroredParts.addBox('upholstery', {
    ...padding,
    centre: [x - 0.225, 1.155, 0],
    halfSize: [0.04, 0.05, 0.095],
  });
  unmirroredParts.addBox('upholstery', {
    ...padding,
    centre: [x + 0.19, 0.58, 0],
    halfSize: [0.26, 0.07, 0.135],
    tilt: 0.14,
  });
  // The bolster fills the gap between the backrest and the door.
  parts.addBox('upholstery', {
    ...padding,
    centre: [x - 0.125, 0.83, layout.doorZ - 0.1],
    halfSize: [0.06, 0.26, 0.11],
  });
}

/** Air vents and a row of sockets. */
function addConsoleRear({ parts, unmirroredParts }: InteriorContext): void {
  const x = CONSOLE_REAR_X;
  unmirroredParts.addBox('interior_metal', {
    centre: [x + 0.004, 0.675, 0],
    halfSize: [0.012, 0.03, 0.078],
    radius: 0.01,
    cellSize: 0.004,
  });
  unmirroredParts.addBox('cavity', {
    centre: [x - 0.002, 0.675, 0],
    halfSize: [0.008, 0.025, 0.073],
    radius: 0.007,
    cellSize: 0.004,
  });
  for (const y of createSequence(3, index => 0.662 + 0.013 * index)) {
    parts.addExactPart(
      'interior_metal',
      buildTube(
        [
          [x - 0.011, y, 0.005],
          [x - 0.011, y, 0.068],
        ],
        0.0016,
        1,
        4,
      ),
    );
  }
  parts.addBox('interior_metal', {
    centre: [x, 0.61, 0.025],
    halfSize: [0.004, 0.005, 0.011],
    radius: 0.003,
    cellSize: 0.003,
  });
}

export function addRearCabin(context: InteriorContext): void {
  addBench(context);
  addConsoleRear(context);
}
