import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '../../testing';
import { Button } from '.';

const renderError = new Error('render failed');

function CrashButton() {
  const [hasCrashed, setHasCrashed] = useState(false);
  if (hasCrashed) {
    throw renderError;
  }
  return <Button label="Crash" onPress={() => setHasCrashed(true)} />;
}

async function renderCrashedApp() {
  const dependencies = await renderComponent(<CrashButton />);
  // React logs the error that it hands to the boundary.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  fireEvent.press(screen.getByRole('button', { name: 'Crash' }));
  return dependencies;
}

test('reports a rendering error and shows the recovery screen', async () => {
  const { crashReporter } = await renderCrashedApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(crashReporter.captureError).toHaveBeenCalledWith(renderError, {
    operation: 'render',
  });
});

test('Restart mounts the app again', async () => {
  await renderCrashedApp();

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(
    await screen.findByRole('button', { name: 'Crash' }),
  ).toBeOnTheScreen();
});
