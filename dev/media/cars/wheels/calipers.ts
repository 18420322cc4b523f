import type { Part } from '../../export/parts';
import { getRectangleDistance } from '../../geometry/distance';
import { getLength, smoothMax } from '../../geometry/math';
import { mergeMeshes, translateMesh } from '../../geometry/mesh';
import { simplifyMesh } from '../../geometry/resolution';
import { meshField } from '../../geometry/surfaceNets';
import type { BodyStyle } from '../types';
import type { WheelDesign } from './spokePatterns';
import { getWheelCentres } from './wheel';

const { abs, max } = Math;

/** Both right calipers. They are mirrored with the body, so they stay behind the axles. */
export function buildCalipers(style: BodyStyle, wheel: WheelDesign): Part {
  // A ring with a rounded section, limited to a 0.2 m arc behind the axle.
  function getCaliperDistance(x: number, y: number, z: number): number {
    const radialOffset = getLength(x, y) - wheel.rimRadius * 0.62;
    const ring = getRectangleDistance(
      radialOffset,
      z + 0.085,
      0.042,
      0.028,
      0.014,
    );
    return smoothMax(ring, max(abs(y) - 0.1, x), 0.03);
  }
  const mesh = meshField(
    getCaliperDistance,
    [-0.26, -0.14, -0.13],
    [0, 0.14, -0.04],
    0.008,
  );
  const caliper = simplifyMesh(mesh, 0.0015, 0.005);
  const calipers = Object.values(getWheelCentres(style)).map(centre =>
    translateMesh(caliper, centre),
  );
  return { material: wheel.caliperMaterial, mesh: mergeMeshes(calipers) };
}
