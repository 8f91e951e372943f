import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

function renderToast(icon: ReactNode, message: string | undefined): ReactNode {
  if (!message) return null;
  return (
    <Card style={styles.toast}>
      {icon}
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast(<Icon name="check-circle" color="green" />, text1),
  error: ({ text1 }) => renderToast(<Icon name="alert-circle" color="red" />, text1),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
  },
  message: { flexShrink: 1 },
});
