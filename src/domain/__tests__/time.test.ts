import { formatTimestamp, getDayRange, parseTimeOfDay, resolvePastTime } from '../time';
import { getWeekStart, listRequiredWeekStarts } from '../weeks';

it.each([
  ['America/New_York', '2026-03-08', 23],
  ['America/New_York', '2026-11-01', 25],
  ['America/Santiago', '2026-09-06', 23],
])('gives the day in %s on %s %d hours', (timeZone, date, expectedHourCount) => {
  setTimeZone(timeZone);

  const { start, end } = getDayRange(new Date(`${date}T12:00`));

  expect((end - start) / 3_600_000).toBe(expectedHourCount);
});

it('formats a timestamp in local time with its offset', () => {
  expect(formatTimestamp(new Date('2027-01-08T19:30:00Z'))).toBe('2027-01-08T14:30:00.000-05:00');
});

describe('resolvePastTime', () => {
  it.each([
    ['09:00', '2027-01-08T14:30-05:00', '2027-01-08T09:00-05:00'],
    ['23:40', '2027-01-08T00:10-05:00', '2027-01-07T23:40-05:00'],
    ['12:10', '2027-01-08T00:10-05:00', '2027-01-07T12:10-05:00'],
    ['01:10', '2026-11-01T01:30-05:00', '2026-11-01T01:10-05:00'],
    ['00:30', '2026-11-01T03:00-05:00', '2026-11-01T00:30-04:00'],
  ])('resolves %s at %s to %s', (time, now, expectedInstant) => {
    expect(resolvePastTime(parseTimeOfDay(time), new Date(now))).toEqual(new Date(expectedInstant));
  });

  it('returns null when the time yesterday is more than 12 hours ago', () => {
    expect(resolvePastTime(parseTimeOfDay('12:09'), new Date('2027-01-08T00:10-05:00'))).toBeNull();
  });
});

it.each([
  ['2027-01-10T23:59:59.999Z', '2027-01-04'],
  ['2027-01-11T00:00:00.000Z', '2027-01-11'],
  ['2027-01-11T00:30:00+01:00', '2027-01-04'],
])('assigns %s to the week of %s', (timestamp, expectedWeekStart) => {
  expect(getWeekStart(Date.parse(timestamp))).toBe(expectedWeekStart);
});

it.each([
  ['2027-01-08T14:30-05:00', ['2026-12-28', '2027-01-04']],
  ['2027-01-10T14:30-05:00', ['2026-12-28', '2027-01-04', '2027-01-11']],
])('requires at %s the weeks %j', (now, expectedWeekStarts) => {
  expect(listRequiredWeekStarts(new Date(now))).toEqual(expectedWeekStarts);
});
