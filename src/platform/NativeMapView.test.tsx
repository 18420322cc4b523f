import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';

import { NativeMapView } from './NativeMapView';
import type { MapViewProps } from './types';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function FakeMapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: FakeMapView, Marker: 'Marker' };
});
jest.useFakeTimers();

const handlers = {
  onMapPress: jest.fn(),
  onMarkerPress: jest.fn(),
  onTileError: jest.fn(),
};
const coordinate = { latitude: 34.7, longitude: 135.5 };

function renderMap(props: Partial<MapViewProps> = {}) {
  render(
    <NativeMapView
      accessibilityLabel="Map"
      colorScheme="light"
      markerColor="#4F46E5"
      markers={[
        {
          id: 'tokyo',
          title: 'Tokyo',
          coordinate: { lat: 35.68, lng: 139.76 },
        },
      ]}
      {...handlers}
      {...props}
    />,
  );
  return screen.getByLabelText('Map');
}

test.each(['press', 'poiClick'])(
  'reports the coordinate of a %s event',
  eventName => {
    fireEvent(renderMap(), eventName, { nativeEvent: { coordinate } });

    expect(handlers.onMapPress).toHaveBeenCalledWith({ lat: 34.7, lng: 135.5 });
  },
);

test('ignores the map press that accompanies a marker press', () => {
  fireEvent.press(renderMap(), {
    nativeEvent: { coordinate, action: 'marker-press' },
  });

  expect(handlers.onMapPress).not.toHaveBeenCalled();
});

test('reports the id of a pressed marker', () => {
  fireEvent.press(renderMap().findByType(Marker));

  expect(handlers.onMarkerPress).toHaveBeenCalledWith('tokyo');
});

test('centres on the selected marker', () => {
  fireEvent(renderMap({ selectedMarkerId: 'tokyo' }), 'mapLoaded');

  expect(mockAnimateCamera).toHaveBeenCalledWith({
    center: { latitude: 35.68, longitude: 139.76 },
  });
});

test('zooms in to zoomCoordinate', () => {
  fireEvent(
    renderMap({ zoomCoordinate: { lat: 34.7, lng: 135.5 } }),
    'mapLoaded',
  );

  expect(mockAnimateCamera).toHaveBeenCalledWith({
    center: coordinate,
    zoom: 14,
  });
});

test('reports a tile error when no tiles load within 15 seconds', () => {
  renderMap();

  act(() => jest.advanceTimersByTime(15_000));

  expect(handlers.onTileError).toHaveBeenCalledTimes(1);
});

test('reports no tile error once the tiles have loaded', () => {
  fireEvent(renderMap(), 'mapLoaded');

  act(() => jest.advanceTimersByTime(15_000));

  expect(handlers.onTileError).not.toHaveBeenCalled();
});
