import { getPatientPartitions, type Partition } from '@/domain/partitions';
import type { Preferences } from '@/domain/schemas';
import { listRequiredWeekStarts } from '@/domain/weeks';
import { readPartitions } from '@/services/storage/reads';
import { splitIntoBatches, writeChanges } from '@/services/storage/writes';

import type { Runtime } from '@/shared/store/runtime';
import { publishChanges } from '@/shared/store/transactions';

import { BackupError, MAX_BACKUP_BYTES, type ProgressListener } from '../helpers/backupFormat';
import { openBackup, type Backup } from '../helpers/backupReader';
import { createMergePlanner, type PatientAddition, type PatientMerge } from './mergePlanner';

/** Returns null if the caregiver cancels the file picker. */
export async function pickBackup({ platform }: Runtime): Promise<Backup | null> {
  const file = await platform.files.pickFile(MAX_BACKUP_BYTES);
  if (file?.status === 'tooLarge') {
    throw new BackupError('fileTooLarge', `The file has more than ${MAX_BACKUP_BYTES} bytes`);
  }
  return file && openBackup(file.bytes);
}

/** Plans one patient at a time, and passes each merge that adds something to onMerge. */
function walkBackup(
  runtime: Runtime,
  backup: Backup,
  onProgress: ProgressListener,
  onMerge?: (merge: PatientMerge) => Promise<void>,
): Promise<PatientAddition[]> {
  const total = backup.patients.length;
  return runtime.storageQueue.enqueue(async () => {
    const planMerge = await createMergePlanner(runtime.platform.storage);
    const additions: PatientAddition[] = [];
    for (const [index, backupPatient] of backup.patients.entries()) {
      await onProgress({ completed: index, total });
      const merge = await planMerge(backupPatient.patient, backup.readEntries(backupPatient));
      if (merge.addition.isNewPatient || merge.addition.entryCount > 0) {
        await onMerge?.(merge);
        additions.push(merge.addition);
      }
    }
    return additions;
  });
}

function getRestoredPreferences({ preferences, createdAt }: Backup): Preferences {
  return {
    ...preferences,
    remindersEnabled: false,
    reminderStopReason: null,
    lastBackupAt: createdAt,
  };
}

/** Returns the written weeks that views use, and reads the required weeks that are still absent. */
async function collectStoreUpdates(
  { platform, store }: Runtime,
  patientId: string,
  writtenPartitions: Partition[],
): Promise<Partition[]> {
  const { partitions, now } = store.getState();
  const loadedWeeks = getPatientPartitions(partitions, patientId);
  const requiredWeekStarts = listRequiredWeekStarts(now);
  const updates = writtenPartitions.filter(
    ({ weekStart }) => weekStart in loadedWeeks || requiredWeekStarts.includes(weekStart),
  );
  const presentWeekStarts = [
    ...Object.keys(loadedWeeks),
    ...updates.map(({ weekStart }) => weekStart),
  ];
  const absentIds = requiredWeekStarts
    .filter((weekStart) => !presentWeekStarts.includes(weekStart))
    .map((weekStart) => ({ patientId, weekStart }));
  return [...updates, ...(await readPartitions(platform.storage, absentIds))];
}

/** Writes one patient in one transaction. */
async function commitMerge(
  runtime: Runtime,
  backup: Backup,
  { addition, patients, partitions }: PatientMerge,
): Promise<void> {
  // There is a second batch only above 19 years of entries. Restoring again completes a failed one.
  for (const batch of splitIntoBatches(partitions)) {
    const isDeviceEmpty = runtime.store.getState().patients.length === 0;
    const preferences = isDeviceEmpty ? getRestoredPreferences(backup) : undefined;
    await writeChanges(runtime.platform.storage, { patients, preferences, partitions: batch });
    const updates = await collectStoreUpdates(runtime, addition.patient.id, batch);
    publishChanges(runtime, { patients, preferences, partitions: updates });
  }
}

/** Validates the whole backup and the storage limits, and returns what a restore would add. */
export function inspectBackup(
  runtime: Runtime,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<PatientAddition[]> {
  return walkBackup(runtime, backup, onProgress);
}

/** Merges an inspected backup by id, and returns what it added. It deletes and replaces nothing. */
export function restoreBackup(
  runtime: Runtime,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<PatientAddition[]> {
  return walkBackup(runtime, backup, onProgress, (merge) => commitMerge(runtime, backup, merge));
}
