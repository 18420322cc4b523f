import { screen } from '@testing-library/react-native';

import { createProblem, mockApi, renderApp } from '../../testing';

const options = {
  tab: 'MyPage',
  route: { name: 'LegalDocument', params: { kind: 'terms' } },
} as const;

test('shows the headings of the app’s language', async () => {
  mockApi.onGet('/legal-documents/terms').reply(200, {
    text: { ja: '# 第1条\n本文', en: '# Article 1\nText' },
    updatedAt: '2027-04-01T03:00:00Z',
  });

  await renderApp({ ...options, language: 'ja' });

  expect(
    await screen.findByRole('heading', { name: '第1条' }),
  ).toBeOnTheScreen();
});

test('explains a document that is not published', async () => {
  mockApi
    .onGet('/legal-documents/terms')
    .reply(...createProblem(409, 'settings_missing'));

  await renderApp(options);

  expect(
    await screen.findByText('This is not ready yet. Please try again later.'),
  ).toBeOnTheScreen();
});

test('shows one error when the seller’s notice cannot be loaded', async () => {
  mockApi.onGet().networkError();

  await renderApp({
    ...options,
    route: { name: 'LegalDocument', params: { kind: 'seller_notice' } },
  });

  expect(await screen.findAllByRole('button', { name: 'Retry' })).toHaveLength(
    1,
  );
});
