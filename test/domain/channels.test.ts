import { getMonogram, listRegionChannels } from '@/domain/channels';
import { buildChannel } from '@/test/builders/channels';

test.each([
  ['Meridian Info', 'MI'],
  ['Northline 24', 'N24'],
  ['küstenfunk24', 'K24'],
  ['NLN World Service', 'NLN'],
  ['Rift Valley Report', 'RV'],
  ['Степ Новини', 'СН'],
])('abbreviates %s as %s', (name, expectedMonogram) => {
  expect(getMonogram(name)).toBe(expectedMonogram);
});

test('lists the off-air channels of a region last', () => {
  const offAirChannel = buildChannel({ active: false });
  const onAirChannel = buildChannel();

  expect(listRegionChannels([offAirChannel, onAirChannel], 'north_america')).toEqual([
    onAirChannel,
    offAirChannel,
  ]);
});
