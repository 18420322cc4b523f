import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/rootNavigation';
import {
  createDeferredResponse,
  createProblem,
  mockApi,
  renderApp,
  setOnline,
} from '../../testing';

jest.mock('react-native-video', () => ({ __esModule: true, default: 'Video' }));

const video = {
  id: 'vision',
  title: { ja: 'ビジョン', en: 'Our vision' },
  durationSec: 65,
  thumbKey: 'public/vision.webp',
  streamKey: 'public/vision.mp4',
};
const route = { name: 'BrandVideos' } as const;

async function playVideo() {
  mockApi.onGet('/videos').reply(200, { items: [video], nextCursor: null });
  await renderApp({ route });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Play Our vision, 1:05' }),
  );
}

function getPlayer() {
  return screen.getByTestId('video', { includeHiddenElements: true });
}

test('streams the chosen video from its media address', async () => {
  await playVideo();
  expect(getPlayer()).toHaveProp('source', {
    uri: 'https://api.ruri.test/media/public/vision.mp4?redirect=true',
    startPosition: 0,
  });
  expect(getPlayer()).toHaveProp('paused', false);
});

test('pauses when another screen opens', async () => {
  await playVideo();
  await act(async () =>
    navigationRef.navigate('Configurator', { modelId: 'minamo' }),
  );
  expect(getPlayer()).toHaveProp('paused', true);
});

test('closing the player stops the video', async () => {
  await playVideo();
  fireEvent.press(screen.getByRole('button', { name: 'Close the player' }));
  expect(screen.queryByTestId('video')).toBeNull();
});

test('resumes at the same position when the stream fails during playback', async () => {
  await playVideo();
  fireEvent(getPlayer(), 'progress', { currentTime: 42 });
  fireEvent(getPlayer(), 'error');
  expect(getPlayer().props.source.startPosition).toBe(42_000);
});

test('shows an error when the resumed stream fails too', async () => {
  await playVideo();
  fireEvent(getPlayer(), 'progress', { currentTime: 42 });
  fireEvent(getPlayer(), 'error');
  fireEvent(getPlayer(), 'error');
  expect(screen.getByText('This video could not be played.')).toBeOnTheScreen();
});

test('the row of a failed video is marked as selected', async () => {
  await playVideo();
  fireEvent(getPlayer(), 'error');
  expect(screen.getByText('Selected')).toBeOnTheScreen();
});

test('Retry loads a failed video again', async () => {
  await playVideo();
  fireEvent(getPlayer(), 'error');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(getPlayer()).toBeOnTheScreen();
});

test('says that videos need a connection when opened offline', async () => {
  await renderApp({ route, isOnline: false });
  expect(await screen.findByText('Videos need a connection')).toBeOnTheScreen();
});

test('a failure while offline is reported as a missing connection', async () => {
  await playVideo();
  await setOnline(false);
  fireEvent(getPlayer(), 'error');
  expect(screen.getByText('Videos need a connection')).toBeOnTheScreen();
  expect(screen.queryByText('This video could not be played.')).toBeNull();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/videos').reply(createDeferredResponse().reply);
  await renderApp({ route });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows the empty state when there are no videos', async () => {
  mockApi.onGet('/videos').reply(200, { items: [], nextCursor: null });
  await renderApp({ route });
  expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
});

test('Retry loads a failed list again', async () => {
  mockApi.onGet('/videos').replyOnce(...createProblem(400, 'invalid_request'));
  mockApi.onGet('/videos').reply(200, { items: [video], nextCursor: null });
  await renderApp({ route });
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Our vision')).toBeOnTheScreen();
});
