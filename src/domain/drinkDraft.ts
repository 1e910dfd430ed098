import { MAX_AMOUNT_ML, MAX_NOTE_LENGTH } from './limits';
import { addPhrase, hasPhrase, removePhrase } from './notePhrases';
import type { Entry, Unit } from './schemas';
import { convertToDisplayAmount, parseVolume, type VolumeError, type VolumeInput } from './volume';

export type Drink = Pick<Entry, 'amountMl' | 'offeredMl' | 'note'>;

/** The amount and note of an entry while its form is open. */
export interface DrinkDraft {
  amount: VolumeInput;
  offeredMl: number | null;
  note: string;
  /** Whether the last valid amount was 0. It holds while the field is cleared for retyping. */
  isZero: boolean;
  /** The amount to restore when the "declined" chip is deselected. */
  amountBeforeDeclineMl: number | null;
}

interface DrinkContext {
  unit: Unit;
  presetMl: number;
  /** The text of the "declined" chip in the current language. */
  declinedPhrase: string;
}

interface DrinkValidation {
  /** Null when the draft has an error. */
  drink: Drink | null;
  amountError: VolumeError | null;
  noteError: 'required' | 'tooLong' | null;
}

export function createDrinkDraft({ amountMl, offeredMl, note }: Drink): DrinkDraft {
  return {
    amount: { kind: 'exact', amountMl },
    offeredMl,
    note,
    isZero: amountMl === 0,
    amountBeforeDeclineMl: null,
  };
}

/** Returns the amount in ml, or 0 while the field is invalid. */
export function getTakenMl(amount: VolumeInput, unit: Unit): number {
  return parseVolume(amount, unit, MAX_AMOUNT_ML).value ?? 0;
}

/** Returns the amount that a fraction applies to: offeredMl, else the field, else the preset. */
function getFullPortionMl(draft: DrinkDraft, { unit, presetMl }: DrinkContext): number {
  if (draft.offeredMl !== null) return draft.offeredMl;

  const takenMl = getTakenMl(draft.amount, unit);
  return takenMl > 0 ? takenMl : presetMl;
}

export function isDraftDeclined(draft: DrinkDraft, { declinedPhrase }: DrinkContext): boolean {
  return draft.isZero && hasPhrase(draft.note, declinedPhrase);
}

export function isFractionSelected(
  draft: DrinkDraft,
  fraction: number,
  context: DrinkContext,
): boolean {
  const { unit } = context;
  const takenMl = getTakenMl(draft.amount, unit);
  const fractionMl = getFullPortionMl(draft, context) * fraction;
  return convertToDisplayAmount(takenMl, unit) === convertToDisplayAmount(fractionMl, unit);
}

/** Sets the amount taken. Above 0 it deselects "declined"; from offeredMl up it clears offeredMl. */
export function setAmount(
  draft: DrinkDraft,
  amount: VolumeInput,
  context: DrinkContext,
): DrinkDraft {
  const { unit, declinedPhrase } = context;
  const takenMl = parseVolume(amount, unit, MAX_AMOUNT_ML).value;
  if (takenMl === null) return { ...draft, amount };

  const isPartial =
    draft.offeredMl !== null &&
    convertToDisplayAmount(takenMl, unit) < convertToDisplayAmount(draft.offeredMl, unit);
  const nextDraft = {
    ...draft,
    amount,
    isZero: takenMl === 0,
    offeredMl: isPartial ? draft.offeredMl : null,
  };

  if (takenMl > 0 && isDraftDeclined(draft, context)) {
    return {
      ...nextDraft,
      note: removePhrase(draft.note, declinedPhrase),
      amountBeforeDeclineMl: null,
    };
  }
  return nextDraft;
}

/** Records the full portion as offered and sets the amount taken to a fraction of it. */
export function selectFraction(
  draft: DrinkDraft,
  fraction: number,
  context: DrinkContext,
): DrinkDraft {
  const offeredMl = getFullPortionMl(draft, context);
  const amount: VolumeInput = { kind: 'exact', amountMl: offeredMl * fraction };
  return setAmount({ ...draft, offeredMl }, amount, context);
}

export function toggleDeclined(draft: DrinkDraft, context: DrinkContext): DrinkDraft {
  if (isDraftDeclined(draft, context)) {
    const amountMl = draft.amountBeforeDeclineMl ?? getFullPortionMl(draft, context);
    return setAmount(draft, { kind: 'exact', amountMl }, context);
  }
  const takenMl = getTakenMl(draft.amount, context.unit);
  return {
    amount: { kind: 'exact', amountMl: 0 },
    offeredMl: getFullPortionMl(draft, context),
    isZero: true,
    note: addPhrase(draft.note, context.declinedPhrase),
    amountBeforeDeclineMl: takenMl > 0 ? takenMl : null,
  };
}

function validateNote(note: string, amountMl: number | null): DrinkValidation['noteError'] {
  if (note.length > MAX_NOTE_LENGTH) return 'tooLong';
  return amountMl === 0 && note === '' ? 'required' : null;
}

export function validateDrinkDraft(draft: DrinkDraft, unit: Unit): DrinkValidation {
  const { value: amountMl, error: amountError } = parseVolume(draft.amount, unit, MAX_AMOUNT_ML);
  const note = draft.note.trim();
  const noteError = validateNote(note, amountMl);
  if (amountMl === null || noteError !== null) return { drink: null, amountError, noteError };
  return { drink: { amountMl, offeredMl: draft.offeredMl, note }, amountError, noteError };
}
