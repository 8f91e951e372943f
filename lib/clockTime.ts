import { addMinutes } from 'date-fns/addMinutes';

/** Returns a Date that `formatTime` shows as `hour`:`minute`, whatever the device's time zone. */
export function createClockTime(hour: number, minute = 0): Date {
  // No zone changes its clocks in mid-January. The year is the current one, because Hermes's Date
  // applies today's standard offset to every year, while its Intl applies the historical offset.
  return new Date(new Date().getFullYear(), 0, 15, hour, minute);
}

/** Returns the time that clocks show at `now` where the offset is `utcOffsetMinutes`. */
export function getClockTimeAtOffset(now: number, utcOffsetMinutes: number): Date {
  const shiftedTime = addMinutes(now, utcOffsetMinutes);
  return createClockTime(shiftedTime.getUTCHours(), shiftedTime.getUTCMinutes());
}
