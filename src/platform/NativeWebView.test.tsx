import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeWebView } from './NativeWebView';
import { injectJavaScript } from './testing/fakeWebViewModule';
import type { WebViewHandle, WebViewProps } from './types';

jest.mock('react-native-webview', () =>
  jest.requireActual('./testing/fakeWebViewModule'),
);

const VIEWER_URL = 'https://ruri.example/viewer/';

function renderWebView(props: Partial<WebViewProps> = {}) {
  render(
    <NativeWebView
      accessibilityLabel="Page"
      source={{ uri: VIEWER_URL }}
      {...props}
    />,
  );
  return screen.getByLabelText('Page');
}

test('delivers a message from the page', () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({ onMessage }), 'message', {
    nativeEvent: { data: 'ready' },
  });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('posts a message with quotes and line breaks to the window unchanged', () => {
  const ref = createRef<WebViewHandle>();
  const dispatchEvent = jest.fn();
  renderWebView({ ref });

  ref.current?.postMessage('{"name":"it\'s"}\n');
  runInNewContext(String(injectJavaScript.mock.lastCall), {
    window: { dispatchEvent },
    MessageEvent,
  });

  expect(dispatchEvent.mock.lastCall[0]).toMatchObject({
    type: 'message',
    data: '{"name":"it\'s"}\n',
  });
});

test.each([
  ['error', 'onLoadError'],
  ['httpError', 'onLoadError'],
  ['contentProcessDidTerminate', 'onProcessTerminated'],
  ['renderProcessGone', 'onProcessTerminated'],
])('the %s event calls %s', (eventName, propName) => {
  const handler = jest.fn();

  fireEvent(renderWebView({ [propName]: handler }), eventName);

  expect(handler).toHaveBeenCalledTimes(1);
});

test.each([
  { source: { uri: VIEWER_URL }, url: VIEWER_URL, expected: true },
  {
    source: { uri: VIEWER_URL },
    url: 'https://other.example/',
    expected: false,
  },
  { source: { html: '<p>Contract</p>' }, url: 'about:blank', expected: true },
  {
    source: { html: '<p>Contract</p>' },
    url: 'tel:0312345678',
    expected: false,
  },
])(
  'navigation from $source to $url is allowed: $expected',
  ({ source, url, expected }) => {
    const { onShouldStartLoadWithRequest } = renderWebView({ source }).props;

    expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
  },
);
