import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { MIN_TOUCH_SIZE } from '@/lib/theme';

interface ResendButtonProps extends Omit<ButtonProps, 'title'> {
  remainingSeconds: number;
}

export function ResendButton({ remainingSeconds, ...props }: ResendButtonProps): ReactNode {
  const { t } = useTranslation('account');

  if (remainingSeconds === 0)
    return <Button variant="plain" title={t('verify.resend')} {...props} />;
  return (
    <View style={styles.countdown}>
      <AppText variant="label" color="textSecondary" align="center" style={styles.time}>
        {t('verify.resendIn', { time: formatCountdown(remainingSeconds) })}
      </AppText>
    </View>
  );
}

function formatCountdown(secondCount: number): string {
  const seconds = String(secondCount % secondsInMinute).padStart(2, '0');
  return `${Math.floor(secondCount / secondsInMinute)}:${seconds}`;
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
