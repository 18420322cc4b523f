import { version } from '../../package.json';
import type {
  CrashReporter,
  DeviceInfo,
  LocationResult,
  ShareContent,
} from '../../src/platform/types';

const LOCATION_TIMEOUT_MS = 10_000;

/** Desktop browsers have no share sheet, so the content is copied instead. */
export async function shareInBrowser({
  message,
  url,
}: ShareContent): Promise<void> {
  await navigator.clipboard.writeText(`${message}\n${url}`);
}

export async function printInBrowser(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.srcdoc = html;
  frame.hidden = true;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

export function getBrowserLocation(): Promise<LocationResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          coordinate: { lat: coords.latitude, lng: coords.longitude },
        }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      { timeout: LOCATION_TIMEOUT_MS },
    );
  });
}

export const browserDeviceInfo: DeviceInfo = {
  appVersion: version,
  buildNumber: '1',
  model: 'Browser',
  systemName: 'Web',
  systemVersion: navigator.userAgent,
  isLowMemory: false,
};

export const browserCrashReporter: CrashReporter = {
  captureError: (error, tags) => console.warn('Crash report', error, tags),
};

export function appendPngBlob(
  form: FormData,
  fieldName: string,
  dataUri: string,
): void {
  const binary = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  const bytes = Uint8Array.from(binary, character => character.charCodeAt(0));
  form.append(fieldName, new Blob([bytes], { type: 'image/png' }));
}
