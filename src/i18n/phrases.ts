import { t } from 'i18next';

import type { DailyAverage } from '@/domain/daySummaries';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Progress } from '@/domain/progress';
import type { Entry, Unit } from '@/domain/schemas';
import type { VolumeError } from '@/domain/volume';

import type { Formatter } from './formatter';

const EXAMPLE_AMOUNT: Record<Unit, number> = { ml: 240, oz: 8 };

type OptionalText = string | null | undefined;

/** Joins the non-empty parts for display. */
export function joinWithDots(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts for an accessibility label. */
export function joinWithCommas(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns "A, B and C". Hermes has no list formatter in Intl. */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('');
  return t('common.list', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
}

export function formatCaregiverName(caregiverName: string): string {
  return caregiverName === '' ? t('common.unnamed') : caregiverName;
}

export function describeCaregiverNameError(caregiverName: string): string | null {
  if (caregiverName.length <= MAX_NAME_LENGTH) return null;
  return t('validation.tooLong', { maximum: MAX_NAME_LENGTH });
}

/** Returns what follows an amount taken: "ml", or "of 240 ml" when more was offered. */
export function formatAmountSuffix(offeredMl: number | null, formatter: Formatter): string {
  if (offeredMl === null) return formatter.unit;
  return t('entry.ofOffered', { amount: formatter.formatVolume(offeredMl) });
}

export function formatPercent(percent: number): string {
  return t('common.percent', { percent });
}

export function formatEntryCount(count: number, formatter: Formatter): string {
  return t('common.entryCount', { count, number: formatter.formatNumber(count) });
}

export function describeTarget({ targetMl, targetType }: Progress, formatter: Formatter): string {
  const target = formatter.formatVolume(targetMl);
  return targetType === 'limit' ? t('progress.limit', { target }) : target;
}

/** Returns, for example, "0 / 64 oz, 0%". */
export function describeProgress(progress: Progress, formatter: Formatter): string {
  return t('progress.summary', {
    total: formatter.formatAmount(progress.totalMl),
    target: describeTarget(progress, formatter),
    percent: progress.percent,
  });
}

/** Names the zone of a goal. A limit has no zone. */
export function describeZone({ targetType, tone }: Progress): string | null {
  return targetType === 'goal' && tone !== 'neutral' ? t(`progress.zones.${tone}`) : null;
}

export function describeBalance({ balance }: Progress, formatter: Formatter): string | null {
  if (balance === null) return null;
  return t(`progress.${balance.kind}`, { amount: formatter.formatVolume(balance.amountMl) });
}

export function describeAverageBasis(average: DailyAverage | null): string {
  return average ? t('chart.averageBasis', { count: average.dayCount }) : t('chart.noAverage');
}

/** Returns, for example, "120 ml water for Rosa". */
export function describeEntry(entry: Entry, patientName: string, formatter: Formatter): string {
  return t(`drink.logged.${entry.fluidType}`, {
    amount: formatter.formatVolume(entry.amountMl),
    name: patientName,
  });
}

export function describeLastBackup(
  lastBackupAt: string | null,
  now: Date,
  formatter: Formatter,
): string {
  if (lastBackupAt === null) return t('backup.neverSaved');
  return t('backup.lastSaved', { time: formatter.formatDayAndTime(new Date(lastBackupAt), now) });
}

export function describeVolumeError(
  error: VolumeError,
  { maximumMl, unit }: { maximumMl: number; unit: Unit },
  formatter: Formatter,
): string {
  return t(`validation.${error}`, {
    maximum: formatter.formatVolume(maximumMl, unit),
    example: EXAMPLE_AMOUNT[unit],
  });
}
