import aliases from 'cldr-core/supplemental/aliases.json';
import codeMappings from 'cldr-core/supplemental/codeMappings.json';
import { geoContains } from 'd3-geo';
import type { MultiLineString, MultiPolygon, Polygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature, merge, mesh } from 'topojson-client';
import type {
  GeometryCollection,
  Polygon as TopologyPolygon,
  Topology,
} from 'topojson-specification';

export type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** A country's mainland or one of its islands. */
export interface CountryPart {
  countryCode: string | null;
  topologyPolygon: TopologyPolygon;
  polygon: Polygon;
}

/** Natural Earth gives these areas no ISO code. */
const COUNTRY_CODES_BY_NAME: Record<string, string> = {
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
};

/** Natural Earth draws de facto control. The outlines follow the UN, where Crimea is in Ukraine. */
const CRIMEA_POSITION: [number, number] = [34.1, 45.2];

const COUNTRY_CODES_BY_NUMBER = new Map(
  Object.entries(codeMappings.supplemental.codeMappings)
    .filter(([code]) => code.length === 2)
    .filter(([code]) => !(code in aliases.supplemental.metadata.alias.territoryAlias))
    .flatMap(([code, mapping]) => ('_numeric' in mapping ? [[mapping._numeric, code]] : [])),
);

export function readAtlas(resolution: '10m' | '50m' | '110m'): Atlas {
  return JSON.parse(readFileSync(`node_modules/world-atlas/countries-${resolution}.json`, 'utf8'));
}

export function listCountryParts(atlas: Atlas): CountryPart[] {
  return atlas.objects.countries.geometries.flatMap((country) => {
    if (country.type !== 'Polygon' && country.type !== 'MultiPolygon') return [];
    const countryCode =
      COUNTRY_CODES_BY_NUMBER.get(String(country.id)) ??
      COUNTRY_CODES_BY_NAME[country.properties!.name] ??
      null;
    return (country.type === 'Polygon' ? [country.arcs] : country.arcs).map((arcs) => {
      const topologyPolygon: TopologyPolygon = { type: 'Polygon', arcs };
      const polygon = feature(atlas, topologyPolygon).geometry;
      const isCrimea = geoContains(polygon, CRIMEA_POSITION);
      return { countryCode: isCrimea ? 'UA' : countryCode, topologyPolygon, polygon };
    });
  });
}

/** Returns the edges between parts that belong to different countries. */
export function buildBorders(atlas: Atlas, parts: CountryPart[]): MultiLineString {
  const geometries = parts.map((part) => ({ ...part.topologyPolygon, id: part.countryCode ?? '' }));
  return mesh(
    atlas,
    { type: 'GeometryCollection', geometries },
    (first, second) => first.id !== second.id,
  );
}

/** Joins the parts that match `isIncluded` and removes the borders between them. */
export function mergeParts(
  atlas: Atlas,
  isIncluded: (part: CountryPart) => boolean = () => true,
): MultiPolygon {
  const parts = listCountryParts(atlas).filter(isIncluded);
  return merge(
    atlas,
    parts.map((part) => part.topologyPolygon),
  );
}
