import { buildPoint } from '@/domain/map/geometry';
import { findPressedItems, resolvePressedIds } from '@/domain/map/press';
import { buildFeature, buildStoryFeature } from '@/test/builders/map';

test('a tap that hits two markers means the nearer one', async () => {
  const ids = await resolvePressedIds({
    coordinate: [10, 10],
    features: [buildPoint([11, 10], { id: 'far' }), buildPoint([10.1, 10], { id: 'near' })],
    getClusterLeaves: async () => [],
  });

  expect(ids).toEqual(['near']);
});

test('a tap on a pin also means the marker at the same coordinate under it', () => {
  const story = buildStoryFeature('1');
  const chokepoint = buildFeature({ id: 'chokepoints:1', layerId: 'chokepoints' });
  const distantQuake = buildFeature({}, [0, 0]);

  const items = findPressedItems([story, chokepoint, distantQuake], ['verified_news:1']);

  expect(items).toEqual([story, chokepoint]);
});
