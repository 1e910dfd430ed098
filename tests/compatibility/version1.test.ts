// Every later release must pass these tests with the fixtures unchanged.
import { readFileSync } from 'node:fs';

import { ignoreProgress, startRuntime } from '@dev/headlessServices';
import { createMemoryStorage } from '@dev/memoryStorage';
import { NOW } from '@tests/factories';

import { sortOldestFirst } from '@/domain/entries';
import { listLoadedEntries } from '@/domain/partitions';
import { getDayRange } from '@/domain/time';
import { openBackup } from '@/features/backup/helpers/backupReader';
import { restoreBackup } from '@/features/backup/services/restoreBackup';
import { loadPatientRange } from '@/shared/store/loading';

import storedValues from '../fixtures/storage-v1.json';

// Both fixtures hold the same records.
const partitionKeys = Object.keys(storedValues).filter((key) => key.startsWith('entries:'));
const expectedRecords = {
  patients: JSON.parse(storedValues.patients),
  entries: sortOldestFirst(partitionKeys.flatMap((key) => JSON.parse(storedValues[key]))),
  preferences: JSON.parse(storedValues.preferences),
};

async function loadAllRecords(runtime) {
  for (const patient of runtime.store.getState().patients) {
    await loadPatientRange(runtime, patient.id, getDayRange(NOW, 90));
  }
  const { patients, preferences, partitions } = runtime.store.getState();
  return { patients, preferences, entries: sortOldestFirst(listLoadedEntries(partitions)) };
}

it('opens version 1 storage whole', async () => {
  const storage = createMemoryStorage();
  await storage.setMany(storedValues);

  const runtime = await startRuntime(storage);

  expect(await loadAllRecords(runtime)).toMatchObject(expectedRecords);
});

it('restores a version 1 backup whole', async () => {
  const runtime = await startRuntime(createMemoryStorage());
  const backup = openBackup(new Uint8Array(readFileSync('tests/fixtures/backup-v1.zip')));

  await restoreBackup(runtime, backup, ignoreProgress);

  expect(await loadAllRecords(runtime)).toMatchObject({
    ...expectedRecords,
    preferences: {
      ...expectedRecords.preferences,
      remindersEnabled: false,
      lastBackupAt: backup.createdAt,
    },
  });
});
