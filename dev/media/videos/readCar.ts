import { readFile } from 'node:fs/promises';
import type { ModelDefinition, Selection } from '../../../viewer/src/protocol';
import { getAssetPath } from '../assets';
import {
  BODY_COLOURS,
  INTERIOR_COLOURS,
  type BodyColourSlug,
} from '../cars/colours';
import { createModelDefinition } from '../cars/modelData';
import type { CarDesign } from '../cars/types';

export interface GeneratedCar {
  glb: Uint8Array;
  definition: ModelDefinition;
  selection: Selection;
}

/** Reads the generated GLB of `design`, and selects its highest grade. */
export async function readCar(
  design: CarDesign,
  bodyColour: BodyColourSlug,
): Promise<GeneratedCar> {
  const definition = createModelDefinition(design);
  return {
    glb: await readFile(getAssetPath(`models/${design.slug}/car.glb`)),
    definition,
    selection: {
      gradeNodeNames: definition.optionalNodeNames.slice(-1),
      bodyColour: BODY_COLOURS[bodyColour],
      interiorColour: INTERIOR_COLOURS.tan,
    },
  };
}
