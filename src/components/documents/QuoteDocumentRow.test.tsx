import { fireEvent, screen } from '@testing-library/react-native';

import {
  createQuote,
  mockApi,
  mockCatalogue,
  pressButton,
  renderApp,
} from '../../testing';

async function renderSavedQuote() {
  mockCatalogue();
  mockApi.onGet('/quotes/quote-1').reply(200, createQuote());
  await renderApp({
    route: { name: 'DetailedQuote', params: { quoteId: 'quote-1' } },
    isSignedIn: true,
  });
}

test('opens the document of a saved quote', async () => {
  mockApi
    .onGet('/quotes/quote-1/document')
    .reply(200, { fileName: 'Quote_Q1', html: '<p>Quote</p>' });
  await renderSavedQuote();

  await pressButton(/Quote document/);

  expect(await screen.findByTestId('web-view')).toHaveProp('source', {
    html: '<p>Quote</p>',
  });
});

test('asks to save changes before opening the document', async () => {
  mockApi.onPost('/quotes/calculate').reply(200, createQuote());
  await renderSavedQuote();

  fireEvent.press(await screen.findByRole('switch', { name: /Floor mats/ }));

  expect(
    await screen.findByRole('button', { name: /Save your changes first/ }),
  ).toBeDisabled();
});
