import { summarizeDay, type DaySummary } from './daySummaries';
import { buildDistinctNames } from './names';
import { getPatientPartitions, type PartitionsByPatient } from './partitions';
import { isOverLimit, type Progress } from './progress';
import type { Patient, Unit } from './schemas';

/** What the totals of all patients are calculated from. */
export interface CareLog {
  patients: Patient[];
  partitions: PartitionsByPatient;
  unit: Unit;
}

export interface PatientDay extends DaySummary {
  patient: Patient;
  /** The patient's name, extended if another patient has the same one. */
  distinctName: string;
}

const SORT_RANK = { overLimit: 0, unavailable: 1, goal: 2, withinLimit: 3 };

function getSortRank(progress: Progress | null): number {
  if (progress === null) return SORT_RANK.unavailable;
  if (progress.targetType === 'goal') return SORT_RANK.goal;
  return isOverLimit(progress) ? SORT_RANK.overLimit : SORT_RANK.withinLimit;
}

function comparePatientDays(first: PatientDay, second: PatientDay): number {
  const rankDifference = getSortRank(first.progress) - getSortRank(second.progress);
  const percentDifference = (first.progress?.percent ?? 0) - (second.progress?.percent ?? 0);
  return rankDifference || percentDifference || first.patient.sortKey - second.patient.sortKey;
}

/** Summarizes day for every patient, in card order: by SORT_RANK, lowest percent, then sortKey. */
export function listPatientDays({ patients, partitions, unit }: CareLog, day: Date): PatientDay[] {
  const distinctNames = buildDistinctNames(patients);
  return patients
    .map((patient) => {
      const log = { patient, partitions: getPatientPartitions(partitions, patient.id), unit };
      return {
        ...summarizeDay(log, day),
        patient,
        distinctName: distinctNames.get(patient.id) ?? patient.name,
      };
    })
    .sort(comparePatientDays);
}
