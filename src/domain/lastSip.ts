import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { isDeclined } from './entries';
import { listFailedPartitions, listReadableEntries, type PatientPartitions } from './partitions';
import type { Entry } from './schemas';
import { shiftDay } from './time';
import { getWeekStart } from './weeks';

type ElapsedTime =
  { kind: 'justNow' } | { kind: 'minutes' | 'hours'; count: number } | { kind: 'date' };

/** Returns the time of the latest entry above 0 ml. */
export function findLastSipAt(entries: Entry[]): Date | null {
  const sipTimesMs = entries
    .filter((entry) => !isDeclined(entry))
    .map((entry) => Date.parse(entry.loggedAt));
  if (sipTimesMs.length === 0) return null;
  return new Date(sipTimesMs.reduce((latestMs, timeMs) => Math.max(latestMs, timeMs)));
}

/**
 * Returns the latest sip in the loaded weeks, up to the end of today. Returns null if a later
 * week could not be read, because that week may hold a later sip.
 */
export function findLastLoadedSipAt(partitions: PatientPartitions, today: Date): Date | null {
  const weeks = Object.values(partitions);
  const tomorrowMs = shiftDay(today, 1).getTime();
  const entries = listReadableEntries(weeks).filter(
    (entry) => Date.parse(entry.loggedAt) < tomorrowMs,
  );
  const lastSipAt = findLastSipAt(entries);
  if (lastSipAt === null) return null;

  const sipWeekStart = getWeekStart(lastSipAt.getTime());
  const hasLaterFailure = listFailedPartitions(weeks).some((week) => week.weekStart > sipWeekStart);
  return hasLaterFailure ? null : lastSipAt;
}

export function getElapsedTime(instant: Date, now: Date): ElapsedTime {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return { kind: 'justNow' };
  if (minuteCount < 60) return { kind: 'minutes', count: minuteCount };

  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? { kind: 'hours', count: hourCount } : { kind: 'date' };
}
