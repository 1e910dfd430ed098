import type { PartitionId } from '@/domain/partitions';
import type { Patient } from '@/domain/schemas';
import type { TimeRange } from '@/domain/time';
import { listRequiredWeekStarts, listWeekStarts } from '@/domain/weeks';
import { InvalidValueError, NewerSchemaError } from '@/services/storage/errors';
import { assertSupportedSchema, readPartitions, readPatients } from '@/services/storage/reads';

import type { Runtime } from './runtime';
import type { LoadFailure } from './state';
import { mergePartitions, readPreferences } from './transactions';

/** Lists the partitions that must be in the store at now. */
export function listRequiredPartitionIds(patients: Patient[], now: Date): PartitionId[] {
  const weekStarts = listRequiredWeekStarts(now);
  return patients.flatMap(({ id }) =>
    weekStarts.map((weekStart) => ({ patientId: id, weekStart })),
  );
}

function classifyLoadFailure(error: unknown): LoadFailure {
  if (error instanceof InvalidValueError) return { status: 'invalid', key: error.key };
  return { status: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable' };
}

/** Loads patients, preferences and the required weeks. A failure is recorded in state.load. */
export function loadInitialData(runtime: Runtime): Promise<void> {
  const { platform, store, storageQueue } = runtime;
  return storageQueue.enqueue(async () => {
    try {
      await assertSupportedSchema(platform.storage);
      const patients = await readPatients(platform.storage);
      const preferences = await readPreferences(runtime);
      const now = new Date();
      const weeks = await readPartitions(platform.storage, listRequiredPartitionIds(patients, now));
      const partitions = mergePartitions({}, weeks, patients);
      store.setState({ load: { status: 'ready' }, patients, preferences, partitions, now });
    } catch (error) {
      platform.logError(error);
      store.setState({ load: classifyLoadFailure(error) });
    }
  });
}

/** Loads the partitions that are absent from the store, and retries those that failed. */
export function loadPartitions(
  { platform, store, storageQueue }: Runtime,
  partitionIds: PartitionId[],
): Promise<void> {
  return storageQueue.enqueue(async () => {
    const { partitions, patients } = store.getState();
    const missingIds = partitionIds.filter(
      ({ patientId, weekStart }) => partitions[patientId]?.[weekStart]?.status !== 'loaded',
    );
    if (missingIds.length === 0) return;

    const weeks = await readPartitions(platform.storage, missingIds);
    store.setState({ partitions: mergePartitions(partitions, weeks, patients) });
  });
}

export function loadPatientRange(
  runtime: Runtime,
  patientId: string,
  range: TimeRange,
): Promise<void> {
  return loadPartitions(
    runtime,
    listWeekStarts(range).map((weekStart) => ({ patientId, weekStart })),
  );
}

/** Advances state.now once the weeks that it requires are loaded, so no view lacks its data. */
export async function advanceClock(runtime: Runtime): Promise<void> {
  const now = new Date();
  await loadPartitions(runtime, listRequiredPartitionIds(runtime.store.getState().patients, now));
  runtime.store.setState({ now });
}
