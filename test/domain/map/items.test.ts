import type { FeatureProperties, MapFeature } from '@/adapters/api/generated';
import { isInTimeRange } from '@/domain/map/features';
import { getItemId, groupItems, isItemInBounds } from '@/domain/map/items';
import {
  buildAircraft,
  buildFeature,
  buildStoryFeature,
  formatMinutesAgo,
} from '@/test/builders/map';

const CABLE: MapFeature = {
  ...buildFeature({ layerId: 'undersea_cables' }),
  geometry: {
    type: 'LineString',
    coordinates: [
      [0, 0],
      [40, 0],
      [40, 40],
    ],
  },
};

test.each<[Partial<FeatureProperties>, boolean]>([
  [{ layerId: 'verified_news' }, false],
  [{ layerId: 'earthquakes' }, false],
  [{ layerId: 'us_incidents', incidentStatus: 'closed' }, false],
  [{ layerId: 'us_incidents', incidentStatus: 'active' }, true],
  [{ layerId: 'wildfires' }, true],
  [{ layerId: 'conflict_zones' }, true],
])('%j from two hours ago is in the last hour: %s', (properties, expected) => {
  const feature = buildFeature({ ...properties, startedAt: formatMinutesAgo(120) });

  expect(isInTimeRange(feature, 1, Date.now())).toBe(expected);
});

test('a cable is in a view that it crosses between two vertices', () => {
  expect(isItemInBounds(CABLE, [10, -5, 20, 5])).toBe(true);
});

test('a cable is not in a view that it only bends around', () => {
  expect(isItemInBounds(CABLE, [10, 20, 20, 30])).toBe(false);
});

test('groups run from stories to infrastructure', () => {
  const groups = groupItems([CABLE, buildAircraft(), buildFeature(), buildStoryFeature('1')]);

  expect(groups.map(({ kind }) => kind)).toEqual(['story', 'event', 'aircraft', 'infrastructure']);
});

test('the story with the most sources is first', () => {
  const [group] = groupItems([
    buildStoryFeature('1', { sourceCount: 3 }),
    buildStoryFeature('2', { sourceCount: 9 }),
  ]);

  expect(group?.items.map(getItemId)).toEqual(['verified_news:2', 'verified_news:1']);
});

test('the most severe event is first', () => {
  const [group] = groupItems([
    buildFeature({ id: 'low', severity: 'low' }),
    buildFeature({ id: 'critical', severity: 'critical' }),
  ]);

  expect(group?.items.map(getItemId)).toEqual(['critical', 'low']);
});
