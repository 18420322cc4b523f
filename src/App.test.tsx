import { fireEvent, screen } from '@testing-library/react-native';

import { getCurrentRoute, renderApp } from './testing';

test('shows five tabs with the Showroom selected', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab')).toHaveLength(5);
  expect(screen.getByRole('tab', { name: 'Showroom' })).toBeSelected();
});

test('opens a tab when it is pressed', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'Quote' }));

  expect(getCurrentRoute().name).toBe('Quotes');
});

test('uses the stored language', async () => {
  await renderApp({ language: 'ja' });

  expect(screen.getByRole('tab', { name: 'ショールーム' })).toBeOnTheScreen();
});
