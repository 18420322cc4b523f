import { createProblem, mockApi } from '../testing/mockApi';
import { api } from './api';

test('encodes path parameters', async () => {
  mockApi.onGet().reply(200, {});

  await api.get('/media/{key}', { path: { key: '../me?x' } });

  expect(mockApi.history.get[0]?.url).toBe('/media/..%2Fme%3Fx');
});

test('rejects with the code, field and parameters of a problem response', async () => {
  mockApi.onGet('/health').reply(
    ...createProblem(422, 'invalid_field', {
      field: 'phone',
      parameters: { max: 3 },
    }),
  );

  await expect(api.get('/health')).rejects.toMatchObject({
    status: 422,
    code: 'invalid_field',
    field: 'phone',
    parameters: { max: 3 },
  });
});

test('rejects with unexpected_response for an error page', async () => {
  mockApi.onGet('/health').reply(502, '<h1>Bad Gateway</h1>');

  await expect(api.get('/health')).rejects.toMatchObject({
    status: 502,
    code: 'unexpected_response',
  });
});

test('times out after 15 seconds', async () => {
  mockApi.onGet('/health').timeout();

  await expect(api.get('/health')).rejects.toMatchObject({
    status: null,
    code: 'timeout',
  });
  expect(mockApi.history.get[0]?.timeout).toBe(15000);
});

test('rejects with network_error when the server is unreachable', async () => {
  mockApi.onGet('/health').networkError();

  await expect(api.get('/health')).rejects.toMatchObject({
    status: null,
    code: 'network_error',
  });
});
