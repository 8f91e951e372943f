import type { Feature } from 'geojson';

import type { Aircraft, MapFeature } from '@/adapters/api/generated/types.gen';
import { getAltitudeBand } from '@/domain/map/aircraft';
import { getAnchor, SEVERITY_RANKS } from '@/domain/map/features';
import { buildPoint } from '@/domain/map/geometry';
import type { Palette } from '@/lib/theme';

import { ALTITUDE_COLORS, getFeatureAppearance, LAYER_APPEARANCE } from './appearance';
import { getGlyphImageId } from './glyphs';

// These functions keep only the properties that style layers read, since the native map receives
// each source as one JSON string.

export function toMarker(feature: MapFeature, colors: Palette): Feature {
  const isStory = feature.properties.layerId === 'verified_news';
  return isStory ? toNewsPin(feature, colors) : toRing(feature, colors);
}

function toRing(feature: MapFeature, colors: Palette): Feature {
  const { id, severity } = feature.properties;
  const { icon, color } = getFeatureAppearance(feature.properties);
  return buildPoint(getAnchor(feature), {
    id,
    glyph: getGlyphImageId(icon),
    color: colors[color],
    severityRank: SEVERITY_RANKS[severity],
  });
}

function toNewsPin(feature: MapFeature, colors: Palette): Feature {
  const { id, sourceCount, isApproximate } = feature.properties;
  return buildPoint(getAnchor(feature), {
    id,
    sourceCount,
    color: colors.accentText,
    severityRank: SEVERITY_RANKS.low,
    ...(isApproximate && { isApproximate }),
  });
}

export function toShape({ geometry, properties }: MapFeature, colors: Palette): Feature {
  const { id, layerId } = properties;
  return {
    type: 'Feature',
    geometry,
    properties: {
      id,
      color: colors[LAYER_APPEARANCE[layerId].color],
      ...(layerId === 'pipelines' && { isDashed: true }),
    },
  };
}

export function toAnchoredShape(feature: MapFeature, colors: Palette): Feature[] {
  const shape = toShape(feature, colors);
  return [shape, buildPoint(getAnchor(feature), shape.properties)];
}

export function toAircraftPoint(aircraft: Aircraft, colors: Palette, altitudeLabel = ''): Feature {
  return buildPoint([aircraft.lon, aircraft.lat], {
    id: aircraft.id,
    color: getAircraftColor(aircraft, colors),
    headingDeg: aircraft.headingDeg ?? 0,
    altitudeLabel,
  });
}

export function toAircraftTrack(aircraft: Aircraft, colors: Palette): Feature[] {
  const coordinates = aircraft.details?.track ?? [];
  if (coordinates.length < 2) return [];
  const properties = { color: getAircraftColor(aircraft, colors) };
  return [{ type: 'Feature', geometry: { type: 'LineString', coordinates }, properties }];
}

function getAircraftColor(aircraft: Aircraft, colors: Palette): string {
  return colors[ALTITUDE_COLORS[getAltitudeBand(aircraft)]];
}
