import type { LoadedPartition } from '@/domain/partitions';
import type { Patient, Preferences, ScheduledReminder } from '@/domain/schemas';

import type { KeyValueStorage } from '../platform/types';
import {
  formatInvalidCopyKey,
  formatPartitionKey,
  PATIENTS_KEY,
  PREFERENCES_KEY,
  REMINDERS_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './keys';

/**
 * AsyncStorage binds one SQL variable per key, and older Android versions allow 999. This leaves
 * room for the fixed keys, and covers 19 years of one patient's partitions.
 */
const MAX_BATCH_SIZE = 990;

/** The values that one transaction replaces. */
export interface Changes {
  patients?: Patient[];
  preferences?: Preferences;
  reminders?: ScheduledReminder[];
  partitions?: LoadedPartition[];
  /** Keys to overwrite with an empty list, because setMany cannot remove a key. */
  emptiedKeys?: string[];
}

/** Returns at least one batch, which is empty if items is. */
export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batchCount = Math.max(1, Math.ceil(items.length / MAX_BATCH_SIZE));
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

/** Writes all changes or none: setMany is one SQLite transaction. */
export function writeChanges(storage: KeyValueStorage, changes: Changes): Promise<void> {
  const { patients, preferences, reminders, partitions = [], emptiedKeys = [] } = changes;
  const values: Record<string, string> = { [SCHEMA_VERSION_KEY]: JSON.stringify(SCHEMA_VERSION) };
  if (patients) values[PATIENTS_KEY] = JSON.stringify(patients);
  if (preferences) values[PREFERENCES_KEY] = JSON.stringify(preferences);
  if (reminders) values[REMINDERS_KEY] = JSON.stringify(reminders);
  for (const partition of partitions) {
    values[formatPartitionKey(partition)] = JSON.stringify(partition.entries);
  }
  for (const key of emptiedKeys) values[key] = '[]';
  return storage.setMany(values);
}

/** Copies the raw value of key to an unused "invalid:" key and resets key, in one transaction. */
export async function replaceInvalidValue(
  storage: KeyValueStorage,
  key: string,
  initialValue: unknown,
): Promise<void> {
  const rawValue = await storage.getItem(key);
  if (rawValue === null) return;

  let copyNumber = 1;
  while ((await storage.getItem(formatInvalidCopyKey(key, copyNumber))) !== null) copyNumber += 1;
  await storage.setMany({
    [formatInvalidCopyKey(key, copyNumber)]: rawValue,
    [key]: JSON.stringify(initialValue),
  });
}
