import { randomUUID } from 'expo-crypto';

import type { Entry, FluidType, Patient, Preferences } from '@/domain/schemas';
import { formatTimestamp, setMinuteOfDay, shiftDay } from '@/domain/time';

import type { SeedData } from '../memoryStorage';

interface TodayProfile {
  /** Today's total, which is the same at any hour. */
  todayMl: number;
  /** Adds a declined drink with this note to today. */
  declinedNote?: string;
}

export type SampleProfile = TodayProfile & Partial<Patient> & Pick<Patient, 'name' | 'targetMl'>;

const HISTORY_DAY_COUNT = 35;
const MINUTE_MS = 60_000;
/** Earlier days' totals as fractions of the target. 0 is a day without entries. */
const HISTORY_FRACTIONS = [0.96, 0.8, 0, 0.66, 1.04, 0.88, 0.92, 0.7, 0.84, 1, 0.58];

const DRINKS: { fluidType: FluidType; amountMl: number; offeredMl?: number; note?: string }[] = [
  { fluidType: 'water', amountMl: 240 },
  { fluidType: 'juice', amountMl: 120, note: 'with meds' },
  { fluidType: 'soup', amountMl: 180 },
  { fluidType: 'water', amountMl: 120, offeredMl: 240, note: 'via straw' },
  { fluidType: 'tea', amountMl: 180 },
  { fluidType: 'water', amountMl: 240 },
  { fluidType: 'other', amountMl: 120 },
];

function listDrinks(totalMl: number, firstIndex: number): typeof DRINKS {
  const drinks: typeof DRINKS = [];
  let remainingMl = totalMl;
  for (let index = firstIndex; remainingMl > 0; index += 1) {
    const drink = DRINKS[index % DRINKS.length];
    if (!drink) throw new Error('DRINKS is empty');
    drinks.push({ ...drink, amountMl: Math.min(drink.amountMl, remainingMl) });
    remainingMl -= drink.amountMl;
  }
  return drinks;
}

/** Returns when a day's drinks start and end. Early in the day, today's are compressed to fit. */
function getDrinkingPeriod(day: Date, now: Date, patientIndex: number): [number, number] {
  const offsetMs = (12 + patientIndex * 17) * MINUTE_MS;
  const eveningMs = setMinuteOfDay(day, 22 * 60).getTime();
  const endMs = Math.max(day.getTime(), Math.min(now.getTime(), eveningMs) - offsetMs);
  const morningMs = setMinuteOfDay(day, 7 * 60 + patientIndex * 6).getTime();
  return [morningMs < endMs ? morningMs : day.getTime(), endMs];
}

function buildEntries(
  patient: Patient,
  profile: TodayProfile,
  now: Date,
  caregiverNames: [string, string],
): Entry[] {
  const patientIndex = patient.sortKey - 1;
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => {
    const fraction =
      HISTORY_FRACTIONS.at((daysAgo - 1 + patientIndex * 3) % HISTORY_FRACTIONS.length) ?? 0;
    const totalMl =
      daysAgo === 0 ? profile.todayMl : Math.round((patient.targetMl * fraction) / 10) * 10;
    const drinks = listDrinks(totalMl, (daysAgo + patientIndex) % DRINKS.length);
    if (daysAgo === 0 && profile.declinedNote) {
      drinks.push({ fluidType: 'juice', amountMl: 0, offeredMl: 120, note: profile.declinedNote });
    }

    const [startMs, endMs] = getDrinkingPeriod(shiftDay(now, -daysAgo), now, patientIndex);
    return drinks.map(({ offeredMl = null, note = '', ...drink }, index) => {
      const instant = new Date(startMs + ((endMs - startMs) * (index + 1)) / drinks.length);
      const timestamp = formatTimestamp(instant);
      const isEdited = index === 2 && (daysAgo + patientIndex) % 5 === 0;
      return {
        id: randomUUID(),
        patientId: patient.id,
        ...drink,
        offeredMl,
        note,
        loggedAt: timestamp,
        caregiverName: caregiverNames[instant.getHours() >= 12 ? 0 : 1],
        createdAt: timestamp,
        editedBy: isEdited ? caregiverNames[0] : null,
        editedAt: isEdited ? timestamp : null,
      };
    });
  }).flat();
}

/** Builds five weeks of entries for each profile, relative to now. */
export function buildSample(
  profiles: SampleProfile[],
  overrides: Partial<Preferences> = {},
): Required<SeedData> {
  const now = new Date();
  const preferences = {
    caregiverName: 'Sam',
    recentCaregiverNames: ['Priya', 'Lee'],
    ...overrides,
  };
  const patients: Patient[] = [];
  const entries: Entry[] = [];
  for (const profile of profiles) {
    const { todayMl, declinedNote, ...details } = profile;
    const patient: Patient = {
      id: randomUUID(),
      age: null,
      targetUnit: 'ml',
      targetType: 'goal',
      cardNote: '',
      remindersEnabled: profile.targetType !== 'limit',
      createdAt: formatTimestamp(shiftDay(now, -HISTORY_DAY_COUNT)),
      sortKey: patients.length + 1,
      ...details,
    };
    patients.push(patient);
    entries.push(
      ...buildEntries(patient, { todayMl, declinedNote }, now, [preferences.caregiverName, 'Lee']),
    );
  }
  return { patients, entries, preferences };
}
