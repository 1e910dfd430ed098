import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { t } from 'i18next';

import { getDeviceLocale } from '@/services/platform/deviceLocale';
import type { PlatformServices } from '@/services/platform/types';

import { createFakeNotifier } from '../fakeNotifier';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { showDialog } from './dialog';

/** Prints from a hidden frame, so that the app's own page is not included. */
function printHtml(html: string): Promise<void> {
  return new Promise((resolve) => {
    const frame = Object.assign(document.createElement('iframe'), {
      srcdoc: html,
      className: 'print-frame',
    });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

async function openSystemSettings(): Promise<void> {
  await showDialog({
    title: t('reminders.openSystemSettings'),
    content: "On a phone, this opens Carafe's page in the system settings.",
    confirmLabel: t('common.done'),
  });
}

export function createBrowserServices(): PlatformServices {
  return {
    storage: createAsyncStorage('carafe'),
    notifier: createFakeNotifier(),
    files: browserFiles,
    DateTimePicker: BrowserDateTimePicker,
    confirmAction: ({ message, ...labels }) =>
      showDialog({ ...labels, content: message, isDestructive: true }),
    printHtml,
    openSystemSettings,
    openExactAlarmSettings: null,
    getDeviceLocale,
    // A browser has no font scale. The browser checks set this attribute when they enlarge text.
    getFontScale: () => Number(document.documentElement.dataset.fontScale ?? 1),
    setSystemAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    playHapticTap: async () => {},
    // A browser does not reveal whether a screen reader is running.
    isScreenReaderEnabled: async () => false,
    moveAccessibilityFocus(view) {
      if (!(view instanceof HTMLElement) || document.activeElement instanceof HTMLInputElement)
        return;
      view.tabIndex = -1;
      view.style.outline = 'none';
      view.focus();
    },
    reloadApp: async () => window.location.reload(),
    logError: (error) => console.warn(error),
  };
}
