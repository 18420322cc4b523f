import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { getViewerUrl, parseMessage } from '../../../viewer/src/protocol';
import type {
  HostMessage,
  ViewerErrorCode,
  ViewerMessage,
  ViewerState,
} from '../../../viewer/src/protocol';
import { useDependencies } from '../../context/DependenciesContext';
import { useI18n } from '../../i18n';
import type { WebViewHandle } from '../../platform/types';
import { getMediaUrl } from '../../services/media';

const READY_TIMEOUT_MS = 15_000;

export interface ViewerHandle {
  resetCamera(): void;
}

interface ViewerWebViewProps {
  ref: Ref<ViewerHandle>;
  glbKey: string;
  state: ViewerState;
  onLoaded: () => void;
  onCameraMoved: () => void;
  onFailed: (code: ViewerErrorCode) => void;
}

/** One load of the viewer page, kept in step with `state`. */
export function ViewerWebView({
  ref,
  glbKey,
  state,
  onLoaded,
  onCameraMoved,
  onFailed,
}: ViewerWebViewProps): ReactNode {
  const { t } = useI18n();
  const { WebView, apiBaseUrl, crashReporter } = useDependencies();
  const webViewRef = useRef<WebViewHandle>(null);
  // A count, because the page announces itself again if the system reloads it.
  const [readyCount, setReadyCount] = useState(0);
  const stateMessage = JSON.stringify({
    type: 'setState',
    state,
  } satisfies HostMessage);

  useImperativeHandle(ref, () => ({
    resetCamera: () =>
      webViewRef.current?.postMessage(
        JSON.stringify({ type: 'resetCamera' } satisfies HostMessage),
      ),
  }));

  const handleTimeout = useEffectEvent(() => onFailed('download_failed'));
  useEffect(() => {
    if (readyCount === 0) {
      const timer = setTimeout(() => handleTimeout(), READY_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [readyCount]);

  useEffect(() => {
    if (readyCount > 0) {
      webViewRef.current?.postMessage(stateMessage);
    }
  }, [readyCount, stateMessage]);

  function handleMessage(data: string): void {
    const message = parseMessage<ViewerMessage>(data);
    switch (message?.type) {
      case 'ready':
        return setReadyCount(count => count + 1);
      case 'loaded':
        return onLoaded();
      case 'cameraMoved':
        return onCameraMoved();
      case 'error':
        if (message.code === 'invalid_model') {
          crashReporter.captureError(new Error(message.detail), { glbKey });
        }
        return onFailed(message.code);
    }
  }

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={t('configurator.viewer.label')}
      source={{
        uri: getViewerUrl(apiBaseUrl, getMediaUrl(apiBaseUrl, glbKey)),
      }}
      scrollEnabled={false}
      onMessage={handleMessage}
      onLoadError={() => onFailed('download_failed')}
      onProcessTerminated={() => onFailed('context_lost')}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
