// Lengths are in metres and angles in radians. Axes: +x forward, +y up from the
// ground, +z to the right of the car when facing forward.

export type Vector2 = [number, number];
export type Vector3 = [number, number, number];

/**
 * An approximate signed distance, negative inside. min() of two fields is their
 * union, and max() is their intersection.
 */
export type Field = (x: number, y: number, z: number) => number;

/** The two-dimensional equivalent of a Field. */
export type Outline = (u: number, v: number) => number;

export type Curve = (x: number) => number;

/** Triangles with flat attribute arrays. */
export interface Mesh {
  positions: number[];
  normals: number[];
  indices: number[];
  uvs?: number[];
  colors?: number[];
}
