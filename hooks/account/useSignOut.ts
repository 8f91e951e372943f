import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { revokeSession } from '@/adapters/api/generated';
import { setAccountEmail } from '@/state/account';
import { setEntitlement } from '@/state/entitlement';
import { clearFollows } from '@/state/follows';
import { setSessionToken } from '@/state/session';

const NO_CONTENT = 204;
const UNAUTHORIZED = 401;

/** Fails while the server is unreachable, since the session would keep receiving notifications. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      // As an error, a 401 would link the account's follows to a new anonymous user.
      await revokeSession({
        validateStatus: (status) => [NO_CONTENT, UNAUTHORIZED].includes(status),
      });
      clearFollows();
      setAccountEmail(null);
      setEntitlement(null);
      setSessionToken(null);
    },
  });
}
