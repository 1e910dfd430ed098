import { MAX_AGE, MAX_CARD_NOTE_LENGTH, MAX_NAME_LENGTH, MAX_TARGET_ML } from './limits';
import { normalizeLine } from './names';
import { parseNumber, type ParseResult } from './numbers';
import type { Patient, TargetType, Unit } from './schemas';
import { parsePositiveVolume, type VolumeError, type VolumeInput } from './volume';

export type PatientDetails = Omit<Patient, 'id' | 'createdAt' | 'sortKey'>;

/** A patient's fields while the form is open. */
export interface PatientDraft {
  name: string;
  age: string;
  target: VolumeInput;
  targetUnit: Unit;
  targetType: TargetType;
  cardNote: string;
  remindersEnabled: boolean;
}

export interface PatientValidation {
  /** Null when the draft has an error. */
  details: PatientDetails | null;
  errors: {
    name: 'empty' | 'tooLong' | null;
    age: 'invalid' | null;
    target: VolumeError | null;
    cardNote: 'tooLong' | null;
  };
}

export function createEmptyPatientDraft(targetUnit: Unit): PatientDraft {
  return {
    name: '',
    age: '',
    target: { kind: 'typed', text: '' },
    targetUnit,
    targetType: 'goal',
    cardNote: '',
    remindersEnabled: true,
  };
}

export function createPatientDraft(patient: Patient): PatientDraft {
  return {
    name: patient.name,
    age: patient.age?.toString() ?? '',
    target: { kind: 'exact', amountMl: patient.targetMl },
    targetUnit: patient.targetUnit,
    targetType: patient.targetType,
    cardNote: patient.cardNote,
    remindersEnabled: patient.remindersEnabled,
  };
}

function parseAge(text: string): ParseResult<number | null, 'invalid'> {
  const { value, error } = parseNumber(text, { allowsGrouping: false });
  if (error === 'empty') return { value: null, error: null };
  if (value !== null && Number.isInteger(value) && value <= MAX_AGE) return { value, error: null };
  return { value: null, error: 'invalid' };
}

function validateName(name: string): PatientValidation['errors']['name'] {
  if (name === '') return 'empty';
  return name.length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

export function validatePatientDraft(draft: PatientDraft): PatientValidation {
  const { targetUnit, targetType, remindersEnabled } = draft;
  const name = normalizeLine(draft.name);
  const cardNote = normalizeLine(draft.cardNote);
  const age = parseAge(draft.age);
  const target = parsePositiveVolume(draft.target, targetUnit, MAX_TARGET_ML);
  const errors: PatientValidation['errors'] = {
    name: validateName(name),
    age: age.error,
    target: target.error,
    cardNote: cardNote.length > MAX_CARD_NOTE_LENGTH ? 'tooLong' : null,
  };

  const hasError = Object.values(errors).some((error) => error !== null);
  if (hasError || target.value === null) return { details: null, errors };
  return {
    details: {
      name,
      age: age.value,
      targetMl: target.value,
      targetUnit,
      targetType,
      cardNote,
      remindersEnabled,
    },
    errors,
  };
}
