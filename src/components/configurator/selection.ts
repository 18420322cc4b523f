import {
  isInteriorView,
  type ModelDefinition,
  type Selection,
  type View,
} from '../../../viewer/src/protocol';
import type { Schemas } from '../../services/api';
import type { CarConfiguration } from '../../utils/carConfiguration';

type Model = Schemas['Model'];
type Colour = Schemas['Colour'];

export interface CarSelection {
  model: Model;
  grade: Schemas['Grade'];
  bodyColour: Colour;
  interiorColour: Colour;
}

export function listColours(model: Model, kind: Colour['kind']): Colour[] {
  return model.colours.filter(colour => colour.kind === kind);
}

/** A missing or withdrawn colour becomes the first one with the least surcharge. */
function resolveColour(colours: Colour[], id?: string): Colour | undefined {
  const leastJpy = Math.min(...colours.map(colour => colour.surchargeJpy));
  return (
    colours.find(colour => colour.id === id) ??
    colours.find(colour => colour.surchargeJpy === leastJpy)
  );
}

/** Returns null if `model` lacks a grade or a colour, and so cannot be built. */
export function resolveSelection(
  model: Model,
  { gradeId, bodyColourId, interiorColourId }: Partial<CarConfiguration>,
): CarSelection | null {
  const grade =
    model.grades.find(({ id }) => id === gradeId) ?? model.grades[0];
  const bodyColour = resolveColour(listColours(model, 'body'), bodyColourId);
  const interiorColour = resolveColour(
    listColours(model, 'interior'),
    interiorColourId,
  );
  return grade && bodyColour && interiorColour
    ? { model, grade, bodyColour, interiorColour }
    : null;
}

export function getConfiguration(selection: CarSelection): CarConfiguration {
  return {
    gradeId: selection.grade.id,
    bodyColourId: selection.bodyColour.id,
    interiorColourId: selection.interiorColour.id,
  };
}

/** The tax is rounded down once, on the sum, as in a quote. */
export function calculateVehiclePrice(
  { grade, bodyColour, interiorColour }: CarSelection,
  taxPercent: number,
): { beforeTaxJpy: number; withTaxJpy: number } {
  const beforeTaxJpy =
    grade.basePriceJpy + bodyColour.surchargeJpy + interiorColour.surchargeJpy;
  const taxJpy = Math.floor((beforeTaxJpy * taxPercent) / 100);
  return { beforeTaxJpy, withTaxJpy: beforeTaxJpy + taxJpy };
}

/** The 2D set has an image of the seats instead of the view from the rear seat. */
export function getStillName(view: View): Exclude<View, 'rearSeat'> | 'seats' {
  return view === 'rearSeat' ? 'seats' : view;
}

/** Prefers the selected grade. An image in another colour is never used. */
export function findStillKey(
  { model, grade, bodyColour, interiorColour }: CarSelection,
  view: View,
): string | undefined {
  if (isInteriorView(view)) {
    return model.interiorImages.find(
      image =>
        image.colourId === interiorColour.id &&
        image.view === getStillName(view),
    )?.imageKey;
  }
  const images = model.exteriorImages.filter(
    image => image.colourId === bodyColour.id && image.angle === view,
  );
  return (images.find(image => image.gradeId === grade.id) ?? images[0])
    ?.imageKey;
}

export function getViewerModel(
  { grades }: Model,
  { glbKey: _glbKey, ...viewer }: NonNullable<Model['viewer']>,
): ModelDefinition {
  return {
    ...viewer,
    optionalNodeNames: grades.flatMap(grade => grade.viewerNodeNames),
  };
}

export function getViewerSelection({
  grade,
  bodyColour,
  interiorColour,
}: CarSelection): Selection {
  return {
    gradeNodeNames: grade.viewerNodeNames,
    bodyColour: { hex: bodyColour.hex, finish: bodyColour.finish },
    interiorColour: { hex: interiorColour.hex },
  };
}
