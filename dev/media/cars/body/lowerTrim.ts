// Wheel wells, underside and cladding.
import { clipBand } from '../../geometry/clipping';
import { smoothMin } from '../../geometry/math';
import { simplifyMesh } from '../../geometry/resolution';
import { buildWall } from '../../geometry/primitives';
import type { BodyContext } from '../types';

const { max } = Math;
const WHEEL_WELL_Z = 0.57;

export function addUnderbody({ surface, shell, parts }: BodyContext): void {
  const getOpeningRegion = (x: number, y: number, z: number): number =>
    max(surface.getArchDistance(x, y), 0.58 - z);
  const opening = simplifyMesh(
    shell.extractRegion(getOpeningRegion),
    0.0008,
    0,
  );
  // The back of a wheel well is its opening projected onto z = WHEEL_WELL_Z.
  const wellBack = {
    positions: opening.positions.map((value, index) =>
      index % 3 === 2 ? WHEEL_WELL_Z : value,
    ),
    normals: opening.normals.map((_, index) => (index % 3 === 2 ? 1 : 0)),
    indices: opening.indices,
  };
  parts.addPart('cavity', wellBack, { maxError: 0.003 });
  parts.addPart('cavity', buildWall(opening, wellBack), { maxError: 0 });

  const underside = shell.extractRegion(
    (x, y) => y - surface.getUndersideY(x) - 0.004,
  );
  parts.addPart('cavity', underside, { maxError: 0.002 });
}

export function addCladding({
  style,
  surface,
  shell,
  parts,
}: BodyContext): void {
  const { floorY, frontAxleX, rearAxleX, archCladdingWidth } = style;
  const { getArchDistance } = surface;
  const getSillY = (x: number): number => style.sillY + 0.02 * (0.9 - x);

  // A thin lip at the front, the sill between the axles, a thicker lip at the rear.
  function getCladdingTopY(x: number): number {
    if (x > frontAxleX) {
      return floorY + 0.06;
    }
    if (x >= rearAxleX) {
      return getSillY(x);
    }
    return surface.getUndersideY(x) + 0.11;
  }

  const cladding = shell.extractRegion((x, y) => {
    const lowerRegion = y - getCladdingTopY(x);
    if (archCladdingWidth === 0) {
      return lowerRegion;
    }
    return smoothMin(
      lowerRegion,
      getArchDistance(x, y) - archCladdingWidth,
      0.04,
    );
  });
  parts.addExtrusion('cladding', cladding, 0.005);

  const sillStrip = clipBand(
    cladding,
    (x, y) => y - getSillY(x) + 0.05,
    0.014,
    (x, y) => max(0.12 - getArchDistance(x, y), x - frontAxleX, rearAxleX - x),
  );
  parts.addExtrusion('accent', sillStrip, 0.009);
}
