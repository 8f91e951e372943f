import { createAnonymousSession } from '@/adapters/api/generated';
import { i18n } from '@/lib/i18n';
import { getSessionToken, setSessionToken } from '@/state/session';

let pendingRequest: Promise<void> | undefined;

/** Creates an anonymous user if there is no session. Concurrent calls share one request. */
export async function ensureSession(): Promise<void> {
  if (getSessionToken()) return;
  pendingRequest ??= startAnonymousSession().finally(() => {
    pendingRequest = undefined;
  });
  await pendingRequest;
}

async function startAnonymousSession(): Promise<void> {
  const { data } = await createAnonymousSession({ body: { language: i18n.language } });
  // A sign-in that completed during the request takes precedence.
  if (!getSessionToken()) setSessionToken(data.token);
}
