// Converts a field (x, y, z) => number, negative inside, to a triangle mesh.
import { MathUtils } from 'three';

import { getLength } from './math';
import { createMesh } from './mesh';
import type { Field, Mesh, Vector3 } from './types';

// A block of BLOCK_SIZE³ samples is filled with its centre value when that
// value is more than FAR_CELL_COUNT cells from the surface.
const BLOCK_SIZE = 4;
const FAR_CELL_COUNT = 9;

// Bit n of a corner index is the corner's offset along axis n.
const CORNERS = [0, 1, 2, 3, 4, 5, 6, 7];
const AXES = [0, 1, 2];

interface Grid {
  minimum: Vector3;
  cellSize: number;
  counts: number[];
  strides: number[];
}

const mapAxes = (getValue: (axis: number) => number): Vector3 => [
  getValue(0),
  getValue(1),
  getValue(2),
];
const getBit = (bits: number, index: number): number => (bits >> index) & 1;

function computeGradient(
  field: Field,
  [x, y, z]: Vector3,
  step: number,
): Vector3 {
  return [
    (field(x + step, y, z) - field(x - step, y, z)) / (2 * step),
    (field(x, y + step, z) - field(x, y - step, z)) / (2 * step),
    (field(x, y, z + step) - field(x, y, z - step)) / (2 * step),
  ];
}

function sampleField(
  field: Field,
  { minimum, cellSize, counts, strides }: Grid,
): Float32Array {
  const values = new Float32Array(counts[0] * counts[1] * counts[2]);
  const samplePoint = (i: number, j: number, k: number): number =>
    field(
      minimum[0] + i * cellSize,
      minimum[1] + j * cellSize,
      minimum[2] + k * cellSize,
    );

  function sampleBlock(startI: number, startJ: number, startK: number): void {
    const middle = (BLOCK_SIZE - 1) / 2;
    const centreValue = samplePoint(
      startI + middle,
      startJ + middle,
      startK + middle,
    );
    const isFar = Math.abs(centreValue) > cellSize * FAR_CELL_COUNT;
    const endI = Math.min(startI + BLOCK_SIZE, counts[0]);
    const endJ = Math.min(startJ + BLOCK_SIZE, counts[1]);
    const endK = Math.min(startK + BLOCK_SIZE, counts[2]);
    for (let k = startK; k < endK; k++) {
      for (let j = startJ; j < endJ; j++) {
        for (let i = startI; i < endI; i++) {
          values[i + j * strides[1] + k * strides[2]] = isFar
            ? centreValue
            : samplePoint(i, j, k);
        }
      }
    }
  }

  for (let k = 0; k < counts[2]; k += BLOCK_SIZE) {
    for (let j = 0; j < counts[1]; j += BLOCK_SIZE) {
      for (let i = 0; i < counts[0]; i += BLOCK_SIZE) {
        sampleBlock(i, j, k);
      }
    }
  }
  return values;
}

/** Mean of the zero crossings on the 12 edges of a cell, in cell units. */
function averageCrossings(cornerValues: number[]): number[] {
  const sum = [0, 0, 0];
  let crossingCount = 0;
  for (const corner of CORNERS) {
    for (const edgeAxis of AXES) {
      if (getBit(corner, edgeAxis)) {
        continue;
      }
      const startValue = cornerValues[corner];
      const endValue = cornerValues[corner | (1 << edgeAxis)];
      if (startValue < 0 === endValue < 0) {
        continue;
      }
      const fraction = startValue / (startValue - endValue);
      for (const axis of AXES) {
        sum[axis] += axis === edgeAxis ? fraction : getBit(corner, axis);
      }
      crossingCount++;
    }
  }
  return sum.map(value => value / crossingCount);
}

/** One Newton step towards field = 0, limited to half a cell. */
function projectOntoSurface(
  field: Field,
  point: Vector3,
  cellSize: number,
): Vector3 {
  const gradient = computeGradient(field, point, 0.001);
  const length = getLength(...gradient) || 1;
  const step =
    MathUtils.clamp(field(...point) / length, -cellSize / 2, cellSize / 2) /
    length;
  return mapAxes(axis => point[axis] - gradient[axis] * step);
}

/** Normals come from the field: triangle normals make reflections blotchy. */
function computeNormal(
  field: Field,
  point: Vector3,
  cellSize: number,
): number[] {
  const gradient = computeGradient(field, point, cellSize * 0.4);
  const length = getLength(...gradient) || 1;
  return gradient.map(value => value / length);
}

/**
 * Meshes field = 0 with surface nets: one vertex per cell that the surface
 * crosses, one quad per grid edge that it crosses. `minimum` and `maximum`
 * ([x, y, z]) bound the grid; all lengths are in metres.
 */
export function meshField(
  field: Field,
  minimum: Vector3,
  maximum: Vector3,
  cellSize: number,
): Mesh {
  const counts = AXES.map(
    axis => Math.ceil((maximum[axis] - minimum[axis]) / cellSize) + 1,
  );
  const strides = [1, counts[0], counts[0] * counts[1]];
  const values = sampleField(field, { minimum, cellSize, counts, strides });
  const cornerOffsets = CORNERS.map(corner =>
    AXES.reduce((sum, axis) => sum + getBit(corner, axis) * strides[axis], 0),
  );
  const vertexByCell = new Int32Array(values.length).fill(-1);
  const mesh = createMesh();

  function crossesSurface(cellIndex: number): boolean {
    const isInside = values[cellIndex] < 0;
    for (const offset of cornerOffsets) {
      if (values[cellIndex + offset] < 0 !== isInside) {
        return true;
      }
    }
    return false;
  }

  function addVertex(cell: Vector3, cellIndex: number): void {
    const crossing = averageCrossings(
      cornerOffsets.map(offset => values[cellIndex + offset]),
    );
    const estimate = mapAxes(
      axis => minimum[axis] + (cell[axis] + crossing[axis]) * cellSize,
    );
    const position = projectOntoSurface(field, estimate, cellSize);
    vertexByCell[cellIndex] = mesh.positions.length / 3;
    mesh.positions.push(...position);
    mesh.normals.push(...computeNormal(field, position, cellSize));
  }

  // Joins the four cells around each crossed edge at the cell's corner 0.
  function addQuads(cell: Vector3, cellIndex: number): void {
    const isInside = values[cellIndex] < 0;
    for (const axis of AXES) {
      const u = (axis + 1) % 3;
      const v = (axis + 2) % 3;
      if (cell[u] === 0 || cell[v] === 0) {
        continue;
      }
      if (values[cellIndex + strides[axis]] < 0 === isInside) {
        continue;
      }
      const a = vertexByCell[cellIndex];
      const b = vertexByCell[cellIndex - strides[u]];
      const c = vertexByCell[cellIndex - strides[u] - strides[v]];
      const d = vertexByCell[cellIndex - strides[v]];
      if (isInside) {
        mesh.indices.push(a, b, c, a, c, d);
      } else {
        mesh.indices.push(a, c, b, a, d, c);
      }
    }
  }

  for (let k = 0; k < counts[2] - 1; k++) {
    for (let j = 0; j < counts[1] - 1; j++) {
      for (let i = 0; i < counts[0] - 1; i++) {
        const cellIndex = i + j * strides[1] + k * strides[2];
        if (!crossesSurface(cellIndex)) {
          continue;
        }
        addVertex([i, j, k], cellIndex);
        addQuads([i, j, k], cellIndex);
      }
    }
  }
  return mesh;
}
