import { useAccountStore } from '@/state/account';

/** Returns null unless the reader is signed in. */
export function useAccountEmail(): string | null {
  return useAccountStore((account) => account.email);
}
