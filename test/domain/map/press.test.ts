import { buildPoint } from '@/domain/map/geometry';
import { resolvePressedIds } from '@/domain/map/press';

test('a tap that hits two markers means the nearer one', async () => {
  const ids = await resolvePressedIds({
    coordinate: [10, 10],
    features: [buildPoint([11, 10], { id: 'far' }), buildPoint([10.1, 10], { id: 'near' })],
    getClusterLeaves: async () => [],
  });

  expect(ids).toEqual(['near']);
});
