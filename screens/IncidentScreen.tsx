import type { ReactNode } from 'react';

import { isMissingResource } from '@/domain/apiError';
import { useIncident } from '@/hooks/incidents/useIncident';
import type { RootScreenProps } from '@/lib/routes';

import { IncidentContent } from './incident/IncidentContent';
import { IncidentSkeleton } from './incident/IncidentSkeleton';
import { UnavailableIncident } from './incident/UnavailableIncident';

export function IncidentScreen({ route }: RootScreenProps<'Incident'>): ReactNode {
  const { incidentId } = route.params;
  const query = useIncident(incidentId);

  // An incident that the agency has withdrawn must not be shown from the cache.
  if (query.data && !isMissingResource(query.error)) {
    return <IncidentContent key={incidentId} incident={query.data} query={query} />;
  }
  if (query.isError || query.isPaused) {
    return <UnavailableIncident query={query} />;
  }
  return <IncidentSkeleton />;
}
