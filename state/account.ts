import { createPersistedStore } from './persistedStore';

/** `email` is null unless the reader is signed in. */
export const useAccountStore = createPersistedStore<{ email: string | null }>('account', {
  email: null,
});

export function setAccountEmail(email: string | null): void {
  useAccountStore.setState({ email });
}
