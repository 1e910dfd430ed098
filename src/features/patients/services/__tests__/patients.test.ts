import { startRuntime } from '@dev/headlessServices';
import { createMemoryStorage } from '@dev/memoryStorage';
import { buildEntry, buildEntryOnDate, buildPatient, NOW } from '@tests/factories';
import { createFaultyStorage } from '@tests/faultyStorage';
import { dumpStorage, readStoredEntries } from '@tests/storage';

import { countPatientEntries, deletePatient } from '../patients';

const rosa = buildPatient();

it('reads 10,000 entries from storage that cannot read a value over 2 MB', async () => {
  const entries = Array.from({ length: 10_000 }, (_, index) =>
    buildEntry(rosa, { loggedAt: new Date(NOW - index * 3_600_000).toISOString() }),
  );
  const runtime = await startRuntime(createFaultyStorage({ patients: [rosa], entries }));

  expect(await countPatientEntries(runtime, rosa.id)).toEqual({
    readableCount: 10_000,
    hasFailedPartitions: false,
  });
});

describe('deletePatient', () => {
  let storage;
  let runtime;

  beforeEach(async () => {
    storage = createMemoryStorage({
      patients: [rosa],
      entries: [buildEntry(rosa), buildEntryOnDate(rosa, '2025-05-05', 100)],
    });
    runtime = await startRuntime(storage);
  });

  it('leaves no key of the patient, preserved copies included', async () => {
    await storage.setItem(`invalid:entries:${rosa.id}:2026-06-01`, '{');

    await deletePatient(runtime, rosa.id);

    expect(await dumpStorage(storage)).toEqual({ patients: '[]', schemaVersion: '1' });
  });

  it('removes the entries even when removing their keys fails', async () => {
    jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('Simulated failure'));

    await deletePatient(runtime, rosa.id);

    expect(await readStoredEntries(storage)).toEqual([]);
  });

  it('hides a pending Undo', async () => {
    runtime.store.setState({ toast: { kind: 'success', message: '200 ml water for Rosa' } });

    await deletePatient(runtime, rosa.id);

    expect(runtime.store.getState().toast).toBeNull();
  });

  it("dismisses the patient's delivered notifications", async () => {
    runtime.platform.notifier.delivered = [{ patientId: rosa.id }, { patientId: 'other' }];

    await deletePatient(runtime, rosa.id);

    expect(runtime.platform.notifier.delivered).toEqual([{ patientId: 'other' }]);
  });
});
