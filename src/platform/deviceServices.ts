import Geolocation from '@react-native-community/geolocation';
import { printAsync, printToFileAsync } from 'expo-print';
import NativeDeviceInfo from 'react-native-device-info';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { hasNativeErrorCode } from './hasNativeErrorCode';
import type {
  DeviceInfo,
  LocationResult,
  PdfSource,
  ShareContent,
} from './types';

const LOCATION_TIMEOUT_MS = 15_000;
const LOCATION_MAX_AGE_MS = 10 * 60_000;
const PERMISSION_DENIED_CODE = 1;
// A nominal 2 GB device reports slightly less than this.
const LOW_MEMORY_BYTES = 2 * 1024 ** 3;
// In points. iOS takes the margins from here, and Android from the page's `@page` rule.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 51, bottom: 45, left: 51 },
};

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

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_PAGE });
  } catch (error) {
    // iOS rejects when the user closes the dialog.
    if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
      throw error;
    }
  }
}

export async function sharePdf({ html, fileName }: PdfSource): Promise<void> {
  const { base64 } = await printToFileAsync({ html, ...A4_PAGE, base64: true });
  await Share.open({
    // `filename` applies only to a data URI; the printed file has a random name.
    url: `data:application/pdf;base64,${base64}`,
    type: 'application/pdf',
    // Android appends the extension itself.
    filename: Platform.OS === 'ios' ? `${fileName}.pdf` : fileName,
    useInternalStorage: true,
    failOnCancel: false,
  });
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
