import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '../../services/api';
import {
  createQuote,
  createText,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockCatalogue,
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

test('a withdrawn accessory blocks Order until it is removed', async () => {
  mockApi
    .onPost('/quotes/calculate')
    .reply(200, createQuote({ totalJpy: 4_500_000 }));
  await renderSavedQuote({
    status: 'unavailable',
    accessoryIds: ['roof-box'],
    unavailableItems: [{ id: 'roof-box', name: createText('Roof box') }],
  });
  expect(screen.getByText('No longer available: Roof box')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Order' })).toBeDisabled();

  fireEvent.press(
    screen.getByRole('button', { name: 'Remove from this quote' }),
  );

  await screen.findAllByText('¥4,500,000');
  expect(screen.getByRole('button', { name: 'Order' })).toBeEnabled();
});

test('an ordered quote is read-only and links to its order', async () => {
  await renderSavedQuote({ status: 'ordered', orderId: 'order-1' });

  expect(screen.getByRole('switch', { name: /Floor mats/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'View order' })).toBeOnTheScreen();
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

  test('refuses a down payment that covers the total', async () => {
    await enterDownPayment('4539690');

    expect(
      screen.getByText('Enter less than the total of ¥4,539,690'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('¥81,572')).toBeNull();
  });
});
