import { readFileSync } from 'node:fs';

import { ignoreProgress, startRuntime } from '@dev/headlessServices';
import { createMemoryStorage } from '@dev/memoryStorage';
import { buildEntry, buildPatient, NOW } from '@tests/factories';
import { buildBackupBytes, dumpStorage } from '@tests/storage';
import fc from 'fast-check';

import { FLUID_TYPES, TARGET_TYPES, UNITS } from '@/domain/schemas';
import { BackupError } from '@/features/backup/helpers/backupFormat';
import { openBackup } from '@/features/backup/helpers/backupReader';
import { restoreBackup } from '@/features/backup/services/restoreBackup';

import { getPropertyOptions } from './options';

const nameArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });
const timestampArbitrary = fc
  .date({ min: new Date('2017-01-01'), max: NOW, noInvalidDate: true })
  .map((date) => date.toISOString());

const entryArbitrary = fc.record({
  fluidType: fc.constantFrom(...FLUID_TYPES),
  amountMl: fc.double({ min: 0, max: 3000, noNaN: true }),
  offeredMl: fc.option(fc.integer({ min: 1, max: 3000 })),
  note: fc.string({ unit: 'binary', maxLength: 100 }),
  loggedAt: timestampArbitrary,
  caregiverName: nameArbitrary,
  editedBy: fc.option(nameArbitrary),
  editedAt: fc.option(timestampArbitrary),
});

const patientArbitrary = fc.record({
  name: nameArbitrary,
  age: fc.option(fc.nat(130)),
  targetMl: fc.double({ min: 1, max: 10_000, noNaN: true }),
  targetUnit: fc.constantFrom(...UNITS),
  targetType: fc.constantFrom(...TARGET_TYPES),
  cardNote: nameArbitrary,
  remindersEnabled: fc.boolean(),
});

it('restores identical patients and entries on an empty device', async () => {
  const recordsArbitrary = fc.array(
    fc.tuple(patientArbitrary.map(buildPatient), fc.array(entryArbitrary)),
    { minLength: 1 },
  );
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const source = createMemoryStorage({
      patients: records.map(([patient]) => patient),
      entries: records.flatMap(([patient, entries]) =>
        entries.map((entry) => buildEntry(patient, entry)),
      ),
    });
    const destination = createMemoryStorage();

    await restoreBackup(
      await startRuntime(destination),
      openBackup(await buildBackupBytes(source)),
      ignoreProgress,
    );

    expect(await dumpStorage(destination)).toEqual({
      ...(await dumpStorage(source)),
      preferences: expect.any(String),
    });
  });

  await fc.assert(property, getPropertyOptions(100));
});

describe('the backup reader', () => {
  const validArchive = new Uint8Array(readFileSync('tests/fixtures/backup-v1.zip'));
  const offsetArbitrary = fc.nat(validArchive.length - 1);

  function readContent(archive) {
    const backup = openBackup(archive);
    return JSON.stringify([backup, backup.patients.map((patient) => backup.readEntries(patient))]);
  }

  /** Returns the content, or "rejected". Any error but a BackupError propagates. */
  function readArchive(archive) {
    try {
      return readContent(archive);
    } catch (error) {
      if (error instanceof BackupError) return 'rejected';
      throw error;
    }
  }

  it('rejects arbitrary bytes, with or without a zip signature', () => {
    const property = fc.property(
      fc.constantFrom([], [0x50, 0x4b, 5, 6]),
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      (prefix, bytes) => {
        expect(readArchive(Uint8Array.of(...prefix, ...bytes))).toBe('rejected');
      },
    );

    fc.assert(property, getPropertyOptions(1000));
  });

  it('never reads different data from a truncated backup', () => {
    const property = fc.property(offsetArbitrary, (length) => {
      expect(['rejected', readContent(validArchive)]).toContain(
        readArchive(validArchive.slice(0, length)),
      );
    });

    fc.assert(property, getPropertyOptions(300));
  });

  it('never reads different data from a backup with changed bytes', () => {
    const property = fc.property(
      fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { minLength: 1, maxLength: 3 }),
      (changes) => {
        const archive = validArchive.slice();
        for (const [offset, value] of changes) archive[offset] = value;
        expect(['rejected', readContent(validArchive)]).toContain(readArchive(archive));
      },
    );

    fc.assert(property, getPropertyOptions(1000));
  });
});
