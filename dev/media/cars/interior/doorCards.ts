// The inner panels of both right doors, as one field.
import { clipBand, clipMesh, splitMesh } from '../../geometry/clipping';
import { getRectangleDistance } from '../../geometry/distance';
import { getLength, smoothMax, smoothStep } from '../../geometry/math';
import { meshField } from '../../geometry/surfaceNets';
import { getGrooveDepth } from './seams';
import type { Mesh } from '../../geometry/types';
import type { InteriorContext, InteriorLayout } from './layout';

const { max } = Math;
const CAPPING_HEIGHT = 0.085;

function getDoorCardDistance(
  layout: InteriorLayout,
  x: number,
  y: number,
  z: number,
): number {
  const belowBelt = layout.getBeltY(x) - y;
  // The rear door repeats the front door's relief 0.95 m further back.
  const doorX = x > layout.pillarBX ? x : x + 0.95;
  const armrestY = 0.775 + 0.07 * doorX;
  // 28 mm recess between the capping and the armrest.
  const recess =
    0.028 *
    smoothStep(0.07, 0.12, belowBelt) *
    smoothStep(armrestY, armrestY + 0.05, y);
  // 75 mm armrest with a flat top and a tapered underside.
  const armrestSpan =
    smoothStep(-0.32, -0.18, doorX) * smoothStep(0.62, 0.3, doorX);
  const armrestSection =
    smoothStep(armrestY + 0.018, armrestY - 0.008, y) *
    smoothStep(armrestY - 0.15, armrestY - 0.02, y);
  const armrest = 0.075 * armrestSpan * armrestSection;
  const doorGap = getGrooveDepth(x - layout.pillarBX, 0.012);
  const faceZ = layout.doorZ + recess - armrest + doorGap;
  // The top of the capping slopes up towards the glass.
  const topDistance = -belowBelt - 0.008 + 0.25 * (layout.doorZ + 0.06 - z);
  return smoothMax(faceZ - z, topDistance, 0.035);
}

function addHandleAndSpeaker(
  { layout, parts }: InteriorContext,
  doorCard: Mesh,
  handleX: number,
): void {
  const handleRecess = clipMesh(doorCard, (x, y) =>
    getRectangleDistance(x - handleX, y - 0.895, 0.085, 0.024, 0.02),
  );
  parts.addDecal('gloss_black', handleRecess, 0.003);
  parts.addBox('interior_metal', {
    centre: [handleX, 0.9, layout.doorZ + 0.016],
    halfSize: [0.065, 0.008, 0.007],
    radius: 0.006,
    cellSize: 0.004,
  });

  const getSpeakerOffset = (x: number, y: number): number =>
    getLength(x - handleX - 0.08, y - 0.56) - 0.0765;
  parts.addDecal(
    'interior_metal',
    clipBand(doorCard, getSpeakerOffset, 0.007),
    0.003,
  );
}

export function addDoorCards(context: InteriorContext): void {
  const { layout, parts } = context;
  const mesh = meshField(
    (x, y, z) => getDoorCardDistance(layout, x, y, z),
    [layout.rearSeatX - 0.75, 0.36, layout.doorZ - 0.1],
    [1, 1.3, layout.doorZ + 0.12],
    0.009,
  );
  // Keep what is inside the body and outside the wheel wells.
  const doorCard = clipMesh(mesh, (x, y, z) =>
    max(
      layout.getBodyDistance(x, y, z) + 0.012,
      0.02 - layout.getArchDistance(x, y),
    ),
  );

  const getCappingRegion = (x: number, y: number): number =>
    layout.getBeltY(x) - y - CAPPING_HEIGHT;
  const [capping, belowCapping] = splitMesh(doorCard, getCappingRegion);
  const [lowerPanel, pad] = splitMesh(
    belowCapping,
    (x, y) => y - 0.7 - 0.05 * x,
  );
  parts.addPart('interior_dark', capping);
  parts.addPart('interior_dark', lowerPanel);
  parts.addPart('upholstery', pad);

  const metalStrip = clipBand(doorCard, getCappingRegion, 0.008);
  const lightStrip = clipBand(
    doorCard,
    (x, y) => getCappingRegion(x, y) - 0.012,
    0.003,
  );
  parts.addDecal('interior_metal', metalStrip, 0.003);
  parts.addDecal('ambient_light', lightStrip, 0.003);

  for (const handleX of [0.38, -0.55]) {
    addHandleAndSpeaker(context, doorCard, handleX);
  }
}
