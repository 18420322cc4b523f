import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '../../services/api';
import { createProblem, createQuote, mockApi, renderApp } from '../../testing';

const EMPTY_MESSAGE = 'No quotes yet — build one in the Showroom';

async function renderQuotes(items: Schemas['Quote'][]) {
  mockApi.onGet('/quotes').reply(200, { items, nextCursor: null });
  await renderApp({ tab: 'Quotes', isSignedIn: true });
}

async function deleteQuote() {
  fireEvent.press(
    await screen.findByRole('button', { name: 'Delete the Minamo Core quote' }),
  );
  fireEvent.press(screen.getByLabelText('Delete'));
}

test('shows the empty message when signed out, without a request', async () => {
  await renderApp({ tab: 'Quotes' });

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(mockApi.history.get.map(({ url }) => url)).not.toContain('/quotes');
});

test('shows the model, colour, expiry and total of a quote', async () => {
  await renderQuotes([createQuote()]);

  expect(await screen.findByRole('button', { name: /Blue/ })).toHaveTextContent(
    'Minamo CoreBlueValid until 9 Feb 2027¥4,539,690',
  );
});

test.each<[string, Partial<Schemas['Quote']>]>([
  ['Expired', { status: 'expired' }],
  ['Ordered', { status: 'ordered', orderId: 'order-1' }],
  ['Unavailable', { status: 'unavailable' }],
  [
    'Prices updated',
    { priceUpdate: { previousTotalJpy: 1, changedLines: [] } },
  ],
])('marks a quote as %s', async (label, overrides) => {
  await renderQuotes([createQuote(overrides)]);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('shows no validity for a quote that cannot be ordered', async () => {
  await renderQuotes([createQuote({ status: 'unavailable' })]);
  await screen.findByText('Unavailable');

  expect(screen.queryByText(/Valid until/)).toBeNull();
});

test('deletes a quote after confirmation', async () => {
  mockApi.onDelete('/quotes/quote-1').reply(204);
  await renderQuotes([createQuote()]);

  await deleteQuote();

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('keeps the quote and shows the cause when deletion fails', async () => {
  mockApi
    .onDelete('/quotes/quote-1')
    .reply(...createProblem(503, 'service_unavailable'));
  await renderQuotes([createQuote()]);

  await deleteQuote();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /temporarily unavailable/,
  );
  expect(screen.getByText('¥4,539,690')).toBeOnTheScreen();
});

test('the confirmation sheet does not cover Sign-in after a 401', async () => {
  mockApi
    .onDelete('/quotes/quote-1')
    .reply(...createProblem(401, 'unauthenticated'));
  await renderQuotes([createQuote()]);

  await deleteQuote();

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(
    screen.queryByText('Delete this quote?', { includeHiddenElements: true }),
  ).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  mockApi.onGet('/quotes').reply(({ params }) =>
    params.cursor === 'page-2'
      ? [
          200,
          {
            items: [createQuote({ id: 'quote-2', totalJpy: 5_000_000 })],
            nextCursor: null,
          },
        ]
      : [200, { items: [createQuote()], nextCursor: 'page-2' }],
  );
  await renderApp({ tab: 'Quotes', isSignedIn: true });

  fireEvent(await screen.findByText('¥4,539,690'), 'endReached');

  await waitFor(() => expect(screen.getByText('¥5,000,000')).toBeOnTheScreen());
});
