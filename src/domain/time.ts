import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { lightFormat } from 'date-fns/lightFormat';

import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';

const PREVIOUS_DAY_WINDOW_HOURS = 12;

/** From start, inclusive, to end, exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns the dayCount local calendar days that end with lastDay. */
export function getDayRange(lastDay: Date, dayCount = 1): TimeRange {
  return { start: shiftDay(lastDay, 1 - dayCount), end: shiftDay(lastDay, 1) };
}

/** Returns the start of the local calendar day that is dayOffset days after day. */
export function shiftDay(day: Date, dayOffset: number): Date {
  // The outer startOfDay matters where a clock change makes a day start at 01:00.
  return startOfDay(addDays(startOfDay(day), dayOffset));
}

/** Returns an ISO datetime in local time with its offset. */
export function formatTimestamp(instant: Date): string {
  return formatRFC3339(instant, { fractionDigits: 3 });
}

/** Returns the local date as YYYY-MM-DD. */
export function formatIsoDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the local time as HH:mm. */
export function formatTimeOfDay(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** Converts HH:mm to minutes after 00:00. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/**
 * Drops the seconds by arithmetic. Date's local setters would move an instant in the hour that a
 * clock change repeats to its first occurrence.
 */
export function truncateToMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / millisecondsInMinute) * millisecondsInMinute);
}

export function isInSameMinute(first: Date, second: Date): boolean {
  return truncateToMinute(first).getTime() === truncateToMinute(second).getTime();
}

export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * 60 + instant.getMinutes();
}

/**
 * Returns the instant on reference's day at which the local clock shows minuteOfDay. Where a clock
 * change repeats that time, it returns the occurrence that has reference's UTC offset.
 */
export function setMinuteOfDay(reference: Date, minuteOfDay: number): Date {
  const shifted = addMinutes(truncateToMinute(reference), minuteOfDay - getMinuteOfDay(reference));
  if (shifted.getTimezoneOffset() === reference.getTimezoneOffset()) return shifted;
  return new Date(
    reference.getFullYear(),
    reference.getMonth(),
    reference.getDate(),
    0,
    minuteOfDay,
  );
}

/**
 * Resolves a time picked without a date. A time after now means yesterday if that is within the
 * last 12 hours. Otherwise it is in the future, and the result is null.
 */
export function resolvePastTime(minuteOfDay: number, now: Date): Date | null {
  const timeToday = setMinuteOfDay(now, minuteOfDay);
  if (timeToday <= now) return timeToday;

  const timeYesterday = setMinuteOfDay(shiftDay(now, -1), minuteOfDay);
  return timeYesterday >= subHours(now, PREVIOUS_DAY_WINDOW_HOURS) ? timeYesterday : null;
}
