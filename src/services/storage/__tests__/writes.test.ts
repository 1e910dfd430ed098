import { createMemoryStorage } from '@dev/memoryStorage';
import { dumpStorage } from '@tests/storage';

import { replaceInvalidValue, splitIntoBatches } from '../writes';

it('preserves both values when a key becomes invalid twice', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({ 'invalid:patients': 'first', patients: 'second' });

  await replaceInvalidValue(storage, 'patients', []);

  expect(await dumpStorage(storage)).toEqual({
    patients: '[]',
    'invalid:patients': 'first',
    'invalid:patients:2': 'second',
  });
});

it.each([
  [0, [0]],
  [990, [990]],
  [1000, [990, 10]],
])('splits %d keys into batches of %j', (keyCount, expectedSizes) => {
  expect(splitIntoBatches(Array(keyCount).fill('key')).map((batch) => batch.length)).toEqual(
    expectedSizes,
  );
});
