import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimelineEntry } from '@/adapters/api/generated';
import { Headline } from '@/components/translation/Headline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TimelineRow } from '@/components/ui/TimelineRow';
import { INCIDENT_LANGUAGE } from '@/domain/incidents/incident';
import { useFormatters } from '@/hooks/useFormatters';
import { SEVERITY_COLORS } from '@/lib/theme';

import { TIMELINE_ICONS } from './appearance';

export function TimelineSection({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const { t } = useTranslation('incident');
  return (
    <>
      <SectionHeader title={t('timeline.title')} />
      {entries.map((entry, index) => (
        <EntryRow key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </>
  );
}

function EntryRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactNode {
  const { t } = useTranslation('incident');
  const { formatTime } = useFormatters();
  const { kind, severity, units } = entry;
  return (
    <TimelineRow
      marker={<Icon name={TIMELINE_ICONS[kind]} size={16} />}
      title={
        <>
          <AppText variant="bodyStrong">{getEntryTitle(entry, t)}</AppText>
          {(kind === 'dispatched' || kind === 'severity_changed') && (
            <Pill label={t(`severity.${severity}`)} color={SEVERITY_COLORS[severity]} />
          )}
        </>
      }
      time={formatTime(entry.occurredAt)}
      isLast={isLast}
    >
      {units.length > 0 && (
        <AppText variant="detail" color="textSecondary">
          {units.join(', ')}
        </AppText>
      )}
      {kind === 'reclassified' && (
        <Headline
          variant="detail"
          color="textSecondary"
          text={entry.title}
          language={INCIDENT_LANGUAGE}
        />
      )}
    </TimelineRow>
  );
}

function getEntryTitle({ kind, unitCount }: TimelineEntry, t: TFunction<'incident'>): string {
  return kind === 'units_assigned'
    ? t('units.assigned', { count: unitCount })
    : t(`timeline.${kind}`);
}
