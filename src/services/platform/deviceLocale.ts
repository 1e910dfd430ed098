import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from './types';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    volumeUnit: locales[0].measurementSystem === 'us' ? 'oz' : 'ml',
    uses24HourClock: calendar.uses24hourClock === true,
    timeZone: calendar.timeZone,
  };
}
