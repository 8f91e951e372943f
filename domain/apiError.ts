export type ApiErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'premiumRequired'
  | 'notFound'
  | 'rateLimited'
  | 'rejected'
  | 'server'
  | 'invalidResponse';

interface ApiErrorDetails {
  /** The server's stable error code. */
  code?: string;
  retryAfterMs?: number;
}

/** A failed HTTP request. A response that fails validation rejects with a ZodError instead. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly code?: string;
  readonly retryAfterMs?: number;

  constructor(kind: ApiErrorKind, { code, retryAfterMs }: ApiErrorDetails = {}) {
    super(`API request failed: kind=${kind} code=${code}`);
    this.kind = kind;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function getErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'invalidResponse';
}

/** True if a request by id found nothing. A truncated link has a malformed id, which is rejected. */
export function isMissingResource(error: unknown): boolean {
  const kind = getErrorKind(error);
  return kind === 'notFound' || kind === 'rejected';
}
