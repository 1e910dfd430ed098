import { getPatientPartitions } from '@/domain/partitions';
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

/** Writes one patient in one transaction, and publishes only the weeks that views use. */
async function commitMerge(
  runtime: Runtime,
  backup: Backup,
  { addition, patients, partitions }: PatientMerge,
): Promise<void> {
  const { platform, store } = runtime;
  const { patient } = addition;
  // There is a second batch only above 19 years of entries. Restoring again completes a failed one.
  for (const batch of splitIntoBatches(partitions)) {
    const state = store.getState();
    const preferences = state.patients.length === 0 ? getRestoredPreferences(backup) : undefined;
    await writeChanges(platform.storage, { patients, preferences, partitions: batch });

    const loadedWeekStarts = Object.keys(getPatientPartitions(state.partitions, patient.id));
    const weekStarts = new Set([
      ...loadedWeekStarts,
      ...listRequiredWeekStarts(state.now),
      ...listRequiredWeekStarts(new Date()),
    ]);
    const partitionIds = [...weekStarts].map((weekStart) => ({ patientId: patient.id, weekStart }));
    publishChanges(runtime, {
      patients,
      preferences,
      partitions: await readPartitions(platform.storage, partitionIds),
    });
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
