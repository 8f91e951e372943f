import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { useHasLargeText } from './useHasLargeText';

export interface Stat {
  value: string;
  label: string;
}

/** Up to three figures side by side, or stacked when the text is large. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  return (
    <Card style={[styles.card, isStacked ? styles.stack : styles.row]}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={isStacked ? styles.line : [styles.column, index > 0 && styles.dividedColumn]}
        >
          <AppText variant="title" align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingHorizontal: 0, paddingVertical: 10 },
  row: { flexDirection: 'row' },
  stack: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  column: { flex: 1, paddingHorizontal: SPACING.xs },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
