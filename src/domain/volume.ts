import { MAX_AMOUNT_ML } from './limits';
import { parseNumber, roundHalfUp, type NumberError, type ParseResult } from './numbers';
import type { Unit } from './schemas';

const ML_PER_UNIT: Record<Unit, number> = { ml: 1, oz: 29.5735 };
const DISPLAY_DECIMAL_COUNT: Record<Unit, number> = { ml: 0, oz: 1 };
const STEP_SIZE: Record<Unit, number> = { ml: 10, oz: 0.5 };

/**
 * The content of a volume field. It holds exact ml until the caregiver types, so that 120 ml
 * shown as 4.1 oz is saved as 120.
 */
export type VolumeInput = { kind: 'exact'; amountMl: number } | { kind: 'typed'; text: string };

export type VolumeError = NumberError | 'zero' | 'tooSmall' | 'tooLarge';

export function convertToMl(amount: number, unit: Unit): number {
  // Two typed decimals times 29.5735 have at most six decimals, so this removes only noise.
  return roundHalfUp(amount * ML_PER_UNIT[unit], 6);
}

export function convertFromMl(amountMl: number, unit: Unit): number {
  return amountMl / ML_PER_UNIT[unit];
}

/** Returns amountMl in unit at display precision: whole ml, or 0.1 oz. */
export function convertToDisplayAmount(amountMl: number, unit: Unit): number {
  return roundHalfUp(convertFromMl(amountMl, unit), DISPLAY_DECIMAL_COUNT[unit]);
}

/** Returns the smallest amount above 0 that unit can display. */
export function getMinimumMl(unit: Unit): number {
  return convertToMl(10 ** -DISPLAY_DECIMAL_COUNT[unit], unit);
}

/** Returns the input in ml, from 0 to maximumMl. */
export function parseVolume(
  input: VolumeInput,
  unit: Unit,
  maximumMl: number,
): ParseResult<number, VolumeError> {
  if (input.kind === 'exact') return { value: input.amountMl, error: null };

  const parsed = parseNumber(input.text, { allowsGrouping: unit === 'ml' });
  if (parsed.error !== null) return parsed;

  const amountMl = convertToMl(parsed.value, unit);
  if (amountMl > 0 && amountMl < getMinimumMl(unit)) return { value: null, error: 'tooSmall' };
  if (amountMl > maximumMl) return { value: null, error: 'tooLarge' };
  return { value: amountMl, error: null };
}

/** Like parseVolume, but rejects 0. */
export function parsePositiveVolume(
  input: VolumeInput,
  unit: Unit,
  maximumMl: number,
): ParseResult<number, VolumeError> {
  const parsed = parseVolume(input, unit, maximumMl);
  return parsed.value === 0 ? { value: null, error: 'zero' } : parsed;
}

/** Moves to the next multiple of 10 ml or 0.5 oz within the valid range. Invalid text counts as 0. */
export function stepVolume(input: VolumeInput, unit: Unit, direction: 1 | -1): VolumeInput {
  const stepSize = STEP_SIZE[unit];
  const currentMl = parseVolume(input, unit, Infinity).value ?? 0;
  const stepCount = convertToDisplayAmount(currentMl, unit) / stepSize;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextMl = convertToMl(Math.max(0, nextStepCount) * stepSize, unit);
  return { kind: 'exact', amountMl: Math.min(nextMl, MAX_AMOUNT_ML) };
}
