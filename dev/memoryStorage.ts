import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';

import { createPartition, getPartitionId, type LoadedPartition } from '@/domain/partitions';
import { createDefaultPreferences } from '@/domain/preferences';
import type { Entry, Patient, Preferences } from '@/domain/schemas';
import { formatPartitionKey } from '@/services/storage/keys';
import { writeChanges } from '@/services/storage/writes';

export interface SeedData {
  patients?: Patient[];
  entries?: Entry[];
  preferences?: Partial<Preferences>;
}

let databaseCount = 0;

function groupIntoPartitions(entries: Entry[]): LoadedPartition[] {
  const partitionsByKey = new Map<string, LoadedPartition>();
  for (const entry of entries) {
    const partitionId = getPartitionId(entry);
    const key = formatPartitionKey(partitionId);
    const partition = partitionsByKey.get(key) ?? createPartition(partitionId, []);
    partition.entries.push(entry);
    partitionsByKey.set(key, partition);
  }
  return [...partitionsByKey.values()];
}

/** Returns a new instance of AsyncStorage's official in-memory mock, holding the seed data. */
export function createMemoryStorage({
  patients,
  entries = [],
  preferences,
}: SeedData = {}): ReturnType<typeof createAsyncStorage> {
  databaseCount += 1;
  const storage = createAsyncStorage(`memory-${databaseCount}`);
  if (patients || preferences) {
    // The mock applies a write synchronously.
    void writeChanges(storage, {
      patients,
      preferences: preferences && { ...createDefaultPreferences('ml'), ...preferences },
      partitions: groupIntoPartitions(entries),
    });
  }
  return storage;
}
