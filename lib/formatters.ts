import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import { i18n } from './i18n';
import { getCountryName, getLanguageName } from './i18n/displayNames';
import type { InterfaceLanguage } from './i18n/languages';

/** A Date, epoch milliseconds, or an ISO date-time from the API. */
export type Instant = Date | number | string;

interface FormatSettings {
  language: InterfaceLanguage;
  /** The device's region, which decides the order of day and month. */
  regionCode: string | null;
  uses24HourClock: boolean;
}

export interface Formatters {
  /** "just now", "18 min ago" */
  formatAge(instant: Instant, now: number): string;
  /** "22 min", "3 h", "2 d" */
  formatDuration(minuteCount: number): string;
  /** "08:52" */
  formatTime(instant: Instant): string;
  /** "8 Jan" */
  formatShortDate(instant: Instant): string;
  /** "Friday 8 January" */
  formatLongDate(instant: Instant): string;
  /** "08:52" on the day of `now`, otherwise "8 Jan, 08:52" */
  formatTimestamp(instant: Instant, now: number): string;
  formatNumber(value: number): string;
  formatCountry(countryCode: string): string;
  formatLanguage(tag: string): string;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function createFormatters({
  language,
  regionCode,
  uses24HourClock,
}: FormatSettings): Formatters {
  const t = i18n.getFixedT(language);
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const shortDateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const longDateFormat = new Intl.DateTimeFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  function formatDuration(minuteCount: number): string {
    if (minuteCount < MINUTES_PER_HOUR)
      return t('time.minutes', { value: Math.floor(minuteCount) });
    if (minuteCount < 2 * MINUTES_PER_DAY) {
      return t('time.hours', { value: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    return t('time.days', { value: Math.floor(minuteCount / MINUTES_PER_DAY) });
  }

  function formatTime(instant: Instant): string {
    return timeFormat.format(new Date(instant));
  }

  function formatShortDate(instant: Instant): string {
    return shortDateFormat.format(new Date(instant));
  }

  return {
    formatDuration,
    formatTime,
    formatShortDate,
    formatAge(instant, now) {
      const minuteCount = differenceInMinutes(now, instant);
      if (minuteCount < 1) return t('time.justNow');
      return t('time.ago', { duration: formatDuration(minuteCount) });
    },
    formatTimestamp(instant, now) {
      if (isSameDay(instant, now)) return formatTime(instant);
      return `${formatShortDate(instant)}, ${formatTime(instant)}`;
    },
    formatLongDate: (instant) => longDateFormat.format(new Date(instant)),
    formatNumber: (value) => numberFormat.format(value),
    formatCountry: (countryCode) => getCountryName(countryCode, language),
    formatLanguage: (tag) => getLanguageName(tag, language),
  };
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
