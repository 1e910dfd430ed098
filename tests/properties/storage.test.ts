import { startRuntime } from '@dev/headlessServices';
import { buildPatients } from '@tests/factories';
import { createFaultyStorage } from '@tests/faultyStorage';
import { readStoredEntries, readStoredJson } from '@tests/storage';
import fc from 'fast-check';

import { getPartitionId, listLoadedEntries } from '@/domain/partitions';

import { getPropertyOptions } from './options';
import { STORAGE_COMMANDS } from './storageCommands';

const LONG_RUN_TIMEOUT_MS = 1_800_000;

// One storage call in six fails.
const faultArbitrary = fc.noBias(fc.constantFrom(false, false, false, false, false, true));

const commandArbitrary = fc.record({
  name: fc.noBias(
    fc.constantFrom('addEntry', 'addEntry', 'addEntry', ...Object.keys(STORAGE_COMMANDS)),
  ),
  index: fc.nat(50),
  patientIndex: fc.nat(50),
  amountMl: fc.nat(3000),
  hoursAgo: fc.nat(24 * 30),
  faults: fc.array(faultArbitrary, { maxLength: 16, size: 'max' }),
});

function listIds(patients) {
  return patients.map(({ id }) => id);
}

function listEntryKeys(entries) {
  return entries
    .map(({ id, patientId, amountMl, loggedAt }) => [id, patientId, amountMl, loggedAt].join(' '))
    .sort();
}

async function runCommand(context, { name, faults, ...parameters }) {
  context.runtime.platform.storage.upcomingFaults = [...faults];
  try {
    await STORAGE_COMMANDS[name](context, parameters);
  } catch (error) {
    expect(error.message).toMatch(/Simulated storage fault|stored partitions could not be read/);
  }
}

async function expectStorageToMatch({ runtime, model }) {
  const { reliableStorage } = runtime.platform.storage;
  expect(listIds(await readStoredJson(reliableStorage, 'patients'))).toEqual(
    listIds(model.patients),
  );
  expect(listEntryKeys(await readStoredEntries(reliableStorage))).toEqual(
    listEntryKeys(model.entries),
  );
}

function expectStoreToMatch({ runtime, model }) {
  const { patients, partitions } = runtime.store.getState();
  const expectedEntries = model.entries.filter(
    (entry) => partitions[entry.patientId][getPartitionId(entry).weekStart]?.status === 'loaded',
  );
  expect(listIds(patients)).toEqual(listIds(model.patients));
  expect(listEntryKeys(listLoadedEntries(partitions))).toEqual(listEntryKeys(expectedEntries));
}

it(
  'holds exactly the confirmed writes after every command on faulty storage',
  async () => {
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 50, size: 'max' }),
      async (commands) => {
        const model = { patients: buildPatients(2), entries: [] };
        const context = { model, runtime: await startRuntime(createFaultyStorage(model)) };
        for (const command of commands) {
          await runCommand(context, command);
          await expectStorageToMatch(context);
          expectStoreToMatch(context);
        }
      },
    );

    await fc.assert(property, getPropertyOptions(200));
  },
  LONG_RUN_TIMEOUT_MS,
);
