import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/shared/components/NotFoundScreen';
import { StackScreen } from '@/shared/components/StackScreen';
import { usePatient } from '@/shared/hooks/useStoreState';
import { Chip } from '@/shared/primitives/Chip';
import { IconButton } from '@/shared/primitives/IconButton';

import { PatientCard } from '../components/PatientCard';
import { PatientHistory } from '../components/PatientHistory';

export function PatientDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const patient = usePatient(patientId);
  if (!patient) return <NotFoundScreen subject="patient" />;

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
    <StackScreen title={patient.name} actions={actions}>
      <PatientCard patient={patient} />
      <PatientHistory key={patient.id} patient={patient} />
    </StackScreen>
  );
}
