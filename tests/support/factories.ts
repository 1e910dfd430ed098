import { randomUUID } from 'node:crypto';

/** Friday, 14:30 in New York, which is the default time zone of the tests. */
export const NOW = new Date('2027-01-08T14:30:00-05:00');

/** Returns the timestamp of a New York winter time, by default on the day of NOW. */
export function buildTimestamp(time, date = '2027-01-08') {
  return `${date}T${time}:00.000-05:00`;
}

export function buildPatient(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Rosa',
    age: null,
    targetMl: 1000,
    targetUnit: 'ml',
    targetType: 'goal',
    cardNote: '',
    remindersEnabled: true,
    createdAt: buildTimestamp('09:00', '2026-01-01'),
    sortKey: 1,
    ...overrides,
  };
}

export function buildPatients(patientCount) {
  return Array.from({ length: patientCount }, (_, index) =>
    buildPatient({ name: `Resident${index + 1}`, sortKey: index + 1 }),
  );
}

export function buildEntry(patient, overrides = {}) {
  return {
    id: randomUUID(),
    patientId: patient.id,
    fluidType: 'water',
    amountMl: 200,
    offeredMl: null,
    note: '',
    loggedAt: buildTimestamp('09:00'),
    caregiverName: 'Sam',
    createdAt: buildTimestamp('09:00'),
    editedBy: null,
    editedAt: null,
    ...overrides,
  };
}

/** Returns an entry of amountMl at noon on date. */
export function buildEntryOnDate(patient, date, amountMl) {
  return buildEntry(patient, { amountMl, loggedAt: buildTimestamp('12:00', date) });
}
