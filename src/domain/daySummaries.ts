import { calculateTotalMl } from './entries';
import { queryEntries, type EntryQuery, type PatientPartitions } from './partitions';
import { calculateProgress, type Progress } from './progress';
import type { Patient, Unit } from './schemas';
import { getDayRange, shiftDay } from './time';

const AXIS_SCALE_FACTOR = 1.1;

/** What a patient's totals are calculated from. */
export interface PatientLog {
  patient: Patient;
  partitions: PatientPartitions;
  unit: Unit;
}

export interface DaySummary extends EntryQuery {
  /** The start of the local calendar day. */
  day: Date;
  /** Null when the day is incomplete, so that a missing total is never shown as 0. */
  progress: Progress | null;
}

export interface DailyAverage {
  averageMl: number;
  dayCount: number;
}

export function summarizeDay({ patient, partitions, unit }: PatientLog, day: Date): DaySummary {
  const range = getDayRange(day);
  const query = queryEntries(partitions, range);
  const totalMl = calculateTotalMl(query.entries);
  const progress = query.isComplete ? calculateProgress(patient, totalMl, unit) : null;
  return { ...query, day: range.start, progress };
}

/** Summarizes the dayCount days that end with lastDay, oldest first. */
export function summarizeDays(log: PatientLog, lastDay: Date, dayCount: number): DaySummary[] {
  return Array.from({ length: dayCount }, (_, index) =>
    summarizeDay(log, shiftDay(lastDay, index + 1 - dayCount)),
  );
}

export function isDayLoading(summary: DaySummary): boolean {
  return !summary.isComplete && summary.failedPartitions.length === 0;
}

/** Averages the complete days before today that have entries. Returns null if there are none. */
export function calculateDailyAverage(summaries: DaySummary[], now: Date): DailyAverage | null {
  const today = getDayRange(now).start;
  const countedDays = summaries.filter(
    ({ day, isComplete, entries }) => day < today && isComplete && entries.length > 0,
  );
  if (countedDays.length === 0) return null;

  const totalMl = calculateTotalMl(countedDays.flatMap((summary) => summary.entries));
  return { averageMl: totalMl / countedDays.length, dayCount: countedDays.length };
}

/** Returns the y-axis maximum of a chart of these days. */
export function calculateAxisMaximumMl(summaries: DaySummary[], targetMl: number): number {
  const totalsMl = summaries.map((summary) => summary.progress?.totalMl ?? 0);
  return Math.max(targetMl, ...totalsMl) * AXIS_SCALE_FACTOR;
}
