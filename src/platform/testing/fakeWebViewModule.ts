import {
  createElement,
  useImperativeHandle,
  type ReactElement,
  type Ref,
} from 'react';

export const injectJavaScript = jest.fn<void, [script: string]>();

/** Replaces react-native-webview with a host element whose event props a test can fire. */
export function WebView({
  ref,
  ...props
}: {
  ref?: Ref<unknown>;
}): ReactElement {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return createElement('WebView', props);
}
