import { clipBand, splitMesh } from './clipping';
import { createPolygonDistance, createStrokeDistance } from './distance';
import { createSequence, getLength } from './math';
import { getVector, rotateMesh } from './mesh';
import { createSpline } from './spline';
import { meshField } from './surfaceNets';
import type { Mesh } from './types';

const UNIT_SQUARE: Mesh = {
  positions: [0, 0, 0, 1, 0, 0, 1, 1, 0, 0, 1, 0],
  normals: [0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 1],
  indices: [0, 1, 2, 0, 2, 3],
};

function listVertices({ positions }: Mesh) {
  return createSequence(positions.length / 3, index =>
    getVector(positions, index),
  );
}

function measureRangeX(mesh: Mesh) {
  const xs = listVertices(mesh).map(([x]) => Number(x.toFixed(4)));
  return [Math.min(...xs), Math.max(...xs)];
}

function meshSphere() {
  return meshField(
    (x, y, z) => getLength(x, y, z) - 0.5,
    [-0.6, -0.6, -0.6],
    [0.6, 0.6, 0.6],
    0.05,
  );
}

test('meshField puts every vertex on the zero set', () => {
  const radii = listVertices(meshSphere()).map(vertex => getLength(...vertex));

  expect(Math.min(...radii)).toBeCloseTo(0.5, 4);
  expect(Math.max(...radii)).toBeCloseTo(0.5, 4);
});

test('splitMesh returns the inside and the outside of the region', () => {
  const parts = splitMesh(UNIT_SQUARE, x => x - 0.25);

  expect(parts.map(measureRangeX)).toEqual([
    [0, 0.25],
    [0.25, 1],
  ]);
});

test('clipBand keeps a band that is narrower than a triangle', () => {
  const band = clipBand(meshSphere(), x => x - 0.11, 0.004);

  expect(measureRangeX(band)).toEqual([0.108, 0.112]);
});

test('rotateMesh about y turns +x towards -z', () => {
  const [, vertex] = listVertices(rotateMesh(UNIT_SQUARE, Math.PI / 2, 'y'));

  expect(vertex).toEqual([expect.closeTo(0), 0, -1]);
});

test('createSpline interpolates points given in any order', () => {
  const getY = createSpline([
    [2, 1],
    [0, 0],
    [1, 3],
  ]);

  expect([0, 1, 2].map(getY)).toEqual([0, 3, 1]);
});

test('createPolygonDistance is negative inside and positive outside', () => {
  const getDistance = createPolygonDistance(
    [
      [0, 0],
      [4, 0],
      [4, 4],
      [0, 4],
    ],
    0.01,
  );

  expect([getDistance(2, 1), getDistance(2, -3)]).toEqual([-1, 3]);
});

test('createStrokeDistance measures to the round end beyond the last point', () => {
  const getDistance = createStrokeDistance(
    [
      [0, 0],
      [1, 0],
    ],
    2,
  );

  expect(getDistance(4, 4)).toBe(4);
});
