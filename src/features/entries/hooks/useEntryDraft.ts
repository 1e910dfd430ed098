import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { createDrinkDraft, validateDrinkDraft, type DrinkDraft } from '@/domain/drinkDraft';
import { normalizeLine } from '@/domain/names';
import type { Entry } from '@/domain/schemas';
import { formatTimestamp, isInSameMinute, truncateToMinute } from '@/domain/time';
import { describeCaregiverNameError } from '@/i18n/validationText';
import { useFormatter, useNow } from '@/shared/hooks/useStoreState';

import type { EntryEdits } from '../services/entries';

interface EntryDraft extends Pick<Entry, 'patientId' | 'fluidType' | 'loggedAt' | 'caregiverName'> {
  drink: DrinkDraft;
}

interface EntryDraftState {
  draft: EntryDraft;
  /** Null when the draft has an error. */
  edits: EntryEdits | null;
  hasChanges: boolean;
  timeError: string | null;
  caregiverNameError: string | null;
  updateDraft(changes: Partial<EntryDraft>): void;
  setLoggedAt(instant: Date): void;
}

export function useEntryDraft(entry: Entry): EntryDraftState {
  const { t } = useTranslation();
  const { unit } = useFormatter();
  const now = useNow();
  const [draft, setDraft] = useState<EntryDraft>({ ...entry, drink: createDrinkDraft(entry) });
  const { patientId, fluidType, loggedAt } = draft;

  const { drink } = validateDrinkDraft(draft.drink, unit);
  // now advances once a minute, so the rest of its minute does not count as the future.
  const timeError = truncateToMinute(new Date(loggedAt)) > now ? t('validation.futureTime') : null;
  const caregiverName = normalizeLine(draft.caregiverName);
  const caregiverNameError = describeCaregiverNameError(caregiverName);
  const isValid = drink !== null && timeError === null && caregiverNameError === null;
  const edits = isValid ? { ...drink, patientId, fluidType, loggedAt, caregiverName } : null;

  function updateDraft(changes: Partial<EntryDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function setLoggedAt(instant: Date): void {
    // Confirming the picker without a change keeps the stored seconds and offset.
    const isUnchanged = isInSameMinute(instant, new Date(entry.loggedAt));
    updateDraft({ loggedAt: isUnchanged ? entry.loggedAt : formatTimestamp(instant) });
  }

  const hasChanges = edits === null || !shallow(entry, { ...entry, ...edits });
  return { draft, edits, hasChanges, timeError, caregiverNameError, updateDraft, setLoggedAt };
}
