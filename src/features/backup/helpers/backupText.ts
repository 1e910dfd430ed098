import { t } from 'i18next';

import type { Formatter } from '@/i18n/formatter';
import { formatEntryCount, formatList } from '@/i18n/phrases';

/** Returns, for example, "2 patients and 140 entries", or only the entries for 0 patients. */
export function describeRecordCounts(
  patientCount: number,
  entryCount: number,
  formatter: Formatter,
): string {
  const entries = formatEntryCount(entryCount, formatter);
  if (patientCount === 0) return entries;
  return formatList([t('common.patientCount', { count: patientCount }), entries]);
}
