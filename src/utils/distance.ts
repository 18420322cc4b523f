import { formatNumber } from '../i18n/format';
import type { Coordinate } from '../platform/types';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm < 10 ? distanceKm.toFixed(1) : formatNumber(Math.round(distanceKm))} km`;
}
