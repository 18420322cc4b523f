import Geolocation from '@react-native-community/geolocation';
import NativeDeviceInfo from 'react-native-device-info';
import Share from 'react-native-share';

import type { DeviceInfo, LocationResult, ShareContent } from './types';

const LOCATION_TIMEOUT_MS = 15_000;
const LOCATION_MAX_AGE_MS = 10 * 60_000;
const PERMISSION_DENIED_CODE = 1;
// A nominal 2 GB device reports slightly less than this.
const LOW_MEMORY_BYTES = 2 * 1024 ** 3;

export function appendPngFile(
  form: FormData,
  fieldName: string,
  dataUri: string,
): void {
  // React Native's FormData takes a file as its URI, and Android requires the type.
  const file = { uri: dataUri, name: `${fieldName}.png`, type: 'image/png' };
  form.append(fieldName, file as unknown as Blob);
}

export async function shareContent(content: ShareContent): Promise<void> {
  await Share.open({ ...content, failOnCancel: false });
}

export function getCurrentLocation(): Promise<LocationResult> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          coordinate: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy: false,
        timeout: LOCATION_TIMEOUT_MS,
        maximumAge: LOCATION_MAX_AGE_MS,
      },
    );
  });
}

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: NativeDeviceInfo.getVersion(),
    buildNumber: NativeDeviceInfo.getBuildNumber(),
    model: NativeDeviceInfo.getModel(),
    systemName: NativeDeviceInfo.getSystemName(),
    systemVersion: NativeDeviceInfo.getSystemVersion(),
    isLowMemory:
      NativeDeviceInfo.isLowRamDevice() ||
      NativeDeviceInfo.getTotalMemorySync() <= LOW_MEMORY_BYTES,
  };
}
