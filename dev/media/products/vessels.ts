import { translateMesh } from '../geometry/mesh';
import { buildTube } from '../geometry/primitives';
import type { Vector3 } from '../geometry/types';
import type { MaterialName, ProductParts } from './materials';
import {
  buildBox,
  buildCylinder,
  buildVessel,
  buildWrappedLogo,
} from './shapes';

export function addTumbler(parts: ProductParts): void {
  const getRadius = (y: number): number => 0.033 + 0.07 * y;
  parts.addExactPart(
    'steel',
    buildVessel(
      [
        [0, 0],
        [0.0328, 0],
        [getRadius(0.012), 0.012],
      ],
      0.005,
    ),
  );
  parts.addExactPart(
    'lapis_satin',
    buildVessel([
      [getRadius(0.012), 0.012],
      [getRadius(0.148), 0.148],
    ]),
  );
  parts.addExactPart(
    'steel',
    buildVessel(
      [
        [getRadius(0.148), 0.148],
        [getRadius(0.16), 0.16],
        [0.04, 0.16],
      ],
      0.001,
    ),
  );
  parts.addExactPart(
    'rubber',
    buildVessel([
      [0.0432, 0.16],
      [0.0428, 0.171],
      [0.038, 0.171],
      [0.036, 0.164],
      [0, 0.164],
    ]),
  );
  parts.addPart(
    'rubber',
    buildBox([0, 0.166, 0.014], [0.009, 0.003, 0.018], 0.0028),
  );
  parts.addExactPart('light_logo', buildWrappedLogo(0.058, 0.098, getRadius));
}

export function addMug(parts: ProductParts): void {
  const radius = 0.043;
  parts.addExactPart(
    'ceramic',
    buildVessel(
      [
        [0, 0],
        [radius, 0],
        [radius, 0.092],
      ],
      0.016,
    ),
  );
  parts.addExactPart(
    'ceramic',
    buildVessel([
      [radius, 0.092],
      [radius, 0.095],
      [0.039, 0.095],
      [0.039, 0.092],
    ]),
  );
  parts.addExactPart(
    'lapis_gloss',
    buildVessel(
      [
        [0.039, 0.092],
        [0.039, 0.006],
        [0, 0.006],
      ],
      0.014,
    ),
  );
  const handlePath: Vector3[] = [
    [0.042, 0.075, 0],
    [0.058, 0.078, 0],
    [0.072, 0.068, 0],
    [0.075, 0.05, 0],
    [0.064, 0.03, 0],
    [0.042, 0.022, 0],
  ];
  parts.addExactPart('ceramic', buildTube(handlePath, 0.0054, 80, 24));
  parts.addExactPart(
    'dark_logo',
    buildWrappedLogo(0.06, 0.052, () => radius),
  );
}

function addBottle(
  parts: ProductParts,
  material: MaterialName,
  height: number,
  position: Vector3,
): void {
  const radius = 0.029;
  const logo = material === 'ceramic' ? 'dark_logo' : 'light_logo';
  const meshes = [
    [
      material,
      buildVessel(
        [
          [0, 0],
          [radius, 0],
          [radius, height],
          [0.011, height + 0.008],
          [0.011, height + 0.016],
        ],
        0.012,
      ),
    ],
    ['steel', buildCylinder(0.0145, height + 0.011, height + 0.03)],
    ['rubber', buildCylinder(0.009, height + 0.03, height + 0.046)],
    [logo, buildWrappedLogo(0.046, 0.62 * height, () => radius)],
  ] as const;
  for (const [name, mesh] of meshes) {
    parts.addExactPart(name, translateMesh(mesh, position));
  }
}

export function addCareKit(parts: ProductParts): void {
  addBottle(parts, 'lapis_satin', 0.165, [-0.068, 0, 0]);
  addBottle(parts, 'ceramic', 0.14, [0, 0, -0.008]);
  addBottle(parts, 'rubber', 0.115, [0.068, 0, 0]);
  const clothMaterials = [
    'grey_fabric',
    'grey_fabric',
    'canvas',
    'canvas',
  ] as const;
  clothMaterials.forEach((material, index) => {
    const centre: Vector3 = [
      0.042 + 0.001 * index,
      0.004 + 0.0075 * index,
      0.095,
    ];
    parts.addExactPart(material, buildBox(centre, [0.06, 0.004, 0.045], 0.004));
  });
  const tinPosition: Vector3 = [-0.068, 0, 0.095];
  parts.addExactPart(
    'steel',
    translateMesh(buildCylinder(0.037, 0, 0.02), tinPosition),
  );
  parts.addExactPart(
    'lapis_satin',
    translateMesh(buildCylinder(0.0382, 0.019, 0.033), tinPosition),
  );
}
