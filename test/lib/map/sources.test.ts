import type { MapFeature } from '@/adapters/api/generated';
import { LAYER_IDS } from '@/domain/map/layers';
import { LAYER_APPEARANCE } from '@/lib/map/appearance';
import { GLYPHS } from '@/lib/map/glyphs';
import { listSourceNames } from '@/lib/map/sources';
import { buildFeature, buildStoryFeature } from '@/test/builders/map';

test('only layers whose icon is never drawn in a ring lack a glyph', () => {
  const layerIds = LAYER_IDS.filter((id) => !(LAYER_APPEARANCE[id].icon in GLYPHS));

  expect(layerIds).toEqual([
    'verified_news',
    'conflict_zones',
    'intelligence_hotspots',
    'us_incidents',
    'undersea_cables',
    'pipelines',
  ]);
});

test('a storm with a track is drawn as a line and a marker', () => {
  const storm: MapFeature = {
    ...buildFeature({ layerId: 'storms', anchor: [130, 20] }),
    geometry: {
      type: 'LineString',
      coordinates: [
        [135, 15],
        [130, 20],
      ],
    },
  };

  expect(listSourceNames(storm, 'continent')).toEqual(['lines', 'markers']);
});

test('a base is a dot until country scale', () => {
  const base = buildFeature({ layerId: 'military_bases' });

  expect([listSourceNames(base, 'continent'), listSourceNames(base, 'country')]).toEqual([
    ['siteDots'],
    ['markers'],
  ]);
});

test('at world scale, a story is clustered with the events', () => {
  expect(listSourceNames(buildStoryFeature('1'), 'world')).toEqual(['markers']);
});
