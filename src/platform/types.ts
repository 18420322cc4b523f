import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface IdentityCredential {
  identityToken: string;
  /** Apple only: the server exchanges it for the token that account deletion revokes. */
  authorizationCode: string | null;
}

export interface IdentityButtonProps {
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  disabled?: boolean;
  onPress: () => void;
}

export interface IdentityProvider {
  name: 'apple' | 'google';
  /** The provider's standard button, at the width of its parent. */
  Button: ComponentType<IdentityButtonProps>;
  /** Resolves to `null` when the user cancels. */
  signIn(): Promise<IdentityCredential | null>;
}

export interface Coordinate {
  lat: number;
  lng: number;
}

interface MapMarker {
  id: string;
  coordinate: Coordinate;
  title: string;
}

/** The map initially shows all of Japan, and centres on the selected marker. */
export interface MapViewProps {
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  markerColor: string;
  markers: readonly MapMarker[];
  selectedMarkerId?: string | null;
  /** Approximate: the app does not request the precise location. */
  userCoordinate?: Coordinate | null;
  /** The map zooms in to the streets around this point. */
  zoomCoordinate?: Coordinate | null;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinate: Coordinate) => void;
  onTileError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface WebViewHandle {
  /** The page receives `message` as the `data` of a `message` event on `window`. */
  postMessage(message: string): void;
}

/** Navigation is locked to `source`: the page cannot open another address. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  accessibilityLabel: string;
  source: { uri: string } | { html: string };
  scrollEnabled?: boolean;
  /** Receives the page's `window.ReactNativeWebView.postMessage(message)` calls. */
  onMessage?: (message: string) => void;
  onLoad?: () => void;
  /** Called for a network failure or an HTTP error status of the page itself. */
  onLoadError?: () => void;
  /** The operating system killed the page's process. Remount with a new `key` to reload. */
  onProcessTerminated?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface SignaturePadHandle {
  clear(): void;
  /** Resolves to a `data:image/png;base64,` URI, or to `null` when the pad is blank. */
  readSignature(): Promise<string | null>;
}

/** Must be rendered outside any scroll view, which would intercept its strokes. */
export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  penColor: string;
  backgroundColor: string;
  onStrokeStart?: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A modal calendar that is open while it is mounted. Dates are `YYYY-MM-DD` in Asia/Tokyo,
 * and both bounds are inclusive.
 */
export interface DatePickerProps {
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  language: 'ja' | 'en';
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface ShareContent {
  title: string;
  message: string;
  url: string;
}

export interface PdfSource {
  html: string;
  /** Without the extension. */
  fileName: string;
}

export type LocationResult =
  | { status: 'granted'; coordinate: Coordinate }
  | { status: 'denied' | 'unavailable' };

export interface DeviceInfo {
  appVersion: string;
  buildNumber: string;
  model: string;
  systemName: string;
  systemVersion: string;
  isLowMemory: boolean;
}

export interface CrashReporter {
  /** Reports a handled error. `tags` are indexed and must not contain personal data. */
  captureError(error: unknown, tags?: Record<string, string>): void;
}
