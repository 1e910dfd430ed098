import { createMemoryStorage } from '@dev/memoryStorage';

const MAX_VALUE_BYTES = 2_000_000;

/**
 * Returns storage that cannot read a value over 2 MB, like Android's. Each call consumes one item
 * of upcomingFaults, and fails if that item is true. reliableStorage has the same data.
 */
export function createFaultyStorage(seedData) {
  const reliableStorage = createMemoryStorage(seedData);

  function injectFaults(method) {
    return async (...parameters) => {
      if (storage.upcomingFaults.shift()) throw new Error('Simulated storage fault');
      return method(...parameters);
    };
  }

  async function getItemWithinLimit(key) {
    const value = await reliableStorage.getItem(key);
    if (Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES)
      throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    return value;
  }

  const storage = {
    reliableStorage,
    upcomingFaults: [],
    getItem: injectFaults(getItemWithinLimit),
    getAllKeys: injectFaults(reliableStorage.getAllKeys),
    setMany: injectFaults(reliableStorage.setMany),
    removeMany: injectFaults(reliableStorage.removeMany),
  };
  return storage;
}
