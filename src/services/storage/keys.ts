import type { PartitionId } from '@/domain/partitions';

export const PATIENTS_KEY = 'patients';
export const PREFERENCES_KEY = 'preferences';
export const REMINDERS_KEY = 'reminders';
export const SCHEMA_VERSION_KEY = 'schemaVersion';

export const SCHEMA_VERSION = 1;

export function formatPartitionKey({ patientId, weekStart }: PartitionId): string {
  return `entries:${patientId}:${weekStart}`;
}

/** Returns null for a key that is not a partition key. */
export function parsePartitionKey(key: string): PartitionId | null {
  const [prefix, patientId, weekStart] = key.split(':');
  if (prefix !== 'entries' || patientId === undefined || weekStart === undefined) return null;
  return { patientId, weekStart };
}

/** Returns the key that preserves an invalid value of key. copyNumber starts at 1. */
export function formatInvalidCopyKey(key: string, copyNumber: number): string {
  return copyNumber === 1 ? `invalid:${key}` : `invalid:${key}:${copyNumber}`;
}

/** Matches the patient's partitions and the preserved copies of their invalid partitions. */
export function isPatientEntriesKey(key: string, patientId: string): boolean {
  return key.includes(`entries:${patientId}:`);
}
