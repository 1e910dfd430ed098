import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isFluidType } from '@/domain/schemas';
import { NotFoundScreen } from '@/shared/components/NotFoundScreen';
import { usePatient } from '@/shared/hooks/useStoreState';

import { QuickAddSheet } from '../components/QuickAddSheet';

export function QuickAddScreen(): ReactElement {
  const { patientId, fluidType } = useLocalSearchParams<{ patientId: string; fluidType: string }>();
  const patient = usePatient(patientId);

  if (!patient) return <NotFoundScreen subject="patient" />;
  if (!isFluidType(fluidType)) return <NotFoundScreen />;
  return (
    <QuickAddSheet key={`${patientId} ${fluidType}`} patient={patient} fluidType={fluidType} />
  );
}
