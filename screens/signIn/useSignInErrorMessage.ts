import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/domain/apiError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';

const MESSAGE_KEYS_BY_CODE = new Map(
  Object.entries({
    invalid_request: 'invalidEmail',
    mail_failed: 'mailFailed',
    rate_limited: 'rateLimited',
    wrong_code: 'wrongCode',
    code_expired: 'codeExpired',
    too_many_attempts: 'tooManyAttempts',
  } as const),
);

/** Returns `error` in the reader's words, and announces it to a screen reader. */
export function useSignInErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation('account');
  const { formatDuration } = useFormatters();
  const getGeneralMessage = useErrorMessage();

  function getMessage(): string | undefined {
    if (!(error instanceof ApiError)) return error ? getGeneralMessage(error) : undefined;
    const key = MESSAGE_KEYS_BY_CODE.get(error.code ?? '');
    if (!key) return getGeneralMessage(error);
    const minuteCount = Math.ceil((error.retryAfterMs ?? 0) / millisecondsInMinute);
    return t(`errors.${key}`, { duration: formatDuration(minuteCount) });
  }

  const message = getMessage();
  useScreenReaderAnnouncement(message);
  return message;
}
