import type {
  NotificationTapListener,
  Notifier,
  PermissionStatus,
} from '@/services/platform/types';

interface PendingNotification {
  notificationId: string;
  patientId: string | null;
  fireAt: Date;
  body: string;
}

interface FakeNotifier extends Notifier {
  /** The result of the permission calls. Change it to simulate system settings. */
  permission: PermissionStatus;
  pending: PendingNotification[];
  /** Notifications that have fired and are still shown. */
  delivered: PendingNotification[];
  pendingCount(): number;
  /** A tap before any listener has subscribed is kept for it, as on a cold start. */
  simulateTap(patientId: string | null): void;
}

type FakeNotifierOptions = Partial<Pick<FakeNotifier, 'permission' | 'maxPendingCount'>>;

export function createFakeNotifier({
  permission = 'granted',
  maxPendingCount = 64,
}: FakeNotifierOptions = {}): FakeNotifier {
  let scheduledCount = 0;
  let tapListener: NotificationTapListener | null = null;
  const launchTaps: (string | null)[] = [];

  const notifier: FakeNotifier = {
    permission,
    maxPendingCount,
    pending: [],
    delivered: [],
    pendingCount: () => notifier.pending.length,
    requestPermission: async () => notifier.permission,
    getPermissionStatus: async () => notifier.permission,
    async schedule(patientId, fireAt, body) {
      scheduledCount += 1;
      const notificationId = `notification-${scheduledCount}`;
      notifier.pending.push({ notificationId, patientId, fireAt, body });
      return notificationId;
    },
    async cancel(notificationId) {
      notifier.pending = notifier.pending.filter((item) => item.notificationId !== notificationId);
    },
    async cancelAll() {
      notifier.pending = [];
    },
    async dismissDelivered(patientId) {
      notifier.delivered = notifier.delivered.filter(
        (item) => item.patientId !== patientId && item.patientId !== null,
      );
    },
    async dismissSuperseded() {
      const newestByPatient = new Map(notifier.delivered.map((item) => [item.patientId, item]));
      notifier.delivered = [...newestByPatient.values()];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      for (const patientId of launchTaps.splice(0)) listener(patientId);
      return () => {
        tapListener = null;
      };
    },
    simulateTap(patientId) {
      if (tapListener) tapListener(patientId);
      else launchTaps.push(patientId);
    },
  };
  return notifier;
}
