import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '../../src/platform/types';

const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
addEventListener('click', event => event.target.closest('a') && event.preventDefault());
</script>`;

function prependToHead(html: string, markup: string): string {
  const page = new DOMParser().parseFromString(html, 'text/html');
  page.head.insertAdjacentHTML('afterbegin', markup);
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

// A cross-origin iframe accepts no injected script and hides its HTTP status,
// so a remote page is fetched and shown through `srcdoc`.
async function fetchPage(uri: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(uri, { signal });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return prependToHead(await response.text(), `<base href="${response.url}">`);
}

export function BrowserWebView({
  ref,
  accessibilityLabel,
  source,
  onMessage,
  onLoad,
  onLoadError,
  style,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [fetchedHtml, setFetchedHtml] = useState<string | null>(null);
  const uri = 'uri' in source ? source.uri : null;
  const html = 'html' in source ? source.html : fetchedHtml;

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  const handleLoadError = useEffectEvent(() => onLoadError?.());
  useEffect(() => {
    if (uri === null) {
      return;
    }
    const controller = new AbortController();
    fetchPage(uri, controller.signal).then(setFetchedHtml, () => {
      if (!controller.signal.aborted) {
        handleLoadError();
      }
    });
    return () => controller.abort();
  }, [uri]);

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) {
      onMessage?.(event.data);
    }
  });
  useEffect(() => {
    const listener = (event: MessageEvent<string>): void =>
      handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View style={[{ flex: 1 }, style]}>
      {html !== null && (
        <iframe
          ref={frameRef}
          title={accessibilityLabel}
          srcDoc={prependToHead(html, BRIDGE_SCRIPT)}
          onLoad={onLoad}
          style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
        />
      )}
    </View>
  );
}
