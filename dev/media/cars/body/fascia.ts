// The tools with which a design draws a front or a rear.
//
// Outlines are in (u, y), so that they wrap around the corners. u is the angle
// about a vertical axis 1 m inside the bumper: 0 on the centre line, about 0.8
// at the corner. On the surface, a unit of u is therefore about a metre.
import { clipMesh } from '../../geometry/clipping';
import { getLength } from '../../geometry/math';
import { rotateMesh, translateMesh } from '../../geometry/mesh';
import { buildLathe, buildWall } from '../../geometry/primitives';
import { simplifyMesh, subdivideMesh } from '../../geometry/resolution';
import type {
  Field,
  Mesh,
  Outline,
  Vector2,
  Vector3,
} from '../../geometry/types';
import type { CarMaterialName } from '../materials';
import type { BodyContext, TrimSlot } from '../types';
import { getFasciaAxisX, getFasciaU, type Direction } from './outlines';
import { OUTSIDE } from './shell';
import { findSurfacePoint } from './surface';

type MaterialName = CarMaterialName | TrimSlot;

/** Distances outwards from the body surface; negative is inside the body. */
interface Extent {
  base: number;
  face: number;
  wallMaterial?: MaterialName;
}

// Metres kept around a detail by the coarse cut; more than a triangle's size.
const DETAIL_MARGIN = 0.014;
const PROJECTOR_SEGMENT_COUNT = 20;

export class Fascia {
  private readonly axisX: number;

  constructor(
    private readonly context: BodyContext,
    private readonly direction: Direction,
  ) {
    this.axisX = getFasciaAxisX(context.style, direction);
  }

  /** Removes `outline` from the painted surface and returns it. */
  extractPanel(outline: Outline): Mesh {
    return this.context.shell.extractRegion(this.createRegion(outline));
  }

  /** Replaces the paint in `outline` with `material`, and returns that surface. */
  addPanel(material: MaterialName, outline: Outline): Mesh {
    const panel = this.extractPanel(outline);
    this.context.parts.addPart(material, panel, { normalWeight: 0.5 });
    return panel;
  }

  /** Replaces the paint in `outline` with a recess, and returns its opening. */
  addRecess(material: MaterialName, outline: Outline, depth: number): Mesh {
    const opening = this.extractPanel(outline);
    this.addSolid(material, opening, { base: 0, face: -depth });
    return opening;
  }

  /** A recess under a transparent cover. Returns the cover. */
  addLamp(
    outline: Outline,
    depth: number,
    housing: 'headlamp_housing' | 'tail_lens',
  ): Mesh {
    const cover = this.addRecess(housing, outline, depth);
    this.context.parts.addPart('lamp_cover', cover, { normalWeight: 0.5 });
    return cover;
  }

  /** Extrudes the part of `panel` in `outline`, which may be 4 mm thin. */
  addDetail(
    material: MaterialName,
    panel: Mesh,
    outline: Outline,
    extent: Extent,
  ): void {
    const region = this.createRegion(outline);
    const patch = clipMesh(panel, (x, y, z) => region(x, y, z) - DETAIL_MARGIN);
    this.addSolid(
      material,
      clipMesh(subdivideMesh(subdivideMesh(patch)), region),
      extent,
    );
  }

  /** Raises `outline` from the painted surface by `height`. */
  addOverlay(material: MaterialName, outline: Outline, height: number): void {
    this.addDetail(material, this.context.shell.mesh, outline, {
      base: 0,
      face: height,
    });
  }

  /** A lit lens in a chrome barrel, in a lamp that is at least 30 mm deep. */
  addProjector([u, y]: Vector2, radius: number): void {
    const outwards: Vector3 = [this.direction * Math.cos(u), 0, Math.sin(u)];
    const centre = findSurfacePoint(
      this.context.surface,
      [this.axisX, y, 0],
      outwards,
    );
    // Profiles are [fraction of `radius`, distance outwards].
    const profiles: [MaterialName, Vector2[]][] = [
      [
        'chrome',
        [
          [1.15, -0.045],
          [1, -0.014],
          [0.92, -0.012],
          [0.8, -0.017],
        ],
      ],
      [
        'lens',
        [
          [0.8, -0.018],
          [0.72, -0.014],
          [0.6, -0.011],
        ],
      ],
      [
        'headlight',
        [
          [0.6, -0.011],
          [0, -0.007],
        ],
      ],
    ];
    for (const [material, profile] of profiles) {
      const lathe = buildLathe(
        profile.map(([scale, z]) => [scale * radius, z]),
        PROJECTOR_SEGMENT_COUNT,
      );
      const rotated = rotateMesh(
        lathe,
        this.direction * (Math.PI / 2 - 0.8 * u),
        'y',
      );
      this.context.parts.addExactPart(material, translateMesh(rotated, centre));
    }
  }

  private createRegion(outline: Outline): Field {
    const { style } = this.context;
    const axleX = this.direction > 0 ? style.frontAxleX : style.rearAxleX;
    return (x, y, z) =>
      this.direction * (x - axleX) < 0
        ? OUTSIDE
        : outline(getFasciaU(style, this.direction, x, z), y);
  }

  /** Moves `mesh` away from the axis, which leaves its (u, y) unchanged. */
  private moveOutwards(mesh: Mesh, distance: number): Mesh {
    const positions = mesh.positions.slice();
    for (let offset = 0; offset < positions.length; offset += 3) {
      const radialX = positions[offset] - this.axisX;
      const scale = distance / getLength(radialX, positions[offset + 2]);
      positions[offset] += radialX * scale;
      positions[offset + 2] *= 1 + scale;
    }
    return { ...mesh, positions };
  }

  private addSolid(
    material: MaterialName,
    mesh: Mesh,
    { base, face, wallMaterial = material }: Extent,
  ): void {
    // Simplifying first gives the face and the wall the same boundary.
    const simplified = simplifyMesh(mesh, 0.0005, 0.04);
    const faceMesh = this.moveOutwards(simplified, face);
    this.context.parts.addExactPart(material, faceMesh);
    this.context.parts.addExactPart(
      wallMaterial,
      buildWall(this.moveOutwards(simplified, base), faceMesh),
    );
  }
}
