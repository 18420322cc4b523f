// Modelled about its centre, with +x along the column.
import { clipBand, clipMesh } from '../../geometry/clipping';
import { getBoxDistance, getRectangleDistance } from '../../geometry/distance';
import { getLength, smoothMax, smoothMin } from '../../geometry/math';
import { mergeMeshes, rotateMesh, translateMesh } from '../../geometry/mesh';
import { subdivideMesh } from '../../geometry/resolution';
import { meshField } from '../../geometry/surfaceNets';
import type { Mesh, Vector3 } from '../../geometry/types';
import { createEmblemOutline } from '../body/badges';
import { DRIVER_Z, type InteriorContext } from './layout';

const { abs, max, min } = Math;
const COLUMN_TILT = -0.36;
const CENTRE: Vector3 = [0.43, 0.95, DRIVER_Z];

function getSteeringWheelDistance(x: number, y: number, z: number): number {
  // An oval section swept along a circle that is flattened at top and bottom.
  const rimOffset = smoothMax(
    getLength(y, z) - 0.168,
    abs(y + 0.004) - 0.148,
    0.06,
  );
  const rim = getLength(x * 0.85, rimOffset) - 0.0155;
  const horizontalSpoke = getBoxDistance(
    x - 0.012,
    y - 0.004,
    z,
    0.011,
    0.022,
    0.165,
    0.009,
  );
  const lowerSpokes = getBoxDistance(
    x - 0.014,
    y + 0.09,
    abs(z) - 0.022,
    0.008,
    0.06,
    0.008,
    0.006,
  );
  // The hub widens towards its top.
  const hub = getBoxDistance(
    x - 0.012,
    y + 0.008,
    z,
    0.032,
    0.052,
    0.066 + 0.16 * y,
    0.028,
  );
  const column = max(
    getRectangleDistance(y + 0.005, z, 0.042, 0.05, 0.03),
    abs(x - 0.15) - 0.12,
  );
  return min(
    smoothMin(rim, min(horizontalSpoke, lowerSpokes), 0.022),
    hub,
    column,
  );
}

const getSwitchPadRegion = (_x: number, y: number, z: number): number =>
  getRectangleDistance(y - 0.004, abs(z) - 0.104, 0.015, 0.03, 0.008);
const mountMesh = (mesh: Mesh): Mesh =>
  translateMesh(rotateMesh(mesh, COLUMN_TILT), CENTRE);

export function addSteeringWheel({ unmirroredParts }: InteriorContext): void {
  const mesh = meshField(
    getSteeringWheelDistance,
    [-0.04, -0.19, -0.2],
    [0.28, 0.19, 0.2],
    0.004,
  );
  unmirroredParts.addPart('interior_dark', mountMesh(mesh), {
    maxError: 0.0004,
  });

  const face = clipMesh(mesh, x => x - 0.006);
  const switchPads = clipMesh(face, getSwitchPadRegion);
  const padFrames = clipBand(face, getSwitchPadRegion, 0.003);
  const spokeCovers = clipMesh(mesh, (x, y, z) =>
    max(x - 0.016, abs(y + 0.095) - 0.033, abs(z) - 0.04),
  );
  const getEmblemDistance = createEmblemOutline(-0.006, 0.034);
  const emblem = clipMesh(subdivideMesh(face), (_x, y, z) =>
    getEmblemDistance(abs(z), y),
  );
  const buttons = clipMesh(
    face,
    (_x, y, z) => getLength(y - 0.004, abs(z) - 0.104) - 0.006,
  );
  const metalParts = mergeMeshes([padFrames, spokeCovers, emblem, buttons]);

  unmirroredParts.addDecal('gloss_black', mountMesh(switchPads), 0.0015);
  unmirroredParts.addDecal('interior_metal', mountMesh(metalParts), 0.002);
}
