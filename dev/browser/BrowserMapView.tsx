import { geoMercator, geoPath, type GeoProjection } from 'd3-geo';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { Coordinate, MapViewProps } from '../../src/platform/types';
import { japanFeatures, neighbourFeatures } from './japanOutline';

const PADDING = 16;
const PIN_PATH = 'M0 0C-3-7-10-11-10-19a10 10 0 1 1 20 0C10-11 3-7 0 0Z';
// South-west Kyushu to north-east Hokkaido, as [longitude, latitude].
const MAIN_ISLAND_BOUNDS = [
  [129.4, 31],
  [145.8, 45.6],
];
const PALETTES = {
  light: {
    sea: '#D5E5F5',
    land: '#FBFCF8',
    abroad: '#E9EFF3',
    coast: '#A9BED4',
  },
  dark: {
    sea: '#111C30',
    land: '#334155',
    abroad: '#1B273B',
    coast: '#52637D',
  },
};

function projectToTransform(
  projection: GeoProjection,
  { lat, lng }: Coordinate,
): string {
  return `translate(${projection([lng, lat])?.join(' ')})`;
}

/** An outline of Japan from Natural Earth data, without tiles, panning or zoom. */
export function BrowserMapView({
  accessibilityLabel,
  colorScheme,
  markerColor,
  markers,
  selectedMarkerId,
  userCoordinate,
  onMarkerPress,
  onMapPress,
  onTileError,
  style,
}: MapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 390, height: 260 });
  const palette = PALETTES[colorScheme];

  // A phone's map cannot load its tiles when it opens offline.
  const reportTileError = useEffectEvent(() => onTileError?.());
  useEffect(() => {
    if (!navigator.onLine) {
      reportTileError();
    }
  }, []);

  const { projection, japanPath, neighbourPath } = useMemo(() => {
    const mercator = geoMercator()
      .rotate([-137, 0])
      .fitExtent(
        [
          [PADDING, PADDING],
          [width - PADDING, height - PADDING],
        ],
        { type: 'MultiPoint', coordinates: MAIN_ISLAND_BOUNDS },
      );
    const toPath = geoPath(mercator);
    return {
      projection: mercator,
      japanPath: japanFeatures.map(toPath).join(''),
      neighbourPath: neighbourFeatures.map(toPath).join(''),
    };
  }, [width, height]);

  function handleMapClick(event: MouseEvent<SVGSVGElement>): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const point = projection.invert?.([
      event.clientX - left,
      event.clientY - top,
    ]);
    if (point) {
      onMapPress?.({ lat: point[1], lng: point[0] });
    }
  }

  return (
    <View
      style={[{ backgroundColor: palette.sea, overflow: 'hidden' }, style]}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
    >
      <svg
        role="group"
        aria-label={accessibilityLabel}
        width={width}
        height={height}
        style={{ position: 'absolute' }}
        onClick={handleMapClick}
      >
        <path d={neighbourPath} fill={palette.abroad} />
        <path
          d={japanPath}
          fill={palette.land}
          stroke={palette.coast}
          strokeWidth={0.75}
        />
        {userCoordinate && (
          <g
            transform={projectToTransform(projection, userCoordinate)}
            fill="#0A84FF"
          >
            <circle r={12} opacity={0.2} />
            <circle r={5} stroke="#FFFFFF" strokeWidth={2} />
          </g>
        )}
        {markers.map(({ id, coordinate, title }) => (
          <g
            key={id}
            role="button"
            aria-label={title}
            aria-pressed={id === selectedMarkerId}
            transform={`${projectToTransform(projection, coordinate)} scale(${id === selectedMarkerId ? 1.25 : 0.8})`}
            cursor="pointer"
            onClick={event => {
              event.stopPropagation();
              onMarkerPress?.(id);
            }}
          >
            <path
              d={PIN_PATH}
              fill={markerColor}
              stroke="#FFFFFF"
              strokeWidth={1.5}
            />
            <circle cy={-19} r={3.5} fill="#FFFFFF" />
          </g>
        ))}
      </svg>
    </View>
  );
}
