import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UsualRange } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { compareLevel, type Comparison, MAX_LEVEL } from '@/domain/signals';
import type { IconName } from '@/lib/icons';
import { type ColorName, SPACING } from '@/lib/theme';

const COMPARISON_APPEARANCE: Record<Comparison, { icon: IconName; color: ColorName }> = {
  above: { icon: 'trending-up', color: 'orange' },
  within: { icon: 'check', color: 'green' },
  below: { icon: 'trending-down', color: 'sky' },
  unknown: { icon: 'timer-sand', color: 'textSecondary' },
};

interface CurrentLevelProps {
  level: number;
  usualRange: UsualRange | null;
}

export function CurrentLevel({ level, usualRange }: CurrentLevelProps): ReactNode {
  const { t } = useTranslation('signals');
  const comparison = compareLevel(level, usualRange);
  const comparisonText = t(`comparisons.${comparison}`);
  const scaleText = t('outOf', { maximum: MAX_LEVEL });
  return (
    <View accessible aria-label={`${level} ${scaleText}, ${comparisonText}`} style={styles.row}>
      <View style={styles.figure}>
        <AppText variant="pageTitle" style={styles.level}>
          {level}
        </AppText>
        <AppText color="textSecondary">{scaleText}</AppText>
      </View>
      <View style={styles.comparison}>
        <Pill label={comparisonText} {...COMPARISON_APPEARANCE[comparison]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  level: { fontSize: 58, lineHeight: 66, letterSpacing: -1.5 },
  comparison: { maxWidth: '100%', marginBottom: SPACING.sm },
});
