import { switchCaregiver } from '@/domain/preferences';
import type { FluidType, Preferences } from '@/domain/schemas';
import type { Runtime } from '@/shared/store/runtime';
import { readPreferences, runTransaction } from '@/shared/store/transactions';

function updatePreferences(
  runtime: Runtime,
  transform: (preferences: Preferences) => Preferences,
): Promise<void> {
  return runTransaction(runtime, async () => ({
    preferences: transform(await readPreferences(runtime)),
  }));
}

export function savePreferences(runtime: Runtime, changes: Partial<Preferences>): Promise<void> {
  return updatePreferences(runtime, (preferences) => ({ ...preferences, ...changes }));
}

export function savePreset(
  runtime: Runtime,
  fluidType: FluidType,
  amountMl: number,
): Promise<void> {
  return updatePreferences(runtime, (preferences) => ({
    ...preferences,
    presetsMl: { ...preferences.presetsMl, [fluidType]: amountMl },
  }));
}

export function saveCaregiverName(runtime: Runtime, caregiverName: string): Promise<void> {
  return updatePreferences(runtime, (preferences) => switchCaregiver(preferences, caregiverName));
}

export function removeRecentName(runtime: Runtime, removedName: string): Promise<void> {
  return updatePreferences(runtime, (preferences) => ({
    ...preferences,
    recentCaregiverNames: preferences.recentCaregiverNames.filter((name) => name !== removedName),
  }));
}
