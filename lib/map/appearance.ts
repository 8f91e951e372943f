import type { FeatureProperties, IncidentType, LayerId } from '@/adapters/api/generated/types.gen';
import type { AltitudeBand } from '@/domain/map/aircraft';
import { LAYER_KINDS } from '@/domain/map/layers';
import type { IconName } from '@/lib/icons';
import { type ColorName, SEVERITY_COLORS } from '@/lib/theme';

import type { GlyphName } from './glyphs';

export interface Appearance {
  icon: IconName;
  color: ColorName;
}

/** A layer whose features are drawn as rings needs its icon in glyphs.ts too. */
export const LAYER_APPEARANCE: Record<LayerId, Appearance> = {
  verified_news: { icon: 'check-decagram', color: 'accentText' },
  conflict_zones: { icon: 'sword-cross', color: 'red' },
  earthquakes: { icon: 'waveform', color: 'orange' },
  wildfires: { icon: 'fire', color: 'amber' },
  intelligence_hotspots: { icon: 'crosshairs', color: 'pink' },
  storms: { icon: 'weather-hurricane', color: 'sky' },
  volcanoes: { icon: 'volcano', color: 'orange' },
  floods: { icon: 'home-flood', color: 'sky' },
  us_incidents: { icon: 'fire-truck', color: 'orange' },
  us_weather_alerts: { icon: 'weather-lightning', color: 'amber' },
  military_aircraft: { icon: 'airplane', color: 'green' },
  military_bases: { icon: 'shield-star', color: 'sky' },
  nuclear_sites: { icon: 'radioactive', color: 'pink' },
  undersea_cables: { icon: 'cable-data', color: 'teal' },
  pipelines: { icon: 'pipe', color: 'amber' },
  chokepoints: { icon: 'ferry', color: 'sky' },
  cyber_threats: { icon: 'shield-bug', color: 'teal' },
};

export const INCIDENT_ICONS: Record<IncidentType, GlyphName> = {
  fire: 'fire',
  crash: 'car-emergency',
  hazmat: 'biohazard',
  rescue: 'lifebuoy',
  aviation: 'airplane',
  other: 'alert',
};

export const ALTITUDE_COLORS: Record<AltitudeBand, ColorName> = {
  low: 'green',
  medium: 'amber',
  high: 'red',
  ground: 'textSecondary',
  unknown: 'textSecondary',
};

/** A story is rated by its source count, and infrastructure only when something raises its level. */
export function hasSeverity({ layerId, severity }: FeatureProperties): boolean {
  return LAYER_KINDS[layerId] === 'event' || (layerId === 'chokepoints' && severity !== 'low');
}

export function getFeatureAppearance(properties: FeatureProperties): Appearance {
  const { icon, color } = LAYER_APPEARANCE[properties.layerId];
  return {
    icon: properties.incidentType ? INCIDENT_ICONS[properties.incidentType] : icon,
    color: hasSeverity(properties) ? SEVERITY_COLORS[properties.severity] : color,
  };
}
