import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp, setOnline } from '../../testing';
import { useAnnouncement, useChangeAnnouncement } from './useAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

test('useAnnouncement speaks the message on mounting', () => {
  renderHook(useAnnouncement, { initialProps: 'Card declined' });

  expect(announce.mock.calls).toEqual([['Card declined']]);
});

test('useChangeAnnouncement speaks only a changed message', () => {
  const { rerender } = renderHook(useChangeAnnouncement, {
    initialProps: '¥100',
  });

  rerender('¥200');

  expect(announce.mock.calls).toEqual([['¥200']]);
});

test('only the top screen announces a lost connection', async () => {
  await renderApp({ route: { name: 'SignIn' } });

  await setOnline(false);

  expect(announce.mock.calls).toEqual([['No connection']]);
});
