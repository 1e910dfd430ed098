import { t } from 'i18next';

import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Unit } from '@/domain/schemas';
import { getMinimumMl, type VolumeError } from '@/domain/volume';

import type { Formatter } from './formatter';

const EXAMPLE_AMOUNT: Record<Unit, number> = { ml: 240, oz: 8 };

export function describeCaregiverNameError(caregiverName: string): string | null {
  if (caregiverName.length <= MAX_NAME_LENGTH) return null;
  return t('validation.tooLong', { maximum: MAX_NAME_LENGTH });
}

export function describeVolumeError(
  error: VolumeError,
  { maximumMl, unit }: { maximumMl: number; unit: Unit },
  formatter: Formatter,
): string {
  return t(`validation.${error}`, {
    minimum: formatter.formatVolume(getMinimumMl(unit), unit),
    maximum: formatter.formatVolume(maximumMl, unit),
    example: EXAMPLE_AMOUNT[unit],
  });
}
