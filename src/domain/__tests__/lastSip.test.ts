import { buildEntry, buildEntryOnDate, buildPatient, buildTimestamp, NOW } from '@tests/factories';

import { findLastLoadedSipAt, findLastSipAt, getElapsedTime } from '../lastSip';

const rosa = buildPatient();

it.each([
  [59, { kind: 'justNow' }],
  [60, { kind: 'minutes', count: 1 }],
  [3599, { kind: 'minutes', count: 59 }],
  [3600, { kind: 'hours', count: 1 }],
  [86_399, { kind: 'hours', count: 23 }],
  [86_400, { kind: 'date' }],
])('classifies %d elapsed seconds as %j', (secondCount, expectedTime) => {
  expect(getElapsedTime(new Date(NOW - secondCount * 1000), NOW)).toEqual(expectedTime);
});

it('does not count a declined entry as a sip', () => {
  const entries = [
    buildEntry(rosa, { loggedAt: buildTimestamp('09:00') }),
    buildEntry(rosa, { amountMl: 0, loggedAt: buildTimestamp('10:00') }),
  ];

  expect(findLastSipAt(entries)).toEqual(new Date(buildTimestamp('09:00')));
});

it('gives no last sip when a later week could not be read', () => {
  const partitions = {
    '2026-12-21': {
      weekStart: '2026-12-21',
      status: 'loaded',
      entries: [buildEntryOnDate(rosa, '2026-12-22', 100)],
    },
    '2026-12-28': { weekStart: '2026-12-28', status: 'invalid' },
  };

  expect(findLastLoadedSipAt(partitions, NOW)).toBeNull();
});
