import { fireEvent, screen } from '@testing-library/react-native';

import { getCurrentRoute, mockCatalogue, renderApp } from '../../testing';

async function renderModel(modelId: string) {
  mockCatalogue();
  await renderApp({ route: { name: 'ModelDetail', params: { modelId } } });
}

test('shows the specifications, equipment and price of the chosen grade', async () => {
  await renderModel('minamo');

  fireEvent.press(await screen.findByRole('radio', { name: 'Plus' }));

  expect(screen.queryByText('520 km')).toBeNull();
  expect(screen.getByText('Surround camera')).toBeOnTheScreen();
  expect(screen.getByTestId('price-footer')).toHaveTextContent(
    'Plus (incl. tax)¥5,060,000',
  );
});

test('shows fuel economy instead of range for a hybrid', async () => {
  await renderModel('takane');

  expect(await screen.findByText('Fuel economy')).toBeOnTheScreen();
  expect(screen.queryByText('Range')).toBeNull();
});

test('Build quote opens the Configurator with the chosen grade', async () => {
  await renderModel('minamo');
  fireEvent.press(await screen.findByRole('radio', { name: 'Plus' }));

  fireEvent.press(screen.getByRole('button', { name: 'Build quote' }));

  expect(getCurrentRoute()).toEqual({
    name: 'Configurator',
    params: { modelId: 'minamo', gradeId: 'plus' },
  });
});

test('opens a gallery image full screen and closes it', async () => {
  await renderModel('minamo');
  fireEvent.press(
    await screen.findByRole('button', { name: 'Minamo, image 2 of 2' }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('says so when the model is no longer offered', async () => {
  await renderModel('withdrawn');

  expect(
    await screen.findByText('This car is no longer available'),
  ).toBeOnTheScreen();
});
