import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isFluidType } from '@/domain/schemas';
import { NotFoundScreen } from '@/shared/components/NotFoundScreen';

import { PresetSheet } from '../components/PresetSheet';

export function PresetScreen(): ReactElement {
  const { fluidType } = useLocalSearchParams();
  if (!isFluidType(fluidType)) return <NotFoundScreen />;
  return <PresetSheet key={fluidType} fluidType={fluidType} />;
}
