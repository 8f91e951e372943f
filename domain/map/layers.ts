import type { Layer, LayerId } from '@/adapters/api/generated/types.gen';

/** What a layer's features are. Unlike the others, `infrastructure` has no event time. */
export const ITEM_KINDS = ['story', 'event', 'aircraft', 'infrastructure'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const LAYER_KINDS: Record<LayerId, ItemKind> = {
  verified_news: 'story',
  conflict_zones: 'event',
  earthquakes: 'event',
  wildfires: 'event',
  intelligence_hotspots: 'event',
  storms: 'event',
  volcanoes: 'event',
  floods: 'event',
  us_incidents: 'event',
  us_weather_alerts: 'event',
  military_aircraft: 'aircraft',
  military_bases: 'infrastructure',
  nuclear_sites: 'infrastructure',
  undersea_cables: 'infrastructure',
  pipelines: 'infrastructure',
  chokepoints: 'infrastructure',
  cyber_threats: 'event',
};

export const LAYER_IDS = Object.keys(LAYER_KINDS) as LayerId[];

const STORY_LAYER_IDS: LayerId[] = ['verified_news', 'intelligence_hotspots', 'chokepoints'];

/** Returns the /live topic that reports a change of the layer. */
export function getLayerTopic(layerId: LayerId): string {
  if (STORY_LAYER_IDS.includes(layerId)) return 'stories';
  return layerId === 'military_aircraft' ? 'aircraft' : `layer:${layerId}`;
}

export function isLayerLocked(layer: Layer, isPremium: boolean): boolean {
  return layer.premium && !isPremium;
}

/** Returns when the server last confirmed any of `layers`, in epoch milliseconds. */
export function findLatestUpdate(layers: Layer[]): number | undefined {
  const times = layers.flatMap(({ updatedAt }) => (updatedAt ? [Date.parse(updatedAt)] : []));
  return times.length > 0 ? Math.max(...times) : undefined;
}
