import { View } from 'react-native';

import type { Dependencies } from '../platform/dependencies';
import type { SecureStorage } from '../platform/types';
import { bankTransferGateway } from '../services/paymentGateway';

export const API_BASE_URL = 'https://api.ruri.test';

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

/** Native views are plain views that keep their props, so a test can call `fireEvent(view, 'mapPress')`. */
export function createFakeDependencies(
  overrides: Partial<Dependencies> = {},
): Dependencies {
  return {
    apiBaseUrl: API_BASE_URL,
    secureStorage: createFakeSecureStorage(),
    identityProviders: [],
    paymentGateway: bankTransferGateway,
    MapView: props => <View testID="map" {...props} />,
    WebView: ({ ref: _ref, ...props }) => <View testID="web-view" {...props} />,
    SignaturePad: ({ ref: _ref, ...props }) => (
      <View testID="signature-pad" {...props} />
    ),
    DatePicker: props => <View testID="date-picker" {...props} />,
    appendPngFile: (form, fieldName, dataUri) =>
      form.append(fieldName, dataUri),
    shareContent: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    deleteSharedPdfs: jest.fn(async () => {}),
    printHtml: jest.fn(async () => {}),
    getCurrentLocation: jest.fn(async () => ({ status: 'denied' as const })),
    deviceInfo: {
      appVersion: '1.0.0',
      buildNumber: '1',
      model: 'Test phone',
      systemName: 'iOS',
      systemVersion: '26.0',
      isLowMemory: false,
    },
    crashReporter: { captureError: jest.fn() },
    ...overrides,
  };
}
