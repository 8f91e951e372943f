import type { LayerId } from '@/adapters/api/generated';
import type { TimeRangeHours } from '@/domain/map/features';
import type { Camera } from '@/domain/map/mapView';

import { createPersistedStore } from './persistedStore';

interface MapSettings {
  /** Keeps a locked layer, so that it returns with Premium. */
  activeLayers: LayerId[];
  timeRangeHours: TimeRangeHours;
  /** Where the map opens. */
  lastCamera: Camera;
}

export const useMapSettings = createPersistedStore<MapSettings>('mapSettings', {
  activeLayers: [
    'verified_news',
    'conflict_zones',
    'earthquakes',
    'wildfires',
    'us_incidents',
    'military_aircraft',
  ],
  timeRangeHours: 24,
  lastCamera: { center: [28.5, 42.5], zoom: 2.9 },
});

export function setLayerActive(layerId: LayerId, isActive: boolean): void {
  useMapSettings.setState(({ activeLayers }) => {
    const otherLayers = activeLayers.filter((id) => id !== layerId);
    return { activeLayers: isActive ? [...otherLayers, layerId] : otherLayers };
  });
}

export function setTimeRange(timeRangeHours: TimeRangeHours): void {
  useMapSettings.setState({ timeRangeHours });
}

export function saveCamera(lastCamera: Camera): void {
  useMapSettings.setState({ lastCamera });
}
