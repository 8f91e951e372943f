/** Invented hourly readings: a daily rhythm with noise, one missing day and a recent surge. */
import { millisecondsInHour } from 'date-fns/constants';
import { createHash } from 'node:crypto';

const HISTORY_HOUR_COUNT = 56 * 24;
const NOISE_AMPLITUDE = 9;
const MISSING_DAY_AGE = 9;
const SURGE_BY_DAY_AGE = [42, 24, 9];
const BASE_LEVELS_BY_UTC_HOUR = [
  46, 45, 43, 41, 40, 38, 37, 35, 27, 20, 16, 17, 20, 23, 26, 31, 39, 42, 37, 32, 30, 33, 38, 43,
];

export function buildReadingsCsv(now: number, startedAt: number): string {
  const currentHour = Math.floor(now / millisecondsInHour);
  const startHour = Math.floor(startedAt / millisecondsInHour);
  const rows = Array.from({ length: HISTORY_HOUR_COUNT }, (_, hourAge) => {
    const hour = currentHour - hourAge;
    const dayAge = Math.trunc((startHour - hour) / 24);
    return dayAge === MISSING_DAY_AGE ? [] : [buildRow(hour, SURGE_BY_DAY_AGE[dayAge] ?? 0)];
  });
  return ['date,hour_utc,level', ...rows.flat()].join('\n');
}

function buildRow(epochHour: number, surge: number): string {
  const time = new Date(epochHour * millisecondsInHour);
  const randomByte = createHash('sha256').update(String(epochHour)).digest().readInt8();
  const noise = Math.round((randomByte / 128) * NOISE_AMPLITUDE);
  const level = (BASE_LEVELS_BY_UTC_HOUR[time.getUTCHours()] ?? 0) + noise + surge;
  return [time.toISOString().slice(0, 10), time.getUTCHours(), level].join(',');
}
