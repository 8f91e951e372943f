import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BriefDetail } from '@/adapters/api/generated';
import { Headline } from '@/components/translation/Headline';
import { AppText } from '@/components/ui/AppText';
import { IconCaption } from '@/components/ui/IconCaption';
import { MetaLine } from '@/components/ui/MetaLine';
import { estimateReadingMinutes } from '@/domain/briefs';
import { GENERATED_TEXT_LANGUAGE, ORIGIN_ICONS } from '@/domain/generatedText';
import { useEditionDate } from '@/hooks/briefs/useEditionDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { SPACING } from '@/lib/theme';

export function BriefHeader({ brief }: { brief: BriefDetail }): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const { longDate } = useEditionDate(brief);
  const cutoffTime = useFormatters().formatTimestamp(brief.cutoffAt, useNow());
  const isWritten = brief.status === 'written';
  const readingTime = t('brief.readingTime', { minuteCount: estimateReadingMinutes(brief) });
  return (
    <View style={styles.header}>
      <MetaLine
        label={t(`kind.${brief.kind}`)}
        color="accentText"
        details={[longDate, isWritten && readingTime]}
      />
      <AppText role="heading" variant="pageTitle">
        {t(`common:regions.${brief.regionId}`)}
      </AppText>
      {isWritten && (
        <>
          <Headline
            text={brief.summary}
            language={GENERATED_TEXT_LANGUAGE}
            style={styles.summary}
          />
          <IconCaption
            icon={ORIGIN_ICONS[brief.origin]}
            text={t(`brief.origin.${brief.origin}`, { count: brief.storyCount })}
          />
        </>
      )}
      <IconCaption icon="clock-outline" text={t('brief.cutoff', { time: cutoffTime })} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.sm },
  summary: { marginBottom: SPACING.xs, fontSize: 17, lineHeight: 23 },
});
