import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Appearance, Unit } from '@/domain/schemas';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'getAllKeys' | 'setMany' | 'removeMany'
>;

export type PermissionStatus = 'granted' | 'denied';

/** Receives the patientId of a tapped notification, or null for a grouped one. */
export type NotificationTapListener = (patientId: string | null) => void;

export interface Notifier {
  /** The number of pending notifications that the system keeps. */
  maxPendingCount: number;
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Returns the notificationId. patientId is null for a grouped notification. */
  schedule(patientId: string | null, fireAt: Date, body: string): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Dismisses the delivered notifications that may name the patient, including grouped ones. */
  dismissDelivered(patientId: string): Promise<void>;
  /** Keeps only each patient's newest delivered notification. Android shows about 50 per app. */
  dismissSuperseded(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: NotificationTapListener): () => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  isVisible: boolean;
  /** Must not change while the picker is visible: Android resets its open dialog. */
  initialValue: Date;
  maximumDate?: Date;
  locale: string;
  uses24HourClock: boolean;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  volumeUnit: Unit;
  uses24HourClock: boolean;
  timeZone: string | null;
}

export interface NewFile {
  baseName: string;
  extension: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedDirectory {
  /** Creates a file without replacing an existing one, and returns the name that it was given. */
  createFile(file: NewFile): string;
}

export type PickedFile = { status: 'read'; bytes: Uint8Array } | { status: 'tooLarge' };

export interface FileAccess {
  /** Returns null when the caregiver cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Returns null when the caregiver cancels. A file over maxByteCount is not read. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}

/** Everything that only a phone can do. Each entry point passes its own implementation. */
export interface PlatformServices {
  storage: KeyValueStorage;
  notifier: Notifier;
  files: FileAccess;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Asks before a destructive action. Resolves to true when the caregiver confirms. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Opens the print dialog. Resolving does not mean that anything was printed. */
  printHtml(html: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Null where the system has no exact-alarm setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  getDeviceLocale(): DeviceLocale;
  getFontScale(): number;
  /** Applies the appearance to system UI: alerts, pickers and the keyboard. */
  setSystemAppearance(appearance: Appearance): void;
  playHapticTap(): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  moveAccessibilityFocus(view: View): void;
  reloadApp(): Promise<void>;
  /** Writes to the local developer console. Nothing is sent anywhere. */
  logError(error: unknown): void;
}
