import { t } from 'i18next';

import type { Entry } from '@/domain/schemas';

import type { Formatter } from './formatter';

export function formatCaregiverName(caregiverName: string): string {
  return caregiverName === '' ? t('common.unnamed') : caregiverName;
}

/** Returns what follows an amount taken: "ml", or "of 240 ml" when more was offered. */
export function formatAmountSuffix(offeredMl: number | null, formatter: Formatter): string {
  if (offeredMl === null) return formatter.unit;
  return t('entry.ofOffered', { amount: formatter.formatVolume(offeredMl) });
}

export function formatEntryCount(count: number, formatter: Formatter): string {
  return t('common.entryCount', { count, number: formatter.formatNumber(count) });
}

/** Returns, for example, "120 ml water for Rosa". */
export function describeEntry(entry: Entry, patientName: string, formatter: Formatter): string {
  return t(`drink.logged.${entry.fluidType}`, {
    amount: formatter.formatVolume(entry.amountMl),
    name: patientName,
  });
}
