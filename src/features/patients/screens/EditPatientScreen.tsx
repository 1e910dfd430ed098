import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { NotFoundScreen } from '@/shared/components/NotFoundScreen';
import { useRuntime } from '@/shared/providers/RuntimeContext';
import { selectPatient } from '@/shared/store/selectors';

import { PatientForm } from '../components/PatientForm';

export function EditPatientScreen(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const { store } = useRuntime();
  // Read once and not subscribed, so that the form stays mounted while it deletes the patient.
  const patient = useMemo(() => selectPatient(store.getState(), patientId), [store, patientId]);

  if (!patient) return <NotFoundScreen subject="patient" />;
  return <PatientForm key={patient.id} patient={patient} />;
}
