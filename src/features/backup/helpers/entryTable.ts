import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { EntrySchema, type Entry } from '@/domain/schemas';

// Compression dominates the time of a backup. A table names each field once, and so has less than
// half the bytes of a list of objects.
const COLUMNS = [
  'id',
  'loggedAt',
  'fluidType',
  'amountMl',
  'offeredMl',
  'note',
  'caregiverName',
  'createdAt',
  'editedBy',
  'editedAt',
] as const;

const EntryTableSchema = v.object({
  columns: v.array(v.string()),
  rows: v.array(v.instance(Array)),
});

export function encodeEntryTable(entries: Entry[]): Uint8Array {
  const rows = entries.map((entry) => COLUMNS.map((column) => entry[column]));
  return strToU8(JSON.stringify({ columns: COLUMNS, rows }));
}

/** Throws if the table, or any entry in it, is invalid. */
export function decodeEntryTable(bytes: Uint8Array, patientId: string): Entry[] {
  const { columns, rows } = v.parse(EntryTableSchema, JSON.parse(strFromU8(bytes)), {
    abortEarly: true,
  });
  return rows.map((row) => {
    const fields: Record<string, unknown> = {};
    columns.forEach((column, index) => {
      fields[column] = row[index];
    });
    fields.patientId = patientId;
    return v.parse(EntrySchema, fields);
  });
}
