import { compareLevel, splitAtGaps } from '@/domain/signals';
import { buildHourSeries } from '@/test/builders/signals';

test.each([
  [25, 'below'],
  [26, 'within'],
  [44, 'within'],
  [45, 'above'],
])('a level of %i is %s a usual range of 26 to 44', (level, expectedComparison) => {
  expect(compareLevel(level, { low: 26, high: 44, sampleCount: 40 })).toBe(expectedComparison);
});

test('a level is not compared without a usual range', () => {
  expect(compareLevel(100, null)).toBe('unknown');
});

test('the line breaks at a missing reading but not at zero', () => {
  const runs = splitAtGaps(buildHourSeries([null, 30, 0, null, null, 72]).points);

  expect(runs.map((run) => run.map(({ index }) => index))).toEqual([[1, 2], [5]]);
});
