import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IncidentDetail } from '@/adapters/api/generated';
import { MapHeaderLayout, SHEET_OVERLAP } from '@/components/layout/MapHeaderLayout';
import { MiniMap } from '@/components/map/MiniMap';
import { StaleBanner } from '@/components/states/StaleBanner';
import { TranslationNotice } from '@/components/translation/TranslationNotice';
import { AppText } from '@/components/ui/AppText';
import { INCIDENT_LANGUAGE } from '@/domain/incidents/incident';
import { useHeadline } from '@/hooks/translation/useHeadline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { INCIDENT_ICONS } from '@/lib/map/appearance';
import { SEVERITY_COLORS, SPACING } from '@/lib/theme';

import { IncidentHeading } from './IncidentHeading';
import { MediaSections } from './MediaSections';
import { ReportCard } from './ReportCard';
import { ShareIncidentButton } from './ShareIncidentButton';
import { TimelineSection } from './TimelineSection';
import { UnitSection } from './UnitSection';

interface IncidentContentProps {
  incident: IncidentDetail;
  query: UseQueryResult;
}

export function IncidentContent({ incident, query }: IncidentContentProps): ReactNode {
  const { t } = useTranslation('incident');
  const title = useHeadline(incident.title, INCIDENT_LANGUAGE).text;
  const refreshControl = usePullToRefresh(query.refetch, useSafeAreaInsets().top);
  return (
    <MapHeaderLayout
      title={title}
      actions={<ShareIncidentButton incident={incident} />}
      refreshControl={refreshControl}
      header={
        <MiniMap
          latitude={incident.lat}
          longitude={incident.lon}
          icon={INCIDENT_ICONS[incident.type]}
          color={
            incident.status === 'closed' ? 'textSecondary' : SEVERITY_COLORS[incident.severity]
          }
          bottomInset={SHEET_OVERLAP}
        />
      }
    >
      <StaleBanner query={query} style={styles.banner} />
      <IncidentHeading incident={incident} />
      <UnitSection incident={incident} />
      <TranslationNotice language={INCIDENT_LANGUAGE} style={styles.notice} />
      <ReportCard incident={incident} />
      <MediaSections incident={incident} isFetching={query.isFetching} />
      <TimelineSection entries={incident.timeline} />
      <AppText variant="caption" color="textSecondary" style={styles.credit}>
        {t('credit', { agency: incident.credit.name })}
      </AppText>
    </MapHeaderLayout>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.lg },
  notice: { marginTop: SPACING.lg },
  credit: { marginTop: SPACING.xl },
});
