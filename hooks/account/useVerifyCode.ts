import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { verifyCode } from '@/adapters/api/generated';
import { getErrorKind } from '@/domain/apiError';
import { i18n } from '@/lib/i18n';
import { setAccountEmail } from '@/state/account';
import { setSessionToken } from '@/state/session';

/** Signs in to the account of `email`. The mutation takes the code. */
export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code) => {
      const { data } = await verifyCode({ body: { email, code, language: i18n.language } });
      setSessionToken(data.token);
      setAccountEmail(data.account.email);
    },
    // A 401 refuses only the previous token, which is then cleared. The code is still unused.
    retry: (failureCount, error) => failureCount === 0 && getErrorKind(error) === 'unauthorized',
    retryDelay: 0,
  });
}
