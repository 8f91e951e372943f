import { ApiError } from '@/domain/apiError';
import { getRetryDelayMs, shouldRetry } from '@/domain/retryPolicy';

test.each(['unreachable', 'server', 'unauthorized', 'rateLimited'] as const)(
  'a first %s failure is retried',
  (kind) => {
    expect(shouldRetry(0, new ApiError(kind))).toBe(true);
  },
);

test.each(['timeout', 'premiumRequired', 'notFound', 'rejected'] as const)(
  'a %s failure is not retried',
  (kind) => {
    expect(shouldRetry(0, new ApiError(kind))).toBe(false);
  },
);

test('retries end', () => {
  expect(shouldRetry(2, new ApiError('rateLimited'))).toBe(false);
});

test('a rate-limited request waits for the delay that the server gave', () => {
  expect(getRetryDelayMs(new ApiError('rateLimited', { retryAfterMs: 42_000 }))).toBe(42_000);
});
