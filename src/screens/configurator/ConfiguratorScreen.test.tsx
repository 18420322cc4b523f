import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { ViewerMessage } from '../../../viewer/src/protocol';
import * as swatchModule from '../../components/showroom/ColourSwatch';
import type { ConfiguratorRoutes } from '../../navigation/configuratorScreens';
import type { WebViewProps } from '../../platform/types';
import {
  createFakeDependencies,
  createProblem,
  getCurrentRoute,
  mockApi,
  renderApp,
  setOnline,
} from '../../testing';
import { minamoModel, mockCatalogue } from '../../testing/catalogueFixture';

const UNSUPPORTED_NOTICE = '3D not supported on this device';
const viewer = {
  glbKey: 'public/minamo.glb',
  paintMaterialNames: ['paint'],
  upholsteryMaterialNames: ['upholstery'],
  driverCamera: null,
  rearSeatCamera: null,
};
const postMessage = jest.fn();

function FakeWebView({ ref, ...props }: WebViewProps) {
  useImperativeHandle(ref, () => ({ postMessage }));
  return <View testID="viewer" {...props} />;
}

async function openConfigurator({
  params = {} as Partial<ConfiguratorRoutes['Configurator']>,
  hasViewer = true,
  isLowMemory = false,
} = {}) {
  mockCatalogue({
    models: [{ ...minamoModel, viewer: hasViewer ? viewer : null }],
  });
  await renderApp({
    route: { name: 'Configurator', params: { modelId: 'minamo', ...params } },
    dependencies: {
      WebView: FakeWebView,
      deviceInfo: { ...createFakeDependencies().deviceInfo, isLowMemory },
    },
  });
  await screen.findByRole('button', { name: 'Next' });
}

function chooseOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function sendFromViewer(message: ViewerMessage) {
  fireEvent(screen.getByTestId('viewer'), 'message', JSON.stringify(message));
}

function failViewer(eventName: 'loadError' | 'processTerminated') {
  fireEvent(screen.getByTestId('viewer'), eventName);
}

function getLastState() {
  return JSON.parse(postMessage.mock.lastCall[0]).state;
}

describe('selection', () => {
  test('choosing a grade renders no colour swatch again', async () => {
    const renderSwatch = jest.spyOn(swatchModule, 'ColourSwatch');
    await openConfigurator();
    expect(renderSwatch).toHaveBeenCalled();
    renderSwatch.mockClear();

    chooseOption(/^Plus/);

    expect(screen.getByRole('radio', { name: /^Plus/ })).toBeChecked();
    expect(renderSwatch).not.toHaveBeenCalled();
  });

  test('acceptance check 2: a ¥55,000 colour on a ¥4,000,000 grade shows ¥4,055,000', async () => {
    await openConfigurator();
    expect(screen.getByText('¥4,000,000 before tax')).toBeOnTheScreen();
    chooseOption('Blue, +¥60,500');
    expect(screen.getByText('¥4,055,000 before tax')).toBeOnTheScreen();
    expect(screen.getByText('¥4,460,500')).toBeOnTheScreen();
  });

  test("Next opens the Detailed Quote with the selection and a link's accessories", async () => {
    await openConfigurator({ params: { accessoryIds: ['floor-mats'] } });
    chooseOption(/Plus/);
    chooseOption(/Blue/);
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Next' })),
    );
    expect(getCurrentRoute()).toEqual({
      name: 'DetailedQuote',
      params: {
        configuration: {
          gradeId: 'plus',
          bodyColourId: 'blue',
          interiorColourId: 'charcoal',
          accessoryIds: ['floor-mats'],
        },
      },
    });
  });

  test('a withdrawn colour is replaced by one without a surcharge', async () => {
    await openConfigurator({ params: { bodyColourId: 'withdrawn' } });
    expect(
      screen.getByRole('radio', { name: 'White, Included' }),
    ).toBeChecked();
  });

  test('choosing an interior colour turns to the interior', async () => {
    await openConfigurator();
    chooseOption(/Charcoal/);
    expect(screen.getByRole('radio', { name: "Driver's seat" })).toBeChecked();
  });

  test('a model that is not offered leads back to the Showroom', async () => {
    mockCatalogue();
    await renderApp({
      route: { name: 'Configurator', params: { modelId: 'withdrawn' } },
    });
    fireEvent.press(await screen.findByRole('button', { name: /Showroom/ }));
    expect(getCurrentRoute().name).toBe('Showroom');
  });

  test('a failed catalogue request offers Retry', async () => {
    mockApi.onGet('/catalogue').reply(...createProblem(400, 'invalid_request'));
    await renderApp({
      route: { name: 'Configurator', params: { modelId: 'minamo' } },
    });
    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });
});

describe('3D view', () => {
  test('shows the still until the first frame is drawn', async () => {
    await openConfigurator({ params: { bodyColourId: 'blue' } });
    expect(screen.getByLabelText('Minamo, Blue, Front')).toBeOnTheScreen();
    sendFromViewer({ type: 'loaded', materialNames: [], nodeNames: [] });
    expect(screen.queryByLabelText('Minamo, Blue, Front')).toBeNull();
  });

  test('sends each change of the selection', async () => {
    await openConfigurator();
    sendFromViewer({ type: 'ready' });
    chooseOption(/Blue/);
    expect(getLastState().selection.bodyColour.hex).toBe('#1F3F9E');
  });

  test('sends the selection again after a restart', async () => {
    await openConfigurator({ params: { bodyColourId: 'blue' } });
    sendFromViewer({ type: 'ready' });
    failViewer('processTerminated');
    postMessage.mockClear();
    sendFromViewer({ type: 'ready' });
    expect(getLastState().selection.bodyColour.hex).toBe('#1F3F9E');
  });

  test('pauses under another screen', async () => {
    await openConfigurator();
    sendFromViewer({ type: 'ready' });
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Next' })),
    );
    expect(getLastState().isPaused).toBe(true);
  });
});

describe('2D fallback', () => {
  test('acceptance check 3: without WebGL the 2D image is shown with the notice', async () => {
    await openConfigurator({ params: { bodyColourId: 'blue' } });
    sendFromViewer({ type: 'error', code: 'unsupported', detail: '' });
    expect(screen.getByText(UNSUPPORTED_NOTICE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Minamo, Blue, Front')).toBeOnTheScreen();
    expect(screen.queryByTestId('viewer')).toBeNull();
  });

  test('a low-memory device never opens the viewer', async () => {
    await openConfigurator({ isLowMemory: true });
    expect(screen.getByText(UNSUPPORTED_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByTestId('viewer')).toBeNull();
  });

  test('a model without a GLB has no notice', async () => {
    await openConfigurator({ hasViewer: false, isLowMemory: true });
    expect(screen.queryByText(UNSUPPORTED_NOTICE)).toBeNull();
  });

  test.each([
    ['loadError', 'The 3D view could not be downloaded.'],
    ['processTerminated', 'The 3D view stopped unexpectedly.'],
  ] as const)('a second %s shows its cause', async (eventName, message) => {
    await openConfigurator();
    failViewer(eventName);
    expect(screen.queryByText(message)).toBeNull();
    failViewer(eventName);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('two events of one failure use one restart', async () => {
    await openConfigurator();
    const { onLoadError, onProcessTerminated } =
      screen.getByTestId('viewer').props;
    act(() => {
      onLoadError();
      onProcessTerminated();
    });
    expect(screen.getByTestId('viewer')).toBeOnTheScreen();
  });

  test('offline, the notice names the connection', async () => {
    await openConfigurator();
    await setOnline(false);
    failViewer('loadError');
    failViewer('loadError');
    expect(
      screen.getByText('The 3D view needs a connection.'),
    ).toBeOnTheScreen();
  });

  test('Retry opens the viewer again', async () => {
    await openConfigurator();
    failViewer('loadError');
    failViewer('loadError');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByTestId('viewer')).toBeOnTheScreen();
  });
});
