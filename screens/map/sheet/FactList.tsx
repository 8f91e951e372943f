import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Stat } from '@/components/ui/StatRow';
import { SPACING } from '@/lib/theme';

export function FactList({ facts }: { facts: Stat[] }): ReactNode {
  return (
    <View style={styles.list}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="detail" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" align="right" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  fact: { flexDirection: 'row', gap: SPACING.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
