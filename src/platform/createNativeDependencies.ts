import { Platform } from 'react-native';

import { bankTransferGateway } from '../services/paymentGateway';
import { AndroidDatePicker } from './AndroidDatePicker';
import { appleIdentityProvider } from './appleIdentityProvider';
import type { Dependencies } from './dependencies';
import {
  appendPngFile,
  getCurrentLocation,
  readDeviceInfo,
  shareContent,
} from './deviceServices';
import { deleteSharedPdfs, printHtml, sharePdf } from './documentExport';
import {
  createGoogleIdentityProvider,
  type GoogleClientIds,
} from './googleIdentityProvider';
import { IosDatePicker } from './IosDatePicker';
import { createKeychainStorage } from './keychainStorage';
import { NativeMapView } from './NativeMapView';
import { NativeSignaturePad } from './NativeSignaturePad';
import { NativeWebView } from './NativeWebView';
import { createSentryCrashReporter } from './sentryCrashReporter';

export interface NativeConfiguration {
  apiBaseUrl: string;
  googleClientIds: GoogleClientIds;
  sentryDsn?: string;
}

export function createNativeDependencies({
  apiBaseUrl,
  googleClientIds,
  sentryDsn,
}: NativeConfiguration): Dependencies {
  const isIos = Platform.OS === 'ios';
  const deviceInfo = readDeviceInfo();
  const googleIdentityProvider = createGoogleIdentityProvider(googleClientIds);
  return {
    apiBaseUrl,
    deviceInfo,
    crashReporter: createSentryCrashReporter(sentryDsn, deviceInfo),
    secureStorage: createKeychainStorage(),
    identityProviders: isIos
      ? [appleIdentityProvider, googleIdentityProvider]
      : [googleIdentityProvider],
    paymentGateway: bankTransferGateway,
    MapView: NativeMapView,
    WebView: NativeWebView,
    SignaturePad: NativeSignaturePad,
    DatePicker: isIos ? IosDatePicker : AndroidDatePicker,
    appendPngFile,
    shareContent,
    printHtml,
    sharePdf,
    deleteSharedPdfs,
    getCurrentLocation,
  };
}
