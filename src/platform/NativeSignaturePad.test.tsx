import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeSignaturePad } from './NativeSignaturePad';
import { injectJavaScript } from './testing/fakeWebViewModule';
import type { SignaturePadHandle } from './types';

// The real signature library runs; only the page inside its WebView is simulated.
jest.mock('react-native-webview', () =>
  jest.requireActual('./testing/fakeWebViewModule'),
);

const padRef = createRef<SignaturePadHandle>();

function emitPageEvent(propName: string, data?: string) {
  act(() =>
    screen
      .getByLabelText('Signature')
      .props[propName]({ nativeEvent: { data } }),
  );
}

beforeEach(() => {
  render(
    <NativeSignaturePad
      ref={padRef}
      accessibilityLabel="Signature"
      penColor="#000000"
      backgroundColor="#FFFFFF"
    />,
  );
});

test('reads null before the page has loaded', async () => {
  expect(await padRef.current?.readSignature()).toBeNull();
});

describe('after the page has loaded', () => {
  beforeEach(() => emitPageEvent('onLoadEnd'));

  test.each([
    ['data:image/png;base64,AAAA', 'data:image/png;base64,AAAA'],
    ['EMPTY', null],
  ])('reads the page message %s as %s', async (message, expected) => {
    const signature = padRef.current?.readSignature();

    emitPageEvent('onMessage', message);

    expect(await signature).toBe(expected);
  });

  test('reads null when the process is killed during the read', async () => {
    const signature = padRef.current?.readSignature();

    emitPageEvent('onRenderProcessGone');
    emitPageEvent('onLoadEnd');

    expect(await signature).toBeNull();
  });

  test('clears the canvas', () => {
    padRef.current?.clear();

    expect(injectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
  });
});
