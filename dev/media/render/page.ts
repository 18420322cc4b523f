// Runs in Chromium, and draws with the viewer's own studio and materials.
import { Group, PerspectiveCamera, Vector3, type Object3D } from 'three';
import { MeshoptDecoder } from 'three/addons/libs/meshopt_decoder.module.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import type { ModelDefinition } from '../../../viewer/src/protocol';
import { Car } from '../../../viewer/src/scene/car';
import { applyPose, getPresetPose } from '../../../viewer/src/scene/poses';
import { Studio } from '../../../viewer/src/scene/studio';
import { fitCamera } from './fitCamera';
import type { FixedCamera, FrameRequest } from './request';

const studio = new Studio({ preserveDrawingBuffer: true });
let subject: Object3D = new Group();
let car: Car | null = null;

async function loadSubject(
  glbBase64: string,
  definition?: ModelDefinition,
): Promise<void> {
  const bytes = Uint8Array.from(atob(glbBase64), character =>
    character.charCodeAt(0),
  );
  const { scene } = await new GLTFLoader()
    .setMeshoptDecoder(MeshoptDecoder)
    .parseAsync(bytes.buffer, '');
  car = definition ? new Car(scene, definition) : null;
  subject = car?.root ?? scene;
  studio.setSubject(subject);
}

function getCar(): Car {
  if (!car) {
    throw new Error(
      'A preset camera or a selection requires loadSubject with a definition',
    );
  }
  return car;
}

function placeCamera(
  camera: PerspectiveCamera,
  { position, target, fieldOfView }: FixedCamera,
): void {
  camera.position.copy(subject.localToWorld(new Vector3(...position)));
  const worldTarget = subject.localToWorld(new Vector3(...target));
  camera.lookAt(worldTarget);
  camera.fov = fieldOfView;
  // A distant near plane leaves enough depth precision for decals.
  camera.near = 0.1 * camera.position.distanceTo(worldTarget);
  camera.updateProjectionMatrix();
}

function createCamera({
  camera: options,
  width,
  height,
}: FrameRequest): PerspectiveCamera {
  const camera = new PerspectiveCamera(1, width / height, 1, 60);
  if (typeof options === 'string') {
    applyPose(camera, getPresetPose(getCar(), options));
  } else if ('position' in options) {
    placeCamera(camera, options);
  } else {
    fitCamera(camera, subject, options);
  }
  return camera;
}

function renderFrame(request: FrameRequest): string {
  if (request.selection) {
    getCar().applySelection(request.selection);
  }
  subject.traverse(node => {
    if (node.name.startsWith('wheel_front_')) {
      node.rotation.y = request.steeringAngle ?? 0;
    }
  });
  studio.setLighting(request.lighting);
  studio.renderer.setSize(request.width, request.height, false);
  studio.render(createCamera(request));
  return studio.renderer.domElement.toDataURL();
}

window.stillPage = { loadSubject, renderFrame };
