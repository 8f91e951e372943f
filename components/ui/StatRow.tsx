import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  value: string;
  label: string;
}

/** Up to three figures side by side. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.dividedStat]}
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
  row: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 10 },
  stat: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
