import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncidentDetail } from '@/adapters/api/generated';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { INCIDENT_LANGUAGE } from '@/domain/incidents/incident';
import { useHeadline } from '@/hooks/translation/useHeadline';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/lib/formatters';

export function ShareIncidentButton({ incident }: { incident: IncidentDetail }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { formatShortDate, formatTime } = useFormatters();
  const title = useHeadline(incident.title, INCIDENT_LANGUAGE).text;

  function shareIncident(): void {
    const { id, address, locality, startedAt, credit } = incident;
    const lines = [
      title,
      joinDetails([address, locality]),
      joinDetails([`${formatShortDate(startedAt)}, ${formatTime(startedAt)}`, credit.name]),
      `tripoint://incidents/${id}`,
    ];
    void system.shareText(lines.join('\n'));
  }

  return (
    <IconButton icon="share-variant-outline" label={t('actions.share')} onPress={shareIncident} />
  );
}
