import { ignoreProgress, startRuntime } from '@dev/headlessServices';

import { buildBackupArchive } from '@/features/backup/services/saveBackup';

export async function readStoredJson(storage, key) {
  return JSON.parse(await storage.getItem(key));
}

/** Reads all entries without using the app's storage layer. */
export async function readStoredEntries(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('entries:'));
  return (await Promise.all(keys.map((key) => readStoredJson(storage, key)))).flat();
}

export async function dumpStorage(storage) {
  return storage.getMany(await storage.getAllKeys());
}

export async function buildBackupBytes(storage) {
  return (await buildBackupArchive(await startRuntime(storage), ignoreProgress)).bytes;
}

export function failNextWrite(storage) {
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Simulated write failure'));
}

/** Suspends calls to the method until the returned function is called. */
export function suspendMethod(object, methodName) {
  const method = object[methodName];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  object[methodName] = (...parameters) => resumed.then(() => method(...parameters));
  return resume;
}
