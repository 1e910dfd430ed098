import type { KeyValueStorage, PlatformServices } from '@/services/platform/types';

import { createFakeNotifier } from './fakeNotifier';

/** Services without a user interface, for tests and benchmarks. Every dialog is cancelled. */
export function createHeadlessServices(storage: KeyValueStorage): PlatformServices {
  return {
    storage,
    notifier: createFakeNotifier(),
    files: { pickDirectory: async () => null, pickFile: async () => null },
    DateTimePicker: () => null,
    confirmAction: async () => false,
    printHtml: async () => {},
    openSystemSettings: async () => {},
    openExactAlarmSettings: null,
    getDeviceLocale: () => ({
      languageTags: ['en-US'],
      volumeUnit: 'ml',
      uses24HourClock: false,
      timeZone: null,
    }),
    getFontScale: () => 1,
    setSystemAppearance: () => {},
    playHapticTap: async () => {},
    isScreenReaderEnabled: async () => false,
    moveAccessibilityFocus: () => {},
    reloadApp: async () => {},
    logError: (error) => console.warn(error),
  };
}
