import type { Schemas } from '../services/api';
import { blueColour, charcoalColour, createText } from './catalogueFixture';

export const configuration = {
  gradeId: 'core',
  bodyColourId: 'blue',
  interiorColourId: 'charcoal',
};

function createLine(
  label: string,
  kind: Schemas['QuoteLine']['kind'],
  amountJpy: number,
): Schemas['QuoteLine'] {
  return {
    key: label,
    kind,
    label: createText(label),
    amountJpy,
    isTaxable: kind !== 'tax' && kind !== 'insurance',
  };
}

/** A valid quote for a blue Minamo Core, delivered to 100-0001, for ¥4,539,690. */
export function createQuote(
  overrides: Partial<Schemas['Quote']> = {},
): Schemas['Quote'] {
  return {
    id: 'quote-1',
    ...configuration,
    accessoryIds: [],
    deliveryPostcode: '1000001',
    deliveryPrefecture: '東京都',
    car: {
      modelId: 'minamo',
      gradeId: 'core',
      modelName: createText('Minamo'),
      gradeName: createText('Core'),
      bodyColour: blueColour,
      interiorColour: charcoalColour,
      imageKey: 'public/core-blue-front.webp',
      leadTime: { minWeeks: 6, maxWeeks: 8 },
      subsidyJpy: 650_000,
    },
    lines: [
      createLine('Minamo Core', 'vehicle', 4_000_000),
      createLine('Blue paint', 'option', 55_000),
      createLine('Transport', 'transport', 50_000),
      createLine('Consumption tax', 'tax', 410_500),
      createLine('Weight tax', 'tax', 0),
      createLine('Compulsory insurance', 'insurance', 24_190),
    ],
    totalJpy: 4_539_690,
    priceTableVersion: 1,
    status: 'valid',
    orderId: null,
    priceUpdate: null,
    unavailableItems: [],
    isDeliverable: true,
    createdAt: '2027-01-10T03:00:00Z',
    expiresAt: '2027-02-09T03:00:00Z',
    ...overrides,
  };
}
