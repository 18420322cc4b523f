import type { Document, Material } from '@gltf-transform/core';
import {
  KHRMaterialsClearcoat,
  KHRMaterialsEmissiveStrength,
  KHRMaterialsSpecular,
  KHRMaterialsUnlit,
} from '@gltf-transform/extensions';
import { Color } from 'three';
import type { Vector3 } from '../geometry/types';

/** A glTF metallic-roughness material. Colours are sRGB. */
export interface MaterialDefinition {
  color: string;
  /** Default 0. */
  metalness?: number;
  /** Default 0.5. */
  roughness?: number;
  /** Default 1. */
  specular?: number;
  /** Enables alpha blending. */
  opacity?: number;
  emissive?: string;
  /** Default 1. */
  emissiveStrength?: number;
  /** A PNG that modulates `emissive` if that is set, and otherwise `color`. */
  texture?: Uint8Array;
  /** Ray length in metres. Enables baking of occlusion into vertex colours. */
  occlusionRange?: number;
  clearcoat?: boolean;
  doubleSided?: boolean;
  unlit?: boolean;
  /** Selects the viewer's leather grain. */
  hasGrain?: boolean;
}

export type MaterialTable<Name extends string = string> = Record<
  Name,
  MaterialDefinition
>;

function convertToLinear(color: string): Vector3 {
  const { r, g, b } = new Color(color);
  return [r, g, b];
}

function addExtensions(
  document: Document,
  material: Material,
  definition: MaterialDefinition,
): void {
  const { clearcoat, specular, emissiveStrength, unlit } = definition;
  const properties = [
    clearcoat &&
      document
        .createExtension(KHRMaterialsClearcoat)
        .createClearcoat()
        .setClearcoatFactor(1)
        .setClearcoatRoughnessFactor(0.02),
    specular !== undefined &&
      document
        .createExtension(KHRMaterialsSpecular)
        .createSpecular()
        .setSpecularFactor(specular),
    emissiveStrength !== undefined &&
      document
        .createExtension(KHRMaterialsEmissiveStrength)
        .createEmissiveStrength()
        .setEmissiveStrength(emissiveStrength),
    unlit && document.createExtension(KHRMaterialsUnlit).createUnlit(),
  ];
  for (const property of properties) {
    if (property) {
      material.setExtension(property.extensionName, property);
    }
  }
}

export function createMaterial(
  document: Document,
  name: string,
  definition: MaterialDefinition,
): Material {
  const material = document
    .createMaterial(name)
    .setBaseColorFactor([
      ...convertToLinear(definition.color),
      definition.opacity ?? 1,
    ])
    .setMetallicFactor(definition.metalness ?? 0)
    .setRoughnessFactor(definition.roughness ?? 0.5)
    .setEmissiveFactor(convertToLinear(definition.emissive ?? '#000000'))
    .setAlphaMode(definition.opacity === undefined ? 'OPAQUE' : 'BLEND')
    .setDoubleSided(definition.doubleSided ?? false);
  addExtensions(document, material, definition);
  if (definition.hasGrain) {
    material.setExtras({ hasGrain: true });
  }
  if (definition.texture) {
    const texture = document
      .createTexture(name)
      .setImage(definition.texture)
      .setMimeType('image/png');
    if (definition.emissive) {
      material.setEmissiveTexture(texture);
    } else {
      material.setBaseColorTexture(texture);
    }
  }
  return material;
}
