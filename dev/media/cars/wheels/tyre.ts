import { projectUvs } from '../../geometry/mesh';
import { buildLathe } from '../../geometry/primitives';
import type { Mesh, Vector2 } from '../../geometry/types';

const SEGMENT_COUNT = 64;

/**
 * The texture is projected along the axle, so the grooves at its edge continue
 * over the shoulder and across the tread.
 */
export function buildTyre(wheelRadius: number, rimRadius: number): Mesh {
  const sidewallHeight = wheelRadius - rimRadius;
  const innerSidewall: Vector2[] = [
    [rimRadius, -0.25],
    [wheelRadius - 0.02, -0.255],
    [wheelRadius, -0.22],
  ];
  const treadGrooves = [-0.185, -0.125, -0.065].flatMap((z): Vector2[] => [
    [wheelRadius, z - 0.008],
    [wheelRadius - 0.007, z],
    [wheelRadius, z + 0.008],
  ]);
  const shoulder: Vector2[] = [
    [wheelRadius - 0.002, -0.038],
    [wheelRadius - 0.009, -0.018],
    [wheelRadius - 0.022, -0.006],
    [wheelRadius - 0.027, -0.006],
  ];
  const outerSidewall: Vector2[] = [
    [rimRadius + sidewallHeight * 0.55, 0.004],
    [rimRadius + sidewallHeight * 0.3, 0.005],
    [rimRadius + 0.014, 0.001],
    [rimRadius + 0.009, 0.003],
    [rimRadius - 0.002, -0.008],
  ];
  const profile = [
    ...innerSidewall,
    ...treadGrooves,
    ...shoulder,
    ...outerSidewall,
  ];
  const scale = 0.495 / wheelRadius;
  return projectUvs(buildLathe(profile, SEGMENT_COUNT), (x, y) => [
    0.5 + x * scale,
    0.5 - y * scale,
  ]);
}
