import { assertWithinLimit } from '@/domain/limits';
import {
  createPartition,
  getPartitionId,
  listFailedPartitions,
  listReadableEntries,
  type FailedPartition,
  type LoadedPartition,
} from '@/domain/partitions';
import type { Entry, Patient } from '@/domain/schemas';
import type { KeyValueStorage } from '@/services/platform/types';
import {
  listPartitionIds,
  readPartition,
  readPartitions,
  readPatients,
} from '@/services/storage/reads';

/** Without the ids in these partitions, a restore could add an entry a second time. */
export class UnreadableDeviceDataError extends Error {
  readonly partitions: FailedPartition[];

  constructor(partitions: FailedPartition[]) {
    super(`${partitions.length} stored partitions could not be read`);
    this.partitions = partitions;
  }
}

export interface PatientAddition {
  patient: Patient;
  isNewPatient: boolean;
  entryCount: number;
}

export interface PatientMerge {
  addition: PatientAddition;
  /** The device's patient list after this merge. */
  patients: Patient[];
  /** The partitions that gain entries, with their complete new contents. */
  partitions: LoadedPartition[];
}

type MergePlanner = (patient: Patient, entries: Entry[]) => Promise<PatientMerge>;

/** Reads one patient's partitions at a time, and keeps only the ids. */
async function collectEntryIds(storage: KeyValueStorage): Promise<Set<string>> {
  const entryIds = new Set<string>();
  const failedPartitions: FailedPartition[] = [];
  for (const partitionIds of (await listPartitionIds(storage)).values()) {
    const partitions = await readPartitions(storage, partitionIds);
    failedPartitions.push(...listFailedPartitions(partitions));
    for (const entry of listReadableEntries(partitions)) entryIds.add(entry.id);
  }
  if (failedPartitions.length > 0) throw new UnreadableDeviceDataError(failedPartitions);
  return entryIds;
}

/** Groups the entries that are not in knownIds by weekStart, and adds their ids to knownIds. */
function groupNewEntriesByWeek(entries: Entry[], knownIds: Set<string>): Map<string, Entry[]> {
  const entriesByWeek = new Map<string, Entry[]>();
  for (const entry of entries) {
    if (knownIds.has(entry.id)) continue;
    knownIds.add(entry.id);
    const { weekStart } = getPartitionId(entry);
    const weekEntries = entriesByWeek.get(weekStart) ?? [];
    weekEntries.push(entry);
    entriesByWeek.set(weekStart, weekEntries);
  }
  return entriesByWeek;
}

/**
 * Returns a function that plans the merge of one patient after another, without writing. It skips
 * every id that is on the device or was planned earlier, and throws past a storage limit.
 */
export async function createMergePlanner(storage: KeyValueStorage): Promise<MergePlanner> {
  let patients = await readPatients(storage);
  const knownIds = await collectEntryIds(storage);

  return async function planMerge(patient, entries) {
    const storedPatient = patients.find(({ id }) => id === patient.id);
    if (!storedPatient) patients = [...patients, patient];
    assertWithinLimit('patientCount', patients.length);

    const partitions: LoadedPartition[] = [];
    let entryCount = 0;
    for (const [weekStart, newEntries] of groupNewEntriesByWeek(entries, knownIds)) {
      const stored = await readPartition(storage, { patientId: patient.id, weekStart });
      assertWithinLimit('weeklyEntryCount', stored.entries.length + newEntries.length);
      partitions.push(createPartition(stored, [...stored.entries, ...newEntries]));
      entryCount += newEntries.length;
    }
    const addition = {
      patient: storedPatient ?? patient,
      isNewPatient: !storedPatient,
      entryCount,
    };
    return { addition, patients, partitions };
  };
}
