import type { PartitionsByPatient } from '@/domain/partitions';
import type { Patient, Preferences, ReminderStopReason } from '@/domain/schemas';
import type { DeviceLocale } from '@/services/platform/types';

export type LoadFailure =
  { status: 'unreadable' | 'newerSchema' } | { status: 'invalid'; key: string };

export type ReminderFailure = ReminderStopReason | 'cancelFailed';

export interface Toast {
  message: string;
  kind: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface StoreState {
  load: { status: 'loading' } | { status: 'ready' } | LoadFailure;

  // Saved data. It changes only after storage has confirmed a write.
  patients: Patient[];
  preferences: Preferences;
  partitions: PartitionsByPatient;

  /** Advances once a minute and on return to the foreground. Writes use the real time instead. */
  now: Date;
  /** Increments on every return to the foreground. */
  foregroundCount: number;
  deviceLocale: DeviceLocale;

  isSchedulingReminders: boolean;
  /** The fire time of the last pending reminder. */
  lastReminderAt: Date | null;
  /** A reminder failure that is not recorded in preferences.reminderStopReason. */
  unsavedReminderFailure: ReminderFailure | null;

  openFormCount: number;
  toast: Toast | null;
}
