// Shader terms that glTF cannot express. Each is chosen from a material's
// properties and not from its name, so that it applies to any GLB.
import {
  CustomBlending,
  MeshPhysicalMaterial,
  OneFactor,
  OneMinusSrcAlphaFactor,
  Vector2,
  type MeshStandardMaterial,
  type Texture,
} from 'three';
import { MIN_FILTERED_ROUGHNESS, ROUGHEST_LEVEL } from './prefilter';

const MAX_MIRROR_ROUGHNESS = 0.1;
const TEXTURE_ANISOTROPY = 8;

/** Shared by all materials, and set by `Studio`. */
export const studioUniforms = {
  filteredMap: { value: null as Texture | null },
  mirrorMap: { value: null as Texture | null },
  /** Half of the subject's extent along x and z. */
  footprint: { value: new Vector2() },
  backlightGain: { value: 1 },
};

const DECLARATIONS = /* glsl */ `
  uniform samplerCube filteredMap;
  uniform samplerCube mirrorMap;
  uniform vec2 footprint;
  uniform float backlightGain;

  const float MIN_ROUGHNESS = ${MIN_FILTERED_ROUGHNESS};
  const float ROUGHEST_LEVEL = ${ROUGHEST_LEVEL}.0;

  vec3 getStudioRadiance(vec3 ray, vec3 normal, float roughness) {
    // A rough surface gathers light from nearer its normal.
    vec3 direction = mix(ray, normal, pow4(roughness));
    float level = ROUGHEST_LEVEL * (1.0 - log(roughness) / log(MIN_ROUGHNESS));
    vec3 filtered = textureLod(filteredMap, direction, level).rgb;
    if (roughness >= MIN_ROUGHNESS) return filtered;
    return mix(textureLod(mirrorMap, direction, 3.0).rgb, filtered, pow2(roughness / MIN_ROUGHNESS));
  }

  vec3 getHash(vec3 point) {
    point = fract(point * vec3(0.1031, 0.103, 0.0973));
    point += dot(point, point.yxz + 33.33);
    return fract((point.xxy + point.yxx) * point.zyx) - 0.5;
  }

  // Trilinear value noise in [-0.5, 0.5], faded out where it would alias.
  vec3 getNoise(vec3 point) {
    vec3 cell = floor(point);
    vec3 weight = smoothstep(0.0, 1.0, fract(point));
    vec2 unit = vec2(0.0, 1.0);
    vec3 lowerNear = mix(getHash(cell), getHash(cell + unit.yxx), weight.x);
    vec3 upperNear = mix(getHash(cell + unit.xyx), getHash(cell + unit.yyx), weight.x);
    vec3 lowerFar = mix(getHash(cell + unit.xxy), getHash(cell + unit.yxy), weight.x);
    vec3 upperFar = mix(getHash(cell + unit.xyy), getHash(cell + unit.yyy), weight.x);
    return mix(mix(lowerNear, upperNear, weight.y), mix(lowerFar, upperFar, weight.y), weight.z)
      * (1.0 - smoothstep(1.0, 3.0, length(fwidth(point))));
  }`;

const GRAIN = /* glsl */ `
  vec3 surfacePoint = cameraPosition - vViewPosition * mat3(viewMatrix);
  #ifdef HAS_GRAIN
    normal = normalize(normal + 0.15 * getNoise(surfacePoint * 650.0) + 0.05 * getNoise(surfacePoint * 28.0));
  #endif`;

const REFLECTIONS = /* glsl */ `
  vec3 ray = reflect(-geometryViewDir, geometryNormal) * mat3(viewMatrix);
  vec3 worldNormal = geometryNormal * mat3(viewMatrix);
  irradiance += PI * textureLod(filteredMap, worldNormal, ROUGHEST_LEVEL).rgb;
  radiance += getStudioRadiance(ray, worldNormal, material.roughness);
  #ifdef USE_CLEARCOAT
    clearcoatRadiance += getStudioRadiance(ray, worldNormal, material.clearcoatRoughness);
  #endif

  // Dim the lights behind the subject, wherever the camera is. At full strength,
  // their grazing reflections turn the roof and the bonnet white.
  vec2 heading = normalize((surfacePoint - cameraPosition).xz);
  float backlight = smoothstep(0.2, 0.7, dot(ray.xz, heading))
    * smoothstep(-0.2, 0.0, ray.y) * (1.0 - smoothstep(0.75, 0.9, ray.y));
  float lightGain = mix(1.0, backlightGain, backlight);
  radiance *= lightGain;

  #ifdef MIRROR_LAYER
    // Darken rays that reach the floor in the subject's shadow.
    vec2 floorPoint = surfacePoint.xz + ray.xz * surfacePoint.y / max(-ray.y, 0.001);
    float floorDistance = length(max(abs(floorPoint) - footprint, 0.0)) / footprint.y;
    float floorLight = smoothstep(-0.25, 1.3, floorDistance);
    radiance *= mix(1.0, floorLight, 0.6);
    MIRROR_LAYER = 1.25 * lightGain * floorLight * textureCube(mirrorMap, ray).rgb;
  #endif`;

const OCCLUSION = /* glsl */ `
  // Vertex colours hold baked occlusion, which also darkens reflections.
  #if defined(USE_COLOR) || defined(USE_COLOR_ALPHA)
    float visibility = max3(vColor.rgb);
    reflectedLight.indirectSpecular *= visibility * visibility;
    reflectedLight.indirectDiffuse *= mix(1.0, visibility, 0.7);
  #endif
  #ifdef IS_GLASS
    reflectedLight.indirectDiffuse *= diffuseColor.a;
  #endif`;

/** GLSL to insert after each three.js shader chunk. */
const CHUNK_SUFFIXES = {
  clipping_planes_pars_fragment: DECLARATIONS,
  normal_fragment_maps: GRAIN,
  lights_fragment_maps: REFLECTIONS,
  aomap_fragment: OCCLUSION,
};

function extendFragmentShader(source: string): string {
  return Object.entries(CHUNK_SUFFIXES).reduce((result, [chunk, suffix]) => {
    const marker = `#include <${chunk}>`;
    if (!result.includes(marker)) {
      throw new Error(`fragmentShader does not contain "${marker}"`);
    }
    return result.replace(marker, `${marker}\n${suffix}\n`);
  }, source);
}

function isPolished(material: MeshStandardMaterial): boolean {
  return material.roughness <= MAX_MIRROR_ROUGHNESS && !material.roughnessMap;
}

export function isGlass(material: MeshStandardMaterial): boolean {
  return material.transparent && !material.map && isPolished(material);
}

/** The shader variable that receives the unfiltered reflection, if any. */
function getMirrorLayer(material: MeshStandardMaterial): string | false {
  const hasPolishedClearcoat =
    material instanceof MeshPhysicalMaterial &&
    material.clearcoat > 0 &&
    material.clearcoatRoughness <= MAX_MIRROR_ROUGHNESS;
  if (hasPolishedClearcoat) {
    return 'clearcoatRadiance';
  }
  return isPolished(material) && 'radiance';
}

/** Transmission draws the scene twice, and cannot refract the host's backdrop. */
function replaceTransmission(material: MeshStandardMaterial): void {
  if (!(material instanceof MeshPhysicalMaterial)) {
    return;
  }
  if (material.transmission === 0) {
    return;
  }
  material.setValues({ transmission: 0, transparent: true, opacity: 0.55 });
  material.depthWrite = false;
  material.color.multiplyScalar(0.1);
}

/** Adds the studio's terms. `userData.hasGrain` selects a leather grain. */
export function applyStudioShading(material: MeshStandardMaterial): void {
  replaceTransmission(material);
  for (const texture of [material.map, material.emissiveMap]) {
    if (texture) {
      texture.anisotropy = TEXTURE_ANISOTROPY;
    }
  }
  if (isGlass(material)) {
    // Premultiplied blending keeps reflections at full strength at any opacity.
    material.blending = CustomBlending;
    material.blendSrc = OneFactor;
    material.blendDst = OneMinusSrcAlphaFactor;
  }
  material.defines = {
    ...material.defines,
    MIRROR_LAYER: getMirrorLayer(material),
    IS_GLASS: isGlass(material),
    HAS_GRAIN: material.userData.hasGrain === true && !material.normalMap,
  };
  material.onBeforeCompile = (shader): void => {
    Object.assign(shader.uniforms, studioUniforms);
    shader.fragmentShader = extendFragmentShader(shader.fragmentShader);
  };
}
