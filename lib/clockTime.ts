import { addMinutes } from 'date-fns/addMinutes';

/** Returns a Date that `formatTime` shows as `hour`:`minute`, whatever the device's time zone. */
export function createClockTime(hour: number, minute = 0): Date {
  // A fixed date, because daylight saving can remove an hour from the current one.
  return new Date(2001, 0, 10, hour, minute);
}

/** Returns the time that clocks show at `now` where the offset is `utcOffsetMinutes`. */
export function getClockTimeAtOffset(now: number, utcOffsetMinutes: number): Date {
  const shiftedTime = addMinutes(now, utcOffsetMinutes);
  return createClockTime(shiftedTime.getUTCHours(), shiftedTime.getUTCMinutes());
}
