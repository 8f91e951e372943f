import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HourSeries } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { isNightHour } from '@/domain/signals';
import { useFormatters } from '@/hooks/useFormatters';
import { createClockTime } from '@/lib/clockTime';
import { playSelectionHaptic } from '@/lib/haptics';
import { applyOpacity, SPACING } from '@/lib/theme';

import { USUAL_RANGE_OPACITY } from './ChartPlot';
import { HourStepper } from './HourStepper';
import { LevelChart } from './LevelChart';

interface HistoryCardProps {
  allSeries: HourSeries[];
  /** The local hour that is shown until the reader chooses another. */
  defaultHour: number;
}

/** Charts one hour of the day at a time, because levels of different hours are not comparable. */
export function HistoryCard({ allSeries, defaultHour }: HistoryCardProps): ReactNode {
  const { t } = useTranslation('signals');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const [selectedHour, setSelectedHour] = useState<number>();

  const hours = allSeries.map(({ localHour }) => localHour);
  const hour = hours.find((candidate) => candidate === selectedHour) ?? defaultHour;
  const hourIndex = hours.indexOf(hour);
  const series = allSeries[hourIndex]!;
  const title = t(isNightHour(hour) ? 'chart.nights' : 'chart.days');
  const hourText = t('chart.hour', { time: formatTime(createClockTime(hour)) });

  function stepHour(offset: number): void {
    playSelectionHaptic();
    setSelectedHour(hours.at((hourIndex + offset) % hours.length));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <View style={styles.header}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <View style={styles.legend}>
            {series.usualRange && <View style={styles.swatch} />}
            <AppText variant="caption" color="textSecondary" style={styles.legendText}>
              {series.usualRange
                ? t('chart.usualRange', series.usualRange)
                : t('chart.noUsualRange')}
            </AppText>
          </View>
        </View>
        <LevelChart series={series} accessibleName={`${title}. ${hourText}`} />
      </View>
      <HourStepper label={hourText} isDisabled={hours.length < 2} onStep={stepHour} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 0 },
  body: { padding: SPACING.lg, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendText: { flexShrink: 1 },
  swatch: {
    width: 16,
    height: 10,
    borderRadius: 2,
    backgroundColor: applyOpacity(colors.textSecondary, USUAL_RANGE_OPACITY),
  },
}));
