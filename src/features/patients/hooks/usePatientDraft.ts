import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_AGE, MAX_CARD_NOTE_LENGTH, MAX_NAME_LENGTH, MAX_TARGET_ML } from '@/domain/limits';
import {
  validatePatientDraft,
  type PatientDetails,
  type PatientDraft,
  type PatientValidation,
} from '@/domain/patientDraft';
import type { TargetType } from '@/domain/schemas';
import { describeVolumeError } from '@/i18n/validationText';
import { useFormatter } from '@/shared/hooks/useStoreState';

export interface PatientDraftState {
  draft: PatientDraft;
  errorMessages: Record<keyof PatientValidation['errors'], string | null>;
  hasChanges: boolean;
  updateDraft(changes: Partial<PatientDraft>): void;
  setTargetType(targetType: TargetType): void;
  /** Returns the valid details, or null. From then on, empty required fields show their errors. */
  submitDraft(): PatientDetails | null;
}

export function usePatientDraft(initialDraft: PatientDraft): PatientDraftState {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [draft, setDraft] = useState(initialDraft);
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const { details, errors } = validatePatientDraft(draft);

  function updateDraft(changes: Partial<PatientDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function setTargetType(targetType: TargetType): void {
    if (targetType === draft.targetType) return;
    // A limit turns reminders off. Returning to a goal undoes that.
    updateDraft({
      targetType,
      remindersEnabled: targetType === 'goal' && initialDraft.remindersEnabled,
    });
  }

  function describeNameError(): string | null {
    if (errors.name === 'empty') return wasSaveAttempted ? t('validation.name') : null;
    return errors.name && t('validation.tooLong', { maximum: MAX_NAME_LENGTH });
  }

  function describeTargetError(): string | null {
    if (errors.target === 'empty') return wasSaveAttempted ? t('validation.target') : null;
    if (errors.target === 'zero') return t('validation.target');
    const bounds = { maximumMl: MAX_TARGET_ML, unit: draft.targetUnit };
    return errors.target && describeVolumeError(errors.target, bounds, formatter);
  }

  return {
    draft,
    errorMessages: {
      name: describeNameError(),
      age: errors.age && t('validation.age', { maximum: MAX_AGE }),
      target: describeTargetError(),
      cardNote: errors.cardNote && t('validation.tooLong', { maximum: MAX_CARD_NOTE_LENGTH }),
    },
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    updateDraft,
    setTargetType,
    submitDraft() {
      setWasSaveAttempted(true);
      return details;
    },
  };
}
