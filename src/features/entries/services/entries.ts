import * as v from 'valibot';

import { assertWithinLimit } from '@/domain/limits';
import {
  createPartition,
  findLoadedEntry,
  getPartitionId,
  isSamePartition,
  type LoadedPartition,
} from '@/domain/partitions';
import { EntrySchema, type Entry } from '@/domain/schemas';
import { formatTimestamp } from '@/domain/time';
import { readPartition } from '@/services/storage/reads';
import type { Runtime } from '@/shared/store/runtime';
import { selectPatient } from '@/shared/store/selectors';
import { runTransaction } from '@/shared/store/transactions';

export type EntryEdits = Omit<Entry, 'id' | 'createdAt' | 'editedBy' | 'editedAt'>;
type NewEntry = Omit<Entry, 'caregiverName' | 'createdAt' | 'editedBy' | 'editedAt'>;

/** Reads the entry's partition, and returns it with the entry appended or replaced by id. */
async function buildPartitionWithEntry(
  { platform, store }: Runtime,
  entry: Entry,
): Promise<LoadedPartition> {
  // One invalid entry would make its whole partition fail validation on the next read.
  v.assert(EntrySchema, entry);
  if (!selectPatient(store.getState(), entry.patientId)) {
    throw new Error(`No patient has patientId ${entry.patientId}`);
  }

  const partition = await readPartition(platform.storage, getPartitionId(entry));
  if (partition.entries.some(({ id }) => id === entry.id)) {
    return createPartition(
      partition,
      partition.entries.map((stored) => (stored.id === entry.id ? entry : stored)),
    );
  }
  assertWithinLimit('weeklyEntryCount', partition.entries.length + 1);
  return createPartition(partition, [...partition.entries, entry]);
}

async function buildPartitionWithoutEntry(
  { platform }: Runtime,
  entry: Entry,
): Promise<LoadedPartition> {
  const partition = await readPartition(platform.storage, getPartitionId(entry));
  return createPartition(
    partition,
    partition.entries.filter(({ id }) => id !== entry.id),
  );
}

/** Saves the entry under the current caregiver's name, and returns it. */
export async function addEntry(runtime: Runtime, newEntry: NewEntry): Promise<Entry> {
  const entry = {
    ...newEntry,
    caregiverName: runtime.store.getState().preferences.caregiverName,
    createdAt: formatTimestamp(new Date()),
    editedBy: null,
    editedAt: null,
  };
  await runTransaction(runtime, async () => ({
    partitions: [await buildPartitionWithEntry(runtime, entry)],
  }));
  return entry;
}

/** Applies edits to a loaded entry. A move to another patient or week is one transaction. */
export function updateEntry(
  runtime: Runtime,
  entryId: string,
  edits: Partial<EntryEdits>,
): Promise<void> {
  return runTransaction(runtime, async () => {
    const { partitions, preferences } = runtime.store.getState();
    const original = findLoadedEntry(partitions, entryId);
    if (!original) throw new Error(`No loaded entry has entryId ${entryId}`);

    const revised = {
      ...original,
      ...edits,
      editedBy: preferences.caregiverName,
      editedAt: formatTimestamp(new Date()),
    };
    const destination = await buildPartitionWithEntry(runtime, revised);
    if (isSamePartition(destination, getPartitionId(original)))
      return { partitions: [destination] };
    return { partitions: [destination, await buildPartitionWithoutEntry(runtime, original)] };
  });
}

/** Removes a loaded entry from wherever it is now. Does nothing if it is already gone. */
export function deleteEntry(runtime: Runtime, entryId: string): Promise<void> {
  return runTransaction(runtime, async () => {
    const entry = findLoadedEntry(runtime.store.getState().partitions, entryId);
    return { partitions: entry ? [await buildPartitionWithoutEntry(runtime, entry)] : [] };
  });
}
