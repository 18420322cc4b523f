// The console between the front seats.
import { clipBand, clipToRightHalf, splitMesh } from '../../geometry/clipping';
import { getRectangleDistance } from '../../geometry/distance';
import { smoothMax, smoothStep } from '../../geometry/math';
import { meshField } from '../../geometry/surfaceNets';
import type { InteriorContext } from './layout';

const { max, min } = Math;

/** The top rises 70 mm towards the dashboard. */
const getTopY = (x: number): number => 0.735 + 0.07 * smoothStep(0.1, 0.9, x);
const getCupHolderDistance = (x: number, z: number): number =>
  getRectangleDistance(x - 0.245, z, 0.09, 0.042, 0.042);
const getChargingPadDistance = (x: number, z: number): number =>
  getRectangleDistance(x - 0.52, z, 0.085, 0.068, 0.012);

/** A block that narrows towards the floor, minus the cup holder. */
function getConsoleDistance(x: number, y: number, z: number): number {
  const outline = getRectangleDistance(
    x - 0.22,
    z,
    0.54,
    0.105 + 0.06 * (y - 0.7),
    0.05,
  );
  const block = smoothMax(outline, y - getTopY(x), 0.02);
  const cupHolder = max(getCupHolderDistance(x, z), 0.68 - y);
  return smoothMax(block, -cupHolder, 0.008);
}

export function addCentreConsole({
  parts,
  unmirroredParts,
}: InteriorContext): void {
  const mesh = clipToRightHalf(
    meshField(
      getConsoleDistance,
      [-0.35, 0.38, -0.02],
      [0.8, 0.85, 0.14],
      0.006,
    ),
  );
  const [top, side] = splitMesh(mesh, (x, y, z) =>
    max(z - 0.085, 0.11 - x, 0.66 - y),
  );
  const [inserts, woodPanel] = splitMesh(top, (x, _y, z) =>
    min(getCupHolderDistance(x, z) - 0.004, getChargingPadDistance(x, z)),
  );
  const [lowerSide, upperSide] = splitMesh(
    side,
    (x, y) => y - getTopY(x) + 0.07,
  );
  parts.addPart('wood', woodPanel, { getUv: (x, _y, z) => [x, 3 * z] });
  parts.addPart('interior_dark', inserts);
  parts.addPart('interior_dark', lowerSide);
  parts.addPart('upholstery', upperSide);

  const edgeStrip = clipBand(
    mesh,
    (_x, _y, z) => z - 0.086,
    0.005,
    (x, y) => max(0.1 - x, 0.72 - y),
  );
  const cupHolderRing = clipBand(
    mesh,
    (x, _y, z) => getCupHolderDistance(x, z) - 0.007,
    0.004,
    (_x, y) => 0.72 - y,
  );
  parts.addDecal('interior_metal', edgeStrip, 0.002);
  parts.addDecal('interior_metal', cupHolderRing, 0.002);

  // Armrest.
  unmirroredParts.addBox('upholstery', {
    centre: [-0.1, 0.75, 0],
    halfSize: [0.21, 0.032, 0.103],
    radius: 0.028,
    tilt: 0.03,
  });
  // Drive selector.
  unmirroredParts.addBox('interior_metal', {
    centre: [0.385, 0.76, 0],
    halfSize: [0.014, 0.014, 0.035],
    radius: 0.012,
    cellSize: 0.004,
  });
}
