import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { initializeI18n } from '@/i18n';

import { createDeviceNotifier } from '../deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async () => 'notification-1'),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

function buildNotification(identifier, data) {
  return { request: { identifier, content: { data } } };
}

beforeAll(initializeI18n);

it("states the platform's pending limit", () => {
  expect(createDeviceNotifier().maxPendingCount).toBe(Platform.select({ ios: 64, android: 450 }));
});

it('shows a banner with sound while the app is open', async () => {
  createDeviceNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('creates the channel, on Android only, before it requests permission', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (id, { name }) =>
    calls.push(`${id}: ${name}`),
  );
  Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('request'));

  await createDeviceNotifier().requestPermission();

  expect(calls).toEqual(
    Platform.select({ ios: ['request'], android: ['reminders: Reminders', 'request'] }),
  );
});

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps a request with granted %s to "%s"', async (granted, expectedStatus) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createDeviceNotifier().requestPermission()).toBe(expectedStatus);
});

it('reports an undetermined permission as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });

  expect(await createDeviceNotifier().getPermissionStatus()).toBe('denied');
});

it('schedules a date trigger that carries the channelId', async () => {
  const fireAt = new Date('2027-01-08T16:00');

  await createDeviceNotifier().schedule('rosa', fireAt, 'Time to offer Rosa a sip');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { body: 'Time to offer Rosa a sip', sound: true, data: { patientId: 'rosa' } },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

it('cancels a notification by the id that schedule returned', async () => {
  const notifier = createDeviceNotifier();

  await notifier.cancel(await notifier.schedule(null, new Date(), 'body'));

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('notification-1');
});

it('cancels all scheduled notifications', async () => {
  await createDeviceNotifier().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it("dismisses a patient's delivered notifications and the grouped ones", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification('own', { patientId: 'rosa' }),
    buildNotification('other', { patientId: 'walter' }),
    buildNotification('grouped', {}),
  ]);

  await createDeviceNotifier().dismissDelivered('rosa');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['own'], ['grouped']]);
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification('own', { patientId: 'rosa' }),
  });
  const listener = jest.fn();

  createDeviceNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['rosa']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a later tap on a grouped notification as null', () => {
  const listener = jest.fn();
  createDeviceNotifier().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: buildNotification('grouped', {}) });

  expect(listener.mock.calls).toEqual([[null]]);
});
