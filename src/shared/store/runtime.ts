import { changeLanguage } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultPreferences } from '@/domain/preferences';
import { initializeI18n } from '@/i18n';
import type { PlatformServices } from '@/services/platform/types';
import { createTaskQueue, type TaskQueue } from '@/services/storage/taskQueue';

import { selectLanguage } from './selectors';
import type { StoreState } from './state';

/** One running instance of the app. Every feature service takes it as its first parameter. */
export interface Runtime {
  platform: PlatformServices;
  store: StoreApi<StoreState>;
  /** Serializes storage access, so that no read or write interleaves with a transaction. */
  storageQueue: TaskQueue;
}

export function createRuntime(platform: PlatformServices): Runtime {
  const deviceLocale = platform.getDeviceLocale();
  const store = createStore<StoreState>(() => ({
    load: { status: 'loading' },
    patients: [],
    preferences: createDefaultPreferences(deviceLocale.volumeUnit),
    partitions: {},
    now: new Date(),
    foregroundCount: 0,
    deviceLocale,
    isSchedulingReminders: false,
    lastReminderAt: null,
    unsavedReminderFailure: null,
    openFormCount: 0,
    toast: null,
  }));

  initializeI18n();
  void changeLanguage(selectLanguage(store.getState()));
  // As the first subscriber, this runs before any view or reminder rebuild reads a translation.
  store.subscribe((state, previousState) => {
    const language = selectLanguage(state);
    if (language !== selectLanguage(previousState)) void changeLanguage(language);
  });

  return { platform, store, storageQueue: createTaskQueue() };
}
