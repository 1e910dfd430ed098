import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createEmptyPatientDraft, createPatientDraft } from '@/domain/patientDraft';
import type { Patient } from '@/domain/schemas';
import { StackScreen } from '@/shared/components/StackScreen';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useFormSession } from '@/shared/hooks/useFormSession';
import { useFormatter } from '@/shared/hooks/useStoreState';
import { Button } from '@/shared/primitives/Button';
import { useRuntime } from '@/shared/providers/RuntimeContext';

import { usePatientDraft } from '../hooks/usePatientDraft';
import { confirmPatientDeletion } from '../services/patientPrompts';
import { addPatient, deletePatient, updatePatient } from '../services/patients';
import { PatientFields } from './PatientFields';

interface PatientFormProps {
  /** Null for a new patient. */
  patient: Patient | null;
}

export function PatientForm({ patient }: PatientFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { unit } = useFormatter();
  const draftState = usePatientDraft(
    patient ? createPatientDraft(patient) : createEmptyPatientDraft(unit),
  );
  const session = useFormSession({ hasUnsavedChanges: draftState.hasChanges });
  const deletion = useAsyncAction();
  const hasVisibleError = Object.values(draftState.errorMessages).some(
    (message) => message !== null,
  );

  function handleSave(): void {
    const details = draftState.submitDraft();
    if (details === null) return;
    void session.submit(() =>
      patient
        ? updatePatient(runtime, patient.id, details)
        : addPatient(runtime, randomUUID(), details),
    );
  }

  async function confirmAndDelete(deletedPatient: Patient): Promise<void> {
    if (!(await confirmPatientDeletion(runtime, deletedPatient))) return;
    await session.run(async () => {
      await deletePatient(runtime, deletedPatient.id);
      // Also closes the patient's detail screen, which is underneath.
      await session.close(2);
    });
  }

  return (
    <StackScreen
      title={t(patient ? 'patientForm.editTitle' : 'patientForm.newTitle')}
      errorMessage={session.errorMessage ?? deletion.errorMessage}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={hasVisibleError || deletion.isPending}
          isBusy={session.isPending}
          onPress={handleSave}
        />
      }
    >
      <PatientFields {...draftState} />
      {patient && (
        <Button
          variant="destructive"
          glyph="trash-outline"
          label={t('patientForm.delete')}
          isDisabled={session.isPending}
          isBusy={deletion.isPending}
          onPress={() => deletion.run(() => confirmAndDelete(patient))}
        />
      )}
    </StackScreen>
  );
}
