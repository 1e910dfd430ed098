import { str as calculateTextCrc32 } from 'crc-32';
import * as v from 'valibot';

import { PatientSchema, PreferencesSchema, TimestampSchema } from '@/domain/schemas';

export const BACKUP_FORMAT = 'carafe-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

export const MAX_BACKUP_BYTES = 100_000_000;
export const MAX_PATIENT_FILE_BYTES = 50_000_000;

export const BackupContentsSchema = v.object({
  createdAt: TimestampSchema,
  preferences: PreferencesSchema,
  patients: v.array(
    v.object({
      patient: PatientSchema,
      /** fflate does not verify the zip's own checksums, so the manifest records them. */
      entriesCrc32: v.number(),
      /** The weeks that could not be read when the backup was made. */
      missingWeekStarts: v.array(v.pipe(v.string(), v.isoDate())),
    }),
  ),
});

export type BackupContents = v.InferOutput<typeof BackupContentsSchema>;
export type BackupPatient = BackupContents['patients'][number];

export interface BackupProgress {
  completed: number;
  total: number;
}

/** Called before each patient. The work continues once the returned promise resolves. */
export type ProgressListener = (progress: BackupProgress) => Promise<void>;

type BackupErrorCode =
  'notBackup' | 'damaged' | 'newerVersion' | 'fileTooLarge' | 'patientTooLarge';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function formatEntriesPath(patientId: string): string {
  return `entries/${patientId}.json`;
}

/** Independent of how the manifest's JSON is indented. */
export function calculateContentsCrc32(contents: unknown): number {
  return calculateTextCrc32(JSON.stringify(contents));
}

export function assertPatientFileSize(path: string, byteCount: number): void {
  if (byteCount > MAX_PATIENT_FILE_BYTES) {
    throw new BackupError(
      'patientTooLarge',
      `${path} has ${byteCount} bytes; the maximum is ${MAX_PATIENT_FILE_BYTES}`,
    );
  }
}
