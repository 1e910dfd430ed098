import { buf as calculateCrc32 } from 'crc-32';
import { strFromU8, unzipSync } from 'fflate';
import * as v from 'valibot';

import type { Entry } from '@/domain/schemas';

import {
  assertPatientFileSize,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupContentsSchema,
  BackupError,
  calculateContentsCrc32,
  formatEntriesPath,
  MANIFEST_PATH,
  MAX_PATIENT_FILE_BYTES,
  type BackupContents,
  type BackupPatient,
} from './backupFormat';
import { decodeEntryTable } from './entryTable';

const ZIP_SIGNATURE = 'PK';

/** The fields that every version of the manifest has. */
const ManifestHeaderSchema = v.looseObject({
  format: v.literal(BACKUP_FORMAT),
  version: v.number(),
});

export interface Backup extends BackupContents {
  /** Unpacks and validates one patient's entries. Throws a BackupError. */
  readEntries(backupPatient: BackupPatient): Entry[];
}

/** Runs read, and converts a zip, JSON or schema error into a BackupError. */
function readOrThrowDamaged<Result>(path: string, read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    throw new BackupError('damaged', `Cannot read ${path} from the backup`, { cause });
  }
}

/** Returns each file's unpacked size by path, without unpacking any. */
function listFileSizes(archive: Uint8Array): Map<string, number> {
  const fileSizes = new Map<string, number>();
  unzipSync(archive, {
    filter({ name, size, originalSize }) {
      // Past the end of a damaged directory, fflate reports up to 2^32 entries without a name.
      if (name === '') throw new Error('The zip directory has an entry without a name');
      fileSizes.set(name, Math.max(size, originalSize));
      return false;
    },
  });
  return fileSizes;
}

function unpackFile(archive: Uint8Array, path: string): Uint8Array {
  const bytes = unzipSync(archive, { filter: ({ name }) => name === path })[path];
  if (!bytes) throw new Error(`The archive has no file ${path}`);
  return bytes;
}

function readManifest(archive: Uint8Array, path: string): BackupContents {
  const manifest: unknown = readOrThrowDamaged(path, () =>
    JSON.parse(strFromU8(unpackFile(archive, path))),
  );
  if (!v.is(ManifestHeaderSchema, manifest)) {
    throw new BackupError('notBackup', `${path} does not declare the format "${BACKUP_FORMAT}"`);
  }
  if (manifest.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Backup version ${manifest.version} is newer than the supported ${BACKUP_VERSION}`,
    );
  }
  return readOrThrowDamaged(path, () => {
    if (calculateContentsCrc32(manifest.contents) !== manifest.contentsCrc32) {
      throw new Error('contents does not match contentsCrc32');
    }
    return v.parse(BackupContentsSchema, manifest.contents, { abortEarly: true });
  });
}

function parseEntries(bytes: Uint8Array, { patient, entriesCrc32 }: BackupPatient): Entry[] {
  if (calculateCrc32(bytes) !== entriesCrc32)
    throw new Error('The file does not match entriesCrc32');

  return decodeEntryTable(bytes, patient.id);
}

/** Reads the manifest and checks the unpacked size of every patient's file. Throws a BackupError. */
export function openBackup(archive: Uint8Array): Backup {
  if (strFromU8(archive.subarray(0, ZIP_SIGNATURE.length), true) !== ZIP_SIGNATURE) {
    throw new BackupError('notBackup', 'The file does not start with the zip signature');
  }
  const fileSizes = readOrThrowDamaged('the zip directory', () => listFileSizes(archive));
  // A backup that was unzipped and zipped again has its files inside a directory.
  const manifestPath = [...fileSizes.keys()].find(
    (path) => path.split('/').at(-1) === MANIFEST_PATH,
  );
  if (manifestPath === undefined || (fileSizes.get(manifestPath) ?? 0) > MAX_PATIENT_FILE_BYTES) {
    throw new BackupError('notBackup', `The archive has no usable ${MANIFEST_PATH}`);
  }

  const rootDirectory = manifestPath.slice(0, -MANIFEST_PATH.length);
  const contents = readManifest(archive, manifestPath);
  for (const { patient } of contents.patients) {
    const path = rootDirectory + formatEntriesPath(patient.id);
    assertPatientFileSize(path, fileSizes.get(path) ?? 0);
  }

  return {
    ...contents,
    readEntries(backupPatient) {
      const path = rootDirectory + formatEntriesPath(backupPatient.patient.id);
      return readOrThrowDamaged(path, () => parseEntries(unpackFile(archive, path), backupPatient));
    },
  };
}
