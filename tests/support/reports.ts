import { summarizeDays } from '@/domain/daySummaries';
import { initializeI18n } from '@/i18n';
import { getFormatter } from '@/i18n/formatter';

import { NOW } from './factories';

export function buildFormatter(locale = 'en-US') {
  initializeI18n();
  return getFormatter({ locale, uses24HourClock: true, timeZone: null, unit: 'ml' });
}

/** Builds a report of the last dayCount days, whose week has the given status. */
export function buildReport(patient, entries, { dayCount = 1, status = 'loaded' } = {}) {
  const log = { patient, unit: 'ml', partitions: { '2027-01-04': { status, entries } } };
  return { patient, now: NOW, days: summarizeDays(log, NOW, dayCount) };
}
