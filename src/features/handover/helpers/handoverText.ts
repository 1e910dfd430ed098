import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import { isDeclined } from '@/domain/entries';
import type { PatientHandover } from '@/domain/handover';
import { removePhrase } from '@/domain/notePhrases';
import type { Progress } from '@/domain/progress';
import type { Formatter } from '@/i18n/formatter';
import { formatCaregiverName } from '@/i18n/entryText';
import { formatList, joinWithDots } from '@/i18n/listText';
import { describeComparison } from '@/i18n/progressText';

/** Returns the distinct notes in quotes, without the "declined" that declinedCount already states. */
export function describeNotes({ entries }: PatientHandover): string {
  const notes = entries.map((entry) =>
    isDeclined(entry) ? removePhrase(entry.note, t('drink.declined')) : entry.note,
  );
  const distinctNotes = [...new Set(notes)].filter((note) => note !== '');
  return distinctNotes.map((note) => `“${note}”`).join(', ');
}

/** Returns, for example, "4 drinks · last 2:18 PM". */
export function describeDrinks(
  { drinkCount, lastSipAt }: PatientHandover,
  now: Date,
  formatter: Formatter,
): string {
  if (lastSipAt === null) return t('handover.noDrinks');
  const time = formatter.formatTime(lastSipAt);
  return joinWithDots([
    t('handover.drinkCount', { count: drinkCount }),
    t(isSameDay(lastSipAt, now) ? 'handover.lastSip' : 'handover.lastSipYesterday', { time }),
  ]);
}

export function describeCaregivers(caregiverNames: string[]): string {
  return formatList(caregiverNames.map(formatCaregiverName));
}

export function describeTodayStatus(progress: Progress, formatter: Formatter): string {
  return t('handover.todayStatus', { comparison: describeComparison(progress, formatter) });
}
