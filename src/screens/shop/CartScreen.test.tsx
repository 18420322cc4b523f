import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '../../services/api';
import {
  createProblem,
  getCurrentRoute,
  mockApi,
  pressButton,
  renderApp,
} from '../../testing';
import { cap, mockShop, mug, storeCart } from '../../testing/shopFixture';

const route = { name: 'Cart' } as const;

function waitForTotal(total: string) {
  return waitFor(() =>
    expect(screen.getByTestId('price-footer')).toHaveTextContent(total, {
      exact: false,
    }),
  );
}

beforeEach(() => {
  mockShop();
  return storeCart([mug, 2], [cap, 1]);
});

test('shows the empty state', async () => {
  await storeCart();

  await renderApp({ route });

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

test('keeps a changed quantity across a restart', async () => {
  await renderApp({ route });
  await waitForTotal('¥7,660');
  await pressButton('Increase the quantity of Mug');

  screen.unmount();
  await renderApp({ route });

  await waitForTotal('¥9,660');
});

test('Undo restores a removed line', async () => {
  await renderApp({ route });
  await pressButton('Remove Mug');
  await waitForTotal('¥3,660');

  await pressButton('Undo');

  await waitForTotal('¥7,660');
});

test('Undo restores a line at its previous index', async () => {
  await renderApp({ route });
  await pressButton('Remove Mug');

  await pressButton('Undo');

  const names = screen.getAllByText(/^(Mug|Cap)$/);
  expect(names.map(name => name.props.children)).toEqual(['Mug', 'Cap']);
});

test('shows a changed price', async () => {
  mockShop([{ ...mug, priceJpy: 2500 }, cap]);

  await renderApp({ route });

  expect(
    await screen.findByText('The price changed from ¥2,000 to ¥2,500.'),
  ).toBeOnTheScreen();
  await waitForTotal('¥8,660');
});

test('lowers a quantity to the remaining stock', async () => {
  mockShop([{ ...mug, stock: 1 }, cap]);

  await renderApp({ route });

  expect(
    await screen.findByText('Only 1 left, so we lowered the quantity.'),
  ).toBeOnTheScreen();
  await waitForTotal('¥5,660');
});

test('leaves a withdrawn product out of the total', async () => {
  mockShop([mug]);

  await renderApp({ route });

  expect(await screen.findByText('Left out of your order')).toBeOnTheScreen();
  await waitForTotal('¥4,660');
});

test('shows the stored lines offline, without checkout', async () => {
  await renderApp({ route, isOnline: false });

  expect(await screen.findByText('Mug')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
});

test('offers Retry when the shipping fee cannot be loaded', async () => {
  mockApi.onGet('/shop-terms').networkError();
  await renderApp({ route });
  await screen.findByText(/Could not reach Ruri/);
  mockShop();

  await pressButton('Retry');

  await waitForTotal('¥7,660');
});

test('checkout asks a signed-out shopper to sign in', async () => {
  await renderApp({ route });
  await waitForTotal('¥7,660');

  await pressButton('Check out');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('the cart is empty after the session ends and the app restarts', async () => {
  await renderApp({ route, isSignedIn: true });
  await waitForTotal('¥7,660');
  mockApi.onGet('/me').reply(...createProblem(401, 'unauthenticated'));
  await act(() => api.get('/me').catch(() => undefined));

  screen.unmount();
  await renderApp({ route });

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});
