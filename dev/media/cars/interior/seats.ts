import type { Part } from '../../export/parts';
import { mergeMeshes, mirrorMesh, translateMesh } from '../../geometry/mesh';
import { simplifyMesh } from '../../geometry/resolution';
import type { Mesh, Vector3 } from '../../geometry/types';
import type { CarMaterialName } from '../materials';
import { DRIVER_Z, type InteriorContext } from './layout';
import {
  buildBackrest,
  buildCushion,
  buildHeadrest,
  buildHeadrestPost,
  type SeatDimensions,
} from './seatParts';

const FRONT_SEAT = { halfWidth: 0.26, bolsterHeight: 0.075, height: 0.6 };
const REAR_SEAT = { halfWidth: 0.25, bolsterHeight: 0.035, height: 0.52 };

function buildSeat(
  dimensions: SeatDimensions,
  coverMaxError: number,
): Part<CarMaterialName>[] {
  const backrest = buildBackrest(dimensions);
  const cushion = buildCushion(dimensions);

  function completeHalves(
    material: CarMaterialName,
    halves: Mesh[],
    maxError: number,
  ): Part<CarMaterialName> {
    const half = simplifyMesh(mergeMeshes(halves), maxError, 0.03);
    return { material, mesh: mergeMeshes([half, mirrorMesh(half)]) };
  }

  return [
    completeHalves(
      'upholstery',
      [
        backrest.cover,
        backrest.pocket,
        cushion.cover,
        buildHeadrest(dimensions),
      ],
      coverMaxError,
    ),
    completeHalves('interior_dark', [backrest.shell, cushion.shell], 0.0015),
    completeHalves('stitch', [backrest.stitch, cushion.stitch], 0.0005),
    completeHalves(
      'interior_metal',
      [backrest.piping, buildHeadrestPost(dimensions)],
      0.001,
    ),
  ];
}

export function addSeats({ layout, parts }: InteriorContext): void {
  const seats: [Part<CarMaterialName>[], Vector3][] = [
    [buildSeat(FRONT_SEAT, 0.0006), [-0.13, 0.6, DRIVER_Z]],
    [buildSeat(REAR_SEAT, 0.001), [layout.rearSeatX - 0.04, 0.61, 0.37]],
  ];
  for (const [seat, position] of seats) {
    for (const { material, mesh } of seat) {
      parts.addExactPart(material, translateMesh(mesh, position));
    }
  }
}
