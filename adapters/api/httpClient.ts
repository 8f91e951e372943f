import axios, { AxiosError, type AxiosInstance } from 'axios';

import { ApiError, type ApiErrorKind } from '@/domain/apiError';
import { getSessionToken, setSessionToken } from '@/state/session';

import { client } from './generated/client.gen';
import { zErrorResponse } from './generated/zod.gen';

const REQUEST_TIMEOUT_MS = 10_000;

const KINDS_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  403: 'premiumRequired',
  404: 'notFound',
  429: 'rateLimited',
};

/** Points the generated client at `apiUrl`. */
export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    axios: createAxiosInstance(),
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getSessionToken() ?? undefined,
  });
}

function createAxiosInstance(): AxiosInstance {
  const instance = axios.create();
  instance.interceptors.response.use(undefined, (error: AxiosError) => {
    const apiError = toApiError(error);
    // A late 401 for a token that has since been replaced must not end the new session.
    const wasSentWithCurrentToken =
      error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
    if (apiError.kind === 'unauthorized' && wasSentWithCurrentToken) setSessionToken(null);
    throw apiError;
  });
  return instance;
}

function toApiError(error: AxiosError): ApiError {
  const { response } = error;
  if (!response) return new ApiError(isTimeout(error) ? 'timeout' : 'unreachable');
  const kind = KINDS_BY_STATUS[response.status] ?? (response.status < 500 ? 'rejected' : 'server');
  return new ApiError(kind, {
    code: zErrorResponse.safeParse(response.data).data?.code,
    retryAfterMs: Number(response.headers['retry-after']) * 1000 || undefined,
  });
}

/** Android reports OkHttp's call timeout as a network error, with its message as the response text. */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === AxiosError.ECONNABORTED || request?.responseText === 'timeout';
}
