import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ApiError, getErrorKind } from '@/domain/apiError';
import { CODE_LENGTH } from '@/domain/signIn';
import { useRequestCode } from '@/hooks/account/useRequestCode';
import { useVerifyCode } from '@/hooks/account/useVerifyCode';
import { playSuccessHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/lib/routes';
import { showToast } from '@/lib/toast';

import { SignInLayout } from './signIn/SignInLayout';
import { useSignInErrorMessage } from './signIn/useSignInErrorMessage';
import { CodeInput } from './verifyCode/CodeInput';
import { ResendButton } from './verifyCode/ResendButton';
import { useCountdown } from './verifyCode/useCountdown';

const RESEND_DELAY_MS = 30_000;
const SIGN_IN_SCREEN_COUNT = 2;

export function VerifyCodeScreen({ navigation, route }: RootScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation('account');
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const errorMessage = useSignInErrorMessage(verification.error ?? codeRequest.error);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_MS);

  function submitCode(completeCode: string): void {
    verification.mutate(completeCode, {
      onSuccess() {
        playSuccessHaptic();
        showToast('success', t('signedIn'));
        navigation.pop(SIGN_IN_SCREEN_COUNT);
      },
      onError(error) {
        if (getErrorKind(error) === 'rejected') setCode('');
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        setCode('');
        restartCountdown(RESEND_DELAY_MS);
        showToast('success', t('verify.resent'));
      },
      onError(error) {
        if (error instanceof ApiError && error.retryAfterMs) restartCountdown(error.retryAfterMs);
      },
    });
  }

  const message = (
    <>
      {t('verify.message')} <AppText variant="bodyStrong">{email}</AppText>
    </>
  );
  return (
    <SignInLayout icon="email-fast-outline" title={t('verify.title')} message={message}>
      <CodeInput code={code} hasError={verification.isError} onChange={changeCode} />
      {errorMessage && (
        <AppText role="alert" variant="detail" color="red">
          {errorMessage}
        </AppText>
      )}
      <Button
        title={t('verify.submit')}
        disabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendButton
        remainingSeconds={remainingSeconds}
        isLoading={codeRequest.isPending}
        disabled={verification.isPending}
        onPress={resendCode}
      />
      <AppText variant="detail" color="textSecondary" align="center">
        {t('verify.hint')}
      </AppText>
    </SignInLayout>
  );
}
