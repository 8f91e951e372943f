import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { IncidentDetail, IncidentStatus } from '@/adapters/api/generated/types.gen';

/** The language of titles, transcripts and captions. */
export const INCIDENT_LANGUAGE = 'en';

const MAX_UNCONFIRMED_MINUTES = 30;

export type DisplayedStatus = IncidentStatus | 'unconfirmed';

/** Only a source closes an incident, but one that it has stopped confirming is not shown as active. */
export function getDisplayedStatus(incident: IncidentDetail, now: number): DisplayedStatus {
  const isOverdue = differenceInMinutes(now, incident.confirmedAt) > MAX_UNCONFIRMED_MINUTES;
  return incident.status === 'active' && isOverdue ? 'unconfirmed' : incident.status;
}

type MediaAccess = 'none' | 'locked' | 'unlocked';

export function getMediaAccess(incident: IncidentDetail, isPremium: boolean): MediaAccess {
  if (incident.clipCount + incident.photoCount === 0) return 'none';
  const isWithheld = incident.clips.length + incident.photos.length === 0;
  return isPremium && !isWithheld ? 'unlocked' : 'locked';
}
