import { buildEntry, buildEntryOnDate, buildPatient, NOW } from '@tests/factories';

import {
  calculateAxisMaximumMl,
  calculateDailyAverage,
  summarizeDay,
  summarizeDays,
} from '../daySummaries';

const rosa = buildPatient();

function buildLog(entriesByWeek) {
  const partitions = Object.entries(entriesByWeek).map(([weekStart, entries]) => [
    weekStart,
    { status: 'loaded', entries },
  ]);
  return { patient: rosa, unit: 'ml', partitions: Object.fromEntries(partitions) };
}

it('counts 23:30 on its own day across the March clock change', () => {
  const [first, second, third] = [
    '2026-03-07T23:30:00-05:00',
    '2026-03-08T23:30:00-04:00',
    '2026-03-09T23:30:00-04:00',
  ].map((loggedAt) => buildEntry(rosa, { amountMl: 100, loggedAt }));
  const log = buildLog({ '2026-03-02': [first], '2026-03-09': [second, third] });

  const days = summarizeDays(log, new Date('2026-03-09T23:45-04:00'), 3);

  expect(days.map(({ progress }) => progress.totalMl)).toEqual([100, 100, 100]);
});

it('orders entries by instant when their offsets differ', () => {
  const earlier = buildEntry(rosa, { loggedAt: '2027-01-08T13:00:00+01:00' });
  const later = buildEntry(rosa, { loggedAt: '2027-01-08T09:00:00-05:00' });

  expect(summarizeDay(buildLog({ '2027-01-04': [later, earlier] }), NOW).entries).toEqual([
    earlier,
    later,
  ]);
});

it('gives no total for a day whose week is not loaded', () => {
  expect(summarizeDay(buildLog({}), NOW).progress).toBeNull();
});

describe('days of 1,000 ml, no entries, 2,000 ml and 50 ml today', () => {
  const log = buildLog({
    '2027-01-04': [
      buildEntryOnDate(rosa, '2027-01-05', 1000),
      buildEntryOnDate(rosa, '2027-01-07', 2000),
      buildEntryOnDate(rosa, '2027-01-08', 50),
    ],
  });

  it('average 1,500 ml over 2 days', () => {
    expect(calculateDailyAverage(summarizeDays(log, NOW, 4), NOW)).toEqual({
      averageMl: 1500,
      dayCount: 2,
    });
  });

  it.each([
    [1000, 2200],
    [3000, 3300],
  ])('have, with a target of %d ml, an axis maximum of %d ml', (targetMl, expectedMl) => {
    expect(calculateAxisMaximumMl(summarizeDays(log, NOW, 4), targetMl)).toBeCloseTo(expectedMl);
  });
});
