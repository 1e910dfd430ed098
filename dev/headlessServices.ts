import type { KeyValueStorage, PlatformServices } from '@/services/platform/types';
import { loadInitialData } from '@/shared/store/loading';
import { createRuntime, type Runtime } from '@/shared/store/runtime';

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
    logError: () => {},
  };
}

/** Starts the app's services on storage, without a user interface. */
export async function startRuntime(storage: KeyValueStorage): Promise<Runtime> {
  const runtime = createRuntime(createHeadlessServices(storage));
  await loadInitialData(runtime);
  return runtime;
}

export async function ignoreProgress(): Promise<void> {}
