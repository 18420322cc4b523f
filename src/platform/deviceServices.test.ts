import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { printAsync, printToFileAsync } from 'expo-print';
import NativeDeviceInfo from 'react-native-device-info';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import {
  getCurrentLocation,
  printHtml,
  readDeviceInfo,
  shareContent,
  sharePdf,
} from './deviceServices';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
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

describe('sharePdf', () => {
  test.each([
    ['ios', '領収書_R100001-3.pdf'],
    ['android', '領収書_R100001-3'],
  ] as const)('shares a named A4 PDF on %s', async (system, filename) => {
    const replacedSystem = jest.replaceProperty(Platform, 'OS', system);
    jest.mocked(printToFileAsync).mockResolvedValue({
      uri: 'file:///a.pdf',
      numberOfPages: 1,
      base64: 'JVBERg==',
    });

    await sharePdf({ html: '<p>Receipt</p>', fileName: '領収書_R100001-3' });
    replacedSystem.restore();

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        html: '<p>Receipt</p>',
        width: 595,
        height: 842,
      }),
    );
    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({
        url: 'data:application/pdf;base64,JVBERg==',
        filename,
      }),
    );
  });
});

describe('printHtml', () => {
  function rejectPrint(code: string) {
    jest
      .mocked(printAsync)
      .mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test('resolves when the user closes the dialog', async () => {
    rejectPrint('ERR_PRINT_INCOMPLETE');

    await expect(printHtml('<p>Contract</p>')).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    rejectPrint('ERR_PRINTING_JOB_FAILED');

    await expect(printHtml('<p>Contract</p>')).rejects.toThrow(
      'ERR_PRINTING_JOB_FAILED',
    );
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
