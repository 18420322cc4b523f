// Assembles a design into a GLB. The file stores the right half of each
// symmetric part once, and a node with a negative scale draws the left half.
import { encodeGlb, type SceneNode } from '../export/glb';
import { bakeGroundShadow } from '../export/groundShadow';
import { bakeOcclusion, createVisibilitySampler } from '../export/occlusion';
import { PartCollector, translateParts, type Part } from '../export/parts';
import { mirrorMesh } from '../geometry/mesh';
import { addBody } from './body/body';
import { Shell } from './body/shell';
import { createSurface } from './body/surface';
import { buildInterior } from './interior/interior';
import { createCarMaterials, isCarMaterial } from './materials';
import { getGradeNodeName } from './modelData';
import type { BodyContext, CarDesign, GradeDesign, TrimSlot } from './types';
import { buildCalipers } from './wheels/calipers';
import { buildWheel, createWheelNodes, getWheelCentres } from './wheels/wheel';

/** The ground shadow extends this far beyond the car, and stays in the frame. */
const SHADOW_MARGIN = 0.62;

function createSymmetricNodes(name: string, parts: Part[]): SceneNode[] {
  return [
    { name: `${name}_right`, parts },
    { name: `${name}_left`, parts, scale: [1, 1, -1] },
  ];
}

function buildBodyParts(
  design: CarDesign,
): Record<'halfParts' | 'slotParts' | 'unmirroredParts', Part[]> {
  const { style } = design;
  const surface = createSurface(design);
  const context: BodyContext = {
    style,
    surface,
    shell: new Shell(style, surface),
    parts: new PartCollector(),
    unmirroredParts: new PartCollector(),
  };
  addBody(design, context);
  const exteriorParts = context.parts.mergeParts();
  const interior = buildInterior(style, surface);
  return {
    halfParts: [
      ...exteriorParts.filter(part => isCarMaterial(part.material)),
      ...interior.halfParts,
    ],
    slotParts: exteriorParts.filter(part => !isCarMaterial(part.material)),
    unmirroredParts: [
      ...context.unmirroredParts.mergeParts(),
      ...interior.unmirroredParts,
    ],
  };
}

function selectTrim(slotParts: Part[], grade: GradeDesign): Part[] {
  return slotParts.flatMap(({ material: slot, mesh }) => {
    const material = grade.trim[slot as TrimSlot];
    return material ? [{ material, mesh }] : [];
  });
}

export async function buildCar(design: CarDesign): Promise<Uint8Array> {
  const { style, grades } = design;
  const materials = await createCarMaterials(design);
  const { halfParts, slotParts, unmirroredParts } = buildBodyParts(design);
  const wheelCentres = getWheelCentres(style);

  // The first grade stands for all of them as an occluder.
  const occludingWheel = buildWheel(style, grades[0].wheel);
  const rightOccluders = [
    ...halfParts,
    ...selectTrim(slotParts, grades[0]),
    ...Object.values(wheelCentres).flatMap(centre =>
      translateParts(occludingWheel, centre),
    ),
  ];
  const leftOccluders = rightOccluders.map(part => ({
    ...part,
    mesh: mirrorMesh(part.mesh),
  }));
  // Unmirrored parts must not shade the half parts: the shade would be mirrored.
  const symmetricOccluders = [...rightOccluders, ...leftOccluders];
  const sampleVisibility = createVisibilitySampler(
    symmetricOccluders,
    materials,
  );
  const sampleUnmirroredVisibility = createVisibilitySampler(
    [...symmetricOccluders, ...unmirroredParts],
    materials,
  );

  function createGradeNode(grade: GradeDesign): SceneNode {
    const wheel = buildWheel(style, grade.wheel);
    const sampleWheelVisibility = createVisibilitySampler(
      [
        ...halfParts.filter(part => part.material === 'cavity'),
        ...translateParts(wheel, wheelCentres.front),
      ],
      materials,
    );
    const trim = [
      ...selectTrim(slotParts, grade),
      buildCalipers(style, grade.wheel),
    ];
    return {
      name: getGradeNodeName(grade),
      children: [
        ...createSymmetricNodes(`trim_${grade.slug}`, trim),
        ...createWheelNodes(
          style,
          grade.slug,
          bakeOcclusion(
            wheel,
            materials,
            sampleWheelVisibility,
            wheelCentres.front,
          ),
        ),
      ],
    };
  }

  const shadow = await bakeGroundShadow(sampleVisibility, {
    length: style.frontX - style.rearX + 2 * SHADOW_MARGIN,
    width: 2 * (style.halfWidth + SHADOW_MARGIN),
    rayRange: 1.3,
  });
  return encodeGlb(
    [
      ...createSymmetricNodes(
        'body',
        bakeOcclusion(halfParts, materials, sampleVisibility),
      ),
      {
        name: 'body_unmirrored',
        parts: bakeOcclusion(
          unmirroredParts,
          materials,
          sampleUnmirroredVisibility,
        ),
      },
      ...grades.map(createGradeNode),
      shadow.node,
    ],
    { ...materials, ...shadow.materials },
  );
}
