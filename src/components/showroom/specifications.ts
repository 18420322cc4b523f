import type { TFunction } from 'i18next';

import { formatNumber } from '../../i18n';
import type { Schemas } from '../../services/api';
import type { IconName } from '../ui';

type Specs = Schemas['Grade']['specs'];

const MEASUREMENTS = {
  rangeKm: { icon: 'navigate-outline', unit: 'km' },
  fuelEconomyKmPerLitre: { icon: 'leaf-outline', unit: 'km/L' },
  batteryCapacityKwh: { icon: 'battery-charging-outline', unit: 'kWh' },
  engineDisplacementCc: { icon: 'cog-outline', unit: 'cc' },
  accelerationSec: { icon: 'stopwatch-outline', unit: 'seconds' },
  powerKw: { icon: 'speedometer-outline', unit: 'kW' },
  torqueNm: { icon: 'sync-outline', unit: 'N·m' },
  seatCount: { icon: 'people-outline', unit: 'seats' },
  cargoLitres: { icon: 'briefcase-outline', unit: 'L' },
  lengthMm: { icon: 'resize-outline', unit: 'mm' },
  widthMm: { icon: 'swap-horizontal-outline', unit: 'mm' },
  heightMm: { icon: 'swap-vertical-outline', unit: 'mm' },
  weightKg: { icon: 'scale-outline', unit: 'kg' },
} as const satisfies Partial<
  Record<keyof Specs, { icon: IconName; unit: string }>
>;

type MeasurementName = keyof typeof MEASUREMENTS;

export interface Specification {
  icon: IconName;
  label: string;
  /** `null` when it does not apply to the grade, such as a hybrid's range. */
  value: string | null;
}

function getUnit(name: MeasurementName, t: TFunction): string {
  const { unit } = MEASUREMENTS[name];
  return unit === 'seconds' || unit === 'seats'
    ? t(`showroom.units.${unit}`)
    : unit;
}

/** Every specification, in the same order for every grade. */
export function listSpecifications(
  specs: Specs,
  t: TFunction,
): Specification[] {
  const measurements = (Object.keys(MEASUREMENTS) as MeasurementName[]).map(
    name => {
      const amount = specs[name];
      return {
        icon: MEASUREMENTS[name].icon,
        label: t(`showroom.specs.${name}`),
        value:
          amount === null
            ? null
            : `${formatNumber(amount)} ${getUnit(name, t)}`,
      };
    },
  );
  return [
    {
      icon: 'flash-outline',
      label: t('showroom.specs.powertrain'),
      value: t(`showroom.powertrains.${specs.powertrain}`),
    },
    {
      icon: 'git-network-outline',
      label: t('showroom.specs.drivetrain'),
      value: t(`showroom.drivetrains.${specs.drivetrain}`),
    },
    ...measurements,
  ];
}

const KEY_FIGURE_COUNT = 3;

const KEY_FIGURES = [
  { name: 'rangeKm', selectBest: Math.max },
  { name: 'fuelEconomyKmPerLitre', selectBest: Math.max },
  { name: 'accelerationSec', selectBest: Math.min },
  { name: 'seatCount', selectBest: Math.max },
  { name: 'cargoLitres', selectBest: Math.max },
] as const;

export interface KeyFigure {
  label: string;
  amount: string;
  unit: string;
}

/** A model's headline figures: the best of each among its grades. */
export function listKeyFigures(
  { grades }: Schemas['Model'],
  t: TFunction,
): KeyFigure[] {
  return KEY_FIGURES.flatMap(({ name, selectBest }) => {
    const amounts = grades
      .map(grade => grade.specs[name])
      .filter(amount => amount !== null);
    return amounts.length === 0
      ? []
      : {
          label: t(`showroom.keyFigures.${name}`),
          amount: formatNumber(selectBest(...amounts)),
          unit: getUnit(name, t),
        };
  }).slice(0, KEY_FIGURE_COUNT);
}
