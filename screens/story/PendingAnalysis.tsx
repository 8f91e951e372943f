import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/lib/theme';

export function PendingAnalysis(): ReactNode {
  const { t } = useTranslation('briefs');
  return (
    <Card style={styles.column}>
      <View style={styles.titleRow}>
        <Icon name="timer-sand" color="accentText" />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t('analysis.pendingTitle')}
        </AppText>
      </View>
      <AppText variant="detail" color="textSecondary">
        {t('analysis.pendingMessage')}
      </AppText>
      <Skeleton style={styles.column}>
        <SkeletonBlock height={12} />
        <SkeletonBlock height={12} width="70%" />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
