import { savePreferences } from '@/features/settings/services/preferences';
import type { PermissionStatus } from '@/services/platform/types';
import type { Runtime } from '@/shared/store/runtime';

/** Requests permission, and turns reminders on only if it is granted. */
export async function enableReminders(runtime: Runtime): Promise<PermissionStatus> {
  const permissionStatus = await runtime.platform.notifier.requestPermission();
  if (permissionStatus === 'granted') {
    await savePreferences(runtime, { remindersEnabled: true, reminderStopReason: null });
  }
  return permissionStatus;
}

export function disableReminders(runtime: Runtime): Promise<void> {
  return savePreferences(runtime, { remindersEnabled: false, reminderStopReason: null });
}
