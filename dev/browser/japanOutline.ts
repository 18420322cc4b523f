import type { Feature } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

const JAPAN_ISO_CODE = '392';
const NEIGHBOUR_ISO_CODES = ['156', '158', '408', '410', '643'];

const topology = worldAtlas as unknown as Topology<{
  countries: GeometryCollection;
}>;

function selectCountries(isoCodes: string[]): Feature[] {
  return topology.objects.countries.geometries
    .filter(geometry => isoCodes.includes(String(geometry.id)))
    .map(geometry => feature(topology, geometry) as Feature);
}

export const japanFeatures = selectCountries([JAPAN_ISO_CODE]);
export const neighbourFeatures = selectCountries(NEIGHBOUR_ISO_CODES);
