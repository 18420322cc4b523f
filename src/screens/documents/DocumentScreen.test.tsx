import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Dependencies } from '../../platform/dependencies';
import {
  createDeferredResponse,
  createProblem,
  mockApi,
  pressButton,
  renderApp,
} from '../../testing';

const englishReceipt = {
  fileName: 'Receipt_R100001-3',
  html: '<p>Receipt</p>',
};
const japaneseReceipt = { fileName: '領収書_R100001-3', html: '<p>領収書</p>' };
const source = { documentId: 'document-1' };
const route = {
  name: 'Document',
  params: { kind: 'receipt', source },
} as const;

function mockReceipt() {
  mockApi
    .onGet('/documents/document-1')
    .reply(({ params }) => [
      200,
      params.language === 'ja' ? japaneseReceipt : englishReceipt,
    ]);
}

async function renderReceipt(dependencies: Partial<Dependencies> = {}) {
  mockReceipt();
  await renderApp({ route, isSignedIn: true, dependencies });
  return screen.findByTestId('web-view');
}

test('shows the document in the language of the app', async () => {
  expect(await renderReceipt()).toHaveProp('source', {
    html: '<p>Receipt</p>',
  });
});

test('switches the document to Japanese', async () => {
  await renderReceipt();

  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));

  expect(await screen.findByTestId('web-view')).toHaveProp('source', {
    html: '<p>領収書</p>',
  });
});

test('offers no other language for a contract', async () => {
  mockReceipt();
  await renderApp({
    route: { name: 'Document', params: { kind: 'contract', source } },
    isSignedIn: true,
  });
  await screen.findByTestId('web-view');

  expect(screen.queryByRole('radio')).toBeNull();
});

test('shares the document as a named PDF', async () => {
  const sharePdf = jest.fn(async () => {});
  await renderReceipt({ sharePdf });

  await pressButton('Share PDF');

  await waitFor(() => expect(sharePdf).toHaveBeenCalledWith(englishReceipt));
});

test('prints the document', async () => {
  const printHtml = jest.fn(async () => {});
  await renderReceipt({ printHtml });

  await pressButton('Print');

  await waitFor(() => expect(printHtml).toHaveBeenCalledWith('<p>Receipt</p>'));
});

test('marks Print, not Share PDF, as busy while printing', async () => {
  await renderReceipt({ printHtml: () => new Promise(() => {}) });

  await pressButton('Print');

  expect(
    await screen.findByRole('button', { busy: true }),
  ).toHaveAccessibleName('Print');
});

test('reports a PDF that could not be created', async () => {
  await renderReceipt({
    sharePdf: () => Promise.reject(new Error('Disk full')),
  });

  await pressButton('Share PDF');

  expect(
    await screen.findByText('The PDF could not be created. Please try again.'),
  ).toBeVisible();
});

test('clears a failure when the language changes', async () => {
  await renderReceipt({
    sharePdf: () => Promise.reject(new Error('Disk full')),
  });
  await pressButton('Share PDF');
  await screen.findByRole('alert');

  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));

  await screen.findByTestId('web-view');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('invites sign-in when the session has ended', async () => {
  await renderApp({ route });

  expect(await screen.findByText('Sign in to see this document')).toBeVisible();
});

test('disables sharing until the document has loaded', async () => {
  mockApi.onGet('/documents/document-1').reply(createDeferredResponse().reply);
  await renderApp({ route, isSignedIn: true });

  expect(
    await screen.findByRole('button', { name: 'Share PDF' }),
  ).toBeDisabled();
});

test('retries a failed load', async () => {
  mockApi
    .onGet('/documents/document-1')
    .replyOnce(...createProblem(500, 'internal_error'));
  mockReceipt();
  await renderApp({ route, isSignedIn: true });

  await pressButton('Retry');

  expect(await screen.findByTestId('web-view')).toBeVisible();
});

test('remounts the WebView when its process is terminated', async () => {
  const webView = await renderReceipt();

  fireEvent(webView, 'processTerminated');

  expect(screen.getByTestId('web-view') === webView).toBe(false);
});
