import { t } from 'i18next';

import { formatEntryCount } from './entryText';
import type { Formatter } from './formatter';
import { formatList } from './listText';

export function describeLastBackup(
  lastBackupAt: string | null,
  now: Date,
  formatter: Formatter,
): string {
  if (lastBackupAt === null) return t('backup.neverSaved');
  return t('backup.lastSaved', { time: formatter.formatDayAndTime(new Date(lastBackupAt), now) });
}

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
