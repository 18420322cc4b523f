// Small devices. Each faces +z.
import { clipBand, clipMesh, splitMesh } from '../geometry/clipping';
import { createEmblemOutline } from '../cars/body/badges';
import {
  createStrokeDistance,
  getRectangleDistance,
} from '../geometry/distance';
import { getLength, getPeriodicOffset } from '../geometry/math';
import { offsetMesh, translateMesh } from '../geometry/mesh';
import { buildLathe, buildRoundedBox, buildTube } from '../geometry/primitives';
import { subdivideMesh } from '../geometry/resolution';
import type { Mesh, Outline, Vector2 } from '../geometry/types';
import type { ACCESSORY_MATERIALS, AccessoryParts } from './materials';

type MaterialName = keyof typeof ACCESSORY_MATERIALS;

const { abs, max } = Math;
const CELL_SIZE = 0.001;
const FINE_TOLERANCE = { maxError: 0.00003, normalWeight: 0.02 };

/** Prints `outline`, in (x, y), on the front of `housing`. */
function addMarking(
  parts: AccessoryParts,
  material: MaterialName,
  housing: Mesh,
  outline: Outline,
): void {
  const patch = clipMesh(housing, (x, y, z) => max(outline(x, y) - 0.002, -z));
  const marking = clipMesh(subdivideMesh(patch), (x, y) => outline(x, y));
  parts.addPart(material, offsetMesh(marking, 0.0002), FINE_TOLERANCE);
}

export function addDashCamera(parts: AccessoryParts): void {
  const housing = buildRoundedBox([0.046, 0.026, 0.015], 0.009, CELL_SIZE);
  const [face, back] = splitMesh(housing, (_x, _y, z) => 0.011 - z);
  parts.addPart('gloss_black', face, FINE_TOLERANCE);
  parts.addPart('plastic', back, FINE_TOLERANCE);
  parts.addPart(
    'aluminium',
    offsetMesh(
      clipBand(housing, (_x, _y, z) => z - 0.0105, 0.002),
      0.0003,
    ),
    FINE_TOLERANCE,
  );
  const getEmblemDistance = createEmblemOutline(0.002, 0.013);
  addMarking(parts, 'white_plastic', face, (x, y) =>
    getEmblemDistance(abs(x + 0.025), y),
  );
  addMarking(
    parts,
    'status_light',
    face,
    (x, y) => getLength(x + 0.025, y + 0.013) - 0.0012,
  );

  const lensProfiles: [MaterialName, Vector2[]][] = [
    [
      'plastic',
      [
        [0.02, 0],
        [0.02, 0.009],
        [0.0195, 0.01],
      ],
    ],
    [
      'brand_blue',
      [
        [0.0195, 0.01],
        [0.0195, 0.0115],
      ],
    ],
    [
      'aluminium',
      [
        [0.0195, 0.0115],
        [0.019, 0.014],
        [0.0175, 0.015],
        [0.016, 0.014],
      ],
    ],
    [
      'cavity',
      [
        [0.016, 0.014],
        [0.011, 0.011],
      ],
    ],
    [
      'lens',
      [
        [0.011, 0.011],
        [0.009, 0.0138],
        [0.005, 0.016],
        [0, 0.0168],
      ],
    ],
  ];
  for (const [material, profile] of lensProfiles) {
    parts.addExactPart(
      material,
      translateMesh(buildLathe(profile, 64), [0.016, 0, 0.014]),
    );
  }

  // The stem and the pad that sticks to the windscreen.
  parts.addExactPart(
    'aluminium',
    buildTube(
      [
        [0, 0.024, 0],
        [0, 0.043, 0],
      ],
      0.005,
      1,
      24,
    ),
  );
  parts.addPart(
    'plastic',
    translateMesh(
      buildRoundedBox([0.022, 0.003, 0.015], 0.003, CELL_SIZE),
      [0, 0.045, 0],
    ),
    FINE_TOLERANCE,
  );
}

/** The letters ETC as polylines of [x, y], in units of their height. */
const ETC_LETTERS: Vector2[][] = [
  [
    [0.7, 1],
    [0, 1],
    [0, 0.5],
    [0.6, 0.5],
    [0, 0.5],
    [0, 0],
    [0.7, 0],
  ],
  [
    [1.05, 1],
    [1.85, 1],
    [1.45, 1],
    [1.45, 0],
  ],
  [
    [2.9, 1],
    [2.4, 1],
    [2.2, 0.8],
    [2.2, 0.2],
    [2.4, 0],
    [2.9, 0],
  ],
];

/** A toll transponder with its card partly inserted. */
export function addEtcUnit(parts: AccessoryParts): void {
  const housing = buildRoundedBox([0.036, 0.012, 0.05], 0.004, CELL_SIZE);
  const [face, back] = splitMesh(housing, (_x, _y, z) => 0.041 - z);
  parts.addPart('gloss_black', face, FINE_TOLERANCE);
  parts.addPart('aluminium', back, FINE_TOLERANCE);
  addMarking(parts, 'cavity', face, (x, y) =>
    getRectangleDistance(x, y + 0.004, 0.029, 0.0014, 0.001),
  );
  addMarking(parts, 'status_light', face, (x, y) =>
    getRectangleDistance(x + 0.022, y - 0.004, 0.005, 0.0009, 0.0009),
  );
  addMarking(
    parts,
    'white_plastic',
    face,
    (x, y) => getLength(abs(x - 0.02) - 0.004, y - 0.004) - 0.002,
  );

  const top = subdivideMesh(clipMesh(back, (_x, y) => 0.0115 - y));
  const speakerHoles = clipMesh(top, (x, _y, z) =>
    max(
      getLength(getPeriodicOffset(x, 0.004), getPeriodicOffset(z, 0.004)) -
        0.001,
      max(abs(x) - 0.022, abs(z + 0.028) - 0.01),
    ),
  );
  const letters = ETC_LETTERS.map(points =>
    createStrokeDistance(
      points.map(([u, v]) => [0.011 * (u - 1.45), 0.011 * v]),
      0.0022,
    ),
  );
  const label = clipMesh(top, (x, _y, z) =>
    Math.min(...letters.map(getDistance => getDistance(x, 0.02 - z))),
  );
  parts.addPart('cavity', offsetMesh(speakerHoles, 0.0002), FINE_TOLERANCE);
  parts.addPart('plastic', offsetMesh(label, 0.0002), FINE_TOLERANCE);

  const card = buildRoundedBox([0.027, 0.0008, 0.02], 0.0008, 0.0005);
  parts.addPart(
    'brand_blue',
    translateMesh(card, [0, -0.004, 0.058]),
    FINE_TOLERANCE,
  );
}
