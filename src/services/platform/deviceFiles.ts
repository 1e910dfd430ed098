import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { hasErrorCode } from './errorCodes';
import type { FileAccess, NewFile, PickedDirectory, PickedFile } from './types';

/** The directory picker rejects on cancellation, with one code on Android and another on iOS. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function findUnusedName(directory: Directory, { baseName, extension }: NewFile): string {
  const usedNames = new Set(directory.list().map((item) => item.name.toLowerCase()));
  let fileName = `${baseName}.${extension}`;
  for (let copyNumber = 2; usedNames.has(fileName.toLowerCase()); copyNumber += 1) {
    fileName = `${baseName}-${copyNumber}.${extension}`;
  }
  return fileName;
}

function createFile(directory: Directory, newFile: NewFile): string {
  const fileName = findUnusedName(directory, newFile);
  const file = directory.createFile(fileName, newFile.mimeType);
  try {
    file.write(newFile.content);
  } catch (error) {
    // write is not atomic, and a truncated file would look like a usable backup.
    file.delete();
    throw error;
  }
  return fileName;
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { createFile: (newFile) => createFile(directory, newFile) };
  } catch (error) {
    if (hasErrorCode(error, CANCELLATION_CODES)) return null;
    throw error;
  }
}

async function pickFile(maxByteCount: number): Promise<PickedFile | null> {
  // No MIME filter: file providers label zip files inconsistently, and the content is validated.
  const { result: file } = await File.pickFileAsync();
  // The library reports a failure of the picker as a cancellation too.
  if (file === null) return null;
  try {
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'read', bytes: await file.bytes() };
  } finally {
    // iOS returns a temporary copy. Android returns the caregiver's own file, which must remain.
    if (Platform.OS === 'ios') file.delete();
  }
}

export const deviceFiles: FileAccess = { pickDirectory, pickFile };
