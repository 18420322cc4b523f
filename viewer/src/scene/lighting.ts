// Procedural environments: GLSL that returns the linear radiance of a direction.
import {
  CubeCamera,
  type Scene,
  type Texture,
  type WebGLRenderer,
} from 'three';
import { createCubeTarget, createSky, prefilterEnvironment } from './prefilter';

export type LightingName = 'light' | 'dark' | 'interior';

export interface Environment {
  /** Prefiltered, for rough surfaces. */
  filteredMap: Texture;
  /** Unfiltered, for mirror layers. Without it, paint looks satin. */
  mirrorMap: Texture;
}

const MIRROR_MAP_SIZE = 512;

// Each light is a rectangle on a plane at unit distance, so that its reflection
// has straight edges. The dark horizon gives the body sides their contrast.
const STUDIO_RADIANCE = /* glsl */ `
  float getBand(float value, float start, float end, float softness) {
    return smoothstep(start - softness, start + softness, value)
      * (1.0 - smoothstep(end - softness, end + softness, value));
  }

  float getRadiance(vec3 direction, float elevation) {
    float ambient = elevation >= 0.0
      ? mix(HORIZON, ZENITH, smoothstep(0.0, 40.0, elevation))
      : mix(HORIZON, NADIR, smoothstep(7.0, 24.0, -elevation));

    vec2 top = direction.xz / max(direction.y, 0.001);
    float overhead = getBand(top.x, -1.15, 1.15, 0.04) * getBand(top.y, -0.42, 0.42, 0.02)
      * (1.0 - 0.3 * abs(top.x));

    // The hard lower edge, at 3 degrees of elevation, draws the body's form.
    vec2 side = direction.xy / max(abs(direction.z), 0.001);
    float softbox = getBand(side.x, -3.2, 3.2, 0.5) * getBand(side.y, 0.05, 0.62, 0.012)
      * (1.0 - 0.88 * smoothstep(0.0, 0.6, side.y));
    float strip = getBand(side.x, -2.6, 2.6, 0.3) * getBand(side.y, 0.95, 1.12, 0.02);

    vec2 end = direction.zy / max(abs(direction.x), 0.001);
    float panel = getBand(end.x, -0.28, 0.28, 0.02) * getBand(end.y, 0.03, 0.5, 0.01)
      * (1.0 - smoothstep(0.0, 0.7, end.y));

    return ambient + 4.0 * overhead + 3.4 * softbox + 4.0 * strip + 1.8 * panel;
  }`;

// A key light on the passenger's side and a fill light on the driver's.
const INTERIOR_RADIANCE = /* glsl */ `
  float getRadiance(vec3 direction, float elevation) {
    return 0.22 + 0.5 * smoothstep(-10.0, 25.0, elevation)
      + 7.0 * smoothstep(0.86, 0.95, dot(direction, vec3(0.45, 0.55, -0.7)))
      + 2.5 * smoothstep(0.88, 0.96, dot(direction, vec3(-0.3, 0.55, 0.78)));
  }`;

const LIGHTINGS = {
  light: {
    source: STUDIO_RADIANCE,
    defines: { HORIZON: 0.05, ZENITH: 0.25, NADIR: 0.6 },
  },
  dark: {
    source: STUDIO_RADIANCE,
    defines: { HORIZON: 0.02, ZENITH: 0.06, NADIR: 0.2 },
  },
  interior: { source: INTERIOR_RADIANCE, defines: {} },
};

function createLightingSky(name: LightingName): Scene {
  const { source, defines } = LIGHTINGS[name];
  return createSky({
    defines,
    fragmentShader: /* glsl */ `
      varying vec3 vDirection;
      ${source}
      void main() {
        vec3 direction = normalize(vDirection);
        float elevation = degrees(asin(clamp(direction.y, -1.0, 1.0)));
        gl_FragColor = vec4(vec3(getRadiance(direction, elevation)), 1.0);
      }`,
  });
}

/** Renders the environment on the GPU, so that no image is downloaded. */
export function createEnvironment(
  renderer: WebGLRenderer,
  name: LightingName,
): Environment {
  const mirrorTarget = createCubeTarget(MIRROR_MAP_SIZE, true);
  new CubeCamera(0.1, 10, mirrorTarget).update(
    renderer,
    createLightingSky(name),
  );
  const filteredMap = prefilterEnvironment(renderer, mirrorTarget);
  // Start the GPU work now, and not when the first frame is presented.
  renderer.getContext().flush();
  return { filteredMap, mirrorMap: mirrorTarget.texture };
}
