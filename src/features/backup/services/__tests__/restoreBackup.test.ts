import { ignoreProgress, startRuntime } from '@dev/headlessServices';
import { createMemoryStorage } from '@dev/memoryStorage';
import { buildEntry, buildEntryOnDate, buildPatient, buildPatients } from '@tests/factories';
import { buildBackupBytes, dumpStorage, readStoredEntries, readStoredJson } from '@tests/storage';

import { updateEntry } from '@/features/entries/services/entries';

import { openBackup } from '../../helpers/backupReader';
import { inspectBackup, restoreBackup } from '../restoreBackup';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter' });
const june = buildPatient({ name: 'June' });
const rosaEntry = buildEntry(rosa);
const walterEntry = buildEntryOnDate(walter, '2025-05-05', 100);
const juneEntry = buildEntry(june);
const backupData = {
  patients: [rosa, walter],
  entries: [rosaEntry, walterEntry],
  preferences: { caregiverName: 'Sam', remindersEnabled: true },
};

async function prepareRestore(deviceData) {
  const backup = openBackup(await buildBackupBytes(createMemoryStorage(backupData)));
  const storage = createMemoryStorage(deviceData);
  const runtime = await startRuntime(storage);
  return {
    storage,
    runtime,
    runInspection: () => inspectBackup(runtime, backup, ignoreProgress),
    runRestore: () => restoreBackup(runtime, backup, ignoreProgress),
  };
}

it('writes one transaction per patient, with the preferences in the first', async () => {
  const { storage, runRestore } = await prepareRestore();
  const setMany = jest.spyOn(storage, 'setMany');

  await runRestore();

  expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([
    ['schemaVersion', 'patients', 'preferences', `entries:${rosa.id}:2027-01-04`],
    ['schemaVersion', 'patients', `entries:${walter.id}:2025-05-05`],
  ]);
});

it('restores the preferences with reminders off', async () => {
  const { storage, runRestore } = await prepareRestore();

  await runRestore();

  expect(await readStoredJson(storage, 'preferences')).toMatchObject({
    caregiverName: 'Sam',
    remindersEnabled: false,
  });
});

it('keeps the preferences of a device that has patients', async () => {
  const { storage, runRestore } = await prepareRestore({
    patients: [june],
    preferences: { caregiverName: 'Lee' },
  });

  await runRestore();

  expect(await readStoredJson(storage, 'preferences')).toMatchObject({ caregiverName: 'Lee' });
});

it('does not load old weeks into the store', async () => {
  const { runtime, runRestore } = await prepareRestore();

  await runRestore();

  expect(Object.keys(runtime.store.getState().partitions[walter.id])).toEqual([
    '2026-12-28',
    '2027-01-04',
  ]);
});

it('changes nothing the second time', async () => {
  const { storage, runRestore } = await prepareRestore();
  await runRestore();
  const valuesBefore = await dumpStorage(storage);

  await runRestore();

  expect(await dumpStorage(storage)).toEqual(valuesBefore);
});

it('does not overwrite a patient who was renamed since the backup', async () => {
  const { storage, runRestore } = await prepareRestore({ patients: [{ ...rosa, name: 'Rosita' }] });

  await runRestore();

  expect(await readStoredJson(storage, 'patients')).toMatchObject([
    { name: 'Rosita' },
    { name: 'Walter' },
  ]);
});

it('keeps one copy of an entry that moved to another patient since the backup', async () => {
  const { storage, runtime, runRestore } = await prepareRestore(backupData);
  await updateEntry(runtime, rosaEntry.id, { patientId: walter.id });

  await runRestore();

  const copies = (await readStoredEntries(storage)).filter(({ id }) => id === rosaEntry.id);
  expect(copies).toMatchObject([{ patientId: walter.id }]);
});

describe("after the second patient's write fails", () => {
  let storage;
  let runRestore;

  beforeEach(async () => {
    ({ storage, runRestore } = await prepareRestore({ patients: [june], entries: [juneEntry] }));
    storage.setMany = jest
      .fn(storage.setMany)
      .mockImplementationOnce(storage.setMany)
      .mockRejectedValueOnce(new Error('Simulated failure'));
    await expect(runRestore()).rejects.toThrow('Simulated failure');
  });

  it('has the existing data and the first patient', async () => {
    expect(await readStoredEntries(storage)).toEqual([juneEntry, rosaEntry]);
  });

  it('completes when it runs again', async () => {
    await runRestore();

    expect(await readStoredEntries(storage)).toEqual([juneEntry, rosaEntry, walterEntry]);
  });
});

it.each([
  ['patientCount', { patients: buildPatients(99) }],
  [
    'weeklyEntryCount',
    { patients: [rosa], entries: Array.from({ length: 1000 }, () => buildEntry(rosa)) },
  ],
])('fails the inspection when the merge would exceed %s', async (limit, deviceData) => {
  const { runInspection } = await prepareRestore(deviceData);

  await expect(runInspection()).rejects.toMatchObject({ limit });
});
