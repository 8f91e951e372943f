import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAccount } from '@/adapters/api/generated';
import { showToast } from '@/lib/toast';
import { setAccountEmail } from '@/state/account';
import { useSession } from '@/state/session';

import { useAccountEmail } from './useAccountEmail';

/** Keeps the saved email address in agreement with the session. */
export function useAccountSync(): void {
  const { t } = useTranslation('account');
  const token = useSession((session) => session.token);
  const email = useAccountEmail();

  // The token and the address are saved separately, and the app can end between the two writes.
  const { data: account } = useQuery({
    queryKey: ['account', token],
    queryFn: async ({ signal }) => (await getAccount({ signal })).data,
    enabled: token !== null && email === null,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isTransient: true },
  });

  useEffect(() => {
    if (account?.email) setAccountEmail(account.email);
  }, [account]);

  useEffect(() => {
    if (token !== null || email === null) return;
    setAccountEmail(null);
    showToast('error', t('sessionEnded'));
  }, [token, email, t]);
}
