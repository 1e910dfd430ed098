import { strToU8 } from 'fflate';

import { listFailedPartitions, listReadableEntries } from '@/domain/partitions';
import { formatIsoDate, formatTimestamp } from '@/domain/time';
import { savePreferences } from '@/features/settings/services/preferences';
import { listPartitionIds, readPartitions, readPatients } from '@/services/storage/reads';
import type { Runtime } from '@/shared/store/runtime';
import { readPreferences } from '@/shared/store/transactions';

import {
  assertPatientFileSize,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  calculateContentsCrc32,
  formatEntriesPath,
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  type BackupContents,
  type ProgressListener,
} from '../helpers/backupFormat';
import { encodeEntryTable } from '../helpers/entryTable';
import { createZipWriter } from '../helpers/zipWriter';

interface BackupArchive {
  bytes: Uint8Array<ArrayBuffer>;
  contents: BackupContents;
  entryCount: number;
}

export interface SavedBackup extends Omit<BackupArchive, 'bytes'> {
  fileName: string;
}

/**
 * Compresses one patient at a time. It is a single storageQueue task, so that no entry can move
 * between patients while it runs.
 */
export function buildBackupArchive(
  runtime: Runtime,
  onProgress: ProgressListener,
): Promise<BackupArchive> {
  const { storage } = runtime.platform;
  return runtime.storageQueue.enqueue(async () => {
    const patients = await readPatients(storage);
    const idsByPatient = await listPartitionIds(storage);
    const contents: BackupContents = {
      createdAt: formatTimestamp(new Date()),
      preferences: await readPreferences(runtime),
      patients: [],
    };
    const zipWriter = createZipWriter();
    let entryCount = 0;

    for (const patient of patients) {
      await onProgress({ completed: contents.patients.length, total: patients.length });
      const partitions = await readPartitions(storage, idsByPatient.get(patient.id) ?? []);
      const entries = listReadableEntries(partitions);
      const path = formatEntriesPath(patient.id);
      const fileBytes = encodeEntryTable(entries);
      assertPatientFileSize(path, fileBytes.length);
      const { crc32 } = zipWriter.addFile(path, fileBytes);
      entryCount += entries.length;
      contents.patients.push({
        patient,
        entriesCrc32: crc32,
        missingWeekStarts: listFailedPartitions(partitions).map(({ weekStart }) => weekStart),
      });
    }

    const manifest = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      contentsCrc32: calculateContentsCrc32(contents),
      contents,
    };
    zipWriter.addFile(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)));
    return { bytes: zipWriter.finish(), contents, entryCount };
  });
}

/** Returns null if the caregiver cancels the directory picker. */
export async function saveBackup(
  runtime: Runtime,
  onProgress: ProgressListener,
): Promise<SavedBackup | null> {
  const directory = await runtime.platform.files.pickDirectory();
  if (directory === null) return null;

  const { bytes, contents, entryCount } = await buildBackupArchive(runtime, onProgress);
  // Restore would refuse a larger file.
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'fileTooLarge',
      `The backup has ${bytes.length} bytes; the maximum is ${MAX_BACKUP_BYTES}`,
    );
  }
  const fileName = directory.createFile({
    baseName: `carafe-backup-${formatIsoDate(new Date())}`,
    extension: 'zip',
    mimeType: 'application/zip',
    content: bytes,
  });
  // The file exists, so failing to record its date must not be reported as a failed backup.
  await savePreferences(runtime, { lastBackupAt: contents.createdAt }).catch(
    runtime.platform.logError,
  );
  return { fileName, contents, entryCount };
}
