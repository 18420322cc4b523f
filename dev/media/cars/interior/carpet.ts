// Floor, bulkheads and parcel shelf.
import { clipMesh } from '../../geometry/clipping';
import { mergeMeshes } from '../../geometry/mesh';
import { buildGrid } from '../../geometry/primitives';
import type { Mesh, Vector2 } from '../../geometry/types';
import type { InteriorContext } from './layout';

/** Extrudes `profile` ([x, y] pairs), subdivided for per-vertex occlusion. */
function buildSheet(profile: Vector2[], halfWidth: number): Mesh {
  const segmentCount = profile.length - 1;
  return buildGrid(8, segmentCount * 5, (u, v) => {
    const index = Math.min(Math.floor(v * segmentCount), segmentCount - 1);
    const fraction = v * segmentCount - index;
    const [startX, startY] = profile[index];
    const [endX, endY] = profile[index + 1];
    return [
      startX + (endX - startX) * fraction,
      startY + (endY - startY) * fraction,
      u * halfWidth,
    ];
  });
}

export function addCarpet({ layout, parts }: InteriorContext): void {
  const { doorZ, rearSeatX, rearX } = layout;
  const frontBulkhead: Vector2[] = [
    [1, 0.95],
    [1, 0.55],
  ];
  const floor: Vector2[] = [
    [0.85, 0.39],
    [0, 0.39],
    [rearSeatX + 0.4, 0.39],
  ];
  const rearSeatBase: Vector2[] = [
    [rearSeatX + 0.38, 0.55],
    [rearSeatX - 0.1, 0.56],
    [rearSeatX - 0.3, 1.06],
  ];
  const shelfY = layout.getBeltY(rearSeatX) - 0.035;
  const parcelShelf: Vector2[] = [
    [rearSeatX - 0.26, 1.02],
    [rearSeatX - 0.3, shelfY],
    [rearSeatX - 0.6, shelfY + 0.01],
    [rearX + 0.1, shelfY + 0.01],
  ];
  const sheets = mergeMeshes([
    buildSheet([...frontBulkhead, ...floor, ...rearSeatBase], doorZ + 0.04),
    buildSheet(parcelShelf, doorZ + 0.04),
  ]);
  parts.addExactPart(
    'carpet',
    clipMesh(sheets, (x, y, z) => layout.getBodyDistance(x, y, z) + 0.05),
  );
}
