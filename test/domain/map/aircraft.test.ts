import { formatAircraftBbox, getAltitudeBand, isRecentlySeen } from '@/domain/map/aircraft';
import { buildAircraft } from '@/test/builders/map';

test.each([
  [9_999, 'low'],
  [10_000, 'medium'],
  [30_000, 'medium'],
  [30_001, 'high'],
  [null, 'unknown'],
])('an altitude of %s ft is in the %s band', (altitudeFt, expected) => {
  expect(getAltitudeBand(buildAircraft({ altitudeFt }))).toBe(expected);
});

test.each([
  ['12:04:59', true],
  ['12:05:00', false],
])('at %s, an aircraft seen at 12:00:00 is recent: %s', (time, expected) => {
  const aircraft = buildAircraft({ seenAt: '2027-01-08T12:00:00Z' });

  expect(isRecentlySeen(aircraft, Date.parse(`2027-01-08T${time}Z`))).toBe(expected);
});

test('the bbox is rounded outward to 10 degrees', () => {
  expect(formatAircraftBbox([-9.2, 38.6, -9.1, 38.8])).toBe('-10,30,0,40');
});

test('a bbox across the antimeridian has its west greater than its east', () => {
  expect(formatAircraftBbox([165, 5, 195, 15])).toBe('160,0,-160,20');
});

test('a view wider than the world requests every longitude', () => {
  expect(formatAircraftBbox([-100, -60, 255, 70])).toBe('-180,-60,180,70');
});
