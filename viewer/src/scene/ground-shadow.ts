// A soft ground shadow for a subject that has no baked one: the mean of its
// silhouettes, projected onto the ground from directions all over the sky.
import {
  Camera,
  CustomBlending,
  DoubleSide,
  LessDepth,
  Mesh,
  OneFactor,
  PlaneGeometry,
  Scene,
  ShaderMaterial,
  Vector2,
  Vector3,
  WebGLRenderTarget,
  type Object3D,
  type Texture,
  type WebGLRenderer,
} from 'three';
import { GROUND_SHADOW_NAME, listMeshes, measureBounds } from './traversal';

const MAP_SIZE = 192;
// 255 / 51 is an integer, so each pass adds an exact 8-bit value.
const PASS_COUNT = 51;
const MAX_SLOPE = 1.1;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function createProjectionMaterial(
  halfSize: Vector2,
  pass: Vector3,
): ShaderMaterial {
  return new ShaderMaterial({
    side: DoubleSide,
    blending: CustomBlending,
    blendSrc: OneFactor,
    blendDst: OneFactor,
    // Each pass has one depth, so it adds to a pixel at most once.
    depthFunc: LessDepth,
    uniforms: { halfSize: { value: halfSize }, pass: { value: pass } },
    vertexShader: /* glsl */ `
      uniform vec2 halfSize;
      uniform vec3 pass; // xy: slope of the light; z: depth
      void main() {
        vec4 point = modelMatrix * vec4(position, 1.0);
        gl_Position = vec4((point.xz + pass.xy * point.y) / halfSize, pass.z, 1.0);
      }`,
    fragmentShader: `void main() { gl_FragColor = vec4(1.0 / ${PASS_COUNT}.0); }`,
  });
}

function renderShadowMap(
  renderer: WebGLRenderer,
  subject: Object3D,
  halfSize: Vector2,
): Texture {
  const pass = new Vector3();
  const material = createProjectionMaterial(halfSize, pass);
  const scene = new Scene();
  for (const mesh of listMeshes(subject)) {
    const caster = new Mesh(mesh.geometry, material);
    caster.matrixAutoUpdate = false;
    caster.matrix.copy(mesh.matrixWorld);
    caster.frustumCulled = false;
    scene.add(caster);
  }
  const target = new WebGLRenderTarget(MAP_SIZE, MAP_SIZE);
  const camera = new Camera();
  renderer.setRenderTarget(target);
  renderer.clear();
  renderer.autoClear = false;
  for (let index = 0; index < PASS_COUNT; index++) {
    const fraction = (index + 0.5) / PASS_COUNT;
    const slope = MAX_SLOPE * Math.sqrt(fraction);
    const azimuth = index * GOLDEN_ANGLE;
    pass.set(slope * Math.cos(azimuth), slope * Math.sin(azimuth), -fraction);
    renderer.render(scene, camera);
  }
  renderer.autoClear = true;
  renderer.setRenderTarget(null);
  material.dispose();
  return target.texture;
}

/** Expects `subject` to stand on y = 0, centred on the origin. */
export function createGroundShadow(
  renderer: WebGLRenderer,
  subject: Object3D,
): Mesh {
  const size = measureBounds(subject).getSize(new Vector3());
  const margin = Math.max(0.8 * size.y, 0.1 * Math.max(size.x, size.z));
  const halfSize = new Vector2(size.x / 2 + margin, size.z / 2 + margin);
  const material = new ShaderMaterial({
    transparent: true,
    depthWrite: false,
    uniforms: { map: { value: renderShadowMap(renderer, subject, halfSize) } },
    vertexShader: /* glsl */ `
      varying vec2 vUv;
      void main() {
        vUv = vec2(uv.x, 1.0 - uv.y);
        gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      }`,
    fragmentShader: /* glsl */ `
      uniform sampler2D map;
      varying vec2 vUv;
      void main() {
        float sum = 0.0;
        for (int x = -2; x <= 2; x++) for (int y = -2; y <= 2; y++) {
          sum += texture2D(map, vUv + vec2(x, y) * 1.5 / ${MAP_SIZE}.0).r;
        }
        vec2 fade = 1.0 - smoothstep(0.3, 0.5, abs(vUv - 0.5));
        gl_FragColor = vec4(vec3(0.0), 0.85 * pow(sum / 25.0, 1.5) * fade.x * fade.y);
      }`,
  });
  const geometry = new PlaneGeometry(2 * halfSize.x, 2 * halfSize.y);
  const shadow = new Mesh(geometry.rotateX(-Math.PI / 2), material);
  shadow.name = GROUND_SHADOW_NAME;
  return shadow;
}
