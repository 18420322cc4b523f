// The catalogue data that describes a car's GLB to the viewer.
import type { ModelDefinition, SeatCamera } from '../../../viewer/src/protocol';
import type { Vector3 } from '../geometry/types';
import { BODY_COLOURS, INTERIOR_COLOURS } from './colours';
import type { BodyStyle, CarDesign, GradeDesign } from './types';

const DRIVER_CAMERA: SeatCamera = {
  position: [-0.22, 1.19, 0.37],
  target: [0.7, 0.96, 0.2],
};
const REAR_SEAT_CAMERA: SeatCamera = {
  position: [-0.92, 1.3, 0],
  target: [0.7, 0.95, 0.03],
};

export function getGradeNodeName(grade: GradeDesign): string {
  return `grade_${grade.slug}`;
}

/** Converts a camera from interior coordinates to the car's, in whole millimetres. */
export function convertInteriorCamera(
  style: BodyStyle,
  { position, target }: SeatCamera,
): SeatCamera {
  const [offsetX, offsetY] = style.interiorOffset;
  const convertPoint = ([x, y, z]: Vector3): Vector3 => [
    Number((x + offsetX).toFixed(3)),
    Number((y + offsetY).toFixed(3)),
    z,
  ];
  return { position: convertPoint(position), target: convertPoint(target) };
}

export function createModelDefinition({
  style,
  grades,
}: CarDesign): ModelDefinition {
  return {
    paintMaterialNames: ['paint'],
    upholsteryMaterialNames: ['upholstery'],
    optionalNodeNames: grades.map(getGradeNodeName),
    driverCamera: convertInteriorCamera(style, DRIVER_CAMERA),
    rearSeatCamera: convertInteriorCamera(style, REAR_SEAT_CAMERA),
  };
}

/** Returns the content of model.json, which the dev seed reads. */
export function serializeModelData(design: CarDesign): string {
  const { optionalNodeNames, ...definition } = createModelDefinition(design);
  const modelData = {
    ...definition,
    gradeNodeNames: Object.fromEntries(
      design.grades.map(grade => [grade.slug, [getGradeNodeName(grade)]]),
    ),
    bodyColours: BODY_COLOURS,
    interiorColours: INTERIOR_COLOURS,
  };
  return `${JSON.stringify(modelData, null, 2)}\n`;
}
