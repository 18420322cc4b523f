import { fireEvent, screen } from '@testing-library/react-native';

import {
  getCurrentRoute,
  mockCatalogue,
  pressButton,
  renderApp,
} from '../../testing';

beforeEach(async () => {
  mockCatalogue();
  await renderApp({ route: { name: 'Compare', params: { gradeId: 'core' } } });
  await screen.findByRole('switch', { name: 'Differences only' });
});

function chooseSecondCar(name: RegExp) {
  fireEvent.press(screen.getByRole('button', { name: 'Second car' }));
  fireEvent.press(screen.getByRole('radio', { name }));
}

test.each([
  'Price (incl. tax), Minamo Core: ¥4,400,000, Minamo Plus: ¥5,060,000',
  'Range, Minamo Core: 520 km, Minamo Plus: 640 km',
  'Surround camera, Minamo Core: None, Minamo Plus: Included',
])('shows the row "%s"', label => {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('Differences only hides the equal rows', () => {
  expect(screen.getByText('Emergency braking')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('switch', { name: 'Differences only' }));

  expect(screen.queryByText('Emergency braking')).toBeNull();
  expect(screen.getByText('Surround camera')).toBeOnTheScreen();
});

test('compares grades of different models', () => {
  chooseSecondCar(/Takane Core/);

  expect(
    screen.getByLabelText(
      'Fuel economy, Minamo Core: None, Takane Core: 22.4 km/L',
    ),
  ).toBeOnTheScreen();
});

test('says so when there are no differences', () => {
  chooseSecondCar(/Minamo Core/);

  fireEvent.press(screen.getByRole('switch', { name: 'Differences only' }));

  expect(screen.getByText(/These two are the same/)).toBeOnTheScreen();
});

test('Build quote opens the Configurator with that column’s grade', async () => {
  await pressButton('Build quote: Minamo Plus');

  expect(getCurrentRoute()).toEqual({
    name: 'Configurator',
    params: { modelId: 'minamo', gradeId: 'plus' },
  });
});
