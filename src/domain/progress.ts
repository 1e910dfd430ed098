import { roundHalfUp } from './numbers';
import type { Patient, Unit } from './schemas';
import { convertToDisplayAmount, convertToMl } from './volume';

export type Zone = 'red' | 'amber' | 'green' | 'aqua';

/** The colour of a total: its zone for a goal, and neutral or red for a limit. */
export type Tone = Zone | 'neutral';

type Target = Pick<Patient, 'targetMl' | 'targetType'>;

export interface Progress extends Target {
  totalMl: number;
  percent: number;
  tone: Tone;
  /** The difference from the target. Null for a goal that is reached. */
  balance: { kind: 'toGo' | 'left' | 'atLimit' | 'overLimit'; amountMl: number } | null;
}

export const ZONE_START_PERCENT: Record<Zone, number> = { red: 0, amber: 25, green: 75, aqua: 100 };

/** Returns totalMl as a rounded percentage of targetMl, which can exceed 100. */
export function calculatePercent(totalMl: number, targetMl: number): number {
  return roundHalfUp((totalMl / targetMl) * 100);
}

export function getZone(percent: number): Zone {
  if (percent >= ZONE_START_PERCENT.aqua) return 'aqua';
  if (percent >= ZONE_START_PERCENT.green) return 'green';
  if (percent >= ZONE_START_PERCENT.amber) return 'amber';
  return 'red';
}

export function isOverLimit(progress: Progress): boolean {
  return progress.balance?.kind === 'overLimit';
}

/** Compares totalMl with a goal or a limit. Every view takes its percent and tone from here. */
export function calculateProgress(
  { targetMl, targetType }: Target,
  totalMl: number,
  unit: Unit,
): Progress {
  const percent = calculatePercent(totalMl, targetMl);
  const figures = { targetMl, targetType, totalMl, percent };
  // Subtracting at display precision keeps the balance consistent with the two amounts shown.
  const remainder = convertToDisplayAmount(targetMl, unit) - convertToDisplayAmount(totalMl, unit);
  const amountMl = convertToMl(Math.abs(remainder), unit);

  if (targetType === 'goal') {
    const tone = getZone(percent);
    return { ...figures, tone, balance: percent < 100 ? { kind: 'toGo', amountMl } : null };
  }
  if (remainder < 0) return { ...figures, tone: 'red', balance: { kind: 'overLimit', amountMl } };

  const kind = remainder === 0 ? 'atLimit' : 'left';
  return { ...figures, tone: 'neutral', balance: { kind, amountMl } };
}
