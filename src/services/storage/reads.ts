import * as v from 'valibot';

import {
  createPartition,
  type LoadedPartition,
  type Partition,
  type PartitionId,
} from '@/domain/partitions';
import {
  EntrySchema,
  PatientSchema,
  PreferencesSchema,
  type Patient,
  type Preferences,
} from '@/domain/schemas';

import type { KeyValueStorage } from '../platform/types';
import { InvalidValueError, NewerSchemaError } from './errors';
import {
  formatPartitionKey,
  parsePartitionKey,
  PATIENTS_KEY,
  PREFERENCES_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from './keys';

const PatientListSchema = v.array(PatientSchema);
const EntryListSchema = v.array(EntrySchema);
const SchemaVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** Returns null only for an absent key. A failed read rejects, and so does an invalid value. */
async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  if (json === null) return null;
  try {
    return v.parse(schema, JSON.parse(json), { abortEarly: true });
  } catch (cause) {
    throw new InvalidValueError(key, cause);
  }
}

export async function assertSupportedSchema(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await readValue(storage, SCHEMA_VERSION_KEY, SchemaVersionSchema);
  if (storedVersion !== null && storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
}

export async function readPatients(storage: KeyValueStorage): Promise<Patient[]> {
  return (await readValue(storage, PATIENTS_KEY, PatientListSchema)) ?? [];
}

/** Returns null until preferences are first saved. */
export function readStoredPreferences(storage: KeyValueStorage): Promise<Preferences | null> {
  return readValue(storage, PREFERENCES_KEY, PreferencesSchema);
}

/** Rejects on failure, so that a write never replaces entries that could not be read. */
export async function readPartition(
  storage: KeyValueStorage,
  partitionId: PartitionId,
): Promise<LoadedPartition> {
  const entries = await readValue(storage, formatPartitionKey(partitionId), EntryListSchema);
  return createPartition(partitionId, entries ?? []);
}

/**
 * Returns each failure as a FailedPartition. The keys are read separately, because one unreadable
 * value would reject a whole getMany.
 */
export function readPartitions(
  storage: KeyValueStorage,
  partitionIds: PartitionId[],
): Promise<Partition[]> {
  return Promise.all(
    partitionIds.map(async (partitionId): Promise<Partition> => {
      try {
        return await readPartition(storage, partitionId);
      } catch (error) {
        const status = error instanceof InvalidValueError ? 'invalid' : 'unreadable';
        return { ...partitionId, status };
      }
    }),
  );
}

/** Lists every stored partition by patient id, oldest first. Its cost grows with history. */
export async function listPartitionIds(
  storage: KeyValueStorage,
): Promise<Map<string, PartitionId[]>> {
  const idsByPatient = new Map<string, PartitionId[]>();
  const keys = await storage.getAllKeys();
  for (const partitionId of keys.sort().flatMap((key) => parsePartitionKey(key) ?? [])) {
    const partitionIds = idsByPatient.get(partitionId.patientId) ?? [];
    partitionIds.push(partitionId);
    idsByPatient.set(partitionId.patientId, partitionIds);
  }
  return idsByPatient;
}
