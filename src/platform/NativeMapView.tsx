import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';

import type { MapViewProps } from './types';

const JAPAN_REGION = {
  latitude: 38,
  longitude: 137.5,
  latitudeDelta: 16,
  longitudeDelta: 16,
};
const STREET_ZOOM = 14;
const TILE_TIMEOUT_MS = 15_000;
const UNSELECTED_MARKER_OPACITY = 0.6;

export function NativeMapView({
  accessibilityLabel,
  colorScheme,
  markerColor,
  markers,
  selectedMarkerId,
  userCoordinate,
  zoomCoordinate,
  onMarkerPress,
  onMapPress,
  onTileError,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  const { lat, lng } =
    markers.find(marker => marker.id === selectedMarkerId)?.coordinate ?? {};
  const { lat: zoomLat, lng: zoomLng } = zoomCoordinate ?? {};

  // The Maps SDK has no tile failure event; it only reports a complete render.
  const handleTileTimeout = useEffectEvent(() => onTileError?.());
  useEffect(() => {
    if (hasLoadedTiles) {
      return;
    }
    const timer = setTimeout(() => handleTileTimeout(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoadedTiles]);

  useEffect(() => {
    if (hasLoadedTiles && lat !== undefined && lng !== undefined) {
      mapRef.current?.animateCamera({
        center: { latitude: lat, longitude: lng },
      });
    }
  }, [hasLoadedTiles, lat, lng]);

  useEffect(() => {
    if (hasLoadedTiles && zoomLat !== undefined && zoomLng !== undefined) {
      mapRef.current?.animateCamera({
        center: { latitude: zoomLat, longitude: zoomLng },
        zoom: STREET_ZOOM,
      });
    }
  }, [hasLoadedTiles, zoomLat, zoomLng]);

  function reportPress({ latitude, longitude }: LatLng): void {
    onMapPress?.({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      // Android applies userInterfaceStyle only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      provider={PROVIDER_GOOGLE}
      initialRegion={JAPAN_REGION}
      userInterfaceStyle={colorScheme}
      showsUserLocation={Boolean(userCoordinate)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={style}
      onMapLoaded={() => setHasLoadedTiles(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          reportPress(nativeEvent.coordinate);
        }
      }}
      // A tap on a labelled building raises this event instead of onPress.
      onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
    >
      {markers.map(({ id, coordinate, title }) => (
        <Marker
          key={id}
          coordinate={{ latitude: coordinate.lat, longitude: coordinate.lng }}
          title={title}
          pinColor={markerColor}
          opacity={
            selectedMarkerId && id !== selectedMarkerId
              ? UNSELECTED_MARKER_OPACITY
              : 1
          }
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </MapView>
  );
}
