export type Position = [longitude: number, latitude: number];

/** Parses `"lon lat, lon lat"`, the compact form in which routes are written here. */
export function parsePositions(text: string): Position[] {
  return text.split(',').map((pair) => pair.trim().split(/\s+/).map(Number) as Position);
}

export function buildFeature(type: string, coordinates: unknown[], properties: object): object {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

export function buildFeatureCollection(features: object[]): object {
  return { type: 'FeatureCollection', features };
}
