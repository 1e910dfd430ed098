import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';

import type { Unit } from '@/domain/schemas';
import { setMinuteOfDay } from '@/domain/time';
import { convertToDisplayAmount, type VolumeInput } from '@/domain/volume';

const DATE_STYLES = {
  dayOfMonth: { day: 'numeric' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  hour12: { hour: 'numeric', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** A day without a clock change in any time zone, so that every time of day exists on it. */
const REFERENCE_DAY = new Date('2024-01-10T12:00:00Z');

type DateStyle = keyof typeof DATE_STYLES;

interface FormatterOptions {
  locale: string;
  uses24HourClock: boolean;
  /** Part of the cache key: an Intl formatter keeps the time zone that it was created in. */
  timeZone: string | null;
  /** The display unit. */
  unit: Unit;
}

export interface Formatter extends FormatterOptions {
  formatNumber(value: number): string;
  /** Formats in the display unit, without its symbol: "1,500". */
  formatAmount(amountMl: number): string;
  /** Formats with the unit symbol: "1,500 ml". */
  formatVolume(amountMl: number, unit?: Unit): string;
  /** Returns the text of a volume field, without grouping: "1500". */
  formatVolumeInput(input: VolumeInput, unit?: Unit): string;
  formatDate(instant: Date, style: DateStyle): string;
  /** Returns "Today", "Yesterday" or the date, with its year if that is not the current one. */
  formatRelativeDay(day: Date, now: Date): string;
  formatDateRange(firstDay: Date, lastDay: Date, now: Date): string;
  formatTime(instant: Date): string;
  /** Formats minutes after 00:00, leaving out ":00" on a 12-hour clock. */
  formatMinuteOfDay(minuteOfDay: number): string;
  formatDayAndTime(instant: Date, now: Date): string;
  /** Like formatDayAndTime, but leaves out the day if it is today. */
  formatRecentTime(instant: Date, now: Date): string;
}

/** Returns a Date whose local time is minuteOfDay, for a time that has no date. */
export function createReferenceTime(minuteOfDay: number): Date {
  return setMinuteOfDay(REFERENCE_DAY, minuteOfDay);
}

function createFormatter(options: FormatterOptions): Formatter {
  const { locale, uses24HourClock, unit: displayUnit } = options;
  const groupedFormat = new Intl.NumberFormat(locale);
  const ungroupedFormat = new Intl.NumberFormat(locale, { useGrouping: false });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(instant: Date, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
    return dateFormats[style].format(instant);
  }

  function formatTime(instant: Date): string {
    return formatDate(instant, uses24HourClock ? 'time24' : 'time12');
  }

  function formatRelativeDay(day: Date, now: Date): string {
    const dayDifference = differenceInCalendarDays(now, day);
    if (dayDifference === 0) return t('common.today');
    if (dayDifference === 1) return t('common.yesterday');
    return formatDate(
      day,
      day.getFullYear() === now.getFullYear() ? 'weekdayMonthDay' : 'monthDayYear',
    );
  }

  function formatDayAndTime(instant: Date, now: Date): string {
    return `${formatRelativeDay(instant, now)} ${formatTime(instant)}`;
  }

  return {
    ...options,
    formatDate,
    formatTime,
    formatRelativeDay,
    formatDayAndTime,
    formatNumber: (value) => groupedFormat.format(value),
    formatAmount: (amountMl) => groupedFormat.format(convertToDisplayAmount(amountMl, displayUnit)),
    formatVolume: (amountMl, unit = displayUnit) =>
      `${groupedFormat.format(convertToDisplayAmount(amountMl, unit))} ${unit}`,
    formatVolumeInput(input, unit = displayUnit) {
      if (input.kind === 'typed') return input.text;
      return ungroupedFormat.format(convertToDisplayAmount(input.amountMl, unit));
    },
    formatDateRange(firstDay, lastDay, now) {
      const lastStyle = lastDay.getFullYear() === now.getFullYear() ? 'monthDay' : 'monthDayYear';
      const range = `${formatDate(firstDay, 'monthDay')} – ${formatDate(lastDay, lastStyle)}`;
      // No-break spaces, so that a line breaks before the range and not inside a date.
      return range.replaceAll(' ', '\u00A0');
    },
    formatMinuteOfDay(minuteOfDay) {
      const instant = createReferenceTime(minuteOfDay);
      const isWholeHour = minuteOfDay % 60 === 0;
      return isWholeHour && !uses24HourClock ? formatDate(instant, 'hour12') : formatTime(instant);
    },
    formatRecentTime(instant, now) {
      const isToday = differenceInCalendarDays(now, instant) === 0;
      return isToday ? formatTime(instant) : formatDayAndTime(instant, now);
    },
  };
}

const formatterCache = new Map<string, Formatter>();

/** Returns a cached instance, because constructing Intl formatters is slow on Android. */
export function getFormatter(options: FormatterOptions): Formatter {
  const cacheKey = Object.values(options).join();
  const formatter = formatterCache.get(cacheKey) ?? createFormatter(options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}
