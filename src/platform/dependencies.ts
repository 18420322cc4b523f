import type { ComponentType } from 'react';

import type { PaymentGateway } from '../services/paymentGateway';
import type {
  CrashReporter,
  DatePickerProps,
  DeviceInfo,
  IdentityProvider,
  LocationResult,
  MapViewProps,
  PdfSource,
  SecureStorage,
  ShareContent,
  SignaturePadProps,
  WebViewProps,
} from './types';

/** Everything that differs between the release, a debug build, the browser preview and tests. */
export interface Dependencies {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  secureStorage: SecureStorage;
  /** The providers available on this device, in display order. */
  identityProviders: readonly IdentityProvider[];
  paymentGateway: PaymentGateway;
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Adds a `data:image/png` URI to a multipart body as a file. */
  appendPngFile(form: FormData, fieldName: string, dataUri: string): void;
  /** Opens the share sheet. Resolves when it closes, also when the user cancels. */
  shareContent(content: ShareContent): Promise<void>;
  /** Opens the print dialog, which can also save a PDF. Resolves when the user cancels too. */
  printHtml(html: string): Promise<void>;
  /** Makes an A4 PDF and opens the share sheet. Resolves when the user cancels too. */
  sharePdf(source: PdfSource): Promise<void>;
  /** Deletes the files that `sharePdf` left on the device. */
  deleteSharedPdfs(): Promise<void>;
  /** Requests the location permission if it is undetermined. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
  deviceInfo: DeviceInfo;
  crashReporter: CrashReporter;
}
