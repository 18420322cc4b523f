import type { Schemas } from '../services/api';
import type { CarConfiguration } from './carConfiguration';

type Model = Schemas['Model'];

export interface ModelGrade {
  model: Model;
  grade: Schemas['Grade'];
}

export function listGrades(models: readonly Model[]): ModelGrade[] {
  return models.flatMap(model => model.grades.map(grade => ({ model, grade })));
}

/** The front view of the grade in that colour, else any view of it, else the model's hero image. */
export function findExteriorImageKey(
  model: Model,
  gradeId: string,
  colourId: string | undefined,
): string | null {
  const images = model.exteriorImages.filter(
    image => image.gradeId === gradeId && image.colourId === colourId,
  );
  const image = images.find(({ angle }) => angle === 'front') ?? images[0];
  return image?.imageKey ?? model.heroImageKey;
}

export function listGalleryImageKeys({
  heroImageKey,
  galleryImageKeys,
}: Model): string[] {
  return heroImageKey ? [heroImageKey, ...galleryImageKeys] : galleryImageKeys;
}

export interface Build {
  car: Schemas['CarDescription'];
  accessories: Schemas['Accessory'][];
  /** The grade and both colours, with consumption tax. */
  priceWithTaxJpy: number;
}

/** Describes `configuration`, or returns `null` if its grade or a colour is not offered. */
export function findBuild(
  models: readonly Model[],
  configuration: CarConfiguration,
): Build | null {
  const match = listGrades(models).find(
    ({ grade }) => grade.id === configuration.gradeId,
  );
  const bodyColour = match?.model.colours.find(
    ({ id }) => id === configuration.bodyColourId,
  );
  const interiorColour = match?.model.colours.find(
    ({ id }) => id === configuration.interiorColourId,
  );
  if (!match || !bodyColour || !interiorColour) {
    return null;
  }
  const { model, grade } = match;
  return {
    car: {
      modelId: model.id,
      modelName: model.name,
      gradeId: grade.id,
      gradeName: grade.name,
      bodyColour,
      interiorColour,
      imageKey: findExteriorImageKey(model, grade.id, bodyColour.id),
      leadTime: grade.leadTime,
      subsidyJpy: grade.subsidyJpy,
    },
    accessories: model.accessories,
    priceWithTaxJpy:
      grade.priceWithTaxJpy +
      bodyColour.surchargeWithTaxJpy +
      interiorColour.surchargeWithTaxJpy,
  };
}

/** A shared link may name accessories that have since been withdrawn, or name one twice. */
export function omitUnofferedAccessories(
  configuration: CarConfiguration,
  build: Build | null,
): CarConfiguration {
  const offeredIds = build?.accessories.map(({ id }) => id) ?? [];
  return {
    ...configuration,
    accessoryIds: offeredIds.filter(id =>
      configuration.accessoryIds?.includes(id),
    ),
  };
}
