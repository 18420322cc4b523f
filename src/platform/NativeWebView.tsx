import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './types';

// A URL outside originWhitelist opens in another app, so every URL passes it and
// onShouldStartLoadWithRequest decides.
const ORIGIN_WHITELIST = ['*'];

export function NativeWebView({
  ref,
  accessibilityLabel,
  source,
  scrollEnabled = true,
  onMessage,
  onLoad,
  onLoadError,
  onProcessTerminated,
  style,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const pageUrl = 'uri' in source ? source.uri : 'about:blank';

  // WebView.postMessage dispatches on `window` on iOS but on `document` on Android.
  useImperativeHandle(ref, () => ({
    postMessage: message =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} })); true;`,
      ),
  }));

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === pageUrl}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      scrollEnabled={scrollEnabled}
      bounces={scrollEnabled}
      overScrollMode="never"
      // Keeps a drag in the page when the WebView is inside a ScrollView on Android.
      nestedScrollEnabled
      containerStyle={style}
      style={styles.webView}
      onMessage={({ nativeEvent }) => onMessage?.(nativeEvent.data)}
      onLoad={() => onLoad?.()}
      onError={() => onLoadError?.()}
      onHttpError={() => onLoadError?.()}
      onContentProcessDidTerminate={() => onProcessTerminated?.()}
      onRenderProcessGone={() => onProcessTerminated?.()}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
