import { addHours } from 'date-fns/addHours';

import type { HourSeries, SignalReport } from '@/adapters/api/generated';

const USUAL_RANGE = { low: 26, high: 44, sampleCount: 40 };

/** Has one point for each of `levels`, starting on 1 January 2027. */
export function buildHourSeries(
  levels: (number | null)[],
  overrides: Partial<HourSeries> = {},
): HourSeries {
  return {
    localHour: 2,
    usualRange: USUAL_RANGE,
    points: levels.map((level, index) => ({
      level,
      localDate: `2027-01-${String(index + 1).padStart(2, '0')}`,
    })),
    ...overrides,
  };
}

export function buildSignalReport(
  overrides: Partial<SignalReport> = {},
  readingTime = new Date(),
): SignalReport {
  const recordedAt = readingTime.toISOString();
  const reading = {
    date: recordedAt.slice(0, 10),
    hourUtc: readingTime.getUTCHours(),
    level: 72,
    recordedAt,
  };
  return {
    current: reading,
    currentUntil: addHours(readingTime, 3).toISOString(),
    localHour: 2,
    usualRange: USUAL_RANGE,
    readings: [reading],
    series: [buildHourSeries([31, 28, 36, 33, 41, 30, 26, 34, 38, 35, 47, 43, null, 72])],
    ...overrides,
  };
}
