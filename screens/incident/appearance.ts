import type { IncidentEventKind, IncidentType } from '@/adapters/api/generated';
import type { DisplayedStatus } from '@/domain/incidents/incident';
import type { IconName } from '@/lib/icons';
import type { Appearance } from '@/lib/map/appearance';
import type { ColorName } from '@/lib/theme';

export const TYPE_COLORS: Record<IncidentType, ColorName> = {
  fire: 'orange',
  crash: 'amber',
  hazmat: 'pink',
  rescue: 'sky',
  aviation: 'teal',
  other: 'accentText',
};

export const STATUS_APPEARANCE: Record<DisplayedStatus, Appearance> = {
  active: { icon: 'circle-medium', color: 'red' },
  unconfirmed: { icon: 'clock-outline', color: 'amber' },
  closed: { icon: 'check', color: 'textSecondary' },
};

export const TIMELINE_ICONS: Record<IncidentEventKind, IconName> = {
  dispatched: 'bell-ring',
  units_assigned: 'fire-truck',
  arrived: 'map-marker-check',
  reclassified: 'swap-horizontal',
  severity_changed: 'alert',
  closed: 'check',
  reopened: 'restore',
};

const UNIT_ICONS: Record<string, IconName> = {
  Engine: 'fire-truck',
  Ladder: 'ladder',
  Rescue: 'lifebuoy',
  Hazmat: 'biohazard',
  Fireboat: 'ferry',
  Medic: 'ambulance',
  Aid: 'ambulance',
  Battalion: 'account-hard-hat',
  Deputy: 'account-hard-hat',
  Safety: 'shield-account',
  Marshal: 'shield-search',
  Air: 'diving-scuba-tank',
};

/** `unitName` is a call sign such as "Engine 10". */
export function getUnitIcon(unitName: string): IconName {
  const [firstWord = ''] = unitName.split(' ');
  return UNIT_ICONS[firstWord] ?? 'truck';
}
