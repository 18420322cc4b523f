// Panel gaps and door handles: decals on the paint.
import { clipBand, clipMesh } from '../../geometry/clipping';
import { getRectangleDistance } from '../../geometry/distance';
import { smoothMax, smoothMin } from '../../geometry/math';
import type { Field } from '../../geometry/types';
import type { BodyContext } from '../types';
import { getFasciaU } from './outlines';

const { max, sin } = Math;
const GAP_WIDTH = 0.0042;

export function addPanelGaps({
  style,
  surface,
  shell,
  parts,
}: BodyContext): void {
  const { frontX, rearX, frontAxleX, rearAxleX, headlampY, tailLampY } = style;

  /** Draws curve = 0 where it is inside all `regions`. */
  function addGap(curve: Field, ...regions: Field[]): void {
    parts.addDecal('gap', clipBand(shell.mesh, curve, GAP_WIDTH, ...regions));
  }
  const getBelowBeltRegion = (x: number, y: number, z: number): number =>
    max(0.62 - z, y - surface.getBeltY(x) - 0.005);

  // Leading edge of the front door.
  addGap(
    (x, y) =>
      x - style.doorFrontX - 0.07 + 0.35 * (y - style.floorY - 0.5) ** 2,
    getBelowBeltRegion,
  );
  // Between the doors.
  addGap(
    (x, y) => x - style.pillarBX - 0.05 * sin((surface.centreBeltY - y) * 3.4),
    getBelowBeltRegion,
  );
  // Trailing edge of the rear door: down from the C-pillar, then around the arch.
  addGap(
    (x, y) =>
      smoothMin(
        x - style.pillarCX + 0.04,
        surface.getArchDistance(x, y) - 0.1,
        0.25,
      ),
    getBelowBeltRegion,
    x => max(x + 0.5, rearAxleX + 0.1 - x),
  );
  // Side and front edges of the bonnet.
  addGap(
    (x, _y, z) =>
      smoothMax(
        z - 0.745 + 0.07 * (x - 1.1),
        x - frontX + 0.21 + 0.3 * z * z,
        0.14,
      ),
    (x, y, z) =>
      max(
        headlampY + 0.08 - y,
        0.95 - x,
        -surface.getDeckDistance(x, y, z) - 0.03,
      ),
  );
  // Top edge of the front bumper, from the headlamp to the arch.
  addGap(
    (_x, y) => y - headlampY,
    (x, _y, z) => max(0.84 - getFasciaU(style, 1, x, z), frontAxleX - x),
  );
  // Side and bottom edges of the tailgate or the boot lid.
  addGap(
    (_x, y, z) =>
      smoothMax(z - 0.6 - 0.1 * (y - tailLampY), tailLampY - 0.312 - y, 0.08),
    (x, y) => max(x - rearX - 0.55, y - tailLampY - 0.17),
  );
  // Top edge of the rear bumper.
  addGap(
    (_x, y) => y - tailLampY + 0.312,
    (x, _y, z) => max(x - rearAxleX, 0.53 - z),
  );
  // Charging flap.
  addGap(
    (x, y) =>
      getRectangleDistance(
        x - rearAxleX + 0.3,
        y - tailLampY + 0.085,
        0.07,
        0.05,
        0.025,
      ),
    (_x, _y, z) => 0.7 - z,
  );
}

/** Flush handles, 50 mm under the shoulder crease. */
export function addDoorHandles({
  style,
  surface,
  shell,
  parts,
}: BodyContext): void {
  for (const centreX of [style.pillarBX + 0.22, style.pillarCX + 0.17]) {
    const getHandleDistance = (x: number, y: number): number =>
      getRectangleDistance(
        x - centreX,
        y - surface.getCreaseY(x) + 0.05,
        0.1,
        0.012,
        0.012,
      );
    const patch = clipMesh(shell.mesh, (x, y, z) =>
      max(getHandleDistance(x, y) - 0.03, 0.7 - z),
    );
    const gap = clipMesh(patch, (x, y) => getHandleDistance(x, y) - 0.003);
    const handle = clipMesh(patch, (x, y) => getHandleDistance(x, y) + 0.001);
    parts.addDecal('gap', gap);
    parts.addExtrusion('accent', handle, 0.004, 'chrome');
  }
}
