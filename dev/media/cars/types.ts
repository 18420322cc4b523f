// Lengths are in metres. x = 0 is near the middle of the car.
import type { PartCollector } from '../export/parts';
import type { Outline, Vector2 } from '../geometry/types';
import type { Fascia } from './body/fascia';
import type { Shell } from './body/shell';
import type { Surface } from './body/surface';
import type { BodyColourSlug, InteriorColourSlug } from './colours';
import type { CarMaterialName } from './materials';
import type { WheelDesign } from './wheels/spokePatterns';

export interface BodyStyle {
  /** Foremost and rearmost points of the bumpers. */
  frontX: number;
  rearX: number;
  frontAxleX: number;
  rearAxleX: number;
  /** Before the wheel arch flares. */
  halfWidth: number;
  /** Including the tyre. */
  wheelRadius: number;
  /** Clearance between the tyre and the arch. */
  archGap: number;
  /** 0 for painted arches. */
  archCladdingWidth: number;
  /** Ground clearance. */
  floorY: number;
  /** Top of the cladding under the doors. */
  sillY: number;
  headlampY: number;
  tailLampY: number;
  /** Leading edge of the front door. */
  doorFrontX: number;
  /** The pillars at the belt line. */
  pillarBX: number;
  pillarCX: number;
  /** Rear tip of the side windows. */
  sideWindowEndX: number;
  /** Bar between the windscreen and the glass roof. */
  headerX: number;
  roofGlassEndX: number;
  /** Base point and dx/dy of the rear window; null for a car with a boot. */
  tailgate: { x: number; y: number; slope: number; spoilerX: number } | null;
  /** [x, y] translation of the shared interior. */
  interiorOffset: Vector2;
  /** [x, y] along the bonnet and the rear deck. */
  deckCurve: Vector2[];
  /** [x, y] along the windscreen and the roof. */
  roofCurve: Vector2[];
  /** [x, y] along the base of the side windows. */
  beltCurve: Vector2[];
  /** [x, y] along the shoulder crease. */
  creaseCurve: Vector2[];
}

/** The front or the rear of a car, drawn in Fascia's (u, y) coordinates. */
export interface FasciaDesign {
  /** How far the surface is set back from the plain bumper shape. */
  getRelief: Outline;
  plateY: number;
  addTrim(fascia: Fascia): void;
}

/** Parts whose material depends on the grade. */
export type TrimSlot =
  /** Window surrounds, sill strips and skid plates. */
  | 'accent'
  | 'cladding'
  /** The roof, its pillars and the mirror caps. */
  | 'roof'
  | 'roofRails'
  /** Front splitter and boot spoiler. */
  | 'aeroKit';

export interface GradeDesign {
  slug: string;
  wheel: WheelDesign;
  /** A slot without a material is not fitted. */
  trim: Partial<Record<TrimSlot, CarMaterialName>>;
}

export interface CarDesign {
  slug: string;
  style: BodyStyle;
  front: FasciaDesign;
  rear: FasciaDesign;
  wordmarkY: number;
  /** In ascending order of price. */
  grades: GradeDesign[];
  /** sRGB colours of the dashboard's wood. */
  woodColors: { base: string; dark: string; light: string };
  /** The remaining range that the displays show. */
  rangeKm: number;
  heroColours: { body: BodyColourSlug; interior: InteriorColourSlug };
}

export interface BodyContext {
  style: BodyStyle;
  surface: Surface;
  shell: Shell;
  /** The right half of the car, which the GLB mirrors. */
  parts: PartCollector<CarMaterialName | TrimSlot>;
  unmirroredParts: PartCollector<CarMaterialName>;
}
