import {
  FrontSide,
  Group,
  NeutralToneMapping,
  Scene,
  Vector3,
  WebGLRenderer,
  type Camera,
  type Object3D,
  type WebGLRendererParameters,
} from 'three';
import { createGroundShadow } from './ground-shadow';
import {
  createEnvironment,
  type Environment,
  type LightingName,
} from './lighting';
import { applyStudioShading, isGlass, studioUniforms } from './shading';
import {
  GROUND_SHADOW_NAME,
  listLitMaterials,
  measureBounds,
} from './traversal';

const EXTERIOR_BACKLIGHT_GAIN = 0.25;
const FOOTPRINT_SCALE = 0.45;

/** Draws one subject with studio lighting on a transparent background. */
export class Studio {
  readonly renderer: WebGLRenderer;
  readonly scene = new Scene();
  private readonly stage = new Group();
  private readonly environments = new Map<LightingName, Environment>();
  private lightingName: LightingName | null = null;

  constructor(parameters: WebGLRendererParameters = {}) {
    this.renderer = new WebGLRenderer({
      alpha: true,
      antialias: true,
      ...parameters,
    });
    this.renderer.toneMapping = NeutralToneMapping;
    this.scene.add(this.stage);
  }

  /** Expects `subject` to stand on y = 0, centred on the origin. */
  setSubject(subject: Object3D): void {
    this.stage.clear().add(subject);
    listLitMaterials(subject).forEach(applyStudioShading);
    const size = measureBounds(subject).getSize(new Vector3());
    studioUniforms.footprint.value
      .set(size.x, size.z)
      .multiplyScalar(FOOTPRINT_SCALE);

    let shadow = subject.getObjectByName(GROUND_SHADOW_NAME);
    if (!shadow) {
      shadow = createGroundShadow(this.renderer, subject);
      this.stage.add(shadow);
    }
    // The shadow and the glass are both transparent; the shadow is drawn first.
    shadow.renderOrder = -1;
    this.updateGlass();
  }

  /** Renders the environment on first use. */
  prepareLighting(name: LightingName): Environment {
    const environment =
      this.environments.get(name) ?? createEnvironment(this.renderer, name);
    this.environments.set(name, environment);
    return environment;
  }

  setLighting(name: LightingName): void {
    if (name === this.lightingName) {
      return;
    }
    const environment = this.prepareLighting(name);
    this.lightingName = name;
    studioUniforms.filteredMap.value = environment.filteredMap;
    studioUniforms.mirrorMap.value = environment.mirrorMap;
    studioUniforms.backlightGain.value =
      name === 'interior' ? 1 : EXTERIOR_BACKLIGHT_GAIN;
    this.updateGlass();
  }

  render(camera: Camera): void {
    this.renderer.render(this.scene, camera);
  }

  /** Double-sided glass is tinted, and would darken the view from a seat. */
  private updateGlass(): void {
    for (const material of listLitMaterials(this.stage).filter(isGlass)) {
      material.visible =
        this.lightingName !== 'interior' || material.side === FrontSide;
    }
  }
}
