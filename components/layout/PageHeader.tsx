import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/lib/theme';

import { SettingsButton } from './SettingsButton';

interface PageHeaderProps {
  title: string;
  subtitle: string;
  /** Icon buttons shown before the settings button. */
  actions?: ReactNode;
}

/** The header of a tab. */
export function PageHeader({ title, subtitle, actions }: PageHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="pageTitle">
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {actions}
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
