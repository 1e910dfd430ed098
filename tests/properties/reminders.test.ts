import { buildPatients } from '@tests/factories';
import fc from 'fast-check';

import { buildReminderSchedule } from '@/domain/reminderSchedule';

import { getPropertyOptions } from './options';

// Changes at 02:00, at midnight, at 23:00 and by 30 minutes.
const CLOCK_CHANGES = [
  ['America/New_York', '2026-03-08'],
  ['America/New_York', '2026-11-01'],
  ['Europe/Berlin', '2026-10-25'],
  ['America/Santiago', '2026-09-06'],
  ['America/Santiago', '2026-04-05'],
  ['America/Nuuk', '2026-03-29'],
  ['Australia/Lord_Howe', '2026-10-04'],
];
const DAY_MS = 86_400_000;

const caseArbitrary = fc.record({
  clockChange: fc.constantFrom(...CLOCK_CHANGES),
  offsetMs: fc.oneof(
    fc.integer({ min: -3 * DAY_MS, max: DAY_MS }),
    fc.integer({ min: 0, max: 365 * DAY_MS }),
  ),
  windowMinutes: fc.uniqueArray(fc.nat(1439), { minLength: 2, maxLength: 2 }),
  intervalHours: fc.integer({ min: 1, max: 12 }),
  inclusionFlags: fc.array(fc.boolean(), { maxLength: 100, size: 'max' }),
  maxPendingCount: fc.constantFrom(64, 450),
});

function formatMinute(minute) {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}

function assertForAnySchedule(assertSchedule) {
  const property = fc.property(caseArbitrary, (testCase) => {
    const {
      clockChange: [timeZone, date],
      offsetMs,
      windowMinutes,
      intervalHours,
      inclusionFlags,
      maxPendingCount,
    } = testCase;
    setTimeZone(timeZone);
    const input = {
      now: new Date(Date.parse(date) + offsetMs),
      patients: buildPatients(inclusionFlags.length).map((patient, index) => ({
        ...patient,
        remindersEnabled: inclusionFlags[index],
      })),
      settings: {
        windowStart: formatMinute(Math.min(...windowMinutes)),
        windowEnd: formatMinute(Math.max(...windowMinutes)),
        intervalHours,
      },
      maxPendingCount,
    };
    assertSchedule(buildReminderSchedule(input), { ...testCase, ...input });
  });
  fc.assert(property, getPropertyOptions(300));
}

function listReminderKeys(schedule) {
  return schedule.flatMap(({ fireAt, patients }) =>
    patients.map(({ id }) => `${fireAt.getTime()} ${id}`),
  );
}

/** Computes the fire times with Date's own local-time constructor, and none of the app's helpers. */
function listExpectedFireTimesMs({ now, windowMinutes, intervalHours }) {
  const timesMs = new Set();
  for (const dayOffset of [0, 1, 2]) {
    for (
      let minute = Math.min(...windowMinutes);
      minute <= Math.max(...windowMinutes);
      minute += intervalHours * 60
    ) {
      timesMs.add(
        new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, 0, minute).getTime(),
      );
    }
  }
  return [...timesMs].filter((timeMs) => timeMs > now).sort((first, second) => first - second);
}

it('schedules nothing in the past', () => {
  assertForAnySchedule((schedule, { now }) => {
    expect(schedule.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
  });
});

it('schedules no duplicate', () => {
  assertForAnySchedule((schedule) => {
    const keys = listReminderKeys(schedule);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

it('schedules no more than the platform allows', () => {
  assertForAnySchedule((schedule, { maxPendingCount }) => {
    expect(schedule.length).toBeLessThanOrEqual(maxPendingCount);
  });
});

it('covers exactly the included patients at each fire time that fits', () => {
  assertForAnySchedule((schedule, input) => {
    const patients = input.patients.filter((patient) => patient.remindersEnabled);
    const expectedSchedule = listExpectedFireTimesMs(input)
      .slice(0, input.maxPendingCount)
      .map((timeMs) => ({ fireAt: new Date(timeMs), patients }));
    expect(listReminderKeys(schedule)).toEqual(listReminderKeys(expectedSchedule));
  });
});
