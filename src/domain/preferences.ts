import type { Preferences, Unit } from './schemas';

const MAX_RECENT_NAME_COUNT = 8;

export function createDefaultPreferences(displayUnit: Unit): Preferences {
  return {
    displayUnit,
    isDisplayUnitChosen: false,
    caregiverName: '',
    recentCaregiverNames: [],
    presetsMl: { water: 240, tea: 180, juice: 120, soup: 180, other: 120 },
    remindersEnabled: false,
    reminderStopReason: null,
    windowStart: '08:00',
    windowEnd: '20:00',
    intervalHours: 4,
    appearance: 'system',
    language: 'system',
    lastBackupAt: null,
  };
}

/** Sets caregiverName and moves the outgoing name to the front of recentCaregiverNames. */
export function switchCaregiver(preferences: Preferences, caregiverName: string): Preferences {
  const recentCaregiverNames = [preferences.caregiverName, ...preferences.recentCaregiverNames]
    .filter((name) => name !== '' && name.toLowerCase() !== caregiverName.toLowerCase())
    .slice(0, MAX_RECENT_NAME_COUNT);
  return { ...preferences, caregiverName, recentCaregiverNames };
}
