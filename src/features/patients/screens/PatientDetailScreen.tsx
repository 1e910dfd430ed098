import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { splitName } from '@/domain/names';
import { NotFoundScreen } from '@/shared/components/NotFoundScreen';
import { StackScreen } from '@/shared/components/StackScreen';
import { usePatient } from '@/shared/hooks/useStoreState';
import { Chip } from '@/shared/primitives/Chip';
import { IconButton } from '@/shared/primitives/IconButton';

import { PatientCard } from '../components/PatientCard';
import { PatientHistory } from '../components/PatientHistory';

const MAX_TITLE_LENGTH = 24;

export function PatientDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const patient = usePatient(patientId);
  if (!patient) return <NotFoundScreen subject="patient" />;

  // The card below shows the full name.
  const title =
    patient.name.length > MAX_TITLE_LENGTH ? splitName(patient.name).firstName : patient.name;
  const actions = (
    <>
      <IconButton
        variant="plain"
        glyph="print-outline"
        label={t('report.title')}
        onPress={() => router.navigate(`/patients/${patientId}/report`)}
      />
      <Chip
        label={t('common.edit')}
        onPress={() => router.navigate(`/patients/${patientId}/edit`)}
      />
    </>
  );
  return (
    <StackScreen title={title} actions={actions}>
      <PatientCard patient={patient} />
      <PatientHistory key={patient.id} patient={patient} />
    </StackScreen>
  );
}
