import { buildRibbon } from '../../geometry/primitives';
import type { Vector3 } from '../../geometry/types';
import { findSurfacePoint } from '../body/surface';
import type { InteriorContext } from './layout';

const BELT_HALF_WIDTH = 0.023;
const SEGMENT_COUNT = 14;

function addBuckle({ parts }: InteriorContext, [x, y, z]: Vector3): void {
  parts.addBox('plastic', {
    centre: [x, y, z],
    halfSize: [0.022, 0.04, 0.012],
    radius: 0.009,
  });
  parts.addBox('buckle_button', {
    centre: [x, y + 0.037, z],
    halfSize: [0.015, 0.006, 0.007],
    radius: 0.004,
    cellSize: 0.004,
  });
}

/** Hangs from the B-pillar to the floor beside the seat. */
function addFrontBelt(context: InteriorContext): void {
  const { layout, parts } = context;
  const anchorX = layout.pillarBX - 0.05;
  const anchorY = 1.33;
  const anchorZ =
    findSurfacePoint(layout, [anchorX, anchorY, 0], [0, 0, 1])[2] - 0.052;
  const tongue: Vector3 = [anchorX + 0.03, 1.08, anchorZ + 0.01];
  parts.addBox('interior_metal', {
    centre: [anchorX, anchorY, anchorZ + 0.004],
    halfSize: [0.032, 0.014, 0.012],
    radius: 0.008,
  });
  parts.addBox('interior_metal', {
    centre: tongue,
    halfSize: [0.028, 0.018, 0.005],
    radius: 0.004,
    cellSize: 0.004,
  });
  parts.addExactPart(
    'seat_belt',
    buildRibbon(
      [[anchorX, anchorY, anchorZ], tongue, [anchorX + 0.12, 0.45, 0.67]],
      [BELT_HALF_WIDTH, 0, 0],
      SEGMENT_COUNT,
    ),
  );
  addBuckle(context, [-0.04, 0.66, 0.125]);
}

/** Lies over the outer shoulder of the backrest. */
function addRearBelt(context: InteriorContext): void {
  const { layout, parts } = context;
  const x = layout.rearSeatX;
  const path: Vector3[] = [
    [x - 0.33, 1.08, 0.53],
    [x - 0.22, 1.122, 0.53],
    [x - 0.135, 1.085, 0.535],
    [x - 0.06, 0.92, 0.555],
    [x + 0.025, 0.72, 0.575],
    [x + 0.06, 0.6, 0.59],
  ];
  parts.addExactPart(
    'seat_belt',
    buildRibbon(path, [0, 0, BELT_HALF_WIDTH], SEGMENT_COUNT),
  );
  addBuckle(context, [x + 0.08, 0.635, 0.135]);
}

export function addSeatBelts(context: InteriorContext): void {
  addFrontBelt(context);
  addRearBelt(context);
}
