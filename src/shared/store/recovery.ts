import { t } from 'i18next';

import type { PartitionId } from '@/domain/partitions';
import { createDefaultPreferences } from '@/domain/preferences';
import type { Preferences } from '@/domain/schemas';
import {
  formatPartitionKey,
  PREFERENCES_KEY,
  REMINDERS_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from '@/services/storage/keys';
import { readPartitions } from '@/services/storage/reads';
import { replaceInvalidValue } from '@/services/storage/writes';

import { loadInitialData, loadPartitions } from './loading';
import type { Runtime } from './runtime';

function confirmReset({ platform }: Runtime): Promise<boolean> {
  return platform.confirmAction({
    title: t('recovery.continueTitle'),
    message: t('recovery.continueMessage'),
    confirmLabel: t('recovery.continueConfirm'),
    cancelLabel: t('common.cancel'),
  });
}

async function getInitialValue({ platform }: Runtime, key: string): Promise<unknown> {
  if (key === SCHEMA_VERSION_KEY) return SCHEMA_VERSION;
  if (key !== PREFERENCES_KEY) return [];

  // The defaults turn reminders off, which must not happen silently.
  const hadReminders = ((await platform.storage.getItem(REMINDERS_KEY)) ?? '[]') !== '[]';
  return {
    ...createDefaultPreferences(platform.getDeviceLocale().volumeUnit),
    reminderStopReason: hadReminders ? 'scheduleFailed' : null,
  } satisfies Preferences;
}

/** After confirmation, preserves and resets the invalid value that blocked startup. */
export async function resetInvalidKey(runtime: Runtime, key: string): Promise<void> {
  if (!(await confirmReset(runtime))) return;

  await runtime.storageQueue.enqueue(async () =>
    replaceInvalidValue(runtime.platform.storage, key, await getInitialValue(runtime, key)),
  );
  await loadInitialData(runtime);
}

/** After confirmation, preserves and resets those of the partitions that are still invalid. */
export async function resetInvalidPartitions(
  runtime: Runtime,
  partitionIds: PartitionId[],
): Promise<void> {
  if (!(await confirmReset(runtime))) return;

  const { storage } = runtime.platform;
  await runtime.storageQueue.enqueue(async () => {
    const partitions = await readPartitions(storage, partitionIds);
    const invalidPartitions = partitions.filter((partition) => partition.status === 'invalid');
    for (const key of new Set(invalidPartitions.map(formatPartitionKey))) {
      await replaceInvalidValue(storage, key, []);
    }
  });
  await loadPartitions(runtime, partitionIds);
}
