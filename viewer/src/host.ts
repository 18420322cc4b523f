import { parseMessage, type HostMessage, type ViewerMessage } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function sendToHost(message: ViewerMessage): void {
  const data = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(data);
  } else {
    // Messages describe only the public model, so any parent may read them.
    window.parent.postMessage(data, '*');
  }
}

export function listenToHost(onMessage: (message: HostMessage) => void): void {
  window.addEventListener('message', event => {
    const message = parseMessage<HostMessage>(event.data);
    if (message) {
      onMessage(message);
    }
  });
}
