import { screen } from '@testing-library/react-native';

import {
  createDeferredResponse,
  mockApi,
  pressButton,
  renderApp,
} from '../../testing';
import { mockShop, mug, storeCart } from '../../testing/shopFixture';

function renderProduct(productId: string) {
  return renderApp({ route: { name: 'ProductDetail', params: { productId } } });
}

beforeEach(() => mockShop());

test('acceptance check 11: a quantity above the stock of 1 is capped with a notice', async () => {
  await renderProduct('cap');

  await pressButton('Increase the quantity of Cap');

  expect(screen.getByLabelText('Quantity: 1')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Only 1 in stock, so that is the most you can order.',
  );
});

test('adds the chosen quantity to the product’s line', async () => {
  await storeCart([mug, 3]);
  await renderProduct('mug');

  await pressButton('Increase the quantity of Mug');
  await pressButton('Add to cart');

  expect(screen.getByText('5 in your cart')).toBeOnTheScreen();
});

test('caps the cart’s line at 10 and says so', async () => {
  await storeCart([mug, 10]);
  await renderProduct('mug');

  await pressButton('Add to cart');

  expect(screen.getByText('10 in your cart')).toBeOnTheScreen();
  expect(
    screen.getByText('You can order up to 10 of each item.'),
  ).toBeOnTheScreen();
});

test('shows the shipping fee', async () => {
  await renderProduct('mug');

  expect(
    await screen.findByText('¥660 shipping across Japan'),
  ).toBeOnTheScreen();
});

test('a sold-out product cannot be added', async () => {
  mockShop([{ ...mug, stock: 0 }]);

  await renderProduct('mug');

  expect(
    await screen.findByRole('button', { name: 'Sold out' }),
  ).toBeDisabled();
});

test('explains a product that is no longer on sale', async () => {
  await renderProduct('withdrawn');

  expect(
    await screen.findByText('This item is no longer on sale'),
  ).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  mockApi.onGet('/products').reply(createDeferredResponse().reply);

  await renderProduct('mug');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the product after a failure', async () => {
  mockApi.onGet('/products').networkError();
  await renderProduct('mug');
  await screen.findByText('Could not load this');
  mockShop();

  await pressButton('Retry');

  expect(await screen.findByText('Made of porcelain.')).toBeOnTheScreen();
});
