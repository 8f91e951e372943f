import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A count or similar, at the trailing edge. */
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm, marginTop: 20, marginBottom: SPACING.sm },
  title: { flex: 1 },
});
