import { PerspectiveCamera, Vector2, type Object3D } from 'three';
import { clone } from 'three/addons/utils/SkeletonUtils.js';
import { CameraRig } from './camera-rig';
import { FrameLoop } from './frame-loop';
import { listenToGestures } from './gestures';
import { parseGlb } from './parse-glb';
import {
  isInteriorView,
  type ViewerMessage,
  type ViewerState,
} from './protocol';
import { Car } from './scene/car';
import { applyPose, getPresetPose } from './scene/poses';
import { Studio } from './scene/studio';

const MAX_PIXEL_RATIO = 3;
/** Metres from the pivot at which a camera in transit enters the cabin. */
const CABIN_DISTANCE = 1;

/** Shows the host's state, and moves the camera by the user's gestures. */
export class Viewer {
  private readonly studio: Studio;
  private readonly camera = new PerspectiveCamera();
  private readonly loop = new FrameLoop(elapsedMs => this.drawFrame(elapsedMs));
  private state?: ViewerState;
  private gltfScene?: Object3D;
  private car?: Car;
  private rig?: CameraRig;
  private hasReportedLoad = false;
  private isAtPreset = true;

  constructor(
    private readonly canvas: HTMLCanvasElement,
    context: WebGL2RenderingContext,
    private readonly sendToHost: (message: ViewerMessage) => void,
  ) {
    this.studio = new Studio({ canvas, context });
    // Reading shader logs blocks until each compilation ends.
    this.studio.renderer.debug.checkShaderErrors = import.meta.env.DEV;
    new ResizeObserver(() => this.loop.requestFrame()).observe(canvas);
    listenToGestures(canvas, {
      onStart: () => this.rig?.fling(0),
      onDrag: (x, y) => this.moveCamera(rig => rig.drag(x, y)),
      onZoom: scale => this.moveCamera(rig => rig.zoom(scale)),
      onRelease: velocityX => {
        this.rig?.fling(velocityX);
        this.loop.requestFrame();
      },
    });
  }

  async loadModel(glbBytes: ArrayBuffer): Promise<void> {
    this.gltfScene = await parseGlb(glbBytes, this.studio.renderer);
    if (this.state) {
      this.setState(this.state);
    }
  }

  setState(state: ViewerState): void {
    const previousView = this.state?.view;
    this.state = state;
    // Before a transition starts, so that it does not stall halfway.
    this.studio.prepareLighting(
      isInteriorView(state.view) ? 'interior' : state.theme,
    );
    if (!this.gltfScene) {
      return;
    }

    const hasSameModel =
      JSON.stringify(state.model) === JSON.stringify(this.car?.definition);
    if (!this.car || !hasSameModel) {
      this.car = new Car(clone(this.gltfScene), state.model);
      this.studio.setSubject(this.car.root);
      this.rig = new CameraRig(getPresetPose(this.car, state.view));
    } else if (state.view !== previousView) {
      this.resetCamera();
    }
    this.car.applySelection(state.selection);
    this.loop.requestFrame();
  }

  resetCamera(): void {
    if (!this.car || !this.state) {
      return;
    }
    this.rig?.moveTo(getPresetPose(this.car, this.state.view), {
      isAnimated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
    });
    this.isAtPreset = true;
    this.loop.requestFrame();
  }

  private moveCamera(move: (rig: CameraRig) => void): void {
    if (!this.rig) {
      return;
    }
    move(this.rig);
    if (this.isAtPreset) {
      this.sendToHost({ type: 'cameraMoved' });
    }
    this.isAtPreset = false;
    this.loop.requestFrame();
  }

  private drawFrame(elapsedMs: number): boolean {
    const { car, rig, state } = this;
    const { clientWidth: width, clientHeight: height } = this.canvas;
    if (!car || !rig || !state || state.isPaused || width * height === 0) {
      return false;
    }
    this.resize(width, height);
    rig.advance(elapsedMs);
    const { pose } = rig;
    applyPose(this.camera, pose);
    this.studio.setLighting(
      pose.distance < CABIN_DISTANCE ? 'interior' : state.theme,
    );
    if (!this.hasReportedLoad) {
      // Compiles all shaders in parallel, including those of hidden grades.
      this.studio.renderer.compile(this.studio.scene, this.camera);
    }
    this.studio.render(this.camera);

    if (!this.hasReportedLoad) {
      this.hasReportedLoad = true;
      this.sendToHost({
        type: 'loaded',
        materialNames: car.listMaterialNames(),
        nodeNames: car.listNodeNames(),
      });
    }
    return rig.isMoving;
  }

  /** Resizing clears the canvas, so it is done only as part of a frame. */
  private resize(width: number, height: number): void {
    const { renderer } = this.studio;
    const size = renderer.getSize(new Vector2());
    if (size.x !== width || size.y !== height || !this.hasReportedLoad) {
      const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
      renderer.setDrawingBufferSize(width, height, pixelRatio);
      this.camera.aspect = width / height;
    }
  }
}
