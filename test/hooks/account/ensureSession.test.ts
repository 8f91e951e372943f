import { configureApiClient } from '@/adapters/api/httpClient';
import { ensureSession } from '@/hooks/account/ensureSession';
import { getSessionToken, setSessionToken } from '@/state/session';
import { buildSession } from '@/test/builders/accounts';
import { api } from '@/test/support/apiServer';

beforeEach(() => {
  configureApiClient(api.getUrl());
  setSessionToken(null);
  api.setResponse('POST /auth/anonymous', buildSession());
});

test('concurrent and later calls create one user', async () => {
  await Promise.all([ensureSession(), ensureSession()]);
  await ensureSession();

  expect(api.getRequests('POST /auth/anonymous')).toHaveLength(1);
});

test('a failed request is repeated by the next call', async () => {
  api.setError('POST /auth/anonymous', 503);
  await expect(ensureSession()).rejects.toMatchObject({ kind: 'server' });
  api.setResponse('POST /auth/anonymous', buildSession());

  await ensureSession();

  expect(getSessionToken()).toBe('anonymous-token');
});

test('a sign-in during the request keeps its token', async () => {
  const request = ensureSession();

  setSessionToken('account-token');
  await request;

  expect(getSessionToken()).toBe('account-token');
});
