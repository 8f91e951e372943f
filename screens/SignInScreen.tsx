import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { normalizeEmail } from '@/domain/signIn';
import { useRequestCode } from '@/hooks/account/useRequestCode';
import type { RootScreenProps } from '@/lib/routes';
import { SPACING } from '@/lib/theme';

import { SignInLayout } from './signIn/SignInLayout';
import { useSignInErrorMessage } from './signIn/useSignInErrorMessage';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('account');
  const [emailText, setEmailText] = useState('');
  const codeRequest = useRequestCode();
  const errorMessage = useSignInErrorMessage(codeRequest.error);

  function changeEmail(text: string): void {
    setEmailText(text);
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitEmail(): void {
    if (codeRequest.isPending) return;
    const email = normalizeEmail(emailText);
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) });
  }

  return (
    <SignInLayout icon="account-outline" title={t('signIn.title')} message={t('signIn.message')}>
      <View style={styles.field}>
        <AppText aria-hidden variant="label">
          {t('signIn.emailLabel')}
        </AppText>
        <TextField
          label={t('signIn.emailLabel')}
          icon="email-outline"
          placeholder={t('signIn.emailPlaceholder')}
          value={emailText}
          errorMessage={errorMessage}
          onChangeText={changeEmail}
          onSubmitEditing={submitEmail}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          inputMode="email"
          submitBehavior="submit"
        />
      </View>
      <Button title={t('signIn.submit')} isLoading={codeRequest.isPending} onPress={submitEmail} />
      <View>
        <AppText variant="detail" color="textSecondary" align="center">
          {t('signIn.privacyNote')}
        </AppText>
        <LegalLinks />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
