import type { Partition, PartitionsByPatient } from '@/domain/partitions';
import { createDefaultPreferences } from '@/domain/preferences';
import type { Patient, Preferences } from '@/domain/schemas';
import { readStoredPreferences } from '@/services/storage/reads';
import { writeChanges, type Changes } from '@/services/storage/writes';

import type { Runtime } from './runtime';

/**
 * Returns the partitions of the given patients, with the updates applied. A patient without an
 * update keeps the same object, so their views do not render again.
 */
export function mergePartitions(
  current: PartitionsByPatient,
  updates: Partition[],
  patients: Patient[],
): PartitionsByPatient {
  const merged = Object.fromEntries(patients.map(({ id }) => [id, current[id] ?? {}]));
  for (const partition of updates) {
    const byWeek = merged[partition.patientId];
    if (byWeek) merged[partition.patientId] = { ...byWeek, [partition.weekStart]: partition };
  }
  return merged;
}

export async function readPreferences({ platform }: Runtime): Promise<Preferences> {
  const storedPreferences = await readStoredPreferences(platform.storage);
  return storedPreferences ?? createDefaultPreferences(platform.getDeviceLocale().volumeUnit);
}

interface StoreChanges extends Pick<Changes, 'patients' | 'preferences'> {
  partitions?: Partition[];
}

/** Copies changes that storage has confirmed into the store. */
export function publishChanges({ store }: Runtime, changes: StoreChanges): void {
  store.setState((state) => {
    const patients = changes.patients ?? state.patients;
    return {
      patients,
      preferences: changes.preferences ?? state.preferences,
      partitions: mergePartitions(state.partitions, changes.partitions ?? [], patients),
    };
  });
}

/** Writes the changes atomically, then publishes them. Call it only inside a storageQueue task. */
export async function commitChanges(runtime: Runtime, changes: Changes): Promise<void> {
  await writeChanges(runtime.platform.storage, changes);
  publishChanges(runtime, changes);
}

/** Runs buildChanges with exclusive access to storage, and commits what it returns. */
export function runTransaction(
  runtime: Runtime,
  buildChanges: () => Promise<Changes>,
): Promise<void> {
  return runtime.storageQueue.enqueue(async () => commitChanges(runtime, await buildChanges()));
}
