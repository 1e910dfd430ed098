import { t } from 'i18next';

import type { DailyAverage } from '@/domain/daySummaries';
import type { Progress } from '@/domain/progress';

import type { Formatter } from './formatter';

export function formatPercent(percent: number): string {
  return t('common.percent', { percent });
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

/** Returns a goal's percent, or a limit's balance: a total just over a limit rounds to 100%. */
export function describeComparison(progress: Progress, formatter: Formatter): string | null {
  return progress.targetType === 'goal'
    ? formatPercent(progress.percent)
    : describeBalance(progress, formatter);
}
