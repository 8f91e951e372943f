import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import type { IconName } from '@/lib/icons';
import { type ColorName, SPACING } from '@/lib/theme';

export interface MessageStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The layout of every empty and failed state: icon, title, one sentence and an action. */
export function MessageState({
  icon,
  color,
  title,
  message,
  action,
}: MessageStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} color={color} size={64} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm },
  action: { marginTop: SPACING.md },
});
