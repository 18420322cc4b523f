import type { Dependencies } from '../../src/platform/dependencies';
import { createFakeIdentityProvider } from '../fakes/createFakeIdentityProvider';
import { fakePaymentGateway } from '../fakes/fakePaymentGateway';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  BrowserAppleButton,
  BrowserGoogleButton,
} from './BrowserIdentityButtons';
import { BrowserMapView } from './BrowserMapView';
import { browserSecureStorage } from './browserSecureStorage';
import {
  appendPngBlob,
  browserCrashReporter,
  browserDeviceInfo,
  getBrowserLocation,
  printInBrowser,
  shareInBrowser,
} from './browserServices';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { BrowserWebView } from './BrowserWebView';

export function createBrowserDependencies(apiBaseUrl: string): Dependencies {
  return {
    apiBaseUrl,
    secureStorage: browserSecureStorage,
    identityProviders: [
      createFakeIdentityProvider(apiBaseUrl, {
        name: 'apple',
        Button: BrowserAppleButton,
      }),
      createFakeIdentityProvider(apiBaseUrl, {
        name: 'google',
        Button: BrowserGoogleButton,
      }),
    ],
    paymentGateway: fakePaymentGateway,
    MapView: BrowserMapView,
    WebView: BrowserWebView,
    SignaturePad: BrowserSignaturePad,
    DatePicker: BrowserDatePicker,
    appendPngFile: appendPngBlob,
    shareContent: shareInBrowser,
    printHtml: printInBrowser,
    // A browser makes a PDF only in its print dialog.
    sharePdf: ({ html }) => printInBrowser(html),
    // Printing in a browser stores no file.
    deleteSharedPdfs: async () => {},
    getCurrentLocation: getBrowserLocation,
    deviceInfo: browserDeviceInfo,
    crashReporter: browserCrashReporter,
  };
}
