import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { NotificationTapListener, Notifier, PermissionStatus } from './types';

const CHANNEL_ID = 'reminders';
const IOS_MAX_PENDING_COUNT = 64;
/** Android throws above 500 alarms per app. */
const ANDROID_MAX_PENDING_COUNT = 450;

/** Creates the Android channel, or renames it to the current language. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  // On Android the caregiver can turn the channel off while the permission stays granted.
  const channel = await ensureChannel();
  const isChannelBlocked = channel?.importance === Notifications.AndroidImportance.NONE;
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !isChannelBlocked ? 'granted' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 shows its permission prompt only after a channel exists.
  await ensureChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermissionStatus();
}

function getPatientId(notification: Notifications.Notification): string | null {
  const patientId = notification.request.content.data?.patientId;
  return typeof patientId === 'string' ? patientId : null;
}

async function dismissDelivered(patientId: string): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const notifiedPatientId = getPatientId(notification);
    if (notifiedPatientId === patientId || notifiedPatientId === null) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

async function dismissSuperseded(): Promise<void> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  for (const notification of notifications) {
    const isSuperseded = notifications.some(
      (other) =>
        other.date > notification.date && getPatientId(other) === getPatientId(notification),
    );
    if (isSuperseded) await Notifications.dismissNotificationAsync(notification.request.identifier);
  }
}

function subscribeToTaps(listener: NotificationTapListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // An uncleared response would be reported again after the app reloads.
    Notifications.clearLastNotificationResponse();
    listener(getPatientId(response.notification));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, the system drops a notification that fires while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    requestPermission,
    getPermissionStatus,
    schedule: (patientId, fireAt, body) =>
      Notifications.scheduleNotificationAsync({
        content: { body, sound: true, data: patientId === null ? {} : { patientId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      }),
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    dismissDelivered,
    dismissSuperseded,
    subscribeToTaps,
  };
}
