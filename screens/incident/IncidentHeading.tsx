import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IncidentDetail } from '@/adapters/api/generated';
import { Headline } from '@/components/translation/Headline';
import { TranslationTag } from '@/components/translation/TranslationTag';
import { AppText } from '@/components/ui/AppText';
import { MetaLine } from '@/components/ui/MetaLine';
import { Pill } from '@/components/ui/Pill';
import { getDisplayedStatus, INCIDENT_LANGUAGE } from '@/domain/incidents/incident';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import { STATUS_APPEARANCE, TYPE_COLORS } from './appearance';

export function IncidentHeading({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation('incident');
  const { formatAge, formatTimestamp } = useFormatters();
  const now = useNow();
  const status = getDisplayedStatus(incident, now);
  return (
    <View style={styles.heading}>
      <View style={styles.statusRow}>
        <Pill label={t(`status.${status}`)} {...STATUS_APPEARANCE[status]} />
        <TranslationTag text={incident.title} language={INCIDENT_LANGUAGE} />
        <MetaLine
          label={t(`types.${incident.type}`)}
          color={TYPE_COLORS[incident.type]}
          details={[
            t('startedAt', { time: formatTimestamp(incident.startedAt, now) }),
            formatAge(incident.startedAt, now),
          ]}
        />
      </View>
      <Headline
        role="heading"
        variant="detailTitle"
        text={incident.title}
        language={INCIDENT_LANGUAGE}
      />
      <AppText color="textSecondary">{joinDetails([incident.address, incident.locality])}</AppText>
      {status === 'unconfirmed' && (
        <AppText variant="caption" color="amber">
          {t('confirmedAt', { time: formatTimestamp(incident.confirmedAt, now) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: 6,
  },
});
