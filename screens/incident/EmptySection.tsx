import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import type { IconName } from '@/lib/icons';
import { SPACING } from '@/lib/theme';

export function EmptySection({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} color="textSecondary" />
      <AppText variant="detail" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  message: { flex: 1 },
});
