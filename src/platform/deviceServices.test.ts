import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import NativeDeviceInfo from 'react-native-device-info';
import Share from 'react-native-share';

import {
  getCurrentLocation,
  readDeviceInfo,
  shareContent,
} from './deviceServices';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('getCurrentLocation', () => {
  test('returns the coordinate when permission is granted', async () => {
    jest.mocked(Geolocation.getCurrentPosition).mockImplementation(onSuccess =>
      onSuccess({
        coords: { latitude: 35.68, longitude: 139.76 },
      } as GeolocationResponse),
    );

    expect(await getCurrentLocation()).toEqual({
      status: 'granted',
      coordinate: { lat: 35.68, lng: 139.76 },
    });
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    jest
      .mocked(Geolocation.getCurrentPosition)
      .mockImplementation((_onSuccess, onError) =>
        onError?.({ code } as GeolocationError),
      );

    expect(await getCurrentLocation()).toEqual({ status });
  });
});

test('shareContent does not treat cancellation as a failure', async () => {
  await shareContent({
    title: 'Ruri',
    message: 'ABCD2345',
    url: 'https://ruri.example/referral',
  });

  expect(Share.open).toHaveBeenCalledWith({
    title: 'Ruri',
    message: 'ABCD2345',
    url: 'https://ruri.example/referral',
    failOnCancel: false,
  });
});

test.each([
  { totalMemory: 2_000_000_000, isLowRamDevice: false, expected: true },
  { totalMemory: 3_000_000_000, isLowRamDevice: true, expected: true },
  { totalMemory: 3_000_000_000, isLowRamDevice: false, expected: false },
])(
  'isLowMemory is $expected for $totalMemory bytes and isLowRamDevice $isLowRamDevice',
  ({ totalMemory, isLowRamDevice, expected }) => {
    jest
      .mocked(NativeDeviceInfo.getTotalMemorySync)
      .mockReturnValue(totalMemory);
    jest
      .mocked(NativeDeviceInfo.isLowRamDevice)
      .mockReturnValue(isLowRamDevice);

    expect(readDeviceInfo().isLowMemory).toBe(expected);
  },
);
