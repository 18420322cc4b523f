import { splitMesh } from '../../geometry/clipping';
import { simplifyMesh } from '../../geometry/resolution';
import type { BodyContext, CarDesign } from '../types';
import { addPlate, addRearWordmark } from './badges';
import { addDoorMirror } from './doorMirror';
import { Fascia } from './fascia';
import { addGlazing } from './glazing';
import { addCladding, addUnderbody } from './lowerTrim';
import { addBootSpoiler, addRoofRail } from './optionalParts';
import { addDoorHandles, addPanelGaps } from './panelGaps';

// Reflections turn blotchy with a larger error or a smaller normal weight.
const PAINT_MAX_ERROR = 0.00024;
const PAINT_NORMAL_WEIGHT = 0.85;

function addPaint({ style, surface, shell, parts }: BodyContext): void {
  // The roof ends at the belt line on the A-pillar, and higher on the C-pillar.
  const getRoofRegion = (x: number, y: number, z: number): number =>
    Math.max(
      surface.getBeltY(Math.max(x, style.sideWindowEndX)) + 0.03 - y,
      0.02 - surface.getDeckDistance(x, y, z),
    );
  // Splitting after simplification leaves no crack between the two.
  const [roof, lowerBody] = splitMesh(
    simplifyMesh(shell.mesh, PAINT_MAX_ERROR, PAINT_NORMAL_WEIGHT),
    getRoofRegion,
  );
  parts.addExactPart('roof', roof);
  parts.addExactPart('paint', lowerBody);
}

export function addBody(design: CarDesign, context: BodyContext): void {
  // These remove regions from the shell. Where two overlap, the first applies.
  addUnderbody(context);
  design.front.addTrim(new Fascia(context, 1));
  design.rear.addTrim(new Fascia(context, -1));
  addGlazing(context);
  addCladding(context);

  // These lie on the remaining, painted surface.
  addPanelGaps(context);
  addDoorHandles(context);
  addPaint(context);

  addDoorMirror(context);
  addRoofRail(context);
  addBootSpoiler(context);
  addRearWordmark(context, design.wordmarkY);
  addPlate(context, design.front.plateY, 1);
  addPlate(context, design.rear.plateY, -1);
}
