import { millisecondsInWeek } from 'date-fns/constants';

import { shiftDay, type TimeRange } from './time';

const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

function getWeekStartMs(instantMs: number): number {
  const weekIndex = Math.floor((instantMs - FIRST_MONDAY_MS) / millisecondsInWeek);
  return FIRST_MONDAY_MS + weekIndex * millisecondsInWeek;
}

/**
 * Returns the Monday of the UTC week that contains instantMs, as YYYY-MM-DD. UTC keeps an entry
 * in the same partition when the device changes time zone.
 */
export function getWeekStart(instantMs: number): string {
  return new Date(getWeekStartMs(instantMs)).toISOString().slice(0, 10);
}

/** Returns the weekStart of every week that overlaps the range. */
export function listWeekStarts({ start, end }: TimeRange): string[] {
  const weekStarts: string[] = [];
  const firstWeekMs = getWeekStartMs(start.getTime());
  for (let weekMs = firstWeekMs; weekMs < end.getTime(); weekMs += millisecondsInWeek) {
    weekStarts.push(getWeekStart(weekMs));
  }
  return weekStarts;
}

/** Returns the previous and the current week, and the next one if the local day extends into it. */
export function listRequiredWeekStarts(now: Date): string[] {
  const start = new Date(now.getTime() - millisecondsInWeek);
  return listWeekStarts({ start, end: shiftDay(now, 1) });
}
