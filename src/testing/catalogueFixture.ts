import type { Schemas } from '../services/api';
import { mockApi } from './mockApi';

export function createText(en: string): Schemas['LocalizedText'] {
  return { en, ja: `${en}（ja）` };
}

const listing = { modelId: 'minamo', isActive: true, sortOrder: 0 };

const coreGrade: Schemas['Grade'] = {
  ...listing,
  id: 'core',
  environmentalTaxJpy: 0,
  weightTaxJpy: 0,
  name: createText('Core'),
  description: createText('The essentials'),
  basePriceJpy: 4_000_000,
  priceWithTaxJpy: 4_400_000,
  specs: {
    powertrain: 'battery',
    drivetrain: 'rear',
    seatCount: 5,
    lengthMm: 4700,
    widthMm: 1850,
    heightMm: 1440,
    rangeKm: 520,
    batteryCapacityKwh: 62,
    fuelEconomyKmPerLitre: null,
    engineDisplacementCc: null,
    powerKw: 180,
    torqueNm: 340,
    accelerationSec: 6.9,
    weightKg: 1780,
    cargoLitres: 480,
  },
  equipment: [{ category: 'safety', name: createText('Emergency braking') }],
  leadTime: { minWeeks: 6, maxWeeks: 8 },
  subsidyJpy: 650_000,
  viewerNodeNames: [],
};

const plusGrade: Schemas['Grade'] = {
  ...coreGrade,
  id: 'plus',
  name: createText('Plus'),
  basePriceJpy: 4_600_000,
  priceWithTaxJpy: 5_060_000,
  specs: { ...coreGrade.specs, rangeKm: 640 },
  equipment: [
    ...coreGrade.equipment,
    { category: 'safety', name: createText('Surround camera') },
  ],
};

function createColour(
  name: string,
  kind: 'body' | 'interior',
  hex: string,
  surchargeJpy = 0,
): Schemas['Colour'] {
  return {
    ...listing,
    id: name.toLowerCase(),
    kind,
    name: createText(name),
    hex,
    finish: 'solid',
    surchargeJpy,
    surchargeWithTaxJpy: surchargeJpy + surchargeJpy / 10,
  };
}

export const blueColour = createColour('Blue', 'body', '#1F3F9E', 55_000);
export const charcoalColour = createColour('Charcoal', 'interior', '#2B2D31');

export const minamoModel: Schemas['Model'] = {
  id: 'minamo',
  isActive: true,
  sortOrder: 0,
  name: createText('Minamo'),
  tagline: createText('Quiet and far-reaching'),
  description: createText('An electric sedan'),
  bodyType: 'sedan',
  heroImageKey: 'public/minamo-hero.webp',
  galleryImageKeys: ['public/minamo-1.webp'],
  viewer: null,
  exteriorImages: [
    {
      gradeId: 'core',
      colourId: 'blue',
      angle: 'front',
      imageKey: 'public/core-blue-front.webp',
    },
  ],
  interiorImages: [],
  startingPriceWithTaxJpy: 4_400_000,
  grades: [coreGrade, plusGrade],
  colours: [
    createColour('White', 'body', '#F4F4F2'),
    blueColour,
    charcoalColour,
  ],
  accessories: [
    {
      ...listing,
      id: 'floor-mats',
      name: createText('Floor mats'),
      description: createText('A set of four'),
      imageKey: null,
      priceJpy: 30_000,
      installFeeJpy: 5_000,
      totalWithTaxJpy: 38_500,
    },
  ],
};

const takaneModel: Schemas['Model'] = {
  ...minamoModel,
  id: 'takane',
  name: createText('Takane'),
  bodyType: 'crossover',
  startingPriceWithTaxJpy: 3_850_000,
  grades: [
    {
      ...coreGrade,
      id: 'takane-core',
      modelId: 'takane',
      basePriceJpy: 3_500_000,
      priceWithTaxJpy: 3_850_000,
      subsidyJpy: 0,
      specs: {
        ...coreGrade.specs,
        powertrain: 'hybrid',
        rangeKm: null,
        batteryCapacityKwh: null,
        fuelEconomyKmPerLitre: 22.4,
      },
    },
  ],
};

const catalogue: Schemas['Catalogue'] = {
  models: [minamoModel, takaneModel],
  priceTableVersion: 1,
  consumptionTaxPercent: 10,
};

export function mockCatalogue(
  overrides: Partial<Schemas['Catalogue']> = {},
): void {
  mockApi.onGet('/catalogue').reply(200, { ...catalogue, ...overrides });
}
