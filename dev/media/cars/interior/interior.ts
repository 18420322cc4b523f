// All models share one interior. It is modelled in interior coordinates, which
// style.interiorOffset translates to car coordinates.
import { PartCollector, translateParts, type Part } from '../../export/parts';
import type { Vector3 } from '../../geometry/types';
import type { Surface } from '../body/surface';
import type { BodyStyle } from '../types';
import { addCarpet } from './carpet';
import { addCentreConsole } from './centreConsole';
import { addDashboard, addDisplays } from './dashboard';
import { addDoorCards } from './doorCards';
import { addPedals, addStalks } from './driverControls';
import { createLayout, type InteriorContext } from './layout';
import { addRearCabin } from './rearCabin';
import { addRearViewMirror, addSunVisor } from './roofFittings';
import { addSeatBelts } from './seatBelts';
import { addSeats } from './seats';
import { addSteeringWheel } from './steeringWheel';

const TOLERANCE = { maxError: 0.0009, normalWeight: 0.025 };

export function buildInterior(
  style: BodyStyle,
  surface: Surface,
): Record<'halfParts' | 'unmirroredParts', Part[]> {
  const context: InteriorContext = {
    layout: createLayout(style, surface),
    parts: new PartCollector(TOLERANCE),
    unmirroredParts: new PartCollector(TOLERANCE),
  };
  addSeats(context);
  addSeatBelts(context);
  addRearCabin(context);
  addCarpet(context);
  addDashboard(context);
  addDisplays(context);
  addDoorCards(context);
  addCentreConsole(context);
  addSteeringWheel(context);
  addStalks(context);
  addPedals(context);
  addRearViewMirror(context);
  addSunVisor(context);

  const offset: Vector3 = [...style.interiorOffset, 0];
  return {
    halfParts: translateParts(context.parts.mergeParts(), offset),
    unmirroredParts: translateParts(
      context.unmirroredParts.mergeParts(),
      offset,
    ),
  };
}
