import { sortNewestFirst } from '@/domain/entries';
import type { PatientDay } from '@/domain/patientOrder';
import type { Entry } from '@/domain/schemas';

type DayPeriod = 'night' | 'morning' | 'afternoon' | 'evening';

export interface TimelineItem {
  entry: Entry;
  patientName: string;
  period: DayPeriod;
  isFirstInPeriod: boolean;
  isLastInPeriod: boolean;
}

function getDayPeriod(entry: Entry): DayPeriod {
  const hour = new Date(entry.loggedAt).getHours();
  if (hour >= 18) return 'evening';
  if (hour >= 12) return 'afternoon';
  return hour >= 6 ? 'morning' : 'night';
}

/** Lists the patients' entries newest first, marking where each period of the day starts and ends. */
export function buildTimeline(patientDays: PatientDay[]): TimelineItem[] {
  const namesById = new Map(
    patientDays.map(({ patient, distinctName }) => [patient.id, distinctName]),
  );
  const entries = sortNewestFirst(patientDays.flatMap((patientDay) => patientDay.entries));
  const items = entries.map((entry) => ({
    entry,
    patientName: namesById.get(entry.patientId) ?? '',
    period: getDayPeriod(entry),
  }));
  return items.map((item, index) => ({
    ...item,
    isFirstInPeriod: items[index - 1]?.period !== item.period,
    isLastInPeriod: items[index + 1]?.period !== item.period,
  }));
}
