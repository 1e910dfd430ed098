import type { Patient, Preferences } from './schemas';
import { parseTimeOfDay, setMinuteOfDay, shiftDay } from './time';

const SCHEDULED_DAY_OFFSETS = [0, 1, 2];

export type ReminderWindow = Pick<Preferences, 'windowStart' | 'windowEnd'>;
type ReminderSettings = ReminderWindow & Pick<Preferences, 'intervalHours'>;

interface PlannedNotification {
  fireAt: Date;
  /** Null for a notification that covers several patients. */
  patientId: string | null;
  patients: Patient[];
}

interface ScheduleInput {
  patients: Patient[];
  settings: ReminderSettings;
  now: Date;
  maxPendingCount: number;
}

export function isValidWindow({ windowStart, windowEnd }: ReminderWindow): boolean {
  return parseTimeOfDay(windowEnd) > parseTimeOfDay(windowStart);
}

/** Returns the fire times of one day as minutes after 00:00, up to and including windowEnd. */
export function listFireMinutes({
  windowStart,
  windowEnd,
  intervalHours,
}: ReminderSettings): number[] {
  const fireMinutes: number[] = [];
  const endMinute = parseTimeOfDay(windowEnd);
  for (
    let minute = parseTimeOfDay(windowStart);
    minute <= endMinute;
    minute += intervalHours * 60
  ) {
    fireMinutes.push(minute);
  }
  return fireMinutes;
}

function listFutureFireTimes(fireMinutes: number[], now: Date): Date[] {
  const fireTimesMs = SCHEDULED_DAY_OFFSETS.flatMap((dayOffset) =>
    fireMinutes.map((minute) => setMinuteOfDay(shiftDay(now, dayOffset), minute).getTime()),
  );
  // A local time that a clock change skips resolves to the next hour, which can be a duplicate.
  return [...new Set(fireTimesMs)]
    .filter((fireTimeMs) => fireTimeMs > now.getTime())
    .sort((first, second) => first - second)
    .map((fireTimeMs) => new Date(fireTimeMs));
}

/**
 * Plans the notifications for today and the next two days, soonest first. There is one per patient
 * and fire time, unless that could exceed maxPendingCount. Then each covers all patients.
 */
export function buildReminderSchedule({
  patients,
  settings,
  now,
  maxPendingCount,
}: ScheduleInput): PlannedNotification[] {
  const includedPatients = patients.filter((patient) => patient.remindersEnabled);
  const fireMinutes = listFireMinutes(settings);
  const fireTimes = listFutureFireTimes(fireMinutes, now);
  const ungroupedCount =
    includedPatients.length * fireMinutes.length * SCHEDULED_DAY_OFFSETS.length;

  if (ungroupedCount > maxPendingCount) {
    return fireTimes
      .slice(0, maxPendingCount)
      .map((fireAt) => ({ fireAt, patientId: null, patients: includedPatients }));
  }
  return fireTimes.flatMap((fireAt) =>
    includedPatients.map((patient) => ({ fireAt, patientId: patient.id, patients: [patient] })),
  );
}
