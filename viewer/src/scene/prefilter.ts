// Blurs an environment for rough surfaces. three.js's PMREMGenerator takes about
// 40 million texture samples, mostly for levels that the mirror map replaces;
// this takes 2 million, which shortens the time to the first frame.
import {
  BackSide,
  BoxGeometry,
  CubeCamera,
  HalfFloatType,
  LinearMipmapLinearFilter,
  Mesh,
  Scene,
  ShaderMaterial,
  WebGLCubeRenderTarget,
  type ShaderMaterialParameters,
  type Texture,
  type WebGLRenderer,
} from 'three';

const SIZE = 64;
const SAMPLE_COUNT = 64;
/** The roughness of mip level 0. It rises by equal ratios to 1 at `ROUGHEST_LEVEL`. */
export const MIN_FILTERED_ROUGHNESS = 0.22;
export const ROUGHEST_LEVEL = 3;

// GGX importance sampling. Each sample reads the mip level that covers its solid angle.
const CONVOLUTION = /* glsl */ `
  #include <common>
  uniform samplerCube sourceMap;
  uniform float sourceSize;
  uniform float roughness;
  varying vec3 vDirection;

  void main() {
    vec3 normal = normalize(vDirection);
    vec3 tangent = normalize(cross(abs(normal.y) < 0.999 ? vec3(0, 1, 0) : vec3(1, 0, 0), normal));
    mat3 basis = mat3(tangent, cross(normal, tangent), normal);
    float alphaSquared = pow4(roughness);
    float sampleCount = ${SAMPLE_COUNT}.0;
    float levelBias = log2(sourceSize) + 0.5 * log2(6.0 / (sampleCount * alphaSquared));
    vec4 sum = vec4(0.0);
    for (float index = 0.0; index < sampleCount; index++) {
      float fraction = (index + 0.5) / sampleCount;
      float denominator = 1.0 - fraction + alphaSquared * fraction;
      float cosine = (1.0 - fraction - alphaSquared * fraction) / denominator;
      if (cosine <= 0.0) break;
      float azimuth = index * 2.399963; // the golden angle
      vec2 offset = sqrt(1.0 - cosine * cosine) * vec2(cos(azimuth), sin(azimuth));
      float level = levelBias + log2(alphaSquared / denominator);
      sum += cosine * vec4(textureLod(sourceMap, basis * vec3(offset, cosine), level).rgb, 1.0);
    }
    gl_FragColor = sum / sum.a;
  }`;

/** A scene whose fragment shader receives the view direction as `vDirection`. */
export function createSky(parameters: ShaderMaterialParameters): Scene {
  const material = new ShaderMaterial({
    side: BackSide,
    vertexShader: /* glsl */ `
      varying vec3 vDirection;
      void main() {
        vDirection = position;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      }`,
    ...parameters,
  });
  return new Scene().add(new Mesh(new BoxGeometry(), material));
}

export function createCubeTarget(
  size: number,
  generateMipmaps: boolean,
): WebGLCubeRenderTarget {
  return new WebGLCubeRenderTarget(size, {
    type: HalfFloatType,
    generateMipmaps,
    minFilter: LinearMipmapLinearFilter,
    depthBuffer: false,
  });
}

export function prefilterEnvironment(
  renderer: WebGLRenderer,
  source: WebGLCubeRenderTarget,
): Texture {
  const roughness = { value: 0 };
  const sky = createSky({
    fragmentShader: CONVOLUTION,
    uniforms: {
      sourceMap: { value: source.texture },
      sourceSize: { value: source.width },
      roughness,
    },
  });
  const target = createCubeTarget(SIZE, false);
  // The renderer allocates one level for each entry.
  target.texture.mipmaps.length = Math.log2(SIZE) + 1;

  const camera = new CubeCamera(0.1, 10, target);
  for (let level = 0; level <= ROUGHEST_LEVEL; level++) {
    roughness.value = MIN_FILTERED_ROUGHNESS ** (1 - level / ROUGHEST_LEVEL);
    target.viewport.set(0, 0, SIZE >> level, SIZE >> level);
    camera.activeMipmapLevel = level;
    camera.update(renderer, sky);
  }
  return target.texture;
}
