import { ApiError, type ApiErrorKind, getErrorKind } from './apiError';

const DEFAULT_RETRY_DELAY_MS = 500;

/** A timeout is not retried, so that cached content is marked stale after 10 s and no later. */
const RETRY_COUNTS: Partial<Record<ApiErrorKind, number>> = {
  unreachable: 1,
  server: 1,
  // The session has been cleared, so the retry is sent signed out.
  unauthorized: 1,
  rateLimited: 2,
};

export function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < (RETRY_COUNTS[getErrorKind(error)] ?? 0);
}

export function getRetryDelayMs(error: unknown): number {
  const requestedDelayMs = error instanceof ApiError ? error.retryAfterMs : undefined;
  return requestedDelayMs ?? DEFAULT_RETRY_DELAY_MS;
}
