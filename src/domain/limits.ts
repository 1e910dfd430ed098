export const MAX_NAME_LENGTH = 40;
export const MAX_CARD_NOTE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_AGE = 130;
export const MAX_TARGET_ML = 10_000;
export const MAX_AMOUNT_ML = 3_000;
export const MAX_INTERVAL_HOURS = 12;
const MAX_PATIENT_COUNT = 100;

/** Keeps a partition below 2 MB, the largest value that Android can read back. */
const MAX_WEEKLY_ENTRY_COUNT = 1_000;

const STORAGE_LIMITS = {
  patientCount: MAX_PATIENT_COUNT,
  weeklyEntryCount: MAX_WEEKLY_ENTRY_COUNT,
};

type StorageLimit = keyof typeof STORAGE_LIMITS;

export class StorageLimitError extends Error {
  readonly limit: StorageLimit;
  readonly maximum: number;

  constructor(limit: StorageLimit, count: number) {
    super(`${limit} ${count} exceeds the maximum of ${STORAGE_LIMITS[limit]}`);
    this.limit = limit;
    this.maximum = STORAGE_LIMITS[limit];
  }
}

export function assertWithinLimit(limit: StorageLimit, count: number): void {
  if (count > STORAGE_LIMITS[limit]) throw new StorageLimitError(limit, count);
}
