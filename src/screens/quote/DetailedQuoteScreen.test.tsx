import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  configuration,
  createDeferredResponse,
  createProblem,
  createQuote,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockCatalogue,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';

beforeEach(() => {
  mockCatalogue();
  mockApi.onPost('/quotes/calculate').reply(200, createQuote());
});

async function renderNewQuote(options = {}) {
  const dependencies = await renderApp({
    route: { name: 'DetailedQuote', params: { configuration } },
    ...options,
  });
  await screen.findByLabelText('Delivery postcode');
  return dependencies;
}

function enterPostcode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Delivery postcode'), text);
}

function toggleFloorMats() {
  fireEvent.press(screen.getByRole('switch', { name: /Floor mats/ }));
}

function waitForTotal(expected: string) {
  return waitFor(() =>
    expect(screen.getByTestId('quote-total')).toHaveTextContent(expected),
  );
}

test('shows the car and accessories with tax until there is a postcode', async () => {
  await renderNewQuote();

  toggleFloorMats();

  await waitForTotal('¥4,499,000');
  expect(getRequestBodies('post', '/quotes/calculate')).toEqual([]);
});

test('calculates with a full-width postcode', async () => {
  await renderNewQuote();

  enterPostcode('〒１００ー０００１');

  await waitForTotal('¥4,539,690');
  expect(getRequestBodies('post', '/quotes/calculate')).toEqual([
    {
      ...configuration,
      accessoryIds: [],
      deliveryPostcode: '1000001',
      deliveryPrefecture: null,
    },
  ]);
});

test('itemises the quote with subtotals and exempt taxes', async () => {
  await renderNewQuote();

  enterPostcode('1000001');

  expect(await screen.findByText('¥4,055,000')).toBeOnTheScreen();
  expect(screen.getByText('Exempt')).toBeOnTheScreen();
});

test('shows the lead time and the subsidy without subtracting it', async () => {
  await renderNewQuote();

  enterPostcode('1000001');

  await waitForTotal('¥4,539,690');
  expect(screen.getByText('6–8 weeks')).toBeOnTheScreen();
  expect(screen.getByText('CEV subsidy ¥650,000')).toBeOnTheScreen();
});

test('keeps the previous total, marked busy, while recalculating', async () => {
  await renderNewQuote();
  enterPostcode('1000001');
  await waitForTotal('¥4,539,690');
  mockApi.onPost('/quotes/calculate').reply(createDeferredResponse().reply);

  toggleFloorMats();

  await waitFor(() => expect(screen.getByTestId('quote-total')).toBeBusy());
  expect(screen.getByTestId('quote-total')).toHaveTextContent('¥4,539,690');
});

test('an older response never replaces a newer one', async () => {
  const olderResponse = createDeferredResponse();
  mockApi.onPost('/quotes/calculate').reply(olderResponse.reply);
  await renderNewQuote();
  enterPostcode('1000001');
  await waitFor(() =>
    expect(getRequestBodies('post', '/quotes/calculate')).toHaveLength(1),
  );
  mockApi
    .onPost('/quotes/calculate')
    .reply(200, createQuote({ totalJpy: 4_578_190 }));
  toggleFloorMats();
  await waitForTotal('¥4,578,190');

  await act(async () => olderResponse.resolve([200, createQuote()]));

  await waitForTotal('¥4,578,190');
});

describe('a remote island', () => {
  beforeEach(async () => {
    mockApi
      .onPost('/quotes/calculate')
      .reply(...createProblem(422, 'delivery_not_available'));
    await renderNewQuote({ isSignedIn: true });
    enterPostcode('100-2101');
    await screen.findByHintText('Delivery not available; contact support');
  });

  test('is not ordered', async () => {
    await pressButton('Order');

    expect(getRequestBodies('post', '/quotes')).toEqual([]);
  });

  test('offers the support contact', async () => {
    await pressButton('Contact support');

    expect(getCurrentRoute().name).toBe('Support');
  });
});

test('keeps the accessories after going back to the Configurator', async () => {
  await renderApp({
    route: { name: 'Configurator', params: { modelId: 'minamo' } },
  });
  await pressButton('Next');
  toggleFloorMats();

  await pressButton('Back');
  await pressButton('Next');

  expect(screen.getByRole('switch', { name: /Floor mats/ })).toBeChecked();
});

test('asks which prefecture a shared postcode is in', async () => {
  mockApi.onGet('/postcodes/4980000').reply(200, {
    postcode: '4980000',
    candidates: [
      { prefecture: '愛知県', city: '弥富市', town: '', isDeliverable: true },
      {
        prefecture: '三重県',
        city: '桑名郡木曽岬町',
        town: '',
        isDeliverable: true,
      },
    ],
  });
  await renderNewQuote();
  enterPostcode('498-0000');

  fireEvent.press(await screen.findByRole('radio', { name: 'Mie' }));

  await screen.findByText('Mie 桑名郡木曽岬町');
  await waitFor(() =>
    expect(getRequestBodies('post', '/quotes/calculate').at(-1)).toMatchObject({
      deliveryPrefecture: '三重県',
    }),
  );
});

test('Save asks for the postcode when it is incomplete', async () => {
  await renderNewQuote();
  enterPostcode('100');

  await pressButton('Save quote');

  expect(await screen.findByText('Enter a 7-digit postcode')).toBeOnTheScreen();
});

test('offers Retry when the calculation fails', async () => {
  mockApi.onPost('/quotes/calculate').networkError();
  await renderNewQuote();
  enterPostcode('1000001');
  await screen.findByText(/Could not reach Ruri/);

  mockApi.onPost('/quotes/calculate').reply(200, createQuote());
  await pressButton('Retry');

  await waitForTotal('¥4,539,690');
});

test('Change is disabled while the quote is being saved', async () => {
  mockApi.onPost('/quotes').reply(createDeferredResponse().reply);
  await renderNewQuote({ isSignedIn: true });
  enterPostcode('1000001');

  await pressButton('Save quote');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Change' })).toBeDisabled(),
  );
});

describe('a failed save', () => {
  beforeEach(async () => {
    mockApi.onPost('/quotes').networkError();
    await renderNewQuote({ isSignedIn: true });
    enterPostcode('1000001');
    await waitForTotal('¥4,539,690');
    await pressButton('Save quote');
    await screen.findByText(/Could not reach Ruri/);
    mockApi.onPost('/quotes').reply(201, createQuote());
    mockApi.onGet('/quotes/quote-1').reply(200, createQuote());
  });

  test('Retry includes the changes made since the failure', async () => {
    toggleFloorMats();

    await pressButton('Retry');

    await screen.findByText('Quote saved');
    expect(getRequestBodies('post', '/quotes')).toMatchObject([
      { accessoryIds: [] },
      { accessoryIds: [expect.any(String)] },
    ]);
  });

  test('the error is cleared by a successful save', async () => {
    await pressButton('Save quote');

    await screen.findByText('Quote saved');
    expect(screen.queryByText(/Could not reach Ruri/)).toBeNull();
  });
});

test('neither calculates nor orders offline', async () => {
  await renderNewQuote();
  await setOnline(false);

  enterPostcode('1000001');

  expect(await screen.findByRole('button', { name: 'Order' })).toBeDisabled();
  expect(getRequestBodies('post', '/quotes/calculate')).toEqual([]);
});

test('calculates with the input typed offline on reconnection', async () => {
  await renderNewQuote();
  await setOnline(false);
  enterPostcode('1000001');

  await setOnline(true);

  await waitForTotal('¥4,539,690');
  expect(screen.getByRole('button', { name: 'Order' })).toBeEnabled();
});

test('Order saves the quote and opens Order Review', async () => {
  mockApi.onPost('/quotes').reply(201, createQuote());
  mockApi.onGet('/quotes/quote-1').reply(200, createQuote());
  await renderNewQuote({ isSignedIn: true });
  enterPostcode('1000001');
  await waitForTotal('¥4,539,690');

  await pressButton('Order');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'OrderReview',
      params: { quoteId: 'quote-1' },
    }),
  );
});

test('a failed save shows its cause and keeps the input', async () => {
  mockApi.onPost('/quotes').timeout();
  await renderNewQuote({ isSignedIn: true });
  enterPostcode('1000001');
  await waitForTotal('¥4,539,690');

  await pressButton('Save quote');

  expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery postcode')).toHaveDisplayValue(
    '100-0001',
  );
});

test('shares a link to the build without the postcode', async () => {
  const { shareContent } = await renderNewQuote();
  enterPostcode('1000001');
  toggleFloorMats();
  await waitForTotal('¥4,539,690');

  await pressButton('Share this build');

  expect(shareContent).toHaveBeenCalledWith({
    title: 'Ruri Minamo Core',
    message: 'My Ruri Minamo Core in Blue',
    url: 'https://api.ruri.test/build?modelId=minamo&gradeId=core&bodyColourId=blue&interiorColourId=charcoal&accessoryIds=floor-mats',
  });
});

test('drops the accessories of a shared build that are no longer offered', async () => {
  const params = {
    configuration: {
      ...configuration,
      accessoryIds: ['withdrawn', 'floor-mats'],
    },
  };
  await renderNewQuote({ route: { name: 'DetailedQuote', params } });

  enterPostcode('1000001');

  await waitForTotal('¥4,539,690');
  expect(getRequestBodies('post', '/quotes/calculate')).toMatchObject([
    { accessoryIds: ['floor-mats'] },
  ]);
});

test('says so when the grade is no longer offered', async () => {
  const params = { configuration: { ...configuration, gradeId: 'withdrawn' } };

  await renderApp({ route: { name: 'DetailedQuote', params } });

  expect(
    await screen.findByText('This car is no longer available'),
  ).toBeOnTheScreen();
});
