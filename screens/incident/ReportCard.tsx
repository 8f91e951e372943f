import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IncidentDetail } from '@/adapters/api/generated';
import { TranslateButton } from '@/components/translation/TranslateButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { GENERATED_TEXT_LANGUAGE, ORIGIN_ICONS } from '@/domain/generatedText';
import { useTranslatableTexts } from '@/hooks/translation/useTranslatableTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

export function ReportCard({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation(['incident', 'common']);
  const { report, reportOrigin, reportWrittenAt } = incident;
  const time = useFormatters().formatTimestamp(reportWrittenAt, useNow());
  const translation = useTranslatableTexts([report], GENERATED_TEXT_LANGUAGE);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon name={ORIGIN_ICONS[reportOrigin]} size={18} color="accentText" />
          <AppText role="heading" variant="bodyStrong">
            {t('report')}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([t(`common:origin.${reportOrigin}`), time])}
        </AppText>
      </View>
      <AppText selectable>{translation.texts[0]}</AppText>
      <TranslateButton translation={translation} appearance="text" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
