// A seat is modelled for z >= 0, with the origin where the cushion meets the
// backrest. The backrest is upright until it is reclined.
import {
  clipBand,
  clipMesh,
  clipToRightHalf,
  splitMesh,
} from '../../geometry/clipping';
import { getRectangleDistance } from '../../geometry/distance';
import { getGaussian, smoothMax, smoothStep } from '../../geometry/math';
import { offsetMesh, rotateMesh } from '../../geometry/mesh';
import { buildTube } from '../../geometry/primitives';
import { meshField } from '../../geometry/surfaceNets';
import type { Field, Mesh } from '../../geometry/types';
import { getGrooveDepth, getPleatDepth, STITCH_HEIGHT } from './seams';

const { abs, max } = Math;
export const RECLINE_ANGLE = 0.34;
const SEAM_DEPTH = 0.007;

export interface SeatDimensions {
  halfWidth: number;
  bolsterHeight: number;
  height: number;
}

const reclineMesh = (mesh: Mesh): Mesh => rotateMesh(mesh, RECLINE_ANGLE);

/** A 2 mm line, 16 mm outside the seam. */
function buildStitch(mesh: Mesh, getSeamDistance: Field): Mesh {
  const band = clipBand(
    mesh,
    (x, y, z) => getSeamDistance(x, y, z) - 0.016,
    0.002,
  );
  return offsetMesh(band, STITCH_HEIGHT);
}

export function buildBackrest({
  halfWidth,
  bolsterHeight,
  height,
}: SeatDimensions): Record<
  'shell' | 'cover' | 'stitch' | 'piping' | 'pocket',
  Mesh
> {
  // The centre panel narrows with height and ends 0.13 m under the top.
  const getPanelSideDistance = (y: number, z: number): number =>
    abs(z) - 0.135 + 0.09 * (y - 0.15);
  const getSeamDistance = (_x: number, y: number, z: number): number =>
    smoothMax(getPanelSideDistance(y, z), y - height + 0.13, 0.05);
  // The rear shell wraps forwards at the sides and becomes thinner with height.
  const getRearX = (y: number, z: number): number =>
    -0.085 + 0.6 * z * z + 0.07 * y;

  function getBackrestDistance(x: number, y: number, z: number): number {
    const seamDistance = getSeamDistance(x, y, z);
    const lumbarSupport = 0.018 * getGaussian(y - 0.17, 0.015);
    const shoulderSupport = 0.08 * max(y - 0.35, 0);
    const bolster =
      bolsterHeight *
      smoothStep(-0.02, 0.12, getPanelSideDistance(y, z)) *
      smoothStep(height + 0.05, 0.22, y);
    const seam = getGrooveDepth(seamDistance, SEAM_DEPTH);
    const pleats =
      getPleatDepth(y, 0.085, 0.005) * smoothStep(0, -0.02, seamDistance);
    const faceX =
      0.03 + lumbarSupport + shoulderSupport + bolster - seam - pleats;
    const slab = smoothMax(x - faceX, getRearX(y, z) - x, 0.03);
    // In front view the backrest narrows at the shoulders and has an arched top.
    const sideZ = halfWidth - 0.075 * smoothStep(0.25, height + 0.15, y);
    const outline = smoothMax(abs(z) - sideZ, y - height + 0.9 * z * z, 0.1);
    return smoothMax(smoothMax(slab, outline, 0.055), -0.06 - y, 0.03);
  }

  const mesh = clipToRightHalf(
    meshField(
      getBackrestDistance,
      [-0.12, -0.09, -0.02],
      [0.16, height + 0.03, halfWidth + 0.03],
      0.006,
    ),
  );
  const getShellRegion = (x: number, y: number, z: number): number =>
    x - getRearX(y, z) - 0.03;
  const [shell, cover] = splitMesh(mesh, getShellRegion);
  const pocket = clipMesh(shell, (_x, y, z) =>
    getRectangleDistance(y - 0.29, z, 0.2, 0.165 - 0.1 * y, 0.04),
  );
  return {
    pocket: reclineMesh(offsetMesh(pocket, 0.005)),
    shell: reclineMesh(shell),
    cover: reclineMesh(cover),
    stitch: reclineMesh(buildStitch(cover, getSeamDistance)),
    piping: reclineMesh(
      offsetMesh(clipBand(mesh, getShellRegion, 0.005), 0.002),
    ),
  };
}

export function buildCushion({
  halfWidth,
  bolsterHeight,
}: SeatDimensions): Record<'shell' | 'cover' | 'stitch', Mesh> {
  const getSeamDistance = (x: number, _y: number, z: number): number =>
    abs(z) - 0.14 - 0.03 * x;

  function getCushionDistance(x: number, y: number, z: number): number {
    const seamDistance = getSeamDistance(x, y, z);
    // The cushion rises towards the knees, then curves down at its front edge.
    const profileY = 0.17 * x - 1.8 * max(x - 0.36, 0) ** 2;
    const bolster =
      0.65 *
      bolsterHeight *
      smoothStep(-0.02, 0.11, seamDistance) *
      smoothStep(0.62, 0.25, x);
    const seam = getGrooveDepth(seamDistance, SEAM_DEPTH);
    const pleats =
      getPleatDepth(x, 0.095, 0.003) * smoothStep(0, -0.02, seamDistance);
    const topY = profileY + bolster - seam - pleats;
    const outline = getRectangleDistance(x - 0.24, z, 0.28, halfWidth, 0.08);
    return smoothMax(smoothMax(y - topY, outline, 0.06), -0.14 - y, 0.03);
  }

  const mesh = clipToRightHalf(
    meshField(
      getCushionDistance,
      [-0.07, -0.16, -0.02],
      [0.55, 0.15, halfWidth + 0.03],
      0.006,
    ),
  );
  const [shell, cover] = splitMesh(mesh, (x, y) => y + 0.065 - 0.1 * x);
  return { shell, cover, stitch: buildStitch(cover, getSeamDistance) };
}

/** A biconvex pad with a trapezoidal outline. */
export function buildHeadrest({ height }: SeatDimensions): Mesh {
  function getHeadrestDistance(x: number, y: number, z: number): number {
    const halfThickness = 0.045 - 1.2 * (y - height - 0.09) ** 2 - 0.7 * z * z;
    const v = y - height - 0.105;
    const outline = getRectangleDistance(v, z, 0.09, 0.125 - 0.18 * v, 0.05);
    return smoothMax(abs(x - 0.035) - halfThickness, outline, 0.05);
  }
  const mesh = meshField(
    getHeadrestDistance,
    [-0.04, height - 0.03, -0.02],
    [0.11, height + 0.22, 0.17],
    0.007,
  );
  return reclineMesh(clipToRightHalf(mesh));
}

export function buildHeadrestPost({ height }: SeatDimensions): Mesh {
  return reclineMesh(
    buildTube(
      [
        [0.02, height - 0.03, 0.055],
        [0.025, height + 0.04, 0.055],
      ],
      0.006,
      1,
    ),
  );
}
