import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { initializeI18n } from '@/i18n';

import { createDeviceNotifier } from '../deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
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
  let channelsAtRequest;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsAtRequest = [...Notifications.setNotificationChannelAsync.mock.calls];
  });

  await createDeviceNotifier().requestPermission();

  expect(channelsAtRequest).toEqual(
    Platform.select({
      ios: [],
      android: [['reminders', { name: 'Reminders', importance: 6, enableVibrate: true }]],
    }),
  );
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['undetermined', 'denied'],
])('maps the status %s after a request to %s', async (status, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status });

  expect(await createDeviceNotifier().requestPermission()).toBe(expectedStatus);
});

it('reports a blocked Android channel as denied', async () => {
  Notifications.setNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });

  expect(await createDeviceNotifier().getPermissionStatus()).toBe(
    Platform.select({ ios: 'granted', android: 'denied' }),
  );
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

describe('the tap that launched the app', () => {
  const listener = jest.fn();

  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: buildNotification('own', { patientId: 'rosa' }),
    });
    createDeviceNotifier().subscribeToTaps(listener);
  });

  it('is reported', () => {
    expect(listener.mock.calls).toEqual([['rosa']]);
  });

  it('is cleared', () => {
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

it('reports a later tap on a grouped notification as null', () => {
  const listener = jest.fn();
  createDeviceNotifier().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: buildNotification('grouped', {}) });

  expect(listener.mock.calls).toEqual([[null]]);
});

it('dismisses a delivered notification when its patient has a newer one', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { ...buildNotification('older', { patientId: 'rosa' }), date: 1 },
    { ...buildNotification('newer', { patientId: 'rosa' }), date: 2 },
    { ...buildNotification('other', { patientId: 'walter' }), date: 1 },
  ]);

  await createDeviceNotifier().dismissSuperseded();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['older']]);
});
