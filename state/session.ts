import { create } from 'zustand';

import type { KeyValueStorage } from '@/domain/services';

export const SESSION_TOKEN_KEY = 'sessionToken';

export const useSession = create<{ token: string | null }>(() => ({ token: null }));

export function getSessionToken(): string | null {
  return useSession.getState().token;
}

export function setSessionToken(token: string | null): void {
  useSession.setState({ token });
}

export async function loadSession(storage: KeyValueStorage): Promise<void> {
  setSessionToken(await storage.getItem(SESSION_TOKEN_KEY));
}

/** Writes each change of the token to `storage`. Returns the function that stops doing so. */
export function persistSessionChanges(storage: KeyValueStorage): () => void {
  return useSession.subscribe(({ token }) => {
    void (token
      ? storage.setItem(SESSION_TOKEN_KEY, token)
      : storage.removeItem(SESSION_TOKEN_KEY));
  });
}
