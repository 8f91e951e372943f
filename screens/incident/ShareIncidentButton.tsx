import type { ReactNode } from 'react';

import type { IncidentDetail } from '@/adapters/api/generated';
import { ShareButton } from '@/components/layout/ShareButton';
import { INCIDENT_LANGUAGE } from '@/domain/incidents/incident';
import { useHeadline } from '@/hooks/translation/useHeadline';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';

export function ShareIncidentButton({ incident }: { incident: IncidentDetail }): ReactNode {
  const { formatShortDate, formatTime } = useFormatters();
  const title = useHeadline(incident.title, INCIDENT_LANGUAGE).text;
  const { id, address, locality, startedAt, credit } = incident;
  const lines = [
    title,
    joinDetails([address, locality]),
    joinDetails([`${formatShortDate(startedAt)}, ${formatTime(startedAt)}`, credit.name]),
    `tripoint://incidents/${id}`,
  ];
  return <ShareButton message={lines.join('\n')} />;
}
