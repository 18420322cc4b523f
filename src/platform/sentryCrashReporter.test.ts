import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

// The real SDK runs. Without its native module it sends events through fetch.
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

const DSN = 'https://public@sentry.example/1';
const DEVICE_INFO = {
  appVersion: '1.0.0',
  buildNumber: '7',
  model: 'Pixel 9',
  systemName: 'Android',
  systemVersion: '16',
  isLowMemory: false,
};
const PERSONAL_VALUES = [
  'Zk3v9Qx7Lm2Pa8Rt5Yw1Bn6Cd4Hs0JuE',
  '山田 花子',
  'ヤマダ ハナコ',
  '090-1234-5678',
  '+81 90 1234 5678',
  'hanako@example.com',
  '100-0005',
  '千代田区丸の内1-9-1',
];

async function captureOutgoingBody(error: Error, dsn = DSN) {
  createSentryCrashReporter(dsn, DEVICE_INFO).captureError(error, {
    operation: 'confirm_payment',
  });
  await Sentry.flush();
  return String(fetchMock.mock.lastCall?.[1].body);
}

function parseEvent(envelope: string) {
  return JSON.parse(envelope.split('\n')[2] ?? '');
}

beforeEach(() => {
  fetchMock.mockResolvedValue({ status: 200, headers: new Map() });
  Sentry.getIsolationScope().clear();
});
afterEach(() => Sentry.close());

test('sends nothing without a DSN', async () => {
  await captureOutgoingBody(new Error('Payment failed'), '');

  expect(fetchMock).not.toHaveBeenCalled();
});

test('sends the error with device and operation tags', async () => {
  const body = await captureOutgoingBody(
    new Error('Request failed with status code 502'),
  );

  expect(parseEvent(body)).toMatchObject({
    exception: { values: [{ value: 'Request failed with status code 502' }] },
    tags: {
      model: 'Pixel 9',
      appVersion: '1.0.0',
      operation: 'confirm_payment',
    },
  });
});

test.each(PERSONAL_VALUES)('redacts %s in the error message', async value => {
  const body = await captureOutgoingBody(
    new Error(`Rejected ${value} as invalid`),
  );

  expect(parseEvent(body).exception.values[0].value).toBe(
    'Rejected [redacted] as invalid',
  );
});

test('omits personal data in breadcrumbs, the request, the user and contexts', async () => {
  const data = PERSONAL_VALUES.join(' ');
  Sentry.getIsolationScope().addEventProcessor(event => ({
    ...event,
    breadcrumbs: [{ category: 'xhr', message: data, data: { url: data } }],
    request: { headers: { Authorization: data }, data },
    user: { email: data },
    extra: { data },
    contexts: { ...event.contexts, device: { name: data } },
  }));

  const body = await captureOutgoingBody(new Error('Order failed'));

  expect(body).toContain('Order failed');
  expect(PERSONAL_VALUES.filter(value => body.includes(value))).toEqual([]);
});

test('does not throw when Sentry is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(
    captureOutgoingBody(new Error('Payment failed')),
  ).resolves.toContain('Payment failed');
});
