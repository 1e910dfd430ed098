import { createMemoryStorage } from '@dev/memoryStorage';
import { buildEntry, buildPatient } from '@tests/factories';
import { buildBackupBytes } from '@tests/storage';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { openBackup } from '../backupReader';

const rosa = buildPatient();
const entry = buildEntry(rosa, { amountMl: 200 });
const ENTRIES_PATH = `entries/${rosa.id}.json`;

let files;

function readAllEntries(archive) {
  const backup = openBackup(archive);
  return backup.patients.flatMap((backupPatient) => backup.readEntries(backupPatient));
}

function expectErrorCode(read, code) {
  expect(read).toThrow(expect.objectContaining({ code }));
}

beforeEach(async () => {
  files = unzipSync(
    await buildBackupBytes(createMemoryStorage({ patients: [rosa], entries: [entry] })),
  );
});

it('reads a backup that was unzipped and zipped again inside a directory', () => {
  const archive = zipSync({
    __MACOSX: { '._manifest.json': strToU8('metadata') },
    'carafe-backup': files,
  });

  expect(readAllEntries(archive)).toEqual([entry]);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a zip without a manifest', zipSync({ 'photo.jpg': strToU8('image') })],
  ["another app's manifest", zipSync({ 'manifest.json': strToU8('{"version":1}') })],
])('rejects %s as not a backup', (_, archive) => {
  expectErrorCode(() => openBackup(archive), 'notBackup');
});

it.each([
  [ENTRIES_PATH, '"water",200', '"water",900', 'damaged'],
  ['manifest.json', '"targetMl": 1000', '"targetMl": 9000', 'damaged'],
  ['manifest.json', '"version": 1', '"version": 99', 'newerVersion'],
])('rejects %s with %s changed to %s as %s', (path, originalText, changedText, expectedCode) => {
  files[path] = strToU8(strFromU8(files[path]).replace(originalText, changedText));

  expectErrorCode(() => readAllEntries(zipSync(files)), expectedCode);
});

it("rejects a backup without a patient's file as damaged", () => {
  delete files[ENTRIES_PATH];

  expectErrorCode(() => readAllEntries(zipSync(files)), 'damaged');
});

it("rejects a patient's file over 50 MB before unpacking it", () => {
  files[ENTRIES_PATH] = new Uint8Array(50_000_001);

  expectErrorCode(() => openBackup(zipSync(files, { level: 0 })), 'patientTooLarge');
});
