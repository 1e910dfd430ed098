import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import { findLastLoadedSipAt, getElapsedTime } from '@/domain/lastSip';
import type { PatientPartitions } from '@/domain/partitions';
import type { Patient } from '@/domain/schemas';
import type { Formatter } from '@/i18n/formatter';
import { joinWithDots } from '@/i18n/listText';

function formatElapsedTime(instant: Date, now: Date, formatter: Formatter): string {
  const elapsed = getElapsedTime(instant, now);
  if (elapsed.kind === 'justNow') return t('lastSip.justNow');
  if (elapsed.kind !== 'date') return t(`lastSip.${elapsed.kind}`, { count: elapsed.count });
  return formatter.formatDate(instant, 'monthDay');
}

export function describeLastSip(
  partitions: PatientPartitions,
  now: Date,
  formatter: Formatter,
): string {
  const lastSipAt = findLastLoadedSipAt(partitions, now);
  if (lastSipAt === null) return t('lastSip.none');

  const elapsed = formatElapsedTime(lastSipAt, now, formatter);
  if (isSameDay(lastSipAt, now)) return t('lastSip.today', { elapsed });
  return joinWithDots([t('lastSip.none'), t('lastSip.earlier', { elapsed })]);
}

/** Returns, for example, "Age 84 · Room 4". */
export function describePatient({ age, cardNote }: Patient): string {
  return joinWithDots([age === null ? null : t('patients.age', { age }), cardNote]);
}
