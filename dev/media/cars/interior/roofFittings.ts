// Parts that hang from the header, and so follow each model's roof.
import { clipToRightHalf } from '../../geometry/clipping';
import { getRectangleDistance } from '../../geometry/distance';
import { smoothMax } from '../../geometry/math';
import { buildTube } from '../../geometry/primitives';
import { meshField } from '../../geometry/surfaceNets';
import type { Mesh, Outline } from '../../geometry/types';
import { findSurfacePoint } from '../body/surface';
import type { InteriorContext, InteriorLayout } from './layout';

/** A pad with the (x, z) `outline`, between two depths under the roof. */
function buildRoofPad(
  layout: InteriorLayout,
  outline: Outline,
  topDepth: number,
  bottomDepth: number,
): Mesh {
  function getPadDistance(x: number, y: number, z: number): number {
    const depth = -layout.getBodyDistance(x, y, z);
    return smoothMax(
      Math.max(topDepth - depth, depth - bottomDepth),
      outline(x, z),
      0.02,
    );
  }
  const { headerX } = layout;
  return clipToRightHalf(
    meshField(
      getPadDistance,
      [headerX - 0.25, 1.25, -0.02],
      [headerX + 0.3, 1.65, 0.6],
      0.008,
    ),
  );
}

export function addRearViewMirror({
  layout,
  parts,
  unmirroredParts,
}: InteriorContext): void {
  const mountX = layout.headerX + 0.14;
  const getMountOutline = (x: number, z: number): number =>
    getRectangleDistance(x - layout.headerX - 0.08, z, 0.13, 0.05, 0.03);
  parts.addPart(
    'interior_dark',
    buildRoofPad(layout, getMountOutline, 0.006, 0.045),
  );

  const [, roofY] = findSurfacePoint(layout, [mountX, 1, 0], [0, 1, 0]);
  const x = mountX - 0.035;
  const y = roofY - 0.092;
  unmirroredParts.addExactPart(
    'plastic',
    buildTube(
      [
        [mountX, roofY - 0.03, 0],
        [mountX, y + 0.015, 0],
        [x + 0.005, y, 0],
      ],
      0.009,
      6,
    ),
  );
  unmirroredParts.addBox('plastic', {
    centre: [x, y, 0],
    halfSize: [0.012, 0.029, 0.112],
    radius: 0.012,
    cellSize: 0.005,
  });
  unmirroredParts.addBox('mirror', {
    centre: [x - 0.008, y, 0],
    halfSize: [0.006, 0.023, 0.105],
    radius: 0.006,
    cellSize: 0.004,
  });
}

export function addSunVisor({ layout, parts }: InteriorContext): void {
  const getVisorOutline = (x: number, z: number): number =>
    getRectangleDistance(
      x + 0.2 * z * z - layout.headerX + 0.035,
      z - 0.32,
      0.07,
      0.17,
      0.03,
    );
  parts.addPart(
    'headliner',
    buildRoofPad(layout, getVisorOutline, 0.028, 0.05),
  );
}
