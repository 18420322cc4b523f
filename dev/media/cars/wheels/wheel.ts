// One wheel, modelled about the z axis with its outer face at z = 0. Lathe
// profiles are [radius, z] pairs.
import type { SceneNode } from '../../export/glb';
import { PartCollector, type Part } from '../../export/parts';
import { convertPolar } from '../../geometry/math';
import { flipMesh, translateMesh } from '../../geometry/mesh';
import { buildGrid, buildLathe } from '../../geometry/primitives';
import type { Mesh, Vector2, Vector3 } from '../../geometry/types';
import type { CarMaterialName } from '../materials';
import type { BodyStyle } from '../types';
import { SPOKE_PATTERNS, type Spoke, type WheelDesign } from './spokePatterns';
import { buildTyre } from './tyre';

type WheelParts = PartCollector<CarMaterialName>;

const { min, sin, sqrt, PI } = Math;
const RIM_SEGMENT_COUNT = 56;
const HUB_SEGMENT_COUNT = 24;
const SPOKE_SEGMENT_COUNT = 10;
const SPOKE_ROOT_RADIUS = 0.05;
const BOLT_COUNT = 5;
/** How far the tyres extend below the ground, which forms a contact patch. */
const TYRE_DEFLECTION = 0.004;

/** Centres of the right front and right rear wheels, flush with the arches. */
export function getWheelCentres(
  style: BodyStyle,
): Record<'front' | 'rear', Vector3> {
  const y = style.wheelRadius - TYRE_DEFLECTION;
  const z = style.halfWidth + 0.016;
  return { front: [style.frontAxleX, y, z], rear: [style.rearAxleX, y, z] };
}

function addRim(
  parts: WheelParts,
  { rimRadius, faceMaterial, pattern }: WheelDesign,
): void {
  const innerRadius = rimRadius - SPOKE_PATTERNS[pattern].lipWidth;
  const lip: Vector2[] = [
    [rimRadius + 0.002, -0.008],
    [rimRadius + 0.001, 0.001],
    [rimRadius - 0.003, 0.003],
    [innerRadius, 0.003],
  ];
  const barrel: Vector2[] = [
    [innerRadius, 0.003],
    [innerRadius - 0.004, -0.02],
    [rimRadius - 0.03, -0.22],
    [0, -0.22],
  ];
  parts.addExactPart(faceMaterial, buildLathe(lip, RIM_SEGMENT_COUNT));
  parts.addExactPart('rim_dark', buildLathe(barrel, RIM_SEGMENT_COUNT));
}

/** A face between two dark flanks. */
function addSpoke(
  parts: WheelParts,
  { rimRadius, faceMaterial }: WheelDesign,
  spoke: Spoke,
  sectorAngle: number,
): void {
  function getPoint(
    u: number,
    side: number,
    extraWidth: number,
    depth: number,
  ): Vector3 {
    const radius =
      SPOKE_ROOT_RADIUS + (rimRadius - 0.006 - SPOKE_ROOT_RADIUS) * u;
    const halfAngle = (spoke.getWidth(u, radius) / 2 + extraWidth) / radius;
    // The wheel face is concave: 38 mm deep at the hub.
    const faceZ =
      -0.038 + 0.04 * sin((min(radius / rimRadius, 1) * PI) / 2) ** 1.5;
    return convertPolar(
      radius,
      sectorAngle + spoke.getAngle(u, radius) + side * halfAngle,
      faceZ - depth,
    );
  }
  const buildFlank = (side: number): Mesh =>
    buildGrid(SPOKE_SEGMENT_COUNT, 2, (u, v) =>
      getPoint(u, side, 0.007 * sqrt(v), 0.034 * v * v),
    );
  // A 0.8 mm crown gives the face a gradient in reflections.
  const isWide = spoke.getWidth(1, rimRadius) > 0.06;
  const face = buildGrid(SPOKE_SEGMENT_COUNT, isWide ? 4 : 2, (u, v) =>
    getPoint(u, 2 * v - 1, 0, -0.0008 * sin(v * PI)),
  );
  parts.addExactPart(faceMaterial, face);
  parts.addExactPart('rim_dark', buildFlank(1));
  parts.addExactPart('rim_dark', flipMesh(buildFlank(-1)));
}

function addHub(parts: WheelParts, { rimRadius }: WheelDesign): void {
  const hub: Vector2[] = [
    [0.078, -0.07],
    [0.072, -0.031],
    [0.035, -0.034],
  ];
  const capRing: Vector2[] = [
    [0.036, -0.034],
    [0.034, -0.024],
    [0.029, -0.023],
  ];
  const cap: Vector2[] = [
    [0.029, -0.023],
    [0, -0.021],
  ];
  parts.addExactPart('rim_dark', buildLathe(hub, HUB_SEGMENT_COUNT));
  parts.addExactPart('rim_face', buildLathe(capRing, HUB_SEGMENT_COUNT));
  parts.addExactPart('rim_dark', buildLathe(cap, HUB_SEGMENT_COUNT));

  const bolt = buildLathe(
    [
      [0.008, -0.034],
      [0.008, -0.026],
      [0, -0.025],
    ],
    6,
  );
  for (let index = 0; index < BOLT_COUNT; index++) {
    const angle = (index * 2 * PI) / BOLT_COUNT + 0.93;
    parts.addExactPart(
      'disc',
      translateMesh(bolt, convertPolar(0.053, angle, 0)),
    );
  }

  // Closes the inboard side, which is visible under the car.
  const innerCap: Vector2[] = [
    [0, -0.245],
    [rimRadius + 0.005, -0.245],
  ];
  parts.addExactPart('cavity', buildLathe(innerCap, HUB_SEGMENT_COUNT));

  const brakeDisc: Vector2[] = [
    [rimRadius * 0.7, -0.1],
    [rimRadius * 0.7, -0.082],
    [rimRadius * 0.69, -0.08],
    [0.105, -0.08],
    [0.1, -0.08],
  ];
  parts.addExactPart('disc', buildLathe(brakeDisc, 40));
}

export function buildWheel(style: BodyStyle, wheel: WheelDesign): Part[] {
  const parts: WheelParts = new PartCollector();
  parts.addExactPart('tyre', buildTyre(style.wheelRadius, wheel.rimRadius));
  addRim(parts, wheel);
  addHub(parts, wheel);
  const { count, spokes } = SPOKE_PATTERNS[wheel.pattern];
  for (let index = 0; index < count; index++) {
    for (const spoke of spokes) {
      addSpoke(parts, wheel, spoke, 0.3 + (2 * PI * index) / count);
    }
  }
  return parts.mergeParts();
}

/** Four steering pivots that share `parts`. The left wheels are turned 180°. */
export function createWheelNodes(
  style: BodyStyle,
  gradeSlug: string,
  parts: Part[],
): SceneNode[] {
  return Object.entries(getWheelCentres(style)).flatMap(
    ([axle, [x, y, z]]): SceneNode[] => [
      {
        name: `wheel_${axle}_right_${gradeSlug}`,
        translation: [x, y, z],
        children: [{ name: '', parts }],
      },
      {
        name: `wheel_${axle}_left_${gradeSlug}`,
        translation: [x, y, -z],
        children: [{ name: '', parts, rotation: [0, 1, 0, 0] }],
      },
    ],
  );
}
