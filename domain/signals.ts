import type {
  Reading,
  SeriesPoint,
  SignalReport,
  UsualRange,
} from '@/adapters/api/generated/types.gen';

export const MAX_LEVEL = 100;

const NIGHT_START_HOUR = 18;
const NIGHT_END_HOUR = 6;

export type Comparison = 'above' | 'within' | 'below' | 'unknown';

export interface IndexedLevel {
  index: number;
  level: number;
}

/** Applies `currentUntil` on the device, because a cached report can outlive its reading. */
export function getCurrentReading(
  { current, currentUntil }: SignalReport,
  now: number,
): Reading | null {
  return currentUntil !== null && now < Date.parse(currentUntil) ? current : null;
}

export function compareLevel(level: number, usualRange: UsualRange | null): Comparison {
  if (!usualRange) return 'unknown';
  if (level > usualRange.high) return 'above';
  return level < usualRange.low ? 'below' : 'within';
}

export function isNightHour(hour: number): boolean {
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Returns the runs of consecutive readings, so that no line is drawn across a missing one. */
export function splitAtGaps(points: SeriesPoint[]): IndexedLevel[][] {
  const runs: IndexedLevel[][] = [[]];
  points.forEach(({ level }, index) => {
    if (level === null) runs.push([]);
    else runs.at(-1)?.push({ index, level });
  });
  return runs.filter((run) => run.length > 0);
}
