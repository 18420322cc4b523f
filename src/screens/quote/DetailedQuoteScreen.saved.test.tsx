import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '../../services/api';
import {
  createDeferredResponse,
  createProblem,
  createQuote,
  createText,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockCatalogue,
  pressButton,
  renderApp,
} from '../../testing';

const route = {
  name: 'DetailedQuote',
  params: { quoteId: 'quote-1' },
} as const;

async function renderSavedQuote(overrides: Partial<Schemas['Quote']> = {}) {
  mockCatalogue();
  mockApi.onGet('/quotes/quote-1').reply(200, createQuote(overrides));
  await renderApp({ route, isSignedIn: true });
  await screen.findByDisplayValue('100-0001');
}

test('shows the saved total without calculating again', async () => {
  await renderSavedQuote();

  expect(screen.getByTestId('quote-total')).toHaveTextContent('¥4,539,690');
  expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  expect(getRequestBodies('post', '/quotes/calculate')).toEqual([]);
});

test('Order saves a changed accessory before opening Order Review', async () => {
  const changedQuote = createQuote({
    accessoryIds: ['floor-mats'],
    totalJpy: 4_578_190,
  });
  mockApi.onPost('/quotes/calculate').reply(200, changedQuote);
  mockApi.onPut('/quotes/quote-1').reply(200, changedQuote);
  await renderSavedQuote();
  fireEvent.press(screen.getByRole('switch', { name: /Floor mats/ }));
  await screen.findAllByText('¥4,578,190');

  fireEvent.press(screen.getByRole('button', { name: 'Order' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('OrderReview'));
  expect(getRequestBodies('put', '/quotes/quote-1')).toMatchObject([
    { accessoryIds: ['floor-mats'] },
  ]);
});

test('acceptance check 5: ordering an expired quote is blocked with a recalculate prompt', async () => {
  await renderSavedQuote({ status: 'expired' });

  fireEvent.press(screen.getByRole('button', { name: 'Order' }));

  expect(
    screen.getByText(/Recalculate it at today’s prices/),
  ).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('DetailedQuote');
});

test('Recalculate renews an expired quote', async () => {
  mockApi
    .onPost('/quotes/quote-1/recalculate')
    .reply(200, createQuote({ expiresAt: '2027-03-12T03:00:00Z' }));
  await renderSavedQuote({ status: 'expired' });
  fireEvent.press(screen.getByRole('button', { name: 'Order' }));

  fireEvent.press(screen.getByLabelText('Recalculate'));

  expect(await screen.findByText('Valid until 12 Mar 2027')).toBeOnTheScreen();
  expect(screen.queryByText('This quote has expired')).toBeNull();
});

test('shows which lines a price update changed', async () => {
  const changedLines = [
    {
      key: 'transport',
      label: createText('Transport'),
      previousAmountJpy: 40_000,
      amountJpy: 50_000,
      previousAmountWithTaxJpy: 44_000,
      amountWithTaxJpy: 55_000,
    },
  ];

  await renderSavedQuote({
    priceUpdate: { previousTotalJpy: 4_528_690, changedLines },
  });

  expect(screen.getByText('Prices updated')).toBeOnTheScreen();
  expect(
    screen.getByText('The total was ¥4,528,690 and is now ¥4,539,690.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('¥40,000 → ¥50,000')).toBeOnTheScreen();
});

describe('a quote with a withdrawn accessory', () => {
  beforeEach(() =>
    renderSavedQuote({
      status: 'unavailable',
      accessoryIds: ['roof-box'],
      unavailableItems: [{ id: 'roof-box', name: createText('Roof box') }],
    }),
  );

  test('names the accessory', () => {
    expect(screen.getByText('No longer available: Roof box')).toBeOnTheScreen();
  });

  test('cannot be ordered', () => {
    expect(screen.getByRole('button', { name: 'Order' })).toBeDisabled();
  });

  test('can be ordered once the accessory is removed', async () => {
    mockApi
      .onPost('/quotes/calculate')
      .reply(200, createQuote({ totalJpy: 4_500_000 }));

    await pressButton('Remove from this quote');

    await screen.findAllByText('¥4,500,000');
    expect(screen.getByRole('button', { name: 'Order' })).toBeEnabled();
  });
});

describe('an ordered quote', () => {
  beforeEach(() => renderSavedQuote({ status: 'ordered', orderId: 'order-1' }));

  test('is read-only', () => {
    expect(screen.getByRole('switch', { name: /Floor mats/ })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Change' })).toBeNull();
  });

  test('opens its order', async () => {
    await pressButton('View order');

    expect(getCurrentRoute()).toEqual({
      name: 'OrderDetail',
      params: { orderId: 'order-1' },
    });
  });
});

test('asks before discarding a change', async () => {
  mockApi.onPost('/quotes/calculate').reply(200, createQuote());
  await renderSavedQuote();
  fireEvent.press(screen.getByRole('switch', { name: /Floor mats/ }));

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a link to a deleted quote leads to the list', async () => {
  mockCatalogue();
  mockApi.onGet('/quotes/quote-1').reply(...createProblem(404, 'not_found'));
  await renderApp({ route, isSignedIn: true });

  await pressButton('See your quotes');

  expect(getCurrentRoute().name).toBe('Quotes');
});

test('a link to a quote asks a signed-out user to sign in', async () => {
  await renderApp({ route: { name: 'QuoteLink', params: route.params } });

  expect(
    await screen.findByText('Sign in to open this quote'),
  ).toBeOnTheScreen();
});

describe('monthly estimate', () => {
  async function enterDownPayment(text: string) {
    mockApi.onGet('/monthly-estimate').reply(({ params }) => [
      200,
      {
        principalJpy: params.totalJpy - params.downPaymentJpy,
        monthlyPaymentJpy:
          params.downPaymentJpy === 1_539_690 ? 53_906 : 81_572,
        totalInterestJpy: 234_360,
        annualRateBasisPoints: 300,
      },
    ]);
    await renderSavedQuote();
    fireEvent.press(screen.getByRole('button', { name: 'Monthly estimate' }));
    await screen.findByText('¥81,572');
    fireEvent.changeText(screen.getByLabelText('Down payment'), text);
  }

  test('shows the payment and interest for a full-width down payment', async () => {
    await enterDownPayment('１，５３９，６９０');

    expect(await screen.findByText('¥53,906')).toBeOnTheScreen();
    expect(screen.getByText('Total interest (3% a year)')).toBeOnTheScreen();
  });

  test('shows a spinner until the first estimate arrives', async () => {
    mockApi.onGet('/monthly-estimate').reply(createDeferredResponse().reply);
    await renderSavedQuote();

    await pressButton('Monthly estimate');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('refuses a down payment that covers the total', async () => {
    await enterDownPayment('4539690');

    expect(
      screen.getByText('Enter less than the total of ¥4,539,690'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('¥81,572')).toBeNull();
  });
});
