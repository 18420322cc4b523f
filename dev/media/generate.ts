// Regenerates dev/media/assets. See docs/demo-media.md.
// Usage: npm run media -- [--model SLUG]... [PART]...
import { parseArgs } from 'node:util';
import { generateAccessories } from './accessories/generateAccessories';
import { CAR_DESIGNS } from './cars/designs';
import { generateCarImages, generateCarModels } from './cars/generateCars';
import {
  listExteriorShots,
  listGalleryShots,
  listHeroShots,
  listInteriorShots,
} from './cars/shots';
import type { CarDesign } from './cars/types';
import { generateProducts } from './products/generateProducts';
import { withStillRenderer, type StillRenderer } from './render/stillRenderer';
import { generateVideos } from './videos/generateVideos';

type PartGenerator = (
  renderer: StillRenderer,
  designs: CarDesign[],
) => Promise<void>;

/** In dependency order: a part may read the output of those before it. */
const PARTS: Record<string, PartGenerator> = {
  glb: (_renderer, designs) => generateCarModels(designs),
  hero: (renderer, designs) =>
    generateCarImages(renderer, designs, listHeroShots),
  gallery: (renderer, designs) =>
    generateCarImages(renderer, designs, listGalleryShots),
  exterior: (renderer, designs) =>
    generateCarImages(renderer, designs, listExteriorShots),
  interior: (renderer, designs) =>
    generateCarImages(renderer, designs, listInteriorShots),
  accessories: generateAccessories,
  products: generateProducts,
  videos: generateVideos,
};

/** Returns the requested names in the order of `validNames`, or all if none is requested. */
function selectNames(
  parameterName: string,
  requestedNames: string[],
  validNames: string[],
): string[] {
  const unknownName = requestedNames.find(name => !validNames.includes(name));
  if (unknownName !== undefined) {
    console.error(
      `Unknown ${parameterName} "${unknownName}"; expected one of: ${validNames.join(', ')}`,
    );
    process.exit(1);
  }
  return validNames.filter(
    name => requestedNames.length === 0 || requestedNames.includes(name),
  );
}

const { values, positionals } = parseArgs({
  options: { model: { type: 'string', multiple: true, default: [] } },
  allowPositionals: true,
});
const partNames = selectNames('part', positionals, Object.keys(PARTS));
const modelSlugs = selectNames(
  'model',
  values.model,
  CAR_DESIGNS.map(design => design.slug),
);
const designs = CAR_DESIGNS.filter(design => modelSlugs.includes(design.slug));

await withStillRenderer(async renderer => {
  for (const name of partNames) {
    await PARTS[name](renderer, designs);
  }
});
