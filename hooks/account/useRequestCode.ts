import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCode } from '@/adapters/api/generated';
import { i18n } from '@/lib/i18n';

/** The mutation takes the email address. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (email) => {
      await requestCode({ body: { email, language: i18n.language } });
    },
  });
}
