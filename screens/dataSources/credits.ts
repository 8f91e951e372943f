import type { Layer, LayerId, SourceCredit } from '@/adapters/api/generated';

/** As the API words it. Other licences have names that are not translated. */
export const PUBLIC_DOMAIN = 'Public domain';

/** The data that belongs to no layer. */
export const REFERENCE_CREDITS = [
  { usage: 'basemap', name: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  {
    usage: 'basemap',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    license: 'ODbL',
  },
  {
    usage: 'outlines',
    name: 'Natural Earth',
    url: 'https://www.naturalearthdata.com/',
    license: PUBLIC_DOMAIN,
  },
  { usage: 'locations', name: 'GeoNames', url: 'https://www.geonames.org/', license: 'CC BY 4.0' },
  {
    usage: 'names',
    name: 'Unicode CLDR',
    url: 'https://cldr.unicode.org/',
    license: 'Unicode License v3',
  },
] as const;

interface LayerCredit extends SourceCredit {
  layerIds: LayerId[];
}

/** Returns each source once, with the layers that it feeds. */
export function listLayerCredits(layers: Layer[]): LayerCredit[] {
  const credits = layers.flatMap((layer) => layer.credits);
  const creditsByName = new Map(credits.map((credit) => [credit.name, credit]));
  return [...creditsByName.values()].map((credit) => ({
    ...credit,
    layerIds: layers
      .filter((layer) => layer.credits.some(({ name }) => name === credit.name))
      .map((layer) => layer.id),
  }));
}
