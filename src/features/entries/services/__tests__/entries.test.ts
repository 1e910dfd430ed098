import { startRuntime } from '@dev/headlessServices';
import { createMemoryStorage } from '@dev/memoryStorage';
import { buildEntry, buildPatient, buildTimestamp } from '@tests/factories';
import { readStoredEntries, readStoredJson } from '@tests/storage';

import { addEntry, updateEntry } from '../entries';

const rosa = buildPatient();
const walter = buildPatient({ name: 'Walter' });

async function startWithEntries(entries) {
  const storage = createMemoryStorage({ patients: [rosa, walter], entries });
  return { storage, runtime: await startRuntime(storage) };
}

it("stores an entry under its patient's week", async () => {
  const { runtime, storage } = await startWithEntries([]);

  await addEntry(runtime, buildEntry(rosa));

  expect(await readStoredJson(storage, `entries:${rosa.id}:2027-01-04`)).toHaveLength(1);
});

it('keeps both of two concurrent entries', async () => {
  const { runtime, storage } = await startWithEntries([]);

  await Promise.all(
    [100, 200].map((amountMl) => addEntry(runtime, buildEntry(rosa, { amountMl }))),
  );

  expect(await readStoredEntries(storage)).toMatchObject([{ amountMl: 100 }, { amountMl: 200 }]);
});

it('stores one entry when the same id is recorded twice', async () => {
  const entry = buildEntry(rosa);
  const { runtime, storage } = await startWithEntries([entry]);

  await addEntry(runtime, entry);

  expect(await readStoredEntries(storage)).toHaveLength(1);
});

it('refuses entry 1,001 in one week', async () => {
  const { runtime } = await startWithEntries(Array.from({ length: 1000 }, () => buildEntry(rosa)));

  await expect(addEntry(runtime, buildEntry(rosa))).rejects.toMatchObject({
    limit: 'weeklyEntryCount',
  });
});

it('refuses an entry that would fail validation when it is read back', async () => {
  const { runtime } = await startWithEntries([]);

  await expect(addEntry(runtime, buildEntry(rosa, { amountMl: NaN }))).rejects.toThrow('NaN');
});

it('refuses an entry for a patient who does not exist', async () => {
  const { runtime } = await startWithEntries([]);

  await expect(addEntry(runtime, buildEntry(buildPatient()))).rejects.toThrow(
    'No patient has patientId',
  );
});

it('moves an entry to another patient and week in one write', async () => {
  const entry = buildEntry(rosa);
  const { runtime, storage } = await startWithEntries([entry]);
  const setMany = jest.spyOn(storage, 'setMany');

  await updateEntry(runtime, entry.id, {
    patientId: walter.id,
    loggedAt: buildTimestamp('09:00', '2026-12-01'),
  });

  expect(setMany.mock.calls).toMatchObject([
    [
      {
        [`entries:${rosa.id}:2027-01-04`]: '[]',
        [`entries:${walter.id}:2026-11-30`]: expect.stringContaining(entry.id),
      },
    ],
  ]);
});
