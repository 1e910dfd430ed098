import { sortOldestFirst } from './entries';
import type { Entry } from './schemas';
import type { TimeRange } from './time';
import { getWeekStart, listWeekStarts } from './weeks';

/** Identifies a partition: the entries of one patient in one UTC week. */
export interface PartitionId {
  patientId: string;
  weekStart: string;
}

export interface LoadedPartition extends PartitionId {
  status: 'loaded';
  entries: Entry[];
}

export interface FailedPartition extends PartitionId {
  /** 'unreadable' when the read was rejected, 'invalid' when the value failed validation. */
  status: 'unreadable' | 'invalid';
}

export type Partition = LoadedPartition | FailedPartition;

/** One patient's partitions by weekStart. A week that is absent has not been read yet. */
export type PatientPartitions = Record<string, Partition>;

export type PartitionsByPatient = Record<string, PatientPartitions>;

export interface EntryQuery {
  /** The readable entries, oldest first. */
  entries: Entry[];
  /** False when a partition in the range has failed or has not been read yet. */
  isComplete: boolean;
  failedPartitions: FailedPartition[];
}

const NO_PARTITIONS: PatientPartitions = {};

export function getPatientPartitions(
  partitions: PartitionsByPatient,
  patientId: string,
): PatientPartitions {
  return partitions[patientId] ?? NO_PARTITIONS;
}

export function createPartition(
  { patientId, weekStart }: PartitionId,
  entries: Entry[],
): LoadedPartition {
  return { patientId, weekStart, status: 'loaded', entries };
}

export function getPartitionId(entry: Entry): PartitionId {
  return { patientId: entry.patientId, weekStart: getWeekStart(Date.parse(entry.loggedAt)) };
}

export function isSamePartition(first: PartitionId, second: PartitionId): boolean {
  return first.patientId === second.patientId && first.weekStart === second.weekStart;
}

export function listReadableEntries(partitions: Partition[]): Entry[] {
  return partitions.flatMap((partition) =>
    partition.status === 'loaded' ? partition.entries : [],
  );
}

export function listFailedPartitions(partitions: Partition[]): FailedPartition[] {
  return partitions.filter((partition) => partition.status !== 'loaded');
}

export function queryEntries(partitions: PatientPartitions, range: TimeRange): EntryQuery {
  const weekStarts = listWeekStarts(range);
  const partitionsInRange = weekStarts.flatMap((weekStart) => partitions[weekStart] ?? []);
  const startMs = range.start.getTime();
  const endMs = range.end.getTime();
  const entries = listReadableEntries(partitionsInRange).filter((entry) => {
    const loggedAtMs = Date.parse(entry.loggedAt);
    return loggedAtMs >= startMs && loggedAtMs < endMs;
  });
  return {
    entries: sortOldestFirst(entries),
    isComplete: weekStarts.every((weekStart) => partitions[weekStart]?.status === 'loaded'),
    failedPartitions: listFailedPartitions(partitionsInRange),
  };
}

export function listLoadedEntries(partitions: PartitionsByPatient): Entry[] {
  return listReadableEntries(Object.values(partitions).flatMap((byWeek) => Object.values(byWeek)));
}

export function findLoadedEntry(
  partitions: PartitionsByPatient,
  entryId: string,
): Entry | undefined {
  return listLoadedEntries(partitions).find((entry) => entry.id === entryId);
}
