import type { PartCollector } from '../../export/parts';
import type { Curve, Field, Outline } from '../../geometry/types';
import type { Surface } from '../body/surface';
import type { CarMaterialName } from '../materials';
import type { BodyStyle } from '../types';

/** Lateral position of the driver. Positive is right-hand drive. */
export const DRIVER_Z = 0.385;

/** The body's dimensions and fields in interior coordinates. */
export interface InteriorLayout {
  doorZ: number;
  rearSeatX: number;
  rearX: number;
  pillarBX: number;
  headerX: number;
  getBeltY: Curve;
  getArchDistance: Outline;
  getBodyDistance: Field;
}

export interface InteriorContext {
  layout: InteriorLayout;
  /** The right half of the cabin, which the GLB mirrors. */
  parts: PartCollector<CarMaterialName>;
  unmirroredParts: PartCollector<CarMaterialName>;
}

export function createLayout(
  style: BodyStyle,
  surface: Surface,
): InteriorLayout {
  const [offsetX, offsetY] = style.interiorOffset;
  return {
    doorZ: style.halfWidth - 0.185,
    rearSeatX: style.rearAxleX + 0.42 - offsetX,
    rearX: style.rearX - offsetX,
    pillarBX: style.pillarBX - offsetX,
    headerX: style.headerX - offsetX,
    getBeltY: x => surface.getBeltY(x + offsetX) - offsetY,
    getArchDistance: (x, y) =>
      surface.getArchDistance(x + offsetX, y + offsetY),
    getBodyDistance: (x, y, z) =>
      surface.getBodyDistance(x + offsetX, y + offsetY, z),
  };
}
