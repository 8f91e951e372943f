import { AxiosError } from 'axios';

import { getHealth } from '@/adapters/api/generated';
import { client } from '@/adapters/api/generated/client.gen';
import { configureApiClient } from '@/adapters/api/httpClient';
import { getSessionToken, setSessionToken } from '@/state/session';
import { api } from '@/test/support/apiServer';

function sendAuthenticatedRequest() {
  return client.get({ url: '/private', security: [{ scheme: 'bearer', type: 'http' }] });
}

beforeEach(() => {
  configureApiClient(api.getUrl());
  setSessionToken(null);
});

test('the session token is sent as a bearer header', async () => {
  api.setResponse('GET /private', {});
  setSessionToken('token');

  await sendAuthenticatedRequest();

  expect(api.getRequests()[0]?.headers.authorization).toBe('Bearer token');
});

test('a 401 clears the session', async () => {
  api.setError('GET /private', 401);
  setSessionToken('token');

  await expect(sendAuthenticatedRequest()).rejects.toThrow();

  expect(getSessionToken()).toBeNull();
});

test('a 401 for a replaced token keeps the new session', async () => {
  setSessionToken('old');
  api.setHandler('GET /private', () => {
    setSessionToken('new');
    return { status: 401 };
  });

  await expect(sendAuthenticatedRequest()).rejects.toThrow();

  expect(getSessionToken()).toBe('new');
});

test.each([
  [403, 'premiumRequired'],
  [404, 'notFound'],
  [422, 'rejected'],
  [429, 'rateLimited'],
  [503, 'server'],
])('status %i rejects as %s', async (status, kind) => {
  api.setError('GET /health', status, 'stable_code');

  await expect(getHealth()).rejects.toMatchObject({ kind, code: 'stable_code' });
});

test('a 429 carries the delay that the server gives', async () => {
  api.setError('GET /health', 429, 'rate_limited', { 'Retry-After': '42' });

  await expect(getHealth()).rejects.toMatchObject({ retryAfterMs: 42_000 });
});

test('requests time out after 10 s', () => {
  expect(client.getConfig().timeout).toBe(10_000);
});

test('a request without an answer rejects as a timeout', async () => {
  client.setConfig({ timeout: 50 });
  api.setHandler('GET /health', () => new Promise(() => {}));

  await expect(getHealth()).rejects.toMatchObject({ kind: 'timeout' });
});

test('the network error with which Android reports a timeout rejects as a timeout', async () => {
  const request = { responseText: 'timeout' };
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, request);

  const response = getHealth({ adapter: () => Promise.reject(error) });

  await expect(response).rejects.toMatchObject({ kind: 'timeout' });
});

test('a response of the wrong shape is rejected', async () => {
  api.setResponse('GET /health', '<html>Sign in to this Wi-Fi network</html>');

  await expect(getHealth()).rejects.toMatchObject({ name: 'ZodError' });
});
