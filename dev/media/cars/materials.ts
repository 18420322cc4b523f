import type { MaterialTable } from '../export/materials';
import { createScreenTexture } from './textures/screens';
import {
  createPlateTexture,
  createTyreTexture,
  createWoodTexture,
} from './textures/surfaces';
import type { CarDesign } from './types';

const MATERIALS = {
  // Exterior
  paint: {
    color: '#8e9ba6',
    metalness: 0.75,
    roughness: 0.34,
    clearcoat: true,
  },
  gloss_black: { color: '#030304', roughness: 0.06 },
  black_paint: {
    color: '#060607',
    roughness: 0.4,
    specular: 0.4,
    clearcoat: true,
  },
  satin_black: { color: '#0e0e10', roughness: 0.24 },
  matte_black: { color: '#313134', roughness: 0.55 },
  graphite: { color: '#4a4d52', metalness: 0.9, roughness: 0.3 },
  plastic: { color: '#141415', roughness: 0.5 },
  cavity: { color: '#040404', roughness: 1, specular: 0, doubleSided: true },
  gap: { color: '#050505', roughness: 1, specular: 0 },
  glass: { color: '#020405', roughness: 0.02, opacity: 0.72 },
  glass_tinted: { color: '#020304', roughness: 0.02, opacity: 0.86 },
  satin_silver: { color: '#a9abad', metalness: 1, roughness: 0.28 },
  badge: {
    color: '#d5d7da',
    metalness: 0.5,
    roughness: 0.45,
  },
  mirror: { color: '#737b86', metalness: 1, roughness: 0.25 },
  chrome: { color: '#d8dade', metalness: 1, roughness: 0.12 },
  lens: {
    color: '#101820',
    roughness: 0.05,
    emissive: '#a9c4ff',
    emissiveStrength: 0.4,
  },
  lamp_cover: {
    color: '#000000',
    roughness: 0.02,
    specular: 0.55,
    opacity: 0.1,
  },
  headlamp_housing: { color: '#26292e', metalness: 0.9, roughness: 0.25 },
  indicator: { color: '#803c00', emissive: '#ff8a10', emissiveStrength: 0.7 },
  headlight: { color: '#ffffff', emissive: '#eaf3ff', emissiveStrength: 5 },
  taillight: { color: '#200000', specular: 0, emissive: '#f20500' },
  tail_lens: { color: '#1c0204', roughness: 0.3, specular: 0.3 },
  reflector: { color: '#70060a', roughness: 0.2, emissive: '#400202' },
  plate: { color: '#ffffff', roughness: 0.4 },

  // Wheels
  tyre: {
    color: '#ffffff',
    roughness: 0.5,
    specular: 0.8,
    occlusionRange: 0.35,
  },
  rim_face: { color: '#dcdee0', metalness: 1, roughness: 0.3 },
  rim_silver: { color: '#b4b7bb', metalness: 0.7, roughness: 0.4 },
  rim_gunmetal: { color: '#8a8781', metalness: 0.8, roughness: 0.38 },
  rim_dark: {
    color: '#121315',
    metalness: 0.3,
    roughness: 0.3,
    occlusionRange: 0.25,
  },
  disc: {
    color: '#666668',
    metalness: 1,
    roughness: 0.4,
    occlusionRange: 0.25,
  },
  caliper_grey: { color: '#55575a', roughness: 0.5 },
  caliper_red: { color: '#c4100e', roughness: 0.3 },

  // Interior
  carpet: {
    color: '#4a4a4c',
    roughness: 1,
    specular: 0,
    occlusionRange: 0.5,
    doubleSided: true,
  },
  headliner: {
    color: '#a5a29d',
    doubleSided: true,
    roughness: 0.95,
    specular: 0.2,
  },
  interior_dark: {
    color: '#3b3b3c',
    roughness: 0.5,
    occlusionRange: 0.5,
    doubleSided: true,
    hasGrain: true,
  },
  seat_belt: { color: '#26272a', roughness: 0.7, doubleSided: true },
  pedal: { color: '#b4b5b7', metalness: 0.6, occlusionRange: 0.3 },
  buckle_button: { color: '#b01812' },
  upholstery: { color: '#9a6a44', roughness: 0.5, occlusionRange: 0.5 },
  stitch: { color: '#cdbfa8', roughness: 0.9 },
  wood: { color: '#ffffff', roughness: 0.45, occlusionRange: 0.3 },
  interior_metal: { color: '#c4c2be', metalness: 1, roughness: 0.32 },
  ambient_light: {
    color: '#000000',
    emissive: '#ffcf9a',
    emissiveStrength: 1.5,
  },
  screen: {
    color: '#000000',
    roughness: 0.2,
    specular: 0.25,
    emissive: '#ffffff',
  },
} satisfies MaterialTable;

export type CarMaterialName = keyof typeof MATERIALS;

export function isCarMaterial(name: string): name is CarMaterialName {
  return name in MATERIALS;
}

export async function createCarMaterials(
  design: CarDesign,
): Promise<MaterialTable> {
  return {
    ...MATERIALS,
    plate: { ...MATERIALS.plate, texture: await createPlateTexture(design) },
    tyre: { ...MATERIALS.tyre, texture: await createTyreTexture() },
    wood: { ...MATERIALS.wood, texture: await createWoodTexture(design) },
    screen: { ...MATERIALS.screen, texture: await createScreenTexture(design) },
  };
}
