import * as v from 'valibot';

import {
  MAX_AGE,
  MAX_AMOUNT_ML,
  MAX_CARD_NOTE_LENGTH,
  MAX_INTERVAL_HOURS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TARGET_ML,
} from './limits';

export const UNITS = ['oz', 'ml'] as const;
export const FLUID_TYPES = ['water', 'tea', 'juice', 'soup', 'other'] as const;
export const TARGET_TYPES = ['goal', 'limit'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'es'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

const IdSchema = v.pipe(v.string(), v.uuid());
const CaregiverNameSchema = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));
const PortionSchema = v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_AMOUNT_ML));
const TimeOfDaySchema = v.pipe(v.string(), v.isoTime());

export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  // isoTimestamp also accepts forms that Date.parse does not, such as the offset "+01".
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export const PatientSchema = v.object({
  id: IdSchema,
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_NAME_LENGTH)),
  age: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AGE))),
  targetMl: v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_TARGET_ML)),
  targetUnit: v.picklist(UNITS),
  targetType: v.picklist(TARGET_TYPES),
  cardNote: v.pipe(v.string(), v.maxLength(MAX_CARD_NOTE_LENGTH)),
  remindersEnabled: v.boolean(),
  createdAt: TimestampSchema,
  sortKey: v.pipe(v.number(), v.integer()),
});

export const EntrySchema = v.object({
  id: IdSchema,
  patientId: IdSchema,
  fluidType: v.picklist(FLUID_TYPES),
  /** The amount taken. Only this amount counts toward totals. */
  amountMl: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_AMOUNT_ML)),
  /** The amount offered, or null when all of it was taken. */
  offeredMl: v.nullable(PortionSchema),
  note: v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH)),
  loggedAt: TimestampSchema,
  caregiverName: CaregiverNameSchema,
  createdAt: TimestampSchema,
  editedBy: v.nullable(CaregiverNameSchema),
  editedAt: v.nullable(TimestampSchema),
});

export const PreferencesSchema = v.object({
  displayUnit: v.picklist(UNITS),
  /** False until displayUnit is set in Settings. Until then the first patient's unit sets it. */
  isDisplayUnitChosen: v.boolean(),
  caregiverName: CaregiverNameSchema,
  recentCaregiverNames: v.array(CaregiverNameSchema),
  presetsMl: v.object(v.entriesFromList(FLUID_TYPES, PortionSchema)),
  remindersEnabled: v.boolean(),
  /** Set when the app, and not the caregiver, turned reminders off. */
  reminderStopReason: v.nullable(v.picklist(['permissionRevoked', 'scheduleFailed'])),
  windowStart: TimeOfDaySchema,
  windowEnd: TimeOfDaySchema,
  intervalHours: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_INTERVAL_HOURS)),
  appearance: v.picklist(APPEARANCES),
  language: v.picklist(LANGUAGE_PREFERENCES),
  lastBackupAt: v.nullable(TimestampSchema),
});

export type Unit = (typeof UNITS)[number];
export type FluidType = (typeof FLUID_TYPES)[number];
export type TargetType = (typeof TARGET_TYPES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type Language = (typeof LANGUAGES)[number];
export type Patient = v.InferOutput<typeof PatientSchema>;
export type Entry = v.InferOutput<typeof EntrySchema>;
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type ReminderStopReason = NonNullable<Preferences['reminderStopReason']>;

export interface ScheduledReminder {
  notificationId: string;
  patientId: string;
  fireAt: string;
}

export function isFluidType(value: unknown): value is FluidType {
  return FLUID_TYPES.some((fluidType) => fluidType === value);
}
