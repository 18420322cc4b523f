// Windows, their frames and the lining behind them. The outlines are level
// sets of the cabin fields, so they follow any style.
import { MathUtils } from 'three';

import { clipMesh, splitMesh } from '../../geometry/clipping';
import { smoothMax, smoothStep } from '../../geometry/math';
import { flipMesh, offsetMesh } from '../../geometry/mesh';
import { buildWall } from '../../geometry/primitives';
import { OUTSIDE } from './shell';
import { simplifyMesh } from '../../geometry/resolution';
import type { Field, Mesh } from '../../geometry/types';
import type { BodyContext, BodyStyle } from '../types';
import type { Surface } from './surface';

const { abs, max, min } = Math;
const WINDOW_TRIM_WIDTH = 0.011;

type GlazingRegions = Record<
  | 'getSideFrameRegion'
  | 'getCanopyRegion'
  | 'getGlassRegion'
  | 'getClearGlassRegion',
  Field
>;

function createGlazingRegions(
  style: BodyStyle,
  surface: Surface,
): GlazingRegions {
  const { centreBeltY, getBeltY, getCabinSideDistance, getRoofDistance } =
    surface;

  // Signed x offsets from the centre lines of the pillars and the header.
  const getPillarBOffset = (x: number, y: number): number =>
    x - style.pillarBX + 0.2 * (y - centreBeltY);
  const getPillarCOffset = (x: number, y: number): number =>
    x - style.pillarCX + 0.3 * (y - centreBeltY);
  const getHeaderOffset = (x: number, z: number): number =>
    x + 0.2 * z * z - style.headerX;

  /** All side windows with their frame: above the belt, 50 mm under the roof. */
  function getSideFrameRegion(x: number, y: number, z: number): number {
    const endX = style.sideWindowEndX;
    const slantedRearEdge = (endX + (y - getBeltY(endX)) * 1.1 - x) * 0.67;
    const sideOnly = -getCabinSideDistance(x, y, z) - 0.1;
    const band = smoothMax(
      getBeltY(x) - y,
      getRoofDistance(x, y, z) + 0.05,
      0.02,
    );
    return smoothMax(smoothMax(band, slantedRearEdge, 0.04), sideOnly, 0.01);
  }

  /** The side frame inset by 22 mm, without the pillars and the mirror mount. */
  function getSideGlassRegion(x: number, y: number, z: number): number {
    const betweenPillars = max(
      0.055 - abs(getPillarBOffset(x, y)),
      0.03 - abs(getPillarCOffset(x, y)),
      x - style.doorFrontX + 0.16,
    );
    return smoothMax(getSideFrameRegion(x, y, z) + 0.022, betweenPillars, 0.02);
  }

  /** Windscreen to rear window: 42 mm inside the cabin side, above the deck. */
  function getCanopyRegion(x: number, y: number, z: number): number {
    const deckClearance = 0.008 + 0.012 * smoothStep(0, -2, x);
    const aboveDeck = max(
      deckClearance - surface.getDeckDistance(x, y, z),
      x - 1.45,
    );
    return smoothMax(getCabinSideDistance(x, y, z) + 0.042, aboveDeck, 0.05);
  }

  /** Excludes the opaque panel between the glass roof and the rear window. */
  function getOutsideRearHeaderRegion(x: number, y: number, z: number): number {
    if (!style.tailgate) {
      return 0.06 - abs(x - style.roofGlassEndX);
    }
    const rearWindow = max(
      -surface.getTailgateDistance(x, y, z) - 0.04,
      getRoofDistance(x, y, z) + 0.085,
    );
    return min(style.roofGlassEndX - x, rearWindow);
  }

  /** The canopy inset by 28 mm, without the two headers. */
  function getCanopyGlassRegion(x: number, y: number, z: number): number {
    const betweenHeaders = max(
      0.055 - abs(getHeaderOffset(x, z)),
      getOutsideRearHeaderRegion(x, y, z),
    );
    return smoothMax(getCanopyRegion(x, y, z) + 0.028, betweenHeaders, 0.04);
  }

  const getGlassRegion = (x: number, y: number, z: number): number =>
    min(getSideGlassRegion(x, y, z), getCanopyGlassRegion(x, y, z));

  /** The windscreen and the front side windows. */
  function getClearGlassRegion(x: number, y: number, z: number): number {
    const isOnCanopy = getCanopyGlassRegion(x, y, z) < 0.005;
    return isOnCanopy ? -getHeaderOffset(x, z) : -getPillarBOffset(x, y);
  }

  return {
    getSideFrameRegion,
    getCanopyRegion,
    getGlassRegion,
    getClearGlassRegion,
  };
}

function addLining({ style, surface, shell, parts }: BodyContext): void {
  // The headliner is the opaque part of the cabin, offset 30 mm inwards.
  const opaqueCabin = clipMesh(shell.mesh, (x, y, z) => {
    const aboveBelt = surface.getBeltY(MathUtils.clamp(x, -1.5, 1)) - 0.03 - y;
    const onCabin = surface.getCabinDistance(x, y, z) - 0.012;
    const aheadOfSpoiler = style.tailgate
      ? style.tailgate.spoilerX + 0.22 - x
      : -Infinity;
    return max(aboveBelt, onCabin, aheadOfSpoiler);
  });
  const outer = simplifyMesh(opaqueCabin, 0.001, 0.01);
  const inner = offsetMesh(outer, -0.03);
  const windowReveals = buildWall(offsetMesh(outer, -0.002), inner);
  parts.addPart('headliner', flipMesh(inner), { maxError: 0 });
  parts.addPart('plastic', flipMesh(windowReveals), { maxError: 0 });

  // Regions that are simplified separately leave hairline cracks. A dark
  // shell 8 mm under the paint hides them.
  const innerShell = offsetMesh(simplifyMesh(shell.mesh, 0.002, 0), -0.008);
  parts.addPart('cavity', innerShell, { maxError: 0 });
}

export function addGlazing(context: BodyContext): void {
  const { style, surface, shell, parts } = context;
  const regions = createGlazingRegions(style, surface);
  const extractCabinRegion = (region: Field): Mesh =>
    shell.extractRegion((x, y, z) =>
      y < surface.centreBeltY - 0.15 ? OUTSIDE : region(x, y, z),
    );

  const glass = extractCabinRegion(regions.getGlassRegion);
  const [clearGlass, tintedGlass] = splitMesh(
    glass,
    regions.getClearGlassRegion,
  );
  const glassOptions = { maxError: 0.0004, normalWeight: 0.3 };
  parts.addPart('glass', clearGlass, glassOptions);
  parts.addPart('glass_tinted', tintedGlass, glassOptions);

  // The lining copies the shell after the glass and before the frames are removed.
  addLining(context);

  const [sideFrame, windowTrim] = splitMesh(
    extractCabinRegion(regions.getSideFrameRegion),
    (x, y, z) => regions.getSideFrameRegion(x, y, z) + WINDOW_TRIM_WIDTH,
  );
  parts.addPart('gloss_black', sideFrame);
  parts.addExtrusion('accent', windowTrim, 0.002);
  parts.addPart(
    'gloss_black',
    extractCabinRegion(regions.getCanopyRegion),
    glassOptions,
  );
}
