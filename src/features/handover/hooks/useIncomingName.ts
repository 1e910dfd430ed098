import { useState } from 'react';

import { normalizeLine } from '@/domain/names';
import { describeCaregiverNameError } from '@/i18n/validationText';

type NameChoice = { kind: 'none' } | { kind: 'recent' | 'typed'; text: string };

export interface IncomingName {
  choice: NameChoice;
  setChoice(choice: NameChoice): void;
  /** Null until a valid name is chosen. */
  name: string | null;
  error: string | null;
}

/** The name that the incoming caregiver picks or types. */
export function useIncomingName(): IncomingName {
  const [choice, setChoice] = useState<NameChoice>({ kind: 'none' });
  const name = choice.kind === 'none' ? '' : normalizeLine(choice.text);
  const error = describeCaregiverNameError(name);
  return { choice, setChoice, name: name !== '' && error === null ? name : null, error };
}
