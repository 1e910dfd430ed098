import { assertWithinLimit } from '@/domain/limits';
import { createPartition, listFailedPartitions, listReadableEntries } from '@/domain/partitions';
import type { PatientDetails } from '@/domain/patientDraft';
import { formatTimestamp } from '@/domain/time';
import { isPatientEntriesKey } from '@/services/storage/keys';
import { listPartitionIds, readPartitions, readPatients } from '@/services/storage/reads';
import { splitIntoBatches } from '@/services/storage/writes';
import { listRequiredPartitionIds } from '@/shared/store/loading';
import type { Runtime } from '@/shared/store/runtime';
import { hideToast } from '@/shared/store/toasts';
import { commitChanges, readPreferences, runTransaction } from '@/shared/store/transactions';

export function addPatient(
  runtime: Runtime,
  patientId: string,
  details: PatientDetails,
): Promise<void> {
  const { storage } = runtime.platform;
  return runTransaction(runtime, async () => {
    const existingPatients = await readPatients(storage);
    assertWithinLimit('patientCount', existingPatients.length + 1);

    const now = new Date();
    const sortKey = Math.max(0, ...existingPatients.map((existing) => existing.sortKey)) + 1;
    const patient = { id: patientId, ...details, createdAt: formatTimestamp(now), sortKey };
    const preferences = await readPreferences(runtime);
    const setsDisplayUnit = existingPatients.length === 0 && !preferences.isDisplayUnitChosen;
    // The new patient's weeks are known to be empty, so the card never shows a loading state.
    const partitions = listRequiredPartitionIds([patient], now).map((partitionId) =>
      createPartition(partitionId, []),
    );
    return {
      patients: [...existingPatients, patient],
      preferences: setsDisplayUnit
        ? { ...preferences, displayUnit: details.targetUnit }
        : undefined,
      partitions,
    };
  });
}

export function updatePatient(
  runtime: Runtime,
  patientId: string,
  details: PatientDetails,
): Promise<void> {
  return runTransaction(runtime, async () => {
    const patients = await readPatients(runtime.platform.storage);
    return {
      patients: patients.map((patient) =>
        patient.id === patientId ? { ...patient, ...details } : patient,
      ),
    };
  });
}

interface EntryCount {
  readableCount: number;
  hasFailedPartitions: boolean;
}

/** Counts the patient's entries over all weeks. */
export function countPatientEntries(
  { platform, storageQueue }: Runtime,
  patientId: string,
): Promise<EntryCount> {
  return storageQueue.enqueue(async () => {
    const idsByPatient = await listPartitionIds(platform.storage);
    const partitions = await readPartitions(platform.storage, idsByPatient.get(patientId) ?? []);
    return {
      readableCount: listReadableEntries(partitions).length,
      hasFailedPartitions: listFailedPartitions(partitions).length > 0,
    };
  });
}

/** Removes the patient and empties their partitions in one transaction, then removes the keys. */
export async function deletePatient(runtime: Runtime, patientId: string): Promise<void> {
  const { storage, notifier, logError } = runtime.platform;
  await runtime.storageQueue.enqueue(async () => {
    const patients = (await readPatients(storage)).filter((patient) => patient.id !== patientId);
    const keys = (await storage.getAllKeys()).filter((key) => isPatientEntriesKey(key, patientId));
    const keyBatches = splitIntoBatches(keys);
    await commitChanges(runtime, { patients, emptiedKeys: keyBatches[0] });
    // The deletion is committed, so a later failure must not be reported as a failed save.
    for (const keyBatch of keyBatches) await storage.removeMany(keyBatch).catch(logError);
  });
  // The toast could name the patient, and offer to undo an entry that is gone.
  hideToast(runtime);
  await notifier.dismissDelivered(patientId).catch(logError);
}
