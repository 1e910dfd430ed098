import { buildPatient, buildPatients, NOW } from '@tests/factories';

import { buildReminderSchedule } from '../reminderSchedule';

function buildSchedule(overrides) {
  const settings = { windowStart: '08:00', windowEnd: '20:00', intervalHours: 4 };
  return buildReminderSchedule({
    patients: [buildPatient()],
    settings,
    now: NOW,
    maxPendingCount: 64,
    ...overrides,
  });
}

function listFireHours(schedule) {
  return schedule.map(({ fireAt }) => fireAt.getHours());
}

it.each(['2026-03-07', '2026-10-31'])(
  'keeps the local fire times across the clock change after %s',
  (date) => {
    const schedule = buildSchedule({ now: new Date(`${date}T06:00`) });

    expect(listFireHours(schedule)).toEqual([8, 12, 16, 20, 8, 12, 16, 20, 8, 12, 16, 20]);
  },
);

it('has no duplicate on the day that skips 02:00', () => {
  const settings = { windowStart: '01:00', windowEnd: '04:00', intervalHours: 1 };

  const schedule = buildSchedule({ settings, now: new Date('2026-03-08T00:00') });

  expect(listFireHours(schedule)).toEqual([1, 3, 4, 1, 2, 3, 4, 1, 2, 3, 4]);
});

it.each([
  [5, 64, 50],
  [6, 64, 10],
  [12, 450, 120],
])(
  'plans, for %d patients and a limit of %d, %d notifications',
  (patientCount, maxPendingCount, expectedCount) => {
    expect(buildSchedule({ patients: buildPatients(patientCount), maxPendingCount })).toHaveLength(
      expectedCount,
    );
  },
);

it('keeps the soonest fire times when even grouped ones exceed the limit', () => {
  const settings = { windowStart: '00:30', windowEnd: '23:30', intervalHours: 1 };

  const schedule = buildSchedule({ settings, now: new Date('2027-01-08T00:00') });

  expect(schedule.at(-1).fireAt).toEqual(new Date('2027-01-10T15:30'));
});
