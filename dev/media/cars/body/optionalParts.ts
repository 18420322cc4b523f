// Parts that only some grades have. Both follow the body's fields.
import { clipToRightHalf } from '../../geometry/clipping';
import { smoothMax, smoothStep } from '../../geometry/math';
import { meshField } from '../../geometry/surfaceNets';
import type { BodyContext } from '../types';

const { abs, max } = Math;

/** A blade along the edge of the roof that rises out of it at both ends. */
export function addRoofRail({ style, surface, parts }: BodyContext): void {
  const frontX = style.headerX - 0.15;
  const rearX = style.roofGlassEndX - 0.45;
  function getRailDistance(x: number, y: number, z: number): number {
    const height =
      0.042 *
        smoothStep(frontX, frontX - 0.35, x) *
        smoothStep(rearX, rearX + 0.25, x) -
      0.012;
    const roofDistance = surface.getRoofDistance(x, y, z);
    const sideDistance =
      abs(surface.getCabinSideDistance(x, y, z) + 0.04) - 0.017;
    return max(
      smoothMax(roofDistance - height, sideDistance, 0.02),
      -roofDistance - 0.02,
    );
  }
  const roofY = surface.getRoofY(-0.5);
  parts.addPart(
    'roofRails',
    meshField(
      getRailDistance,
      [rearX, roofY - 0.25, 0.35],
      [frontX, roofY + 0.06, 0.8],
      0.008,
    ),
  );
}

/** A lip that rises from the boot lid towards its trailing edge. */
export function addBootSpoiler({ style, surface, parts }: BodyContext): void {
  function getSpoilerDistance(x: number, y: number, signedZ: number): number {
    const z = abs(signedZ);
    const deckDistance = surface.getDeckDistance(x, y, z);
    const rearDistance = surface.getRearDistance(x, y, z);
    const height = 0.32 * (rearDistance + 0.1) * smoothStep(0.85, 0.45, z);
    const blade = smoothMax(deckDistance - height, rearDistance - 0.018, 0.012);
    return smoothMax(max(blade, -deckDistance - 0.008), z - 0.66, 0.02);
  }
  const deckY = surface.getDeckY(style.rearX);
  const mesh = meshField(
    getSpoilerDistance,
    [style.rearX - 0.1, deckY - 0.12, -0.02],
    [style.rearX + 0.4, deckY + 0.08, 0.7],
    0.006,
  );
  parts.addPart('aeroKit', clipToRightHalf(mesh));
}
