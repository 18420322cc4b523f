import { NodeIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import { mergeDocuments, unpartition } from '@gltf-transform/functions';
import { MeshoptDecoder, MeshoptEncoder } from 'meshoptimizer';
import type { Selection } from '../../../viewer/src/protocol';
import { GROUND_SHADOW_NAME } from '../../../viewer/src/scene/traversal';
import { writeWebpAsset } from '../assets';
import { minamo } from '../cars/designs/minamo/design';
import { encodeGlb } from '../export/glb';
import { PartCollector, type Part } from '../export/parts';
import { encodeProp } from '../export/prop';
import type { StillRenderer } from '../render/stillRenderer';
import { readCar } from '../videos/readCar';
import { addPlinth, addKeyCase, addPhoneMount } from './hardware';
import { MATERIALS, type MaterialName, type ProductParts } from './materials';
import { addCap, addStorageBox, addToteBag, addUmbrella } from './textiles';
import { addCareKit, addMug, addTumbler } from './vessels';

const IMAGE_SIZE = 900;

/** Azimuth (90 faces the front) and elevation, in degrees. */
type Angle = [number, number];
type AddParts = (parts: ProductParts) => void;

const PRODUCTS: [slug: string, addParts: AddParts, Angle, Angle][] = [
  ['key-case', addKeyCase, [58, 52], [140, 28]],
  ['tumbler', addTumbler, [90, 10], [68, 40]],
  ['mug', addMug, [82, 18], [55, 44]],
  ['cap', addCap, [62, 16], [160, 20]],
  ['umbrella', addUmbrella, [100, 6], [35, 8]],
  ['tote-bag', addToteBag, [84, 8], [48, 30]],
  ['care-kit', addCareKit, [86, 16], [55, 32]],
  ['phone-mount', addPhoneMount, [64, 14], [-15, 18]],
  ['storage-box', addStorageBox, [60, 24], [115, 50]],
];

function buildParts(addParts: AddParts): Part<MaterialName>[] {
  const parts: ProductParts = new PartCollector();
  addParts(parts);
  return parts.mergeParts();
}

async function addPlinthToCar(carGlb: Uint8Array): Promise<Uint8Array> {
  const io = new NodeIO()
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({
      'meshopt.decoder': MeshoptDecoder,
      'meshopt.encoder': MeshoptEncoder,
    });
  const document = await io.readBinary(carGlb);
  const plinthNode = { name: 'plinth', parts: buildParts(addPlinth) };
  mergeDocuments(
    document,
    await io.readBinary(await encodeGlb([plinthNode], MATERIALS)),
  );

  const [carScene, plinthScene] = document.getRoot().listScenes();
  plinthScene.listChildren().forEach(node => carScene.addChild(node));
  plinthScene.dispose();
  // The car's baked shadow is wider than the plinth.
  document
    .getRoot()
    .listNodes()
    .find(node => node.getName() === GROUND_SHADOW_NAME)
    ?.dispose();
  return io.writeBinary(await document.transform(unpartition()));
}

async function renderProduct(
  renderer: StillRenderer,
  slug: string,
  angles: Angle[],
  selection?: Selection,
): Promise<void> {
  for (const [index, [azimuthDegrees, elevationDegrees]] of angles.entries()) {
    const image = await renderer.renderImage({
      camera: {
        azimuthDegrees,
        elevationDegrees,
        coverage: selection ? 0.86 : 0.72,
      },
      lighting: 'light',
      selection,
      width: IMAGE_SIZE,
      height: IMAGE_SIZE,
    });
    await writeWebpAsset(`products/${slug}-${index + 1}.webp`, image);
  }
}

export async function generateProducts(renderer: StillRenderer): Promise<void> {
  for (const [slug, addParts, ...angles] of PRODUCTS) {
    await renderer.loadSubject(
      await encodeProp(buildParts(addParts), MATERIALS),
    );
    await renderProduct(renderer, slug, angles);
  }
  const car = await readCar(minamo, 'blue');
  await renderer.loadSubject(await addPlinthToCar(car.glb), car.definition);
  await renderProduct(
    renderer,
    'scale-model',
    [
      [48, 20],
      [118, 12],
    ],
    car.selection,
  );
}
