import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/shared/components/NotFoundScreen';
import { usePatient } from '@/shared/hooks/useStoreState';

import { ReportOverview } from '../components/ReportOverview';

export function ReportScreen(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const patient = usePatient(patientId);
  if (!patient) return <NotFoundScreen subject="patient" />;
  return <ReportOverview patient={patient} />;
}
