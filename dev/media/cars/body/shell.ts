import { clipToRightHalf, splitMesh } from '../../geometry/clipping';
import { meshField } from '../../geometry/surfaceNets';
import type { Field, Mesh } from '../../geometry/types';
import type { BodyStyle } from '../types';
import type { Surface } from './surface';

const CELL_SIZE = 0.01;

/** Value of a region for points that a cheaper test already excludes. */
export const OUTSIDE = 1;

/** The right half of the body. What is not extracted from it is painted. */
export class Shell {
  mesh: Mesh;

  constructor(style: BodyStyle, surface: Surface) {
    const roofY = Math.max(...style.roofCurve.map(([, y]) => y));
    this.mesh = clipToRightHalf(
      meshField(
        surface.getBodyDistance,
        [style.rearX - 0.1, style.floorY - 0.03, -0.025],
        [style.frontX + 0.08, roofY + 0.06, style.halfWidth + 0.1],
        CELL_SIZE,
      ),
    );
  }

  /** Removes `region` from `mesh` and returns it. */
  extractRegion(region: Field): Mesh {
    const [inside, outside] = splitMesh(this.mesh, region);
    this.mesh = outside;
    return inside;
  }
}
