import { createFormatters } from '@/lib/formatters';

const NOW = new Date(2027, 0, 8, 9, 41).getTime();
const english = createFormatters({ language: 'en', regionCode: 'GB', uses24HourClock: true });

test.each([
  [-5, 'just now'],
  [0.5, 'just now'],
  [18, '18 min ago'],
  [150, '2 h ago'],
  [3 * 24 * 60, '3 d ago'],
])('an age of %d minutes reads "%s"', (minuteCount, expected) => {
  expect(english.formatAge(NOW - minuteCount * 60_000, NOW)).toBe(expected);
});

test('a timestamp of today is a time', () => {
  expect(english.formatTimestamp(new Date(2027, 0, 8, 8, 52), NOW)).toBe('08:52');
});

test('a timestamp of another day includes its date', () => {
  expect(english.formatTimestamp(new Date(2027, 0, 7, 8, 52), NOW)).toBe('7 Jan, 08:52');
});

test('times follow a device on the 12-hour clock', () => {
  const american = createFormatters({ language: 'en', regionCode: 'US', uses24HourClock: false });

  expect(american.formatTime(new Date(2027, 0, 8, 18, 5))).toMatch(/^6:05\sPM$/);
});

test('countries are named in the interface language', () => {
  const german = createFormatters({ language: 'de', regionCode: null, uses24HourClock: true });

  expect(german.formatCountry('FR')).toBe('Frankreich');
});
