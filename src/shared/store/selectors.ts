import type { Language, Patient } from '@/domain/schemas';
import { getFormatter, type Formatter } from '@/i18n/formatter';
import { resolveLocale } from '@/i18n/resolveLocale';

import type { ReminderFailure, StoreState } from './state';

export function selectPatient(state: StoreState, patientId: string): Patient | undefined {
  return state.patients.find((patient) => patient.id === patientId);
}

export function selectLanguage({ preferences, deviceLocale }: StoreState): Language {
  return resolveLocale(preferences.language, deviceLocale.languageTags).language;
}

export function selectFormatter({ preferences, deviceLocale }: StoreState): Formatter {
  return getFormatter({
    locale: resolveLocale(preferences.language, deviceLocale.languageTags).locale,
    uses24HourClock: deviceLocale.uses24HourClock,
    timeZone: deviceLocale.timeZone,
    unit: preferences.displayUnit,
  });
}

export function selectReminderFailure(state: StoreState): ReminderFailure | null {
  return state.unsavedReminderFailure ?? state.preferences.reminderStopReason;
}

export function selectAreRemindersActive(state: StoreState): boolean {
  return state.preferences.remindersEnabled && state.unsavedReminderFailure === null;
}
