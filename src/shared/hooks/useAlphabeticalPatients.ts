import { useMemo } from 'react';

import { buildShortNames } from '@/domain/names';
import type { Patient } from '@/domain/schemas';

import { useFormatter, usePatients } from './useStoreState';

interface LabelledPatient extends Patient {
  /** The shortest label that no other patient shares. */
  shortName: string;
}

export function useAlphabeticalPatients(): LabelledPatient[] {
  const patients = usePatients();
  const { locale } = useFormatter();
  return useMemo(() => {
    const collator = new Intl.Collator(locale);
    const shortNames = buildShortNames(patients);
    return patients
      .map((patient) => ({ ...patient, shortName: shortNames.get(patient.id) ?? patient.name }))
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [patients, locale]);
}
