import { readFile } from 'node:fs/promises';
import { getAssetPath, writeAsset, writeWebpAsset } from '../assets';
import type { StillRenderer } from '../render/stillRenderer';
import { buildCar } from './buildCar';
import { createModelDefinition, serializeModelData } from './modelData';
import type { Shot } from './shots';
import type { CarDesign } from './types';

const MAX_GLB_BYTE_COUNT = 1_000_000;

/** Writes car.glb and model.json for each design. */
export async function generateCarModels(designs: CarDesign[]): Promise<void> {
  for (const design of designs) {
    const glb = await buildCar(design);
    if (glb.length > MAX_GLB_BYTE_COUNT) {
      throw new Error(
        `GLB of ${design.slug} has ${glb.length} bytes, which exceeds MAX_GLB_BYTE_COUNT ${MAX_GLB_BYTE_COUNT}`,
      );
    }
    await writeAsset(`models/${design.slug}/car.glb`, glb);
    await writeAsset(
      `models/${design.slug}/model.json`,
      serializeModelData(design),
    );
  }
}

/** Renders from the written car.glb, so the images show what the viewer shows. */
export async function generateCarImages(
  renderer: StillRenderer,
  designs: CarDesign[],
  listShots: (design: CarDesign) => Shot[],
): Promise<void> {
  for (const design of designs) {
    const directory = `models/${design.slug}`;
    await renderer.loadSubject(
      await readFile(getAssetPath(`${directory}/car.glb`)),
      createModelDefinition(design),
    );
    for (const { path, request } of listShots(design)) {
      await writeWebpAsset(
        `${directory}/${path}`,
        await renderer.renderImage(request),
      );
    }
  }
}
