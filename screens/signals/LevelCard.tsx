import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignalReport } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { getCurrentReading } from '@/domain/signals';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { createClockTime } from '@/lib/clockTime';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import { CurrentLevel } from './CurrentLevel';
import { LevelScale } from './LevelScale';

interface LevelCardProps {
  report: SignalReport;
  /** The hour of the newest reading in Washington. */
  localHour: number;
}

export function LevelCard({ report, localHour }: LevelCardProps): ReactNode {
  const { t } = useTranslation('signals');
  const { formatAge, formatTime } = useFormatters();
  const now = useNow();
  const currentReading = getCurrentReading(report, now);
  const newestReading = report.readings.at(-1);
  const time = formatTime(createClockTime(localHour));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon="pizza" color="orange" size={40} />
        <View style={styles.titles}>
          <AppText role="heading" variant="headline">
            {t('name')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails([t('location'), currentReading && t('updated', { time })])}
          </AppText>
        </View>
      </View>
      {currentReading && (
        <CurrentLevel level={currentReading.level} usualRange={report.usualRange} />
      )}
      {!currentReading && newestReading && (
        <View accessible style={styles.outdated}>
          <AppText variant="detailTitle">{t('noCurrentReading')}</AppText>
          <AppText variant="detail" color="textSecondary">
            {t('lastReading', {
              level: newestReading.level,
              age: formatAge(newestReading.recordedAt, now),
            })}
          </AppText>
        </View>
      )}
      <LevelScale level={currentReading?.level ?? 0} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  outdated: { gap: 2, paddingVertical: SPACING.sm },
});
