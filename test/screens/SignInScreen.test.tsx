import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SESSION_TOKEN_KEY } from '@/state/session';
import { buildAccount, buildSession } from '@/test/builders/accounts';
import { api } from '@/test/support/apiServer';
import { renderApp } from '@/test/support/renderApp';

const EMAIL = 'reader@example.com';
const SESSION = buildSession({ token: 'account-token', account: buildAccount({ email: EMAIL }) });
const SIGNED_IN = 'You’re signed in';

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function renderCodeStep({ isPremium = false } = {}) {
  const services = await renderApp({ path: 'sign-in', isPremium });
  await submitEmail();
  await screen.findByText('Check your email');
  return services;
}

function enterCode(text = '123456') {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

async function pressResendAfterDelay() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));
}

beforeEach(() => {
  api.setHandler('POST /auth/code', () => ({ status: 204 }));
  api.setResponse('POST /auth/verify', SESSION);
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('the code step names the address in its normal form', async () => {
  await renderApp({ path: 'sign-in' });

  await submitEmail(' Reader@Example.com ');

  expect(await screen.findByText(EMAIL)).toBeVisible();
});

test.each([
  [422, 'invalid_request', /Enter an email address/],
  [503, 'mail_failed', /couldn’t send the email/],
  [429, 'rate_limited', /Too many codes requested. Try again in 40\smin/],
])('a code request refused with %i %s is explained', async (status, code, expectedMessage) => {
  api.setError('POST /auth/code', status, code, { 'Retry-After': '2390' });
  await renderApp({ path: 'sign-in' });

  await submitEmail();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a pasted code is submitted with the token of the anonymous user', async () => {
  await renderCodeStep({ isPremium: true });

  enterCode('123 456');

  await screen.findByText(SIGNED_IN);
  expect(api.getRequests('POST /auth/verify')).toMatchObject([
    { body: { email: EMAIL, code: '123456' }, headers: { authorization: 'Bearer premium-token' } },
  ]);
});

test('signing in saves the token in secure storage', async () => {
  const { secureStorage } = await renderCodeStep();

  enterCode();

  await screen.findByText(SIGNED_IN);
  expect(await secureStorage.getItem(SESSION_TOKEN_KEY)).toBe('account-token');
});

test('signing in closes both steps', async () => {
  await renderCodeStep();

  enterCode();

  await waitFor(() =>
    expect(screen.queryAllByText('Send code', { includeHiddenElements: true }).length).toBe(0),
  );
});

test('a revoked previous token does not prevent signing in', async () => {
  api.setHandler('POST /auth/verify', ({ headers }) =>
    headers.authorization ? { status: 401 } : { body: SESSION },
  );
  await renderCodeStep({ isPremium: true });

  enterCode();

  expect(await screen.findByText(SIGNED_IN)).toBeOnTheScreen();
});

test.each([
  ['wrong_code', /That code isn’t right/],
  ['code_expired', /That code has expired/],
  ['too_many_attempts', /Too many wrong tries/],
])('a code refused with %s is explained and cleared', async (code, expectedMessage) => {
  api.setError('POST /auth/verify', 422, code);
  await renderCodeStep();

  enterCode();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('the typed code is kept after a server failure', async () => {
  api.setError('POST /auth/verify', 503);
  await renderCodeStep();

  enterCode();

  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('a countdown replaces the resend button at first', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await renderCodeStep();

  expect(screen.getByText('New code in 0:30')).toBeVisible();
});

test('a new code is sent after the countdown', async () => {
  await renderCodeStep();

  await pressResendAfterDelay();

  await screen.findByText('We’ve sent a new code');
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
});

test('a rate-limited resend counts down the delay of the server', async () => {
  await renderCodeStep();
  api.setError('POST /auth/code', 429, 'rate_limited', { 'Retry-After': '725' });

  await pressResendAfterDelay();

  expect(await screen.findByText('New code in 12:05')).toBeVisible();
});
