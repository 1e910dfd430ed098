import { subHours } from 'date-fns/subHours';

import { calculateTotalMl, countDrinks, sortOldestFirst } from './entries';
import { findLastSipAt } from './lastSip';
import { getPatientPartitions, queryEntries, type EntryQuery } from './partitions';
import { listPatientDays, type CareLog } from './patientOrder';
import type { Progress } from './progress';
import type { Entry, Patient } from './schemas';
import { shiftDay } from './time';

export interface PatientHandover extends EntryQuery {
  patient: Patient;
  distinctName: string;
  totalMl: number;
  drinkCount: number;
  declinedCount: number;
  lastSipAt: Date | null;
  caregiverNames: string[];
  /** Progress since midnight, which is independent of the handover period. */
  todayProgress: Progress | null;
}

export interface Handover {
  since: Date;
  caregiverNames: string[];
  patients: PatientHandover[];
}

function listCaregiverNames(entries: Entry[]): string[] {
  return [...new Set(entries.map((entry) => entry.caregiverName))];
}

/** Summarizes the last hourCount hours for every patient, in card order. */
export function summarizeHandover(log: CareLog, now: Date, hourCount: number): Handover {
  // now advances once a minute, so the range extends past it to include the newest entries.
  const range = { start: subHours(now, hourCount), end: shiftDay(now, 1) };
  const patients = listPatientDays(log, now).map(({ patient, distinctName, progress }) => {
    const query = queryEntries(getPatientPartitions(log.partitions, patient.id), range);
    return {
      ...query,
      patient,
      totalMl: calculateTotalMl(query.entries),
      ...countDrinks(query.entries),
      distinctName,
      lastSipAt: findLastSipAt(query.entries),
      caregiverNames: listCaregiverNames(query.entries),
      todayProgress: progress,
    };
  });
  const allEntries = sortOldestFirst(patients.flatMap(({ entries }) => entries));
  return { since: range.start, caregiverNames: listCaregiverNames(allEntries), patients };
}
